import { execFileSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';
import { expect, test } from 'vitest';

test('the app asks for the camera and nothing else', () => {
  const expo = createRequire(import.meta.url).resolve('expo/bin/cli');
  const config = execFileSync(process.execPath, [expo, 'config', '--type=introspect', '--json'], {
    cwd: fileURLToPath(new URL('../..', import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: '1' },
    encoding: 'utf8',
  });
  const { ios, android } = JSON.parse(config)._internal.modResults;

  const questions = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // The second is the development launcher's, which takes it out of a release build.
  expect(questions.sort()).toEqual(['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription']);
  expect(ios.infoPlist.NSLocalNetworkUsageDescription).toMatch(/Expo Dev Launcher/);

  const kept = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  // Android grants the last two without asking.
  expect(kept.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE']);
});
