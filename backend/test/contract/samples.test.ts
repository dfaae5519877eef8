import { DAY_MS, instantOf, MINUTE_MS } from '@csc/domain';
import { expect, test } from 'vitest';
import { newCode } from '../support';
import { useBackend, useUsers } from '../support/backend';

const server = useBackend();
const users = useUsers(server);

test('a collected sample comes back as it was entered, linked to its subject', async () => {
  const { staff } = users;
  const entered = {
    collectedAt: '2026-12-07T19:30:42-06:00',
    volumeMl: 2.55,
    storageTempC: -20,
    comments: 'Line one\n"two" \\u0000 \\N \'); -- 🧪',
  };
  const { sampleId, subjectId } = await staff.collect(entered);
  expect(await staff.sample(sampleId)).toMatchObject({
    ...entered,
    subjectId,
    status: 'Collected',
    version: 1,
  });
});

test.each([
  [{ volumeMl: 0 }, 'volume_out_of_range'],
  [{ volumeMl: 2.555 }, 'volume_too_precise'],
  [{ volumeMl: null }, 'operation_malformed'],
  [{ volumeMl: '5' }, 'operation_malformed'],
  [{ storageTempC: -200 }, 'temperature_invalid'],
  [{ comments: 'x'.repeat(501) }, 'text_too_long'],
  [{ comments: 'a\x00' }, 'text_unreadable'],
  [{ collectedAt: '2030-01-01T00:00:00Z' }, 'time_in_future'],
  [{ sampleTypeId: 'aliquoting' }, 'unknown_type'],
  [{ tubeQr: 'TUB-000001A' }, 'code_check_failed'],
  [{ tubeQr: newCode('SUB-') }, 'code_is_subject'],
  [{ tubeQr: newCode('VL-') }, 'code_other_study'],
])('a collection that breaks a rule is rejected and leaves nothing (%#)', async (fields, code) => {
  const { staff } = users;
  const { subjectId } = await staff.save(staff.registration());
  const { cursor } = await staff.pull();
  expect(await staff.push(staff.collection(subjectId, fields))).toMatchObject([
    { status: 'rejected', code },
  ]);
  expect((await staff.page(cursor)).cursor).toBe(cursor);
});

test.each([
  ['ahead', DAY_MS],
  ['behind', -DAY_MS],
])("the trail has both times when a phone's clock is a day %s", async (_, error) => {
  const { staff } = users;
  const { subjectId } = await staff.save(staff.registration());
  const clock = { deviceTime: staff.time(error), clockOffsetMs: -error };
  const { sampleId } = await staff.save({ ...staff.collection(subjectId), ...clock });
  const [entry] = await staff.history(sampleId);
  expect([entry.deviceTime, instantOf(entry.correctedTime)]).toEqual([
    clock.deviceTime,
    server.now(),
  ]);
});

test("a fast clock that owns up to no error cannot date a collection past the server's", async () => {
  const { staff } = users;
  const { subjectId } = await staff.save(staff.registration());
  const deviceTime = staff.time(6 * MINUTE_MS);
  const collection = { ...staff.collection(subjectId, { collectedAt: deviceTime }), deviceTime };
  expect(await staff.verdicts(collection)).toEqual(['time_in_future']);
});

test('an edit writes one entry a field, with the old value, the new, the reason and the user', async () => {
  const { staff, tech } = users;
  const { sampleId } = await staff.collect({ volumeMl: 3 });
  await tech.save(
    tech.edit(sampleId, { volumeMl: { from: 3, to: 2.5 }, storageTempC: { from: null, to: 4 } }),
  );
  const entry = { action: 'update', reason: 'Misread', userId: 'riverside-tech' };
  expect((await staff.history(sampleId)).slice(1)).toMatchObject([
    { ...entry, field: 'volumeMl', oldValue: '3', newValue: '2.5' },
    { ...entry, field: 'storageTempC', oldValue: null, newValue: '4' },
  ]);
});

test('edits of different fields merge, and a stale edit of the same field is a conflict', async () => {
  const { staff, tech } = users;
  const { sampleId } = await staff.collect();
  await staff.save(staff.edit(sampleId, { volumeMl: { from: 5, to: 4 } }));
  const verdicts = await tech.verdicts(
    tech.edit(sampleId, { comments: { from: null, to: 'Fasting' } }),
    tech.edit(sampleId, { volumeMl: { from: 5, to: 3 } }),
    tech.edit(sampleId, { status: { from: 'Collected', to: 'Received' } }),
  );
  expect(verdicts).toEqual(['ok', 'edit_stale', 'operation_malformed']);
  expect(await staff.sample(sampleId)).toMatchObject({
    volumeMl: 4,
    comments: 'Fasting',
    version: 3,
  });
});

test('only a technician prepares, never more than the parent holds, and all or nothing', async () => {
  const { staff, tech } = users;
  const { sampleId } = await staff.collect();
  const { cursor } = await tech.pull();
  expect(await staff.verdicts(staff.preparation(sampleId, [2]))).toEqual(['technicians_only']);
  const verdicts = await tech.verdicts(
    ...[[3, 3], [2, 2], [1]].map((ml) => tech.preparation(sampleId, ml)),
  );
  expect(verdicts).toEqual(['children_exceed_parent', 'ok', 'tube_processed']);
  const statuses = (await tech.pull(cursor)).samples.map(({ status }) => status);
  expect(statuses.sort()).toEqual(['Prepared', 'Prepared', 'Processed']);
});

test('no edit leaves children larger than their parent or dated before it, Invalid ones included', async () => {
  const { tech } = users;
  const { sampleId, collectedAt } = await tech.collect();
  server.wait(MINUTE_MS);
  const [first, second] = (await tech.save(tech.preparation(sampleId, [2, 2]))).children;
  await tech.save(tech.invalidation(second.sampleId));
  for (const [id, changes, code] of [
    [sampleId, { volumeMl: { from: 5, to: 3.99 } }, 'children_exceed_parent'],
    [first.sampleId, { volumeMl: { from: 2, to: 3.01 } }, 'children_exceed_parent'],
    [sampleId, { collectedAt: { from: collectedAt, to: tech.time(1) } }, 'after_children'],
    [
      first.sampleId,
      { collectedAt: { from: tech.time(), to: tech.time(-2 * MINUTE_MS) } },
      'before_parent',
    ],
    [sampleId, { collectedAt: { from: collectedAt, to: tech.time(-DAY_MS) } }, 'ok'],
  ]) {
    expect(await tech.verdicts(tech.edit(id, changes))).toEqual([code]);
  }
  expect((await tech.sample(first.sampleId)).drawnAt).toBe(tech.time(-DAY_MS));
});

test('an optional part of an edit or an invalidation may be null', async () => {
  const { staff } = users;
  const { sampleId } = await staff.collect();
  const verdicts = await staff.verdicts(
    staff.edit(sampleId, { volumeMl: { from: 5, to: 4 }, collectedAt: null, comments: null }),
    staff.invalidation(sampleId, { text: null, descendantIds: null, passwordReceipt: null }),
  );
  expect(verdicts).toEqual(['ok', 'ok']);
});
