// What each site knows of a draw once its box has left.
import { withCheckCharacter } from '@csc/domain';
import type { Page } from '@playwright/test';
import { expectAccessible } from './support/accessibility';
import { colleague, expect, picture, press, seen, startAs, test } from './support/app';
import { clear, show } from './support/camera';
import {
  addTube,
  closeBox,
  confirmReceipt,
  scanShipment,
  sendBox,
  startPacking,
  startPreparing,
} from './support/handling';

const [draw, missing, leaked, extra, serum] = [1, 2, 3, 4, 5].map((number) =>
  withCheckCharacter(`TUB-00000${number}`),
);
const see = (page: Page, text: string | RegExp) => expect(seen(page, text)).toBeVisible();
const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();

async function sign(page: Page, mailbox: string, password: string) {
  await page.getByLabel('E-mail').fill(`${mailbox}@example.org`);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await press(page, /^Sign (and|for) /);
}

test('with one tube missing, one leaked, one extra and use revoked, every site sees the truth', async ({
  page: clinic,
  server,
  newPhone,
}) => {
  test.slow();
  const nurse = await colleague(server, 'tech');
  const { subjectId } = await nurse.save(nurse.registration({ subjectNumber: 'R-001' }));
  const ids = {};
  for (const tubeQr of [draw, missing, leaked, extra])
    ids[tubeQr] = (await nurse.save(nurse.collection(subjectId, { tubeQr }))).sampleId;
  const [prep, central] = [await newPhone(), await newPhone()];

  await startAs(clinic, server);
  await startPacking(clinic, 'Preparation Lab');
  for (const code of [draw, missing, leaked]) await addTube(clinic, code);
  const firstBox = await closeBox(clinic);
  await sendBox(clinic);

  await test.step('the preparation lab checks the box', async () => {
    await startAs(prep, server, 'prep');
    await see(prep, '1 box is on its way');
    await scanShipment(prep, firstBox);
    for (const [index, code] of [draw, leaked].entries()) {
      await show(prep, code);
      await see(prep, `${index + 1} of 3`);
    }
    await show(prep, extra);
    await press(prep, 'It was in the box');
    await clear(prep);
    await press(prep, new RegExp(`^${leaked}`));
    await choose(prep, 'Leaked');
    await prep.getByLabel('Note on this tube').fill('Cap was loose');
    await press(prep, 'Mark it');
    await expectAccessible(prep);
    await press(prep, /missing$/);
    await picture(prep, 'checked');
    await confirmReceipt(prep);
    await press(prep, 'Done');
    await press(prep, 'Back');
  });

  await test.step('an aliquot goes on to the central lab', async () => {
    await startPreparing(prep, draw);
    await addTube(prep, serum);
    await press(prep, 'Save preparation');
    await see(prep, '1 tube prepared');
    await press(prep, 'Back');
    await startPacking(prep, 'Central Lab');
    await addTube(prep, serum);
    const secondBox = await closeBox(prep);
    await sendBox(prep);
    await startAs(central, server, 'lab');
    await scanShipment(central, secondBox);
    await confirmReceipt(central);
  });

  await test.step('the clinic hears of each problem, and revokes use', async () => {
    await clinic.goto(`${server.url}/problems`);
    await see(clinic, `${missing} did not arrive at Preparation Lab`);
    await see(clinic, `${leaked} arrived leaked at Preparation Lab`);
    await see(clinic, 'Cap was loose');
    await see(clinic, `Preparation Lab found ${extra} in a box that did not list it`);
    await expectAccessible(clinic);
    await clinic.goto(`${server.url}/subject/${subjectId}`);
    await press(clinic, 'Withdraw');
    await choose(clinic, 'No: mark them');
    await clinic.getByLabel('Or write your own').fill('A private matter');
    await press(clinic, 'Withdraw subject');
    await see(clinic, 'Use revoked on');
    await expect.poll(async () => (await nurse.sample(ids[draw])).doNotTest).toBe(true);
  });

  await test.step('both labs are told, and the central lab disposes of its tube', async () => {
    await prep.goto(server.url);
    await see(prep, '1 tube here must not be tested');
    await press(prep, 'Show the tubes');
    await see(prep, leaked);
    await central.goto(server.url);
    await press(central, 'Show the tubes');
    await press(central, new RegExp(serum));
    await see(central, 'The subject has revoked the use of their samples.');
    await see(central, `${draw}, Blood draw, Riverside Clinic`);
    await press(central, 'Record disposal');
    await choose(central, 'Not to be tested');
    await press(central, 'Continue');
    await sign(central, 'lab', server.password);
    await see(central, /^Disposed of on/);
  });

  const sites = await Promise.all(['tech', 'prep', 'lab'].map((name) => colleague(server, name)));
  const tubesAt = async (site) =>
    Object.fromEntries(
      (await site.pull()).samples.map((tube) => [
        tube.tubeQr,
        [tube.status, tube.receiptCondition, tube.doNotTest, Boolean(tube.disposedAt)],
      ]),
    );
  const firstLeg = {
    [draw]: ['Processed', 'ok', true, false],
    [missing]: ['Shipped', 'missing', true, false],
    [leaked]: ['Received', 'leaked', true, false],
  };
  const secondLeg = { [serum]: ['Received', 'ok', true, true] };
  await expect
    .poll(() => Promise.all(sites.map(tubesAt)))
    .toEqual([
      { ...firstLeg, [extra]: ['Collected', null, true, false] },
      { ...firstLeg, ...secondLeg },
      secondLeg,
    ]);
  for (const lab of sites.slice(1))
    expect(JSON.stringify(await lab.pull())).not.toContain('private matter');
});
