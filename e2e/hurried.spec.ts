// What a hurried, gloved person does to the screens of a small phone.
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { colleague, expect, newCode, picture, press, seen, startAs, test } from './support/app';
import { clear, isFilming, show, showAt } from './support/camera';
import { addTube, startPacking, startPreparing } from './support/handling';
import { holdPhone, PHONES, tapTwice } from './support/hands';

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
const cameraOf = (page: Page) => page.getByRole('img', { name: /^Camera/ });
const see = (page: Page, text: string | RegExp) => expect(seen(page, text)).toBeVisible();
const seeWhole = (page: Page, text: string | RegExp) =>
  expect(seen(page, text)).toBeInViewport({ ratio: 1 });
async function twoSubjects(server) {
  const tech = await colleague(server, 'tech');
  const first = await tech.save(tech.registration({ subjectNumber: '1001', yearOfBirth: 1974 }));
  return { tech, first, second: await tech.save(tech.registration({ subjectNumber: '1002' })) };
}

async function openTube(page: Page, tubeQr: string) {
  await press(page, 'Samples');
  await press(page, new RegExp(tubeQr));
}

for (const name of ['small', 'notched'] as const) {
  test(`on a ${name} phone with 14 types, the camera and its verdict stay in view`, async ({
    page,
    server,
  }) => {
    const { first, second } = await twoSubjects(server);
    await page.route('**/sync/changes?*', async (route) => {
      const response = await route.fetch();
      const json = await response.json();
      for (let extra = 0; extra < 11; extra++)
        json.sampleTypes.push({
          id: `t${extra}`,
          name: `Swab of site ${extra}`,
          category: 'collection',
          defaultVolumeMl: 1,
        });
      await route.fulfill({ response, json });
    });
    await holdPhone(page, PHONES[name]);
    await startAs(page, server);
    await press(page, 'Collect sample');
    await show(page, newCode('SUB-'));
    await expect(button(page, 'Register this subject')).toBeInViewport({ ratio: 1 });
    await picture(page, 'unknown-card');
    await show(page, first.qrCode);
    await page.getByRole('radio', { name: 'Swab of site 10' }).click();
    await show(page, newCode('VL-'));
    await seeWhole(page, /^This label is for study/);
    await expect(cameraOf(page)).toBeInViewport({ ratio: 1 });
    expect((await button(page, 'Back').boundingBox()).y).toBeGreaterThan(PHONES[name].top);
    await picture(page, 'refused');

    await show(page, second.qrCode);
    await expect(button(page, 'Stay with subject 1001')).toBeInViewport({ ratio: 1 });
    await picture(page, 'other-card');
    await expectAccessible(page);
  });
}

test('a second tap on Save does nothing, and the next person’s card stops the next tube', async ({
  page,
  server,
}) => {
  const { tech, first, second } = await twoSubjects(server);
  await startAs(page, server);
  await press(page, 'Collect sample');
  await show(page, first.qrCode);
  await page.getByRole('radio', { name: 'Blood draw' }).click();
  await show(page, second.qrCode);
  await press(page, 'Stay with subject 1001');
  const tube = newCode('TUB-');
  for (const gapMs of [150, 500]) {
    await show(page, gapMs === 150 ? tube : newCode('TUB-'));
    await tapTwice(button(page, /^Save /), gapMs);
    await see(page, 'Sample saved');
    await press(page, 'Collect another for this subject');
    await see(page, /^Still in view/);
  }
  await picture(page, 'still-in-view');
  await show(page, second.qrCode);
  await see(page, 'This is another subject’s card');
  await show(page, newCode('TUB-'));
  await page.waitForTimeout(1000);
  await see(page, 'This is another subject’s card');
  expect((await tech.pull()).samples).toHaveLength(2);
});

test('a reason typed key by key is whole, and a second tap does not skip the review', async ({
  page,
  server,
}) => {
  const tech = await colleague(server, 'tech');
  const { sampleId, tubeQr } = await tech.collect();
  await startAs(page, server);
  await openTube(page, tubeQr);
  await press(page, 'Edit');
  await page.getByLabel('Volume').fill('4');
  const reason = 'Entry error, read the wrong line';
  await page.getByLabel('Or write your own').pressSequentially(reason);
  await tapTwice(button(page, 'Review changes'));
  await press(page, 'Save changes');
  await expect.poll(async () => (await tech.history(sampleId)).at(-1).reason).toBe(reason);
});

