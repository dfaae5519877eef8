import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { colleague, expect, newCode, press, seen, signIn, startAs, test } from './support/app';
import { clear, show } from './support/camera';

const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();
const goHome = (page: Page) => page.getByRole('tab', { name: 'Home' }).click();

async function registerOffline(page: Page, card: string) {
  await page.context().setOffline(true);
  await press(page, 'Subjects');
  await press(page, 'Add subject');
  await show(page, card);
  await expect(seen(page, card)).toBeVisible();
  await clear(page);
  await page.getByLabel('Subject number', { exact: true }).fill('R-007');
  await press(page, 'Save subject');
  await expect(seen(page, 'Active')).toBeVisible();
  await goHome(page);
}

async function collect(page: Page, card: string, tubes: string[]) {
  await press(page, 'Collect sample');
  await show(page, card);
  for (const [index, tube] of tubes.entries()) {
    if (index > 0) await press(page, 'Collect another for this subject');
    await choose(page, 'Blood draw');
    await show(page, tube);
    await press(page, /^Save Blood draw/);
    await expect(seen(page, 'Sample saved')).toBeVisible();
  }
  await clear(page);
  await goHome(page);
}

async function expectHeldBack(page: Page, tube: string) {
  await show(page, tube);
  await expect(seen(page, `${tube} is disputed`)).toBeVisible();
  await clear(page);
}

test('two offline phones register one participant, and the tubes end on one subject', async ({
  page,
  server,
  newPhone,
}, testInfo) => {
  const card = newCode('SUB-');
  const tubes = [newCode('TUB-'), newCode('TUB-')];
  const other = await newPhone();
  await startAs(other, server, 'tech');
  await startAs(page, server, 'staff');
  await registerOffline(other, card);
  await registerOffline(page, card);
  await collect(page, card, tubes);
  for (const phone of [other, page]) {
    await phone.context().setOffline(false);
    await expect(seen(phone, 'Pending sync: 0')).toBeVisible();
  }

  await press(page, 'Sign out');
  await signIn(page, 'tech', server.password);
  await expect(seen(page, '1 item needs attention')).toBeVisible();
  await press(page, 'Prepare sample');
  await expectHeldBack(page, tubes[0]);
  await page.goto(server.url);
  await press(page, 'Shipments');
  await press(page, 'New shipment');
  await choose(page, 'Central Lab');
  await press(page, 'Start packing');
  await expectHeldBack(page, tubes[1]);
  await page.goto(server.url);

  await press(page, 'Review');
  await expect(seen(page, '2 items wait on this')).toBeVisible();
  await expectAccessible(page);
  await page.screenshot({ path: testInfo.outputPath('list.png') });
  await press(page, /^Registration of subject R-007/);
  await expect(seen(page, 'Code already assigned to subject R-007.')).toBeVisible();
  await page.screenshot({ path: testInfo.outputPath('item.png') });
  await press(page, 'Same person');
  await page.screenshot({ path: testInfo.outputPath('scan.png') });
  await expectAccessible(page);
  await show(page, card);
  await expect(seen(page, 'Entered here')).toBeVisible();
  await choose(page, 'Registered on two phones');
  await expectAccessible(page);
  await page.screenshot({ path: testInfo.outputPath('form.png') });
  await press(page, 'Resolve');
  await expect(seen(page, 'Nothing needs attention')).toBeVisible();
  await expectAccessible(page);
  await page.screenshot({ path: testInfo.outputPath('empty.png') });

  const monitor = await colleague(server, 'tech');
  await expect.poll(async () => (await monitor.pull()).samples).toHaveLength(2);
  const { subjects, samples, auditEntries } = await monitor.pull();
  expect(subjects).toMatchObject([{ createdBy: 'riverside-tech' }]);
  const credited = { subjectId: subjects[0].id, createdBy: 'riverside-staff' };
  expect(samples).toMatchObject([credited, credited]);
  const moved = { action: 'resolve', userId: 'riverside-tech', newValue: subjects[0].id };
  expect(auditEntries.filter(({ field }) => field === 'subjectId')).toMatchObject([moved, moved]);
});
