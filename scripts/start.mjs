import { buildWebIfStale, checkNode, installIfNeeded, runDemo } from './prepare.mjs';

checkNode();
installIfNeeded();
buildWebIfStale();
runDemo(process.argv.slice(2));
