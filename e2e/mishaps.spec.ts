// A restored server, a wrong clock, and work left for another site.
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { startServer } from '../backend/test/support';
import { expectAccessible } from './support/accessibility';
import {
  colleague,
  expect,
  newCode,
  picture,
  press,
  seen,
  signIn,
  startAs,
  test,
} from './support/app';
import { show } from './support/camera';

const see = (page: Page, text: string | RegExp) => expect(seen(page, text)).toBeVisible();

async function collectOffline(page: Page, card: string) {
  await page.context().setOffline(true);
  await press(page, 'Collect sample');
  await show(page, card);
  await page.getByRole('radio', { name: 'Blood draw' }).click();
  await show(page, newCode('TUB-'));
  await press(page, /^Save Blood draw/);
  await see(page, 'Sample saved');
  await page.getByRole('tab', { name: 'Home' }).click();
}

test('a colleague’s lost invalidation is shown until someone decides to go on without it', async ({
  page,
  emptyDemo,
}) => {
  const [live, backup] = ['live', 'backup'].map((name) =>
    mkdtempSync(join(tmpdir(), `csc-${name}-`)),
  );
  cpSync(emptyDemo, live, { recursive: true });
  let server = await startServer({ dataDir: live });
  const port = Number(new URL(server.url).port);
  try {
    const tech = await colleague(server, 'tech');
    const tube = await tech.collect();
    await startAs(page, server);
    await server.stop();
    cpSync(live, backup, { recursive: true });
    server = await startServer({ dataDir: live, port });
    await tech.save(tech.invalidation(tube.sampleId, { invalidReason: 'mislabelled' }));
    await Promise.all([page.waitForResponse(/sync\/changes/), press(page, 'Sync now')]);
    await server.stop();
    server = await startServer({ dataDir: backup, port });

    await press(page, 'Sync now');
    await see(page, 'The server lost changes to 1 record');
    await picture(page, 'home');
    await press(page, 'I have told them');
    await press(page, 'Show them');
    await see(page, 'Lost when the server was restored');
    await page.getByRole('checkbox', { name: tube.tubeQr }).click();
    await picture(page, 'lost');
    await expectAccessible(page);
    await press(page, 'Stop waiting for 1 record');
    await page.getByText('That phone is gone', { exact: true }).click();
    await picture(page, 'giving-up');
    await press(page, 'Go on without the changes');
    await see(page, 'Nothing is missing');
    await expect
      .poll(async () => (await tech.history(tube.sampleId)).at(-1).reason)
      .toBe('That phone is gone');
  } finally {
    await server.stop('SIGKILL');
    for (const folder of [live, backup]) rmSync(folder, { recursive: true });
  }
});

test('a tube dated by a wrong clock is listed with its likely time', async ({ page, server }) => {
  const tech = await colleague(server, 'tech');
  const { qrCode } = await tech.save(tech.registration());
  await page.clock.install();
  await startAs(page, server);
  await page.context().setOffline(true);
  // Just over what counts as wrong, so that it is soon no longer in the future.
  await page.clock.setSystemTime(Date.now() + 310_000);
  await collectOffline(page, qrCode);
  const savedAt = Date.now();
  await page.waitForTimeout(12_000);
  await page.context().setOffline(false);
  await press(page, 'Check the times');
  await see(page, 'Likely');
  await picture(page, 'times');
  await expectAccessible(page);
  await press(page, 'Use the likely time');
  await see(page, 'No time is in doubt');
  await expect
    .poll(async () => Date.parse((await tech.pull()).samples[0].collectedAt))
    .toBeLessThan(savedAt + 3000);
});

test('work left for another site shows on Sign-in, and goes up with any user', async ({
  page,
  server,
}) => {
  const tech = await colleague(server, 'tech');
  const { qrCode } = await tech.save(tech.registration());
  await startAs(page, server);
  await collectOffline(page, qrCode);
  await press(page, 'Sign out');
  await press(page, 'Sign out anyway');
  await see(page, 'Work for Riverside Clinic is on this phone');
  await picture(page, 'sign-in');
  await page.context().setOffline(false);
  await signIn(page, 'hillview', server.password);
  await see(page, 'Hillview Clinic');
  await expect
    .poll(async () => (await tech.pull()).samples)
    .toMatchObject([{ createdBy: 'riverside-staff' }]);
  await expect(page.getByText('Work for Riverside Clinic').filter({ visible: true })).toHaveCount(
    0,
  );
});
