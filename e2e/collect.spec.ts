import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { colleague, expect, newCode, press, seen, startAs, test } from './support/app';
import { allow, clear, deny, isFilming, show } from './support/camera';

const see = (page: Page, text: string | RegExp) => expect(seen(page, text)).toBeVisible();
const pick = (page: Page, name: string | RegExp) => page.getByRole('radio', { name }).click();
const openTab = (page: Page, name: string) => page.getByRole('tab', { name }).click();

async function openCollect(page: Page, server) {
  const tech = await colleague(server, 'tech');
  const subject = await tech.save(tech.registration({ subjectNumber: '1001', yearOfBirth: 1974 }));
  await startAs(page, server);
  await press(page, 'Collect sample');
  return { tech, subject };
}

async function scanBoth(page: Page, card: string) {
  const tube = newCode('TUB-');
  await show(page, card);
  await pick(page, 'Blood draw');
  await show(page, tube);
  await see(page, 'Step 3 of 3');
  await clear(page);
  return tube;
}

test('Acceptance check 5: a wrong check character shows "Invalid code", and nothing is saved', async ({
  page,
  server,
}) => {
  const { tech, subject } = await openCollect(page, server);
  await show(page, subject.qrCode);
  await pick(page, 'Blood draw');
  await show(page, 'TUB-000001P');
  await see(page, /^Invalid code/);
  expect(await isFilming(page)).toBe(true);
  await openTab(page, 'Home');
  await see(page, 'Pending sync: 0');
  await expect.poll(() => isFilming(page)).toBe(false);
  expect((await tech.pull()).samples).toEqual([]);
});

test('Acceptance check 6: a blood sample is Collected and linked, with no call to any other host', async ({
  page,
  server,
}) => {
  const origins = new Set<string>();
  page.context().on('request', (request) => {
    if (!request.url().startsWith('data:')) origins.add(new URL(request.url()).origin);
  });
  const { tech, subject } = await openCollect(page, server);
  const tube = await scanBoth(page, subject.qrCode);
  await press(page, 'Save Blood draw for 1001');
  await see(page, /^Synced$/);

  const { samples } = await tech.pull();
  expect(samples).toMatchObject([
    { tubeQr: tube, status: 'Collected', subjectId: subject.subjectId, volumeMl: 5 },
  ]);
  expect(await tech.history(samples[0].id)).toMatchObject([
    { action: 'create', userId: 'riverside-staff', note: null },
  ]);
  expect([...origins]).toEqual([new URL(server.url).origin]);
});

test('Acceptance check 11: a sample collected offline is pending, and gains its server time later', async ({
  page,
  server,
}) => {
  const { tech, subject } = await openCollect(page, server);
  await expect.poll(() => isFilming(page)).toBe(true);
  await page.context().setOffline(true);
  await scanBoth(page, subject.qrCode);
  await press(page, /^Save /);
  await see(page, 'Not synced yet');
  await openTab(page, 'Home');
  await see(page, 'Pending sync: 1');

  await page.context().setOffline(false);
  await see(page, 'Pending sync: 0');
  const [sample] = (await tech.pull()).samples;
  expect(await tech.history(sample.id)).toMatchObject([{ serverTime: expect.any(String) }]);
});

test('six tubes are collected offline with twelve taps and no typing', async ({ page, server }) => {
  const { tech, subject } = await openCollect(page, server);
  await expect.poll(() => isFilming(page)).toBe(true);
  await page.context().setOffline(true);
  const counts = await page.evaluateHandle(() => {
    const counted = { pointerdown: 0, keydown: 0 };
    for (const name of Object.keys(counted))
      document.addEventListener(name, () => counted[name]++, true);
    return counted;
  });

  const tubes = [await scanBoth(page, subject.qrCode)];
  await press(page, /^Save /);
  while (tubes.length < 6) {
    await press(page, 'Collect another for this subject');
    tubes.push(newCode('TUB-'));
    // The card still lies on the table.
    await show(page, subject.qrCode, tubes.at(-1));
    await press(page, /^Save /);
  }
  await see(page, '6 tubes from this subject today');
  expect(await counts.jsonValue()).toEqual({ pointerdown: 12, keydown: 0 });

  await page.context().setOffline(false);
  await expect
    .poll(async () => (await tech.pull()).samples.map(({ tubeQr }) => tubeQr).sort())
    .toEqual(tubes.sort());
});

