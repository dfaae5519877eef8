// Two subjects in turn, offline, on a clock that phone and server share.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { DAY_MS, MINUTE_MS } from '@csc/domain';
import { openDatabase } from '../backend/src/db/open';
import { seedDemo } from '../backend/src/demo/seed';
import { buildApp } from '../backend/src/http/app';
import { expectAccessible } from './support/accessibility';
import {
  colleague,
  expect,
  newCode,
  picture,
  press,
  seen,
  startAs,
  test as base,
} from './support/app';
import { clear, show } from './support/camera';

const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  async server({}, use) {
    const dataDir = mkdtempSync(join(tmpdir(), 'csc-day-'));
    const db = await openDatabase({ dataDir });
    const server = {
      url: '',
      password: await seedDemo(db),
      aheadMs: 0,
      now: () => Date.now() + server.aheadMs,
    };
    const webRoot = fileURLToPath(new URL('../frontend/dist', import.meta.url));
    const app = await buildApp({ db, webRoot, now: server.now });
    server.url = await app.listen({ host: '127.0.0.1', port: 0 });
    await use(server);
    app.server.closeAllConnections();
    await app.close();
    await db.destroy();
    rmSync(dataDir, { recursive: true });
  },
});

const see = (page, text) => expect(seen(page, text)).toBeVisible();
const countTaps = (page) =>
  page.addInitScript(`window.taps = 0; addEventListener('pointerdown', () => window.taps++, true)`);
const taps = (page) => page.evaluate('window.taps');

test('a dosing day of DEMO-02, offline, with one late and one missed draw', async ({
  page,
  context,
  server,
}) => {
  test.slow();
  const tech = await colleague(server, 'tech');
  const [ann, ben] = await Promise.all(
    ['2001', '2002'].map(async (subjectNumber) => {
      const subject = await tech.save(
        tech.registration({ studyId: 'demo-02', qrCode: newCode('PT-'), subjectNumber }),
      );
      const screening = {
        tubeQr: newCode('VL-'),
        expectedTubeId: 'demo-02-screening-blood',
        collectedAt: tech.time(-7 * DAY_MS),
      };
      await tech.ship(
        'central-lab',
        (await tech.save(tech.collection(subject.subjectId, screening))).sampleId,
      );
      return subject;
    }),
  );
  await countTaps(page);
  await page.clock.install();
  await startAs(page, server);
  await context.setOffline(true);
  const tapsBefore = await taps(page);

  /** The phone is in use meanwhile, so it does not lock. */
  async function pass(minutes) {
    for (let left = minutes; left > 0; left -= 10) {
      const ms = Math.min(left, 10) * MINUTE_MS;
      server.aheadMs += ms;
      await page.clock.fastForward(ms);
      await page.keyboard.press('Shift');
    }
  }
  async function seat({ qrCode }, timepoint) {
    await see(page, 'Step 1 of 3');
    await show(page, qrCode);
    await see(page, `Scan Day 1 · ${timepoint} · Blood draw`);
    await clear(page);
  }
  async function draw(subject, timepoint) {
    await seat(subject, timepoint);
    await show(page, newCode('VL-'));
    await press(page, `Save Day 1 · ${timepoint} · Blood draw for ${subject.subjectNumber}`);
    await clear(page);
  }
  async function finish() {
    await see(page, 'Sample saved');
    await press(page, 'Next subject');
  }

  await press(page, 'Collect sample');
  for (const subject of [ann, ben]) {
    await draw(subject, 'Pre-dose');
    await press(page, 'Dosed now');
    await see(page, /^Dosed \d/);
    await picture(page, 'dosed');
    await finish();
  }

  await pass(29);
  await draw(ann, 'PK 30 min');
  await finish();
  await pass(10);
  await draw(ben, 'PK 30 min');
  await see(page, /PK 30 min is \d+ min late/);
  await picture(page, 'late');
  await page.getByRole('radio', { name: 'Difficult venous access' }).click();
  await press(page, 'Save with this reason');
  await finish();

  await pass(19);
  await seat(ann, 'PK 1 h');
  await picture(page, 'checklist');
  await expectAccessible(page);
  await press(page, 'Not drawn: PK 1 h');
  await page.getByRole('radio', { name: 'No venous access' }).click();
  await press(page, 'Record as not drawn');
  await see(page, 'Scan Day 1 · PK 2 h');
  await press(page, /^Stop/);
  await draw(ben, 'PK 1 h');
  await finish();

  await pass(58);
  for (const subject of [ann, ben]) {
    await draw(subject, 'PK 2 h');
    await finish();
  }
  // Collect; Save and Next subject for seven tubes; two doses; two for the late draw; four for the missed one.
  expect((await taps(page)) - tapsBefore).toBe(1 + 7 * 2 + 2 + 2 + 4);

  await page.getByRole('tab', { name: 'Home' }).click();
  await see(page, '7 tubes to prepare');
  await picture(page, 'home');
  await context.setOffline(false);
  await see(page, 'Pending sync: 0');
  const { samples, subjects } = await tech.pull();
  const day = ({ subjectId }) =>
    samples
      .filter((tube) => tube.subjectId === subjectId && tube.visit === 'Day 1')
      .sort((one, other) => one.drawnAt.localeCompare(other.drawnAt))
      .map(({ timepoint, outOfWindow, deviationReason }) => [
        timepoint,
        outOfWindow && deviationReason,
      ]);
  expect(day(ann)).toEqual([
    ['Pre-dose', false],
    ['PK 30 min', false],
    ['PK 2 h', false],
  ]);
  expect(day(ben)).toEqual([
    ['Pre-dose', false],
    ['PK 30 min', 'Difficult venous access'],
    ['PK 1 h', false],
    ['PK 2 h', false],
  ]);
  expect(subjects.find(({ id }) => id === ann.subjectId).missedDraws).toMatchObject([
    { timepoint: 'PK 1 h', reason: 'No venous access' },
  ]);

  await press(page, /7 tubes to prepare/);
  await see(page, /overdue$/);
  await picture(page, 'to-prepare');
  await press(page, /PK 30 min.*Out of window/s);
  await seen(page, 'From draw to result').scrollIntoViewIfNeeded();
  await picture(page, 'timeline');
  await expectAccessible(page);
});

test('DEMO-01 takes three taps from Home to a saved tube, and two for the next', async ({
  page,
  server,
}) => {
  const tech = await colleague(server, 'tech');
  const { qrCode } = await tech.save(tech.registration());
  await countTaps(page);
  await startAs(page, server);
  const tapsBefore = await taps(page);
  await press(page, 'Collect sample');
  await show(page, qrCode);
  await page.getByRole('radio', { name: 'Blood draw' }).click();
  await show(page, newCode('TUB-'));
  await press(page, /^Save /);
  await see(page, 'Sample saved');
  expect((await taps(page)) - tapsBefore).toBe(3);
  await press(page, 'Collect another for this subject');
  await show(page, newCode('TUB-'));
  await press(page, /^Save /);
  await see(page, '2 tubes from this subject today');
  expect((await taps(page)) - tapsBefore).toBe(5);
});
