import { expect, test } from 'vitest';
import { useBackend, useUsers } from '../support/backend';
import { newCode } from '../support/client';

const server = useBackend();
const users = useUsers(server);

async function boxOf(count, toSiteId = 'central-lab') {
  const tubes = [];
  while (tubes.length < count) tubes.push(await users.staff.collect());
  const ids = tubes.map(({ sampleId }) => sampleId);
  return { tubes, ids, shipmentId: await users.staff.ship(toSiteId, ...ids) };
}

test('a short box: each tube has its own finding at both sites, and the missing one is received later', async () => {
  const { staff, lab } = users;
  const { ids, shipmentId } = await boxOf(3);
  const [sound, leaked, missing] = ids;
  const exceptions = [
    { sampleId: leaked, condition: 'leaked', note: 'Cap loose' },
    { sampleId: missing, condition: 'missing' },
  ];
  expect((await lab.receive(shipmentId, { exceptions, scannedIds: [sound] })).status).toBe(200);
  for (const user of [staff, lab]) {
    expect(await Promise.all(ids.map((id) => user.sample(id)))).toMatchObject([
      { status: 'Received', receiptCondition: 'ok', problem: null },
      { status: 'Received', receiptCondition: 'leaked', receiptNote: 'Cap loose' },
      { status: 'Shipped', receiptCondition: 'missing', receivedAt: null, problem: 'missing' },
    ]);
  }
  const notes = await Promise.all(ids.map(async (id) => (await lab.history(id)).at(-1).note));
  expect(notes).toEqual(['scanned', 'not scanned; Cap loose', null]);

  server.wait(3_600_000);
  const late = (user, sampleId) =>
    user.operation('sample.receive_late', { sampleId, condition: 'thawed' });
  expect(await staff.verdicts(late(staff, missing))).toEqual(['destination_only']);
  expect(await lab.verdicts(late(lab, sound), late(lab, missing), late(lab, missing))).toEqual([
    'tube_not_missing',
    'ok',
    'tube_not_missing',
  ]);
  const found = await staff.sample(missing);
  expect(found).toMatchObject({
    status: 'Received',
    receiptCondition: 'thawed',
    problem: 'thawed',
  });
  expect(Date.parse(found.receivedAt)).toBe(Date.parse(lab.time()));
});

test('a receipt that contradicts itself, or leaves a tube unchecked, records nothing', async () => {
  const { staff, lab } = users;
  const { tubes, ids, shipmentId } = await boxOf(2);
  const [first] = ids;
  const stranger = (await staff.collect()).sampleId;
  const codes = [];
  for (const fields of [
    { scannedIds: [first] },
    { scannedIds: ids, exceptions: [{ sampleId: first, condition: 'missing' }] },
    { exceptions: ['leaked', 'broken'].map((condition) => ({ sampleId: first, condition })) },
    { exceptions: [{ sampleId: stranger, condition: 'leaked' }] },
    { unexpectedCodes: [tubes[0].tubeQr] },
    { arrivedAt: lab.time(-3_600_000) },
    { arrivedAt: lab.time(3_600_000) },
  ])
    codes.push((await lab.receive(shipmentId, fields)).body.code);
  expect(codes).toEqual([
    'tube_unchecked',
    'tube_contradicted',
    'tube_contradicted',
    'tube_not_in_shipment',
    'tube_contradicted',
    'before_sending',
    'time_in_future',
  ]);
  expect((await lab.sample(first)).status).toBe('Shipped');
});

test('the arrival can be earlier than its entry, whose own time stays in the trail', async () => {
  const { lab } = users;
  const { ids, shipmentId } = await boxOf(1);
  server.wait(7_200_000);
  const arrivedAt = lab.time(-3_600_000);
  await lab.receive(shipmentId, { arrivedAt });
  expect((await lab.sample(ids[0])).receivedAt).toBe(arrivedAt);
  expect(Date.parse((await lab.history(ids[0])).at(-1).correctedTime)).toBe(Date.parse(lab.time()));
});

test('an unlisted tube is recorded and its own site is told, with nothing of it shown to the lab', async () => {
  const { staff, hillview, lab } = users;
  const stray = await hillview.collect({ comments: 'Private' });
  const { shipmentId } = await boxOf(1);
  const unexpectedCodes = [stray.tubeQr, newCode('TUB-'), '6204418823-01'];
  const { body } = await lab.receive(shipmentId, { unexpectedCodes });
  expect(body).toMatchObject({ unexpectedCodes, problem: 'unexpected' });
  expect(await hillview.sample(stray.sampleId)).toMatchObject({
    status: 'Collected',
    foundAtSiteId: 'central-lab',
    problem: 'stray',
  });
  for (const user of [lab, staff])
    expect(JSON.stringify(await user.pull())).not.toMatch(new RegExp(`${stray.sampleId}|Private`));
});

test('a missing tube that comes in another box is received with it', async () => {
  const { staff, lab } = users;
  const short = await boxOf(1);
  await lab.receive(short.shipmentId, {
    exceptions: [{ sampleId: short.ids[0], condition: 'missing' }],
  });
  const { body } = await lab.receive((await boxOf(1)).shipmentId, {
    unexpectedCodes: [short.tubes[0].tubeQr],
  });
  expect(body.unexpectedCodes).toEqual([]);
  expect(await staff.sample(short.ids[0])).toMatchObject({ status: 'Received', problem: null });
  expect((await staff.history(short.ids[0])).at(-1).note).toBe(`found in ${body.qrCode}`);
});

test('only the sender acknowledges a problem, and only the one that it saw', async () => {
  const { staff, lab } = users;
  const {
    ids: [recordId],
    shipmentId,
  } = await boxOf(1);
  await lab.receive(shipmentId, { exceptions: [{ sampleId: recordId, condition: 'missing' }] });
  await lab.save(lab.operation('sample.receive_late', { sampleId: recordId, condition: 'broken' }));
  const seen = (user, problem) => user.operation('problem.acknowledge', { recordId, problem });
  expect(await lab.verdicts(seen(lab, 'broken'))).toEqual(['sender_only']);
  expect(await staff.verdicts(seen(staff, 'missing'), seen(staff, 'broken'))).toEqual([
    'problem_changed',
    'ok',
  ]);
  expect(await lab.sample(recordId)).toMatchObject({ problem: null, receiptCondition: 'broken' });
});

test('the sender corrects a courier reference with a reason, and a misfit of transport is in the trail', async () => {
  const { staff, lab } = users;
  const { sampleId } = await staff.collect({ storageTempC: -80 });
  const shipmentId = await staff.pack('central-lab', sampleId);
  const edit = (user, from, reason = 'Misread') =>
    user.operation('shipment.edit', {
      shipmentId,
      reason,
      changes: { courierRef: { from, to: 'BOX 7' } },
    });
  expect(await staff.verdicts(edit(staff, 'BOX 1'))).toEqual(['shipment_unsent']);
  await staff.send(shipmentId, { transport: 'ambient' });
  expect((await lab.history(sampleId)).at(-1).note).toBe('stored at -80 °C, and sent ambient');
  expect(await lab.verdicts(edit(lab, 'BOX 1'))).toEqual(['sender_only']);
  expect(
    await staff.verdicts(edit(staff, 'BOX 1', ' '), edit(staff, 'BOX 2'), edit(staff, 'BOX 1')),
  ).toEqual(['reason_required', 'edit_stale', 'ok']);
  expect((await lab.history(shipmentId)).at(-1)).toMatchObject({
    oldValue: 'BOX 1',
    newValue: 'BOX 7',
    reason: 'Misread',
  });
});
