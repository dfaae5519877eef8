// The database's functions and views, which hold no data and so need no migration. Usage of the
// schema `console` is an administrator's only key to them.
import { accountFunctions } from './accounts';
import { appending } from './appending';
import { evidence } from './evidence';
import { facts } from './facts';
import { followUps } from './follow-ups';
import { foundations } from './foundations';
import { importAccounts } from './import-accounts';
import { importCells } from './import-cells';
import { importSchedule } from './import-schedule';
import { labelFunctions } from './labels';
import { monitorFunctions } from './monitors';
import { plainValues } from './plain-values';
import { realTimes } from './real-times';
import { referenceFunctions } from './reference';
import { setupViews } from './setup-views';
import { studyFunctions } from './studies';
import { studyViews } from './study-views';
import { visitViews } from './visit-views';

export const ROUTINES = [
  appending,
  foundations,
  studyFunctions,
  labelFunctions,
  referenceFunctions,
  accountFunctions,
  importCells,
  importSchedule,
  importAccounts,
  setupViews,
  monitorFunctions,
  realTimes,
  plainValues,
  visitViews,
  studyViews,
  facts,
  followUps,
  evidence,
  'grant select on all tables in schema console to public;',
].join('\n');

/** These hold whatever the owner has granted since. Only the owner chooses the administrators. */
export const RESTRICTIONS =
  'revoke execute on function console.add_administrator, console.remove_administrator from public;';