test('a second tap on a bin removes one tube, and the camera stays in view above a long list', async ({
  page,
  server,
}) => {
  const tech = await colleague(server, 'tech');
  const tubes = [];
  while (tubes.length < 4) tubes.push(await tech.collect());
  await startAs(page, server);
  await startPacking(page, 'Central Lab');
  for (const { tubeQr } of tubes) await addTube(page, tubeQr);
  await picture(page, 'packing');
  await tapTwice(button(page, `Remove ${tubes[2].tubeQr}`));
  await expect(page.getByRole('button', { name: /^Remove TUB/ })).toHaveCount(3);
  await expect(cameraOf(page)).toBeInViewport({ ratio: 1 });
  await picture(page, 'removed');
  await press(page, 'Undo');
  await expect(page.getByRole('button', { name: /^Remove TUB/ })).toHaveCount(4);
  await press(page, 'History');
  await see(page, `Removed ${tubes[2].tubeQr}`);
  await expect.poll(() => isFilming(page)).toBe(false);
  await picture(page, 'history');
});

test('a reader’s codes stay apart after a refusal', async ({ page, server }) => {
  const parent = await (await colleague(server, 'tech')).collect();
  await startAs(page, server, 'tech');
  await startPreparing(page, parent.tubeQr);
  await addTube(page, newCode('TUB-'));
  await picture(page, 'preparing');
  await press(page, 'Type the code');
  await page.keyboard.type('TUB-0000015\n');
  await seeWhole(page, /^Invalid code/);
  await picture(page, 'reader');
  await page.keyboard.type('TUB-000003K\nTUB-0000015\nTUB-000001O\n');
  await see(page, '3 new tubes');
  await see(page, /^TUB-000003K$/);
});

test('on the smallest phone, what a signature does comes before its password', async ({
  page,
  server,
}) => {
  const { tech, first, second } = await twoSubjects(server);
  const { sampleId, tubeQr } = await tech.save(tech.collection(first.subjectId));
  await tech.save(tech.preparation(sampleId, [2, 2]));
  await holdPhone(page, PHONES.tiny);
  await startAs(page, server);
  await openTube(page, tubeQr);
  await press(page, 'Invalidate');
  await page.getByRole('radio', { name: 'Mislabelled' }).click();
  await press(page, 'Continue');
  await seeWhole(page, /will show that their parent is Invalid/);
  await picture(page, 'signing');
  await page.getByRole('checkbox').click();
  await page.getByLabel('E-mail').pressSequentially('staff@example.org');
  await page.getByLabel('Password', { exact: true }).pressSequentially(server.password);
  await tapTwice(button(page, 'Sign and invalidate'));

  await press(page, 'Record again with a new label');
  await show(page, second.qrCode);
  await see(page, 'Not the same subject');
  await picture(page, 'again');
  await press(page, 'It was taken from subject 1002');
  await show(page, newCode('TUB-'));
  await press(page, /^Save /);
  await clear(page);
  await see(page, '2 aliquots are still on the old record');
  await picture(page, 'again-saved');
  await press(page, 'Record the aliquots again');
  await page.getByRole('radio').first().click();
  await show(page, newCode('TUB-'));
  await see(page, '1 to go');
  await picture(page, 'aliquots');
  await expectAccessible(page);
});

test('a tube that the camera decodes but does not show is not packed', async ({ page, server }) => {
  const { tubeQr } = await (await colleague(server, 'tech')).collect();
  await startAs(page, server);
  await startPacking(page, 'Central Lab');
  // The pane shows from about 90 to 390 of the frame's height.
  for (const height of [60, 420]) {
    await showAt(page, { height, width: 120 }, tubeQr);
    await page.waitForTimeout(1500);
    await see(page, '0 tubes');
  }
  await showAt(page, { height: 360, width: 120 }, tubeQr);
  await see(page, '1 tube');
  await picture(page, 'edge');
});
