import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, test, type Page } from '@playwright/test';
import { sql } from 'kysely';
import { BUILDS } from '../backend/src/cli/listening';
import { openDatabase } from '../backend/src/db/open';
import { seedDemo } from '../backend/src/demo/seed';
import { buildApp } from '../backend/src/http/app';
import { TEST_PASSWORD as password } from '../backend/test/support';
import { readCsv } from '../backend/test/support/program';
import { runSmallStudy } from '../backend/test/support/small-study';
import { expectNothingSerious } from './support/accessibility';
import { picture, press, signIn } from './support/app';

test.use({ viewport: { width: 1366, height: 768 }, timezoneId: 'UTC' });

// One server for all, in this process, since its clock has to run through nine days.
const dataDir = mkdtempSync(join(tmpdir(), 'csc-monitor-'));
let db, app, url, study;

test.beforeAll(async () => {
  let clock = Date.now();
  const now = () => clock;
  db = await openDatabase({ dataDir });
  await seedDemo(db, password);
  app = await buildApp({ db, now, ...BUILDS });
  url = await app.listen({ host: '127.0.0.1', port: 0 });
  study = await runSmallStudy({ url, password, now, wait: (ms) => void (clock += ms) });
});

test.afterAll(async () => {
  app.server.closeAllConnections();
  await app.close();
  await db.destroy();
  rmSync(dataDir, { recursive: true });
});

const follow = (page: Page, name: string | RegExp) =>
  page.getByRole('link', { name }).first().click();
const rowsOf = (page: Page, name: string) => page.getByRole('table', { name }).locator('tbody tr');
const heading = (page: Page) => page.getByRole('heading', { level: 1 });

async function open(page: Page, path = '/') {
  await page.goto(`${url}/monitor${path}${path.includes('?') ? '&' : '?'}study=DEMO-02`);
  await signIn(page, 'monitor', password);
}

/** Axe in both colour schemes, and a picture for a person. */
async function inspect(page: Page, name: string) {
  await expect(page.getByText('Loading…')).toHaveCount(0);
  await picture(page, name);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('body')).toHaveCSS(
      'color',
      colorScheme === 'dark' ? 'rgb(244, 246, 248)' : 'rgb(17, 17, 17)',
    );
    await expectNothingSerious(page);
  }
}

test('the overview has the figures that were worked out on paper, and each opens its tubes', async ({
  page,
}) => {
  await open(page);
  // In minutes. Riverside: prepared 20, 20, 20; sent 60, 90, 120, 180; received 330, 360; results
  // 600, 720. Hillview: prepared 1740, 1740; sent 1440, 1800; received 1680, 2880.
  await expect(rowsOf(page, 'Turnaround by stage').locator('td')).toHaveText([
    ...['1 d 5 h 90% in 1 d 5 h · 2 tubes', '20 min 90% in 20 min · 3 tubes'],
    ...['1 d 3 h 90% in 1 d 5 h · 2 tubes', '1 h 45 min 90% in 2 h 42 min · 4 tubes'],
    ...['1 d 14 h 90% in 1 d 22 h · 2 tubes', '5 h 45 min 90% in 5 h 57 min · 2 tubes'],
    ...['No tubes', '11 h 90% in 11 h 48 min · 2 tubes'],
  ]);
  await follow(page, 'Sending');
  await expect(rowsOf(page, 'Turnaround by week').locator('th, td')).toHaveText([
    ...['14 Jan 2030', 'No tubes', '3 h 90% in 3 h · 1 tube'],
    ...['7 Jan 2030', '1 d 3 h 90% in 1 d 5 h · 2 tubes', '1 h 30 min 90% in 1 h 54 min · 3 tubes'],
  ]);
  await expect(page.getByRole('region', { name: 'Needs someone now' }).locator('b')).toHaveText(
    Array(9).fill('1'),
  );
  await inspect(page, 'overview');

  await follow(page, /^1 h 30 min/);
  const { serum, edited, lost, late } = study;
  await expect(rowsOf(page, 'Tubes')).toHaveText([
    new RegExp(`^${serum.tubeQr}.*Central Lab2 h$`),
    new RegExp(`^${edited.tubeQr}.*1 h 30 min$`),
    new RegExp(`^${lost.tubeQr}.*Missing.*1 h$`),
  ]);
  await inspect(page, 'tubes');

  await follow(page, 'Overview');
  await follow(page, /^Overdue tubes/);
  await expect(rowsOf(page, 'Overdue tubes')).toHaveText([
    new RegExp(`${late.tubeQr}.*To prepare14 Jan 2030, 09:44`),
  ]);
  await inspect(page, 'overdue');
  await follow(page, 'Overview');
  await follow(page, /^Boxes long in transit/);
  await follow(page, /^SHP-/);
  await expect(rowsOf(page, 'Tubes')).toHaveText([
    new RegExp(`${study.stuck.tubeQr}.*On its way to Central Lab`),
  ]);
});

