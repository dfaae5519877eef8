// Each test gets a real server with an empty demo, and phones with a camera.
import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect, type Page } from '@playwright/test';
import { startServer } from '../../backend/test/support';
import { installCamera } from './camera';
import { holdPhone } from './hands';

export { newCode, signIn as colleague } from '../../backend/test/support';
export { expect };

type Server = Awaited<ReturnType<typeof startServer>>;

export async function signIn(page: Page, mailbox: string, password: string) {
  await page.getByLabel('E-mail').fill(`${mailbox}@example.org`);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, 'Sign in');
}

export const press = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

/** Screens stay mounted under one another, so only visible text counts. */
export const seen = (page: Page, text: string | RegExp) =>
  page.getByText(text).filter({ visible: true }).first();

/** Ends on Home, with all that the server had by then. */
export async function startAs(page: Page, server: Server, mailbox = 'staff') {
  await page.goto(server.url);
  await signIn(page, mailbox, server.password);
  await expect(seen(page, /^Last synced/)).toBeVisible();
}

export const test = base.extend<
  { server: Server; newPhone: () => Promise<Page> },
  { emptyDemo: string }
>({
  // Copying a data directory is much quicker than creating one.
  emptyDemo: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
    async ({}, use) => {
      const dataDir = mkdtempSync(join(tmpdir(), 'csc-empty-'));
      await (await startServer({ dataDir })).stop();
      await use(dataDir);
      rmSync(dataDir, { recursive: true });
    },
    { scope: 'worker' },
  ],
  async server({ emptyDemo }, use) {
    const dataDir = mkdtempSync(join(tmpdir(), 'csc-data-'));
    cpSync(emptyDemo, dataDir, { recursive: true });
    const server = await startServer({ dataDir });
    await use(server);
    await server.stop('SIGKILL');
    rmSync(dataDir, { recursive: true });
  },
  async context({ context }, use) {
    await installCamera(context);
    await use(context);
  },
  async page({ page }, use) {
    await holdPhone(page);
    await use(page);
  },
  async newPhone({ browser }, use) {
    const phones = [];
    await use(async () => {
      const context = await browser.newContext();
      phones.push(context);
      await installCamera(context);
      const page = await context.newPage();
      await holdPhone(page);
      return page;
    });
    await Promise.all(phones.map((context) => context.close()));
  },
});

/** For a person to look at. */
export const picture = (page: Page, name: string) =>
  page.screenshot({ path: test.info().outputPath(`${name}.png`) });
