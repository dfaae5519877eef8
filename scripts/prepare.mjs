// Readies a fresh clone. It runs before anything is installed, and old versions of Node must parse it.
import { spawnSync } from 'child_process';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'fs';
import { join } from 'path';
import { fileURLToPath } from 'url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const FIRST_PARENT = process.ppid;
const NOT_SOURCE =
  /^(node_modules|dist|android|ios|test|expo-env\.d\.ts|\..*)$|\.test\.|\.tsbuildinfo$/;

const readJson = (path) => JSON.parse(readFileSync(join(ROOT, path), 'utf8'));

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** Ends this process too if npm fails. */
export function npm(args, env = {}) {
  const { status } = spawnSync('npm', args, {
    cwd: ROOT,
    env: { ...process.env, ...env },
    stdio: 'inherit',
    shell: process.platform === 'win32',
  });
  if (status !== 0) fail(`"npm ${args.join(' ')}" failed.`);
}

export function checkNode() {
  const least = readJson('package.json').engines.node.replace('>=', '');
  if (process.versions.node.localeCompare(least, 'en', { numeric: true }) < 0) {
    fail(`This needs Node ${least} or later, and this is Node ${process.versions.node}.`);
  }
}

export function installIfNeeded() {
  const options = ['--include=dev', '--no-audit', '--no-fund'];
  // npm writes this list last, so an interrupted install has none.
  const list = 'node_modules/.package-lock.json';
  if (!existsSync(join(ROOT, list))) return npm(['ci', ...options]);
  const installed = readJson(list).packages;
  const isBehind = Object.entries(readJson('package-lock.json').packages).some(
    ([path, { optional, version }]) =>
      path.includes('node_modules/') && !optional && (installed[path] || {}).version !== version,
  );
  if (isBehind) npm(['install', ...options]);
}

function lastChangeIn(path) {
  const stats = statSync(path);
  return stats.isDirectory() ? Math.max(stats.mtimeMs, lastChangeUnder(path)) : stats.mtimeMs;
}

function lastChangeUnder(directory) {
  const names = readdirSync(directory).filter((name) => !NOT_SOURCE.test(name));
  return Math.max(0, ...names.map((name) => lastChangeIn(join(directory, name))));
}

function buildIfStale(workspace, sources, build) {
  const stamp = join(ROOT, workspace, 'dist/.built');
  const changes = ['domain/src', 'package-lock.json', ...sources].map((path) =>
    lastChangeIn(join(ROOT, path)),
  );
  const lastChange = String(Math.max(lastChangeUnder(join(ROOT, workspace)), ...changes));
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === lastChange) return;
  build();
  writeFileSync(stamp, lastChange);
}

export function buildWebIfStale() {
  buildIfStale('frontend', [], () => {
    console.log('Building the web app. This takes about a minute the first time.');
    npm(['run', 'build:web', '-w', 'frontend'], { EXPO_OFFLINE: '1' });
  });
  buildIfStale('monitor', ['frontend/constants', 'frontend/assets'], () =>
    npm(['run', '--silent', 'build', '-w', 'monitor']),
  );
}

/** A signal sent to npm alone ends the shell in between, which does not pass it on. */
function stopWithParent() {
  const watch = setInterval(() => {
    if (process.ppid === FIRST_PARENT) return;
    clearInterval(watch);
    process.kill(process.pid, 'SIGTERM');
  }, 100);
  watch.unref();
}

/** Runs the demo in this process, so that a signal reaches it directly. */
export async function runDemo(args) {
  stopWithParent();
  (await import('tsx/esm/api')).register();
  process.argv.splice(2, Infinity, 'demo', ...args);
  await import('../backend/src/cli/main.ts');
}
