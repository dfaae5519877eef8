import { withCheckCharacter } from '@csc/domain';
import { expectAccessible } from './support/accessibility';
import { colleague, expect, press, seen, startAs, test } from './support/app';
import { show } from './support/camera';
import {
  addTube,
  closeBox,
  confirmReceipt,
  scanShipment,
  sendBox,
  startPacking,
  startPreparing,
} from './support/handling';

const codes = [1, 2, 3].map((number) => withCheckCharacter(`TUB-00000${number}`));

async function collectTubes(server) {
  const clinic = await colleague(server, 'tech');
  const subject = await clinic.save(clinic.registration({ subjectNumber: 'R-001' }));
  const ids = [];
  for (const tubeQr of codes)
    ids.push((await clinic.save(clinic.collection(subject.subjectId, { tubeQr }))).sampleId);
  return { clinic, subject, ids };
}

test('Acceptance check 10: an Invalid tube is rejected and not added', async ({ page, server }) => {
  const { clinic, ids } = await collectTubes(server);
  await clinic.save(clinic.invalidation(ids[0]));
  await startAs(page, server);
  await press(page, 'Shipments');
  await expect(seen(page, 'No shipments yet')).toBeVisible();
  await expectAccessible(page);
  await press(page, 'New shipment');
  await page.getByRole('radio', { name: 'Central Lab' }).click();
  await expectAccessible(page);
  await press(page, 'Start packing');
  await show(page, codes[0]);
  await expect(seen(page, `${codes[0]} is Invalid, which is final.`)).toBeVisible();
  await expect(seen(page, '0 tubes')).toBeVisible();
  await expectAccessible(page);
  expect(await clinic.sample(ids[0])).toMatchObject({ status: 'Invalid', shipmentId: null });
});

test('Acceptance check 12: three tubes go from Shipped to Received, with entries for each step', async ({
  page,
  server,
  newPhone,
}) => {
  const { clinic, ids } = await collectTubes(server);
  const statuses = async () => (await clinic.pull()).samples.map(({ status }) => status);
  await startAs(page, server);
  await startPacking(page, 'Central Lab');
  for (const code of codes) await addTube(page, code);
  await expectAccessible(page);
  const box = await closeBox(page);
  await expectAccessible(page);
  await sendBox(page);
  await expectAccessible(page);
  expect(await statuses()).toEqual(['Shipped', 'Shipped', 'Shipped']);

  const lab = await newPhone();
  await startAs(lab, server, 'lab');
  await scanShipment(lab, box);
  await expectAccessible(lab);
  await press(lab, 'Arrival and note');
  await lab.getByRole('textbox', { name: 'Note' }).fill('Arrived frozen');
  await expectAccessible(lab);
  await press(lab, 'Done');
  await confirmReceipt(lab);
  expect(await statuses()).toEqual(['Received', 'Received', 'Received']);
  for (const id of ids) {
    const actions = (await clinic.history(id)).map(({ action }) => action);
    expect(actions).toEqual(['create', 'add_to_shipment', 'send', 'receive']);
  }

  await page.reload();
  await expect(seen(page, 'Note on receipt')).toBeVisible();
  await press(page, 'History');
  await expect(seen(page, 'Note: Arrived frozen')).toBeVisible();
  await expectAccessible(page);
});

test('Send needs a connection, and after a lost answer the screen says whether it went', async ({
  page,
  server,
}) => {
  await collectTubes(server);
  await startAs(page, server);
  await page.context().setOffline(true);
  await startPacking(page, 'Central Lab');
  await addTube(page, codes[0]);
  await closeBox(page);
  await press(page, 'Send shipment');
  await expect(seen(page, 'Connection required')).toBeVisible();
  await expectAccessible(page);

  await page.context().setOffline(false);
  await page.route('**/send', async (route) => {
    await route.fetch();
    await page.route('**/sync/**', (sync) => sync.abort());
    await route.abort();
  });
  await press(page, 'Send shipment');
  await expect(seen(page, 'Checking with the server')).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll();
  await page.reload();
  await expect(seen(page, 'The server confirms that this shipment was sent.')).toBeVisible();
});

test('a tube goes from a clinic through the preparation lab to the central lab, and each sees only its part', async ({
  page: clinic,
  server,
  newPhone,
}) => {
  test.slow();
  const { subject, ids } = await collectTubes(server);
  const [blood] = codes;
  const [serum, keptAtLab] = [4, 5].map((number) => withCheckCharacter(`TUB-00000${number}`));
  const [prep, central] = [await newPhone(), await newPhone()];
  await startAs(prep, server, 'prep');
  await startAs(central, server, 'lab');

  await startAs(clinic, server);
  await startPacking(clinic, 'Preparation Lab');
  await addTube(clinic, blood);
  const firstBox = await closeBox(clinic);
  await sendBox(clinic);

  await scanShipment(prep, firstBox);
  await confirmReceipt(prep);
  await press(prep, 'Done');
  await press(prep, 'Back');
  await startPreparing(prep, blood);
  for (const code of [serum, keptAtLab]) await addTube(prep, code);
  await press(prep, 'Save preparation');
  await expect(seen(prep, '2 tubes prepared')).toBeVisible();
  await press(prep, 'Back');
  await startPacking(prep, 'Central Lab');
  await addTube(prep, serum);
  const secondBox = await closeBox(prep);
  await sendBox(prep);
  await press(prep, 'Close');
  await expect(seen(prep, 'On the way')).toBeVisible();
  await expectAccessible(prep);

  await scanShipment(central, secondBox);
  await confirmReceipt(central);
  await expect(seen(central, 'Subject R-001 · Serum separation · 2 mL')).toBeVisible();
  await expect(seen(central, /Drawn /)).toBeVisible();

  for (const [phone, tubes, boxes] of [
    [clinic, codes, [firstBox]],
    [prep, [blood, serum, keptAtLab], [firstBox, secondBox]],
    [central, [serum], [secondBox]],
  ] as const) {
    for (const [path, pattern, expected] of [
      ['samples', /^TUB-\w+$/, tubes],
      ['shipments', /^SHP-/, boxes],
    ] as const) {
      await phone.goto(`${server.url}/${path}`);
      await expect
        .poll(async () => (await phone.getByText(pattern).allInnerTexts()).sort())
        .toEqual([...expected].sort());
    }
  }
  for (const lab of [prep, central]) {
    await lab.goto(`${server.url}/subject/${subject.subjectId}`);
    await expect(seen(lab, 'Not on this phone')).toBeVisible();
  }
  await clinic.goto(`${server.url}/sample/${ids[0]}`);
  await expect(seen(clinic, /^Processed$/)).toBeVisible();
});
