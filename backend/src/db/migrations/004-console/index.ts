// The administrator's functions and views. Usage of the schema `console` is the only key to them.
import { accountFunctions } from './accounts';
import { foundations } from './foundations';
import { labelFunctions } from './labels';
import { referenceFunctions } from './reference';
import { setupViews } from './setup-views';
import { studyFunctions } from './studies';
import { studyViews } from './study-views';

export const adminConsole = [
  foundations,
  studyFunctions,
  labelFunctions,
  referenceFunctions,
  accountFunctions,
  setupViews,
  studyViews,
  'grant select on all tables in schema console to public;',
].join('\n');
