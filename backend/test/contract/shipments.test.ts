import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useBackend, useUsers } from '../support/backend';

const server = useBackend();
const users = useUsers(server);

test('three tubes go from Shipped to Received, with an entry for each step at both sites', async () => {
  const { staff, lab } = users;
  const sampleIds = [];
  while (sampleIds.length < 3) sampleIds.push((await staff.collect()).sampleId);
  const shipmentId = await staff.pack('central-lab', ...sampleIds);

  expect(await staff.send(shipmentId, { sampleIds })).toMatchObject({
    status: 200,
    body: { id: shipmentId, status: 'Sent', courierRef: 'BOX 1' },
  });
  expect(await lab.receive(shipmentId, { note: 'Still frozen', manualEntry: true })).toMatchObject({
    status: 200,
    body: { status: 'Received', receivedBy: 'central-tech', receiptNote: 'Still frozen' },
  });
  for (const user of [staff, lab]) {
    expect((await user.pull()).samples).toMatchObject(Array(3).fill({ status: 'Received' }));
    expect((await user.history(sampleIds[0])).slice(1)).toMatchObject([
      { action: 'add_to_shipment', oldValue: 'Collected', newValue: 'InShipment' },
      { action: 'send', oldValue: 'InShipment', newValue: 'Shipped' },
      { action: 'receive', oldValue: 'Shipped', newValue: 'Received', userId: 'central-tech' },
    ]);
    expect((await user.history(shipmentId)).at(-1).note).toBe('manual entry; Still frozen');
  }
});

