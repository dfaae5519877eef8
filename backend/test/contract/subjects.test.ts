import { MINUTE_MS } from '@csc/domain';
import { expect, test } from 'vitest';
import { newCode } from '../support';
import { useBackend, useUsers } from '../support/backend';

const server = useBackend();
const users = useUsers(server);
const edit = (subjectId: string, field: string, from: unknown, to: unknown) =>
  users.staff.operation('subject.edit', {
    subjectId,
    changes: { [field]: { from, to } },
    reason: 'Misread',
  });

test('a new subject is Active, with create and link_qr entries under its user', async () => {
  const { staff } = users;
  const qrCode = newCode('SUB-');
  const { subjectId } = await staff.save(
    staff.registration({
      qrCode: ` ${qrCode.toLowerCase()}`,
      yearOfBirth: 1980,
      manualEntry: [qrCode],
    }),
  );
  expect((await staff.pull()).subjects).toMatchObject([
    { id: subjectId, status: 'Active', qrCode, siteId: 'riverside', createdBy: 'riverside-staff' },
  ]);
  const entry = { userId: 'riverside-staff', serverTime: staff.time(), note: 'manual entry' };
  expect(await staff.history(subjectId)).toMatchObject([
    { ...entry, action: 'create', newValue: expect.stringContaining('"yearOfBirth":1980') },
    { ...entry, action: 'link_qr', newValue: qrCode },
  ]);
});

test('a used code names its subject only to the site that may see it', async () => {
  const { staff, hillview } = users;
  const { qrCode, subjectNumber } = await staff.save(staff.registration());
  expect(await staff.push(staff.registration({ qrCode }))).toMatchObject([
    {
      status: 'conflict',
      code: 'code_taken',
      reason: `Code already assigned to subject ${subjectNumber}.`,
    },
  ]);
  expect(await hillview.push(hillview.registration({ qrCode }))).toMatchObject([
    { status: 'conflict', reason: 'Code already assigned to a record at another site.' },
  ]);
});

test('a subject number is unique in its study across sites, whatever its case', async () => {
  const { staff, hillview } = users;
  await staff.save(staff.registration({ subjectNumber: 'ab-1' }));
  const inOtherStudy = { subjectNumber: 'AB-1', studyId: 'demo-02', qrCode: newCode('PT-') };
  expect(
    await hillview.verdicts(
      hillview.registration({ subjectNumber: ' AB-1 ' }),
      hillview.registration(inOtherStudy),
    ),
  ).toEqual(['subject_number_taken', 'ok']);
});

test('two subjects can swap numbers in one batch, and a third take a freed one', async () => {
  const { staff } = users;
  const ids = [];
  for (const subjectNumber of ['A', 'B', 'C']) {
    ids.push((await staff.save(staff.registration({ subjectNumber }))).subjectId);
  }
  const { sampleId } = await staff.save(staff.collection(ids[0]));
  const verdicts = await staff.verdicts(
    edit(ids[0], 'subjectNumber', 'A', 'spare'),
    edit(ids[1], 'subjectNumber', 'B', 'A'),
    edit(ids[0], 'subjectNumber', 'spare', 'B'),
    edit(ids[2], 'subjectNumber', 'C', 'D'),
    staff.registration({ subjectNumber: 'C' }),
  );
  expect(verdicts).toEqual(Array(5).fill('ok'));
  expect((await staff.sample(sampleId)).subjectNumber).toBe('B');
});

test("a lost card's code is never freed", async () => {
  const { staff } = users;
  const { subjectId, qrCode } = await staff.save(staff.registration());
  await staff.save(edit(subjectId, 'qrCode', qrCode, newCode('SUB-')));
  expect(await staff.verdicts(staff.registration({ qrCode }))).toEqual(['code_taken']);
});

test('a sample saved before a withdrawal is accepted after it; a later one is not, even backdated', async () => {
  const { staff, tech } = users;
  const { subjectId } = await staff.save(staff.registration());
  const offline = tech.signed(tech.collection(subjectId));
  server.wait(MINUTE_MS);
  await staff.save(staff.operation('subject.withdraw', { subjectId, reason: 'Moved away' }));
  server.wait(MINUTE_MS);
  const backdated = tech.collection(subjectId, { collectedAt: offline.payload.collectedAt });
  const unproved = { ...tech.collection(subjectId), deviceTime: offline.deviceTime };
  expect(await tech.verdicts(offline, tech.signed(backdated), unproved)).toEqual([
    'ok',
    'subject_withdrawn',
    'subject_withdrawn',
  ]);
});

test("another site's records are answered like records that do not exist", async () => {
  const { staff, hillview } = users;
  const { subjectId, sampleId } = await staff.collect();
  const [foreign, missing] = await hillview.push(
    hillview.collection(subjectId),
    hillview.collection(crypto.randomUUID()),
  );
  expect(foreign).toEqual({
    ...missing,
    id: foreign.id,
    status: 'conflict',
    code: 'unknown_record',
  });
  expect(await hillview.verdicts(hillview.invalidation(sampleId))).toEqual(['unknown_record']);
  expect(JSON.stringify(await hillview.pull())).not.toMatch(
    new RegExp(`${subjectId}|riverside-staff`),
  );
});

test('no record can take the id of another, of whatever kind or site', async () => {
  const { staff, hillview } = users;
  const { subjectId, sampleId } = await staff.collect();
  const own = await hillview.collect();
  for (const operation of [
    hillview.collection(own.subjectId, { sampleId: subjectId }),
    hillview.collection(own.subjectId, { sampleId }),
    hillview.registration({ subjectId: sampleId }),
    hillview.operation('shipment.create', { shipmentId: sampleId, toSiteId: 'prep-lab' }),
  ]) {
    expect(await hillview.verdicts(operation)).toEqual(['id_taken']);
  }
});
