import { buildWebIfStale } from './prepare.mjs';

buildWebIfStale();
