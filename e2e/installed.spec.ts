// The web build as an installed app: it starts with no signal, and takes updates.
import { cpSync, appendFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { openDatabase } from '../backend/src/db/open';
import { seedDemo } from '../backend/src/demo/seed';
import { buildApp } from '../backend/src/http/app';
import { colleague, expect, newCode, press, seen, startAs, test } from './support/app';
import { clear, show } from './support/camera';

const untilCached = (page: Page) =>
  expect.poll(() => page.evaluate(() => Boolean(navigator.serviceWorker.controller))).toBe(true);

async function scanBoth(page: Page, card: string, tube: string) {
  await press(page, 'Collect sample');
  await show(page, card);
  await page.getByRole('radio', { name: 'Blood draw' }).click();
  await show(page, tube);
  await expect(seen(page, 'Step 3 of 3')).toBeVisible();
  await clear(page);
}

test('with the server gone, the app reloads and collects, and it has cached no answer', async ({
  page,
  server,
}) => {
  const tech = await colleague(server, 'tech');
  const { qrCode } = await tech.save(tech.registration());
  await page.addInitScript(
    () => (navigator.storage.persist = async () => (sessionStorage.askedToKeep = true)),
  );
  await startAs(page, server);
  await untilCached(page);
  expect(await page.evaluate(() => sessionStorage.askedToKeep)).toBe('true');
  const browser = await page.context().newCDPSession(page);
  const { installabilityErrors } = await browser.send('Page.getInstallabilityErrors');
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
  const cached = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    return (await Promise.all(stores.map((store) => store.keys())))
      .flat()
      .map(({ url }) => new URL(url).pathname);
  });
  expect(cached.filter((path) => !/\.\w+$/.test(path))).toEqual([]);

  await browser.send('Network.clearBrowserCache');
  await server.stop();
  await page.context().setOffline(true);
  await page.reload();
  await scanBoth(page, qrCode, newCode('TUB-'));
  await press(page, /^Save /);
  await expect(seen(page, 'Sample saved')).toBeVisible();
  await page.reload();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(seen(page, 'Pending sync: 1')).toBeVisible();
});

test('an update waits for the open form, and keeps unsent work', async ({ page }) => {
  const folder = mkdtempSync(join(tmpdir(), 'csc-update-'));
  const webRoot = join(folder, 'web');
  cpSync(new URL('../frontend/dist', import.meta.url), webRoot, { recursive: true });
  const db = await openDatabase({ dataDir: join(folder, 'data') });
  const app = await buildApp({ db, webRoot });
  const server = {
    password: await seedDemo(db),
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
  };
  try {
    const tech = await colleague(server, 'tech');
    const { qrCode } = await tech.save(tech.registration());
    await startAs(page, server);
    await untilCached(page);
    await page.context().route('**/sync/outbox?*', (route) => route.abort());
    await scanBoth(page, qrCode, newCode('TUB-'));
    await page.getByLabel('Comments').fill('Typed before the update');

    appendFileSync(join(webRoot, 'service-worker.js'), '// A later version.');
    await page.evaluate(async () => void (await (await navigator.serviceWorker.ready).update()));
    await expect
      .poll(() => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting)))
      .toBe(true);
    await press(page, /^Save /);
    await expect(seen(page, 'Sample saved')).toBeVisible();
    await page.getByRole('tab', { name: 'Home' }).click();
    await expect(seen(page, 'A new version is ready')).toBeVisible();
    await Promise.all([page.waitForEvent('load'), press(page, 'Update now')]);
    await expect(seen(page, 'Pending sync: 1')).toBeVisible();
    await expect(seen(page, 'A new version is ready')).toBeHidden();

    await page.context().unroute('**/sync/outbox?*');
    await press(page, 'Sync now');
    await expect
      .poll(async () => (await tech.pull()).samples)
      .toMatchObject([{ comments: 'Typed before the update' }]);
  } finally {
    await page.close();
    await app.close();
    await db.destroy();
    rmSync(folder, { recursive: true });
  }
});