test('every step is accessible, and the tube step needs no scrolling', async ({ page, server }) => {
  const { subject } = await openCollect(page, server);
  await show(page, newCode('SUB-'));
  await see(page, 'Register this subject');
  await expectAccessible(page);

  await show(page, subject.qrCode);
  await pick(page, 'Blood draw');
  await show(page, newCode('VL-'));
  await see(page, 'Not accepted');
  for (const part of [
    seen(page, 'DEMO-01 · Born 1974'),
    page.getByRole('radio', { name: 'Blood draw' }),
    page.getByRole('img', { name: /^Camera/ }),
    page.getByRole('button', { name: 'Type the code' }),
  ])
    await expect(part).toBeInViewport({ ratio: 1 });
  await expectAccessible(page);

  const [left, right] = [newCode('TUB-'), newCode('TUB-')];
  await show(page, left, right);
  await see(page, 'More than one code is in view');
  await expectAccessible(page);
  await press(page, right);
  await page.getByLabel('Volume').fill('1,000');
  await press(page, 'Pick a date and time');
  await press(page, /^Save /);
  await see(page, /no thousands separator/);
  await expectAccessible(page);

  await page.getByLabel('Volume').fill('1,5');
  await press(page, /^Save /);
  await see(page, 'Blood draw · 1.5 mL · Subject 1001');
  await expectAccessible(page);
});

test('a barcode reader works with the camera denied, and the camera works once allowed', async ({
  page,
  server,
}) => {
  const { tech, subject } = await openCollect(page, server);
  await deny(page);
  await see(page, 'Camera access is off');
  await press(page, 'Type the code');
  await expectAccessible(page);
  await page.keyboard.type(`${newCode('TUB-')}\n`);
  await see(page, "This is a tube's code");
  await page.keyboard.type(`${subject.qrCode.toLowerCase()}\n`);
  await pick(page, 'Urine');
  await allow(page);
  await show(page, newCode('TUB-'));
  await press(page, /^Save /);
  await see(page, /^Synced$/);
  const [sample] = (await tech.pull()).samples;
  expect(await tech.history(sample.id)).toMatchObject([{ note: 'manual entry' }]);
});

test('an unfinished tube survives a closed app, and needs the card and its time confirmed', async ({
  page,
  server,
}) => {
  const { tech, subject } = await openCollect(page, server);
  const tube = await scanBoth(page, subject.qrCode);
  await page.getByLabel('Comments').fill('Left arm');
  await openTab(page, 'Home');
  await press(page, 'Keep it for later');
  await see(page, 'A tube from subject 1001 is not saved yet.');
  await page.reload();
  await press(page, 'Finish it');
  await see(page, 'Scan the card of subject 1001');
  await show(page, subject.qrCode);
  await press(page, `Use ${subject.qrCode}`);
  await press(page, /^Save /);
  await press(page, 'Yes, the time is right');
  await see(page, /^Synced$/);
  expect((await tech.pull()).samples).toMatchObject([{ tubeQr: tube, comments: 'Left arm' }]);
});

test('a new card is registered on the way, and an Invalid tube is recorded again', async ({
  page,
  server,
}) => {
  const { tech } = await openCollect(page, server);
  const card = newCode('SUB-');
  await show(page, card);
  await press(page, 'Register this subject');
  await page.getByLabel('Subject number').fill('1002');
  await press(page, /^Save/);
  await see(page, 'Step 2 of 3');
  const oldTube = await scanBoth(page, card);
  await page.getByLabel('Volume').fill('3.5');
  await press(page, 'Save Blood draw for 1002');
  await see(page, /^Synced$/);

  const [old] = (await tech.pull()).samples;
  await tech.save(tech.invalidation(old.id));
  await press(page, new RegExp(oldTube));
  // Signal that comes back starts a sync.
  await page.context().setOffline(true);
  await page.context().setOffline(false);
  await press(page, 'Record again with a new label');
  await see(page, `Recording ${oldTube} again`);
  await show(page, card);
  await press(page, `Use ${card}`);
  await see(page, 'Scan the new label');
  await show(page, newCode('TUB-'));
  await press(page, 'Save Blood draw for 1002');
  await see(page, /^Synced$/);
  expect((await tech.pull()).samples.find(({ id }) => id !== old.id)).toMatchObject({
    collectedAt: old.collectedAt,
    volumeMl: 3.5,
    replacesSampleId: old.id,
  });
});

test.describe('in Berlin', () => {
  test.use({ timezoneId: 'Europe/Berlin' });

  test('a skipped time is refused, and a doubled one is chosen', async ({ page, server }) => {
    const { tech, subject } = await openCollect(page, server);
    await scanBoth(page, subject.qrCode);
    await press(page, 'Pick a date and time');
    const picker = page.getByLabel('Date and time', { exact: true });
    await picker.fill('2025-03-30T02:30');
    await see(page, 'That time did not exist');
    await picker.fill('2025-10-26T02:30');
    await expectAccessible(page);
    await pick(page, /^The second/);
    await press(page, /^Save /);
    await press(page, 'Yes, the time is right');
    await see(page, /^Synced$/);
    expect((await tech.pull()).samples[0].collectedAt).toBe('2025-10-26T02:30:00.000+01:00');
  });
});
