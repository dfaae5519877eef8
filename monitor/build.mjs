// Bundles the pages with their fonts, so that they load nothing from another host.
import { cpSync, rmSync } from 'node:fs';
import { build } from 'esbuild';

rmSync('dist', { recursive: true, force: true });
await build({
  entryPoints: ['src/main.tsx', 'src/style.css'],
  outdir: 'dist',
  bundle: true,
  minify: true,
  format: 'esm',
  target: 'es2022',
  loader: { '.ttf': 'file' },
});
cpSync('index.html', 'dist/index.html');
cpSync('../frontend/assets/mark.svg', 'dist/mark.svg');
