import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { colleague, expect, press, seen, startAs, test } from './support/app';
import { show } from './support/camera';

const tab = (page: Page, name: string) => page.getByRole('tab', { name }).click();
const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();
const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const newestEvent = (page: Page) => page.getByRole('listitem').first();

async function openTube(page: Page, code: string) {
  await tab(page, 'Samples');
  await press(page, new RegExp(code));
}

for (const network of ['online', 'offline']) {
  test(`Acceptance check 9: an edit from 3 to 2.5 mL is audited with its reason and user, ${network}`, async ({
    page,
    server,
  }) => {
    const tech = await colleague(server, 'tech');
    const tube = await tech.collect({ volumeMl: 3 });
    await startAs(page, server);
    await page.context().setOffline(network === 'offline');
    await openTube(page, tube.tubeQr);
    await press(page, 'Edit');
    await field(page, 'Volume').fill('2,5');
    await choose(page, 'Measured again');
    await press(page, 'Review changes');
    await press(page, 'Save changes');

    for (const words of ['Volume 3 mL → 2.5 mL', 'Reason: Measured again', 'Riverside Staff'])
      await expect(newestEvent(page)).toContainText(words);
    if (network === 'offline') await expect(newestEvent(page)).toContainText('Not synced yet');
    await page.context().setOffline(false);
    await expect(newestEvent(page)).not.toContainText('Not synced yet');
    expect((await tech.history(tube.sampleId)).slice(1)).toMatchObject([
      {
        field: 'volumeMl',
        oldValue: '3',
        newValue: '2.5',
        reason: 'Measured again',
        userId: 'riverside-staff',
      },
    ]);
  });

  test(`a tube and its child are invalidated under one password, ${network}`, async ({
    page,
    server,
  }) => {
    const tech = await colleague(server, 'tech');
    const tube = await tech.collect();
    const [kept, sent] = (await tech.save(tech.preparation(tube.sampleId, [1, 1]))).children;
    await tech.ship('central-lab', sent.sampleId);
    await startAs(page, server);
    await page.context().setOffline(network === 'offline');
    await openTube(page, `^${tube.tubeQr}`);
    await press(page, 'Invalidate');
    await choose(page, 'Haemolysed');
    await press(page, 'Continue');
    await expect(seen(page, `${sent.tubeQr} (Central Lab)`)).toBeVisible();
    await page.getByRole('checkbox').click();
    await field(page, 'E-mail').fill('staff@example.org');
    await field(page, 'Password').fill('wrong');
    await press(page, 'Sign and invalidate');
    await expect(seen(page, 'The password is wrong.')).toBeVisible();
    await field(page, 'Password').fill(server.password);
    await press(page, 'Sign and invalidate');
    await expect(seen(page, 'Invalid: Haemolysed')).toBeVisible();
    await expect(seen(page, 'Signed by Riverside Staff')).toBeVisible();

    await page.context().setOffline(false);
    await expect(seen(page, /^Synced$/)).toBeVisible();
    const passwordCheckedBy = network === 'online' ? 'server' : 'phone';
    for (const { sampleId } of [tube, kept])
      expect(await tech.sample(sampleId)).toMatchObject({
        status: 'Invalid',
        signature: { passwordCheckedBy },
      });
    expect(await tech.sample(sent.sampleId)).toMatchObject({
      status: 'Shipped',
      parentInvalid: true,
    });
  });
}

test('the camera finds a tube from the Scan tab and from the list', async ({ page, server }) => {
  const tube = await (await colleague(server, 'tech')).collect();
  await startAs(page, server);
  await tab(page, 'Scan');
  await expectAccessible(page);
  await show(page, tube.tubeQr);
  await expect(page.getByRole('heading', { name: tube.tubeQr })).toBeVisible();
  await press(page, 'Close');
  await tab(page, 'Samples');
  await press(page, 'Scan a tube');
  await expect(page.getByRole('heading', { name: tube.tubeQr })).toBeVisible();
});

