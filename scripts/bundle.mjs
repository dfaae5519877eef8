// Builds what the package holds: the web app, and the program with the rule book inside it.
import { readFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { buildWebIfStale, checkNode, installIfNeeded, ROOT } from './prepare.mjs';

checkNode();
installIfNeeded();
buildWebIfStale();

const { dependencies } = JSON.parse(readFileSync(join(ROOT, 'package.json'), 'utf8'));
// As deep as the source, so that the program finds the web build by the same relative path.
const outdir = join(ROOT, 'backend/dist/cli');
rmSync(outdir, { recursive: true, force: true });
const { build } = await import('esbuild');
await build({
  entryPoints: [join(ROOT, 'backend/src/cli/main.ts')],
  outdir,
  bundle: true,
  splitting: true,
  platform: 'node',
  target: 'node20',
  format: 'esm',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