test('a tube is found, with its lineage across sites and its signatures, and text stays text', async ({
  page,
}) => {
  const { leaked, farBlood, edited, spilled } = study;
  await open(page, '/find');
  async function find(text: string) {
    await follow(page, 'Find');
    await page.getByLabel('Subject number or code').fill(text);
    await press(page, 'Search');
  }
  await find('nobody');
  await expect(page.getByText('Nothing matches “nobody”')).toBeVisible();
  await inspect(page, 'nothing-found');

  await find(leaked.tubeQr.toLowerCase());
  await follow(page, leaked.tubeQr);
  await expect(rowsOf(page, 'Tubes and what was made of them')).toHaveText([
    new RegExp(`${farBlood.tubeQr}.*Hillview ClinicProcessedPreparation Lab$`),
    new RegExp(`${leaked.tubeQr}.*Preparation LabReceivedLeakedCentral Lab$`),
  ]);
  await inspect(page, 'tube');

  await find('007');
  await follow(page, /^007$/);
  await expect(heading(page)).toHaveText('Subject 007');
  await inspect(page, 'subject');
  await follow(page, spilled.tubeQr);
  await expect(rowsOf(page, 'Audit entries').first()).toContainText(
    /Signed by Riverside Technician.*Meaning: invalidation/,
  );
  await follow(page, /^007$/);
  await follow(page, edited.tubeQr);
  await expect(page.getByText('<img src=x onerror=alert(1)>', { exact: true })).toBeVisible();
  await expect(page.locator('main img')).toHaveCount(0);
});

test('the trail is reviewed by shortcut, site, user, action and date', async ({ page }) => {
  await open(page, '/trail');
  const entries = rowsOf(page, 'Audit entries');
  await expect(page.getByText('Verification has never passed')).toBeVisible();
  await expect(entries).toHaveCount(50);
  await inspect(page, 'trail');
  await press(page, 'Show older entries');
  await expect(entries.last()).toContainText('7 Jan 2030, 08:00');

  await follow(page, 'Edits');
  await expect(entries).toHaveText([/5 → 4.5Reason: Misread/]);
  await follow(page, 'Invalidations');
  await expect(entries).toHaveText([new RegExp(study.spilled.tubeQr)]);
  await follow(page, 'Typed codes');
  await expect(entries).toHaveText([new RegExp(`${study.lost.tubeQr}.*manual entry`)]);

  await follow(page, 'Everything');
  await page.getByLabel('Site', { exact: true }).selectOption('Central Lab');
  await page.getByLabel('User').selectOption('Central Technician');
  await page.getByLabel('Action').selectOption('Received');
  await page.getByLabel('Synced from').fill('2030-01-09');
  await page.getByLabel('Synced up to').fill('2030-01-09');
  await expect(entries).toHaveText([/SHP-/, new RegExp(study.leaked.tubeQr)]);
  await page.getByLabel('Synced up to').fill('2030-01-08');
  await expect(page.getByText('No entries')).toBeVisible();

  await sql`select console.audit_verification(true, 'All')`.execute(db);
  await page.reload();
  await expect(page.getByText('Verification last passed on')).toBeVisible();
});

