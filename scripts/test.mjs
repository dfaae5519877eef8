import { checkNode, installIfNeeded, npm } from './prepare.mjs';

checkNode();
installIfNeeded();
npm(['run', 'test:node']);
npm(['test', '-w', 'frontend']);
