import { MINUTE_MS } from '@csc/domain';
import { expect, test } from 'vitest';
import { useBackend, useUsers } from '../support/backend';

const server = useBackend();
const users = useUsers(server);

async function receiptOf(user, purpose?: string) {
  return (await user.post('/auth/verify-password', { password: server.password, purpose })).body
    .receipt;
}

/** As a client without proofs. */
async function checkerWith(passwordReceipt: string | undefined) {
  const { staff } = users;
  const { sampleId } = await staff.collect();
  const [verdict] = await staff.verdicts(
    staff.operation('sample.invalidate', { sampleId, invalidReason: 'spilled', passwordReceipt }),
  );
  return (await staff.sample(sampleId)).signature?.passwordCheckedBy ?? verdict;
}

test("an invalidation's entry is a signature: name, time, meaning and who checked the password", async () => {
  const { staff } = users;
  const { sampleId } = await staff.collect();
  const fields = {
    invalidReason: 'other',
    text: 'Cracked',
    passwordReceipt: await receiptOf(staff),
  };
  await staff.save(staff.invalidation(sampleId, fields));
  const signature = {
    name: 'Riverside Staff',
    signedAt: staff.time().replace('Z', '+00:00'),
    meaning: 'invalidation',
    passwordCheckedBy: 'server',
  };
  expect((await staff.history(sampleId)).at(-1)).toMatchObject({
    action: 'invalidate',
    oldValue: 'Collected',
    newValue: 'Invalid',
    reason: 'other: Cracked',
    alsoSet: { signature },
  });
});

test('a receipt vouches once, soon, for its own user, and only if asked for an invalidation', async () => {
  const receipt = await receiptOf(users.staff);
  expect([await checkerWith(receipt), await checkerWith(receipt)]).toEqual([
    'server',
    'signature_missing',
  ]);
  expect(await checkerWith(await receiptOf(users.tech))).toBe('signature_missing');
  expect(await checkerWith(await receiptOf(users.staff, 'unlock'))).toBe('signature_missing');
  expect([await checkerWith('made up'), await checkerWith(undefined)]).toEqual([
    'signature_missing',
    'signature_missing',
  ]);
  const stale = await receiptOf(users.staff);
  server.wait(11 * MINUTE_MS);
  expect(await checkerWith(stale)).toBe('signature_missing');
});

test('a proof of the sign-in is no signature, not even for a shipped tube or when tried again', async () => {
  const { staff } = users;
  const { sampleId } = await staff.collect();
  await staff.ship('central-lab', sampleId);
  const unsigned = staff.signed(
    staff.operation('sample.invalidate', { sampleId, invalidReason: 'spilled' }),
  );
  const borrowed = { ...unsigned, passwordProof: staff.invalidation(sampleId).passwordProof };
  const again = staff.operation('operation.resolve', {
    refusedOperationId: unsigned.id,
    reason: 'Again',
    correction: {},
  });
  expect(await staff.verdicts(borrowed, again)).toEqual(['signature_missing', 'signature_missing']);
  expect(await staff.sample(sampleId)).toMatchObject({ signature: null });
});

test('an invalidation that had to wait for its tube keeps its receipt', async () => {
  const { staff } = users;
  const collection = staff.collection((await staff.save(staff.registration())).subjectId);
  const { sampleId } = collection.payload;
  const invalidation = staff.invalidation(sampleId, { passwordReceipt: await receiptOf(staff) });
  expect(await staff.verdicts(invalidation)).toEqual(['unknown_record']);
  expect(await staff.verdicts(collection, invalidation)).toEqual(['ok', 'ok']);
  expect((await staff.sample(sampleId)).signature.passwordCheckedBy).toBe('server');
});

test('"other" needs its text', async () => {
  const { staff } = users;
  const { sampleId } = await staff.collect();
  expect(await staff.verdicts(staff.invalidation(sampleId, { invalidReason: 'other' }))).toEqual([
    'reason_required',
  ]);
});

test('an invalidated tube leaves its open shipment, and cannot be packed again', async () => {
  const { staff } = users;
  const { sampleId } = await staff.collect();
  const shipmentId = await staff.pack('central-lab', sampleId);
  await staff.save(staff.invalidation(sampleId));
  expect(await staff.verdicts(staff.operation('shipment.add', { shipmentId, sampleId }))).toEqual([
    'tube_invalid',
  ]);
  const actions = (await staff.history(sampleId)).map(({ action }) => action);
  expect(actions).toEqual(['create', 'add_to_shipment', 'remove_from_shipment', 'invalidate']);
  expect((await staff.pull()).shipmentItems.map((item) => item.sampleId)).not.toContain(sampleId);
});

test('children stay valid unless chosen, and show their Invalid parent at their destination too', async () => {
  const { tech, lab } = users;
  const { sampleId } = await tech.collect();
  const { children } = await tech.save(tech.preparation(sampleId, [1, 1, 1]));
  const [chosen, kept, shipped] = children.map((child) => child.sampleId);
  await tech.ship('central-lab', shipped);
  await tech.save(tech.invalidation(sampleId, { descendantIds: [chosen] }));
  expect(await tech.sample(chosen)).toMatchObject({ status: 'Invalid' });
  expect(await tech.sample(kept)).toMatchObject({ status: 'Prepared', parentInvalid: true });
  expect(await lab.sample(shipped)).toMatchObject({ status: 'Shipped', parentInvalid: true });
});

test('an invalidation that lost to a Send warns both sites, on what the lab prepared too', async () => {
  const { staff, tech, prep } = users;
  const { sampleId } = await staff.collect();
  const late = tech.invalidation(sampleId);
  await prep.receive(await staff.ship('prep-lab', sampleId));
  const [child] = (await prep.save(prep.preparation(sampleId, [2]))).children;
  const { cursor } = await prep.pull();

  expect(await tech.verdicts(late, late)).toEqual(['tube_shipped', 'tube_shipped']);
  expect((await staff.sample(sampleId)).lateInvalidation).toBe('spilled');
  const news = await prep.pull(cursor);
  expect(news.samples).toMatchObject(
    Array(2).fill({ lateInvalidation: 'spilled', doNotTest: true }),
  );
  expect(new Set(news.auditEntries.map(({ recordId }) => recordId))).toEqual(
    new Set([sampleId, child.sampleId]),
  );
  expect(await staff.sample(child.sampleId)).toBeUndefined();
});
