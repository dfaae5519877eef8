// The native projects that `expo prebuild` makes, which needs neither platform's SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { ESLint } from 'eslint';
import { afterAll, beforeAll, expect, test } from 'vitest';

const frontend = fileURLToPath(new URL('../..', import.meta.url));
const { resolve } = createRequire(import.meta.url);
mkdirSync(join(frontend, '.expo'), { recursive: true });
// A copy, since prebuild also rewrites package.json. In here, it finds the installed packages.
const project = mkdtempSync(join(frontend, '.expo', 'prebuild-'));
const read = (path: string) => readFileSync(join(project, path), 'utf8');
const IOS = 'ios/ClinicalSampleCollection';
const ANDROID = 'android/app/src/main';

beforeAll(() => {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'plugins'])
    cpSync(join(frontend, name), join(project, name), { recursive: true });
  const template = join(resolve('expo/package.json'), '../template.tgz');
  execFileSync(
    process.execPath,
    [resolve('expo/bin/cli'), 'prebuild', '--no-install', '--template', template],
    {
      cwd: project,
      env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_GIT_STATUS: '1' },
    },
  );
});
afterAll(() => rmSync(project, { recursive: true }));

test('the app asks for the camera and nothing else', () => {
  const plist = read(`${IOS}/Info.plist`);
  // The second is the development launcher's, which takes it out of a release build.
  expect(plist.match(/\w+UsageDescription/g).sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocalNetworkUsageDescription',
  ]);
  expect(plist).toMatch(/NSLocalNetworkUsageDescription<\/key>\s*<string>Expo Dev Launcher/);

  const kept = read(`${ANDROID}/AndroidManifest.xml`)
    .match(/<uses-permission [^>]+>/g)
    .filter((line) => !line.includes('tools:node="remove"'))
    .map((line) => /permission\.(\w+)/.exec(line)[1]);
  // Android grants the last two without asking.
  expect(kept.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
});

test('iOS starts through a scene, and still keeps the databases out of backups', () => {
  expect(read(`${IOS}/Info.plist`)).toContain('EXExpoAppSceneDelegate');
  const delegate = read(`${IOS}/AppDelegate.swift`);
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('UIWindow(frame:');
  expect(delegate).toContain('isExcludedFromBackup = true');
});

test('Android drops what would upload the scanner’s metrics', () => {
  const lines = read(`${ANDROID}/AndroidManifest.xml`).match(/<[^>]+datatransport[^>]+>/g);
  expect(lines).toEqual(Array(3).fill(expect.stringContaining('tools:node="remove"')));
});

test('Android shows no picture of the app among the recent ones', () => {
  expect(read(`${ANDROID}/java/org/clinicalsamplecollection/app/MainActivity.kt`)).toContain(
    'FLAG_SECURE',
  );
});

test.each([
  '[2, 1].toSorted()',
  'new Date().getTimezoneOffset()',
  "Date.parse('2026-13-01')",
  'new Intl.Segmenter()',
])('the linter refuses %s in code that runs on the phone', async (code) => {
  const eslint = new ESLint({ cwd: join(frontend, '..') });
  for (const filePath of ['domain/src/tried.ts', 'frontend/data/tried.ts']) {
    const [{ messages }] = await eslint.lintText(`export const value = ${code};`, { filePath });
    expect(messages).toMatchObject([{ message: expect.stringContaining('Hermes') }]);
  }
});