test('a monitor signs in at the server’s address, downloads, and leaves nothing of the study behind', async ({
  page,
}) => {
  await page.goto(url);
  await page.waitForFunction(() => navigator.serviceWorker.controller);
  await signIn(page, 'monitor', password);
  await page.getByLabel('Study', { exact: true }).selectOption('DEMO-02');
  await follow(page, /^Missing tubes/);
  await follow(page, study.lost.tubeQr);
  await page.reload();
  await expect(heading(page)).toHaveText(`Tube ${study.lost.tubeQr}`);
  expect(`${page.url()} ${await page.title()}`).not.toContain('VL-');

  await follow(page, 'Exports');
  await inspect(page, 'exports');
  const [file] = await Promise.all([page.waitForEvent('download'), press(page, 'Subjects as CSV')]);
  expect(file.suggestedFilename()).toMatch(/^DEMO-02-subjects-.*\.csv$/);
  const numbers = readCsv(readFileSync(await file.path(), 'utf8')).map((row) => row.subject_number);
  expect(numbers.sort()).toEqual(['007', '2001']);

  const kept = await page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const cached = (await Promise.all(stores.map((store) => store.keys())))
      .flat()
      .map(({ url }) => url);
    return JSON.stringify([{ ...localStorage }, { ...sessionStorage }, cached, document.cookie]);
  });
  expect(kept).toContain('monitor@example.org');
  expect(kept).not.toMatch(/VL-|DEMO-02|Riverside|\/reports\//);
  await press(page, 'Sign out');
  await expect(heading(page)).toHaveText('Study Monitor');
  expect(await page.evaluate(() => sessionStorage.length)).toBe(0);
});

test('a limited monitor chooses a password, and is refused every write, other study and other site', async ({
  page,
}) => {
  await sql`select console.create_monitor('cra@example.org', 'Ada', '{DEMO-02}', '{Hillview Clinic}', ${password})`.execute(
    db,
  );
  await page.goto(`${url}/monitor`);
  await signIn(page, 'staff', password);
  await expect(page.getByRole('alert')).toContainText('These pages are for monitors');
  await inspect(page, 'sign-in');
  await signIn(page, 'cra', password);
  await page.getByLabel('Present password').fill(password);
  for (const label of ['New password', 'New password again'])
    await page.getByLabel(label, { exact: true }).fill('heron under the bridge');
  await press(page, 'Change password');
  await expect(
    page.getByRole('table', { name: 'Turnaround by stage' }).getByRole('columnheader'),
  ).toHaveText(['From draw to', 'Hillview Clinic']);
  await expect(page.locator('option')).toHaveText([/^DEMO-02/, 'All my sites', 'Hillview Clinic']);

  for (const [path, what] of [
    ['?study=DEMO-01', 'study'],
    ['/trail?site=riverside', 'site'],
    [`/records/${study.serum.sampleId}`, 'subject or tube'],
    [`/records/${study.otherStudy.sampleId}`, 'subject or tube'],
  ]) {
    await page.goto(`${url}/monitor${path}`);
    await expect(page.getByRole('alert')).toContainText(
      `That ${what} is not among those that you monitor.`,
    );
  }
  await inspect(page, 'refused');

  const { token } = await page.evaluate(() => JSON.parse(Object.values(sessionStorage)[0]));
  const { paths } = await (await page.request.get(`${url}/docs/json`)).json();
  const ownAccount = ['/auth/sign-in', '/auth/sign-out', '/auth/change-password'];
  const writes = Object.keys(paths).filter(
    (path) => paths[path].post && !ownAccount.includes(path),
  );
  expect(writes).toContain('/sync/outbox');
  for (const path of writes) {
    const headers = { authorization: `Bearer ${token}` };
    const answer = await page.request.post(url + path.replace('{id}', study.slowBox), {
      headers,
      data: {},
    });
    expect(answer.status(), path).toBe(403);
  }
});

test('after 15 idle minutes the page shows nothing until the password is entered', async ({
  page,
}) => {
  await page.clock.install();
  await open(page, `/records/${study.lost.sampleId}`);
  await expect(heading(page)).toContainText(study.lost.tubeQr);
  await page.clock.fastForward('14:00');
  await page.keyboard.press('Shift');
  await page.clock.fastForward('14:00');
  await expect(heading(page)).toContainText(study.lost.tubeQr);
  await page.clock.fastForward('01:05');
  await expect(heading(page)).toHaveText('Page Locked');
  expect(await page.content()).not.toContain(study.lost.tubeQr);

  await page.reload();
  await page.getByLabel('Password').fill(password);
  await press(page, 'Unlock');
  await expect(heading(page)).toContainText(study.lost.tubeQr);
});

test('a study with nothing to show, and a server out of reach, say what to do', async ({
  page,
  context,
}) => {
  await open(page);
  await page.getByLabel('Study', { exact: true }).selectOption('DEMO-01');
  await follow(page, /^Missing tubes/);
  await expect(page.getByText('None right now')).toBeVisible();
  await context.setOffline(true);
  await follow(page, 'Audit trail');
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');
  await inspect(page, 'offline');
  await context.setOffline(false);
  await expect(rowsOf(page, 'Audit entries').first()).toBeVisible();
});