test("a destination sees nothing before sending, then the tubes and their history, never the subject's record", async () => {
  const { staff, prep } = users;
  const subject = await staff.save(staff.registration({ yearOfBirth: 1961 }));
  const { sampleId } = await staff.save(staff.collection(subject.subjectId));
  const shipmentId = await staff.pack('prep-lab', sampleId);
  const before = await prep.pull();
  expect([before.samples, before.shipments]).toEqual([[], []]);

  await staff.send(shipmentId);
  const changes = { subjectNumber: { from: subject.subjectNumber, to: 'R-77' } };
  await staff.save(
    staff.operation('subject.edit', { ...subject, changes, reason: 'Private remark' }),
  );
  const seen = await prep.pull(before.cursor);
  expect(seen).toMatchObject({
    subjects: [],
    samples: [{ id: sampleId, siteId: 'riverside', studyId: 'demo-01', subjectNumber: 'R-77' }],
    shipments: [{ id: shipmentId }],
    shipmentItems: [
      { shipmentId, sampleId, scannedBy: 'riverside-staff', scannedAt: expect.any(String) },
    ],
  });
  expect(seen.auditEntries.map(({ action }) => action).join(' ')).toBe(
    'create create add_to_shipment send send update',
  );
  expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${subject.qrCode}|yearOfBirth|Private`));
  expect(await prep.verdicts(prep.collection(subject.subjectId))).toEqual(['unknown_record']);
});

test('a tube goes from a clinic through the preparation lab, and each site sees only its part', async () => {
  const { staff, prep, lab, hillview } = users;
  const { sampleId, collectedAt } = await staff.collect();
  await prep.receive(await staff.ship('prep-lab', sampleId));
  server.wait(60_000);
  const [child] = (await prep.save(prep.preparation(sampleId, [2]))).children;
  await lab.receive(await prep.ship('central-lab', child.sampleId));

  expect((await staff.sample(sampleId)).status).toBe('Processed');
  expect(await lab.sample(child.sampleId)).toMatchObject({
    siteId: 'prep-lab',
    drawnAt: collectedAt,
  });
  expect([await staff.sample(child.sampleId), await lab.sample(sampleId)]).toEqual([
    undefined,
    undefined,
  ]);
  expect((await hillview.pull()).samples).toEqual([]);
  expect(await lab.verdicts(lab.preparation(child.sampleId, [1]))).toEqual(['tube_shipped']);
});

test("only the destination's technician receives, and only once", async () => {
  const { staff, tech, prep, lab, admin } = users;
  const shipmentId = await staff.pack('central-lab', (await staff.collect()).sampleId);
  expect((await lab.receive(shipmentId)).status).toBe(409);
  expect((await prep.receive(shipmentId)).status).toBe(404);
  await staff.send(shipmentId);
  const statuses = [];
  for (const user of [tech, admin, prep, lab, lab])
    statuses.push((await user.receive(shipmentId)).status);
  expect(statuses).toEqual([403, 403, 404, 200, 409]);
});

test('a repeat after a lost answer is a 200 that changes nothing; a second Send is a 409', async () => {
  const { staff, lab } = users;
  const shipmentId = await staff.pack('central-lab', (await staff.collect()).sampleId);
  const [sending, receipt] = [{ operationId: randomUUID() }, { operationId: randomUUID() }];
  for (const call of [
    () => staff.send(shipmentId, sending),
    () => lab.receive(shipmentId, receipt),
  ]) {
    const first = await call();
    server.wait(1000);
    expect(await call()).toMatchObject({ status: 200, body: first.body });
  }
  expect(await staff.send(shipmentId)).toMatchObject({
    status: 409,
    body: { code: 'shipment_not_open' },
  });
  expect(await staff.history(shipmentId)).toHaveLength(3);
});

test('sending refuses an empty box, other tubes than were seen, no courier and an unknown shipment', async () => {
  const { staff, hillview } = users;
  const shipmentId = await staff.pack('central-lab', (await staff.collect()).sampleId);
  const answers = [
    await staff.send(await staff.pack('central-lab')),
    await staff.send(shipmentId, { sampleIds: [randomUUID()] }),
    await staff.send(shipmentId, { courierRef: ' ' }),
    await hillview.send(shipmentId),
    await staff.send('not-an-id'),
  ];
  expect(answers.map(({ status, body }) => `${status} ${body.code}`)).toEqual([
    '409 shipment_empty',
    '409 shipment_changed',
    '400 courier_required',
    '404 unknown_record',
    '404 unknown_record',
  ]);
  const queued = staff.operation('shipment.send', { shipmentId, courierRef: 'BOX 1' });
  expect(await staff.verdicts(queued)).toEqual(['operation_malformed']);
});

test('a shipment goes only to another lab, and is cancelled only while empty', async () => {
  const { staff } = users;
  const { sampleId } = await staff.collect();
  const shipmentId = await staff.pack('central-lab', sampleId);
  const verdicts = await staff.verdicts(
    staff.operation('shipment.create', { shipmentId: randomUUID(), toSiteId: 'hillview' }),
    ...['cancel', 'remove', 'cancel', 'add'].map((op) =>
      staff.operation(`shipment.${op}`, { shipmentId, sampleId }),
    ),
  );
  expect(verdicts).toEqual([
    'unknown_destination',
    'shipment_not_empty',
    'ok',
    'ok',
    'shipment_not_open',
  ]);
  expect((await staff.history(shipmentId)).at(-1)).toMatchObject({
    action: 'cancel',
    newValue: 'Cancelled',
  });
});

test('two phones that pack one tube and send at the same moment cannot both ship it', async () => {
  const { staff, tech } = users;
  for (let round = 0; round < 10; round++) {
    const { sampleId } = await staff.collect();
    const answers = await Promise.all(
      [staff, tech].map(async (phone, index) => {
        const shipmentId = await phone.pack(['central-lab', 'prep-lab'][index]);
        await phone.push(phone.operation('shipment.add', { shipmentId, sampleId }));
        return (await phone.send(shipmentId, { sampleIds: [sampleId] })).status;
      }),
    );
    expect(answers.sort()).toEqual([200, 409]);
    expect((await staff.history(sampleId)).filter(({ action }) => action === 'send')).toHaveLength(
      1,
    );
  }
});