test('a long list keeps few rows, reaches its end, and keeps its place over a visit to a detail', async ({
  page,
  server,
}) => {
  const tech = await colleague(server, 'tech');
  const { subjectId } = await tech.save(tech.registration());
  const draws = Array.from({ length: 300 }, (_, age) =>
    tech.collection(subjectId, { collectedAt: tech.time(-age * 60_000) }),
  );
  await tech.push(...draws);
  await startAs(page, server);
  await tab(page, 'Samples');
  await expect(seen(page, '300 samples')).toBeVisible();

  const oldest = page.getByRole('button', { name: draws.at(-1).payload.tubeQr });
  await expect(async () => {
    await page.getByTestId('samples-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(oldest).toBeInViewport({ timeout: 100 });
  }).toPass({ intervals: [50] });
  await expect.poll(() => page.getByRole('button', { name: /^TUB-/ }).count()).toBeLessThan(100);
  // Tapped while the list is still coming to rest, so that its last scroll report comes late.
  await oldest.evaluate((row: HTMLElement) => {
    const list = row.closest('[data-testid="samples-list"]');
    list.scrollTop -= 1;
    requestAnimationFrame(() => row.click());
  });
  await expect(seen(page, 'Audit history')).toBeVisible();
  await page.waitForTimeout(500);
  await press(page, 'Close');
  await expect(oldest).toBeInViewport();
});

test('the browser’s Back asks before a typed edit is lost', async ({ page, server }) => {
  const tube = await (await colleague(server, 'tech')).collect();
  await startAs(page, server);
  await openTube(page, tube.tubeQr);
  await press(page, 'Edit');
  await field(page, 'Volume').fill('4');
  await page.goBack();
  await press(page, 'Keep working');
  await expect(field(page, 'Volume')).toHaveValue('4');
  await expect(page).toHaveURL(/\/edit$/);
  await page.goBack();
  await press(page, 'Discard');
  await expect(page).toHaveURL(new RegExp(`${tube.sampleId}$`));
  await press(page, 'Close');
  await expect(seen(page, '1 sample')).toBeVisible();
});

test.describe('in Chicago', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('a tube collected on 8 December at 19:30 is of 8 December on every screen', async ({
    page,
    server,
  }) => {
    const tube = await (
      await colleague(server, 'tech')
    ).collect({ collectedAt: '2025-12-08T19:30:00-06:00' });
    await startAs(page, server);
    await tab(page, 'Samples');
    await press(page, 'Filter');
    await page.getByLabel('Day', { exact: true }).fill('2025-12-09');
    await expect(seen(page, 'Show 0 samples')).toBeVisible();
    await page.getByLabel('Day', { exact: true }).fill('2025-12-08');
    await press(page, 'Show 1 sample');
    await press(page, new RegExp(`${tube.tubeQr}.*8 Dec 2025, 19:30 UTC-6`));
    await expect(newestEvent(page)).toContainText('8 Dec 2025, 19:30 UTC-6');
    await press(page, 'Edit');
    await expect(field(page, 'Collection time')).toHaveValue('19:30');
    await expect(seen(page, /^8 Dec 2025$/)).toBeVisible();
  });
});

test('every samples screen is accessible, at 320 px and with text at 200%', async ({
  page,
  server,
}) => {
  const tech = await colleague(server, 'tech');
  const tube = await tech.collect({ comments: 'Left arm, second attempt' });
  const [child] = (await tech.save(tech.preparation(tube.sampleId, [1, 1]))).children;
  await tech.pack('central-lab', child.sampleId);
  await startAs(page, server);
  const check = async (text: string) => {
    await expect(seen(page, text)).toBeVisible();
    await expectAccessible(page);
  };

  await tab(page, 'Samples');
  await press(page, 'Filter');
  await page.getByRole('checkbox', { name: 'Processed' }).click();
  await check('Show 1 sample');
  await press(page, 'Show 1 sample');
  await check('1 sample');
  await press(page, new RegExp(tube.tubeQr));
  await check('Lineage');
  await press(page, 'Edit');
  await field(page, 'Volume').fill('4');
  await press(page, 'Review changes');
  await check('Give a reason.');
  await choose(page, 'Entry error');
  await press(page, 'Review changes');
  await check('Save changes');
  await press(page, 'Save changes');
  await press(page, 'Invalidate');
  await choose(page, 'Spilled');
  await check('Why is this tube invalid?');
  await press(page, 'Continue');
  await check('This is final');
  await field(page, 'E-mail').fill('staff@example.org');
  await field(page, 'Password').fill(server.password);
  await press(page, 'Sign and invalidate');
  await check('Invalid: Spilled');
});
