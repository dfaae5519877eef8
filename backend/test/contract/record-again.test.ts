import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { useBackend, useUsers } from '../support/backend';
import { newCode } from '../support/client';

const server = useBackend();
const users = useUsers(server);

const again = ({ subjectId }, { sampleId }, fields = {}) =>
  users.tech.collection(subjectId, {
    replacesSampleId: sampleId,
    collectedAt: users.tech.time(-60_000),
    ...fields,
  });
const aliquotAgain = ({ sampleId }) =>
  users.tech.operation('sample.replace_aliquot', {
    sampleId: randomUUID(),
    replacesSampleId: sampleId,
    tubeQr: newCode('TUB-'),
  });
const invalidate = ({ sampleId }, ...descendants) =>
  users.tech.save(
    users.tech.invalidation(sampleId, {
      invalidReason: 'mislabelled',
      descendantIds: descendants.map((one) => one.sampleId),
    }),
  );

test('only an Invalid tube is recorded again, only once, and both histories name the move', async () => {
  const { tech } = users;
  const old = await tech.collect();
  const other = await tech.save(tech.registration());
  expect(await tech.verdicts(again(other, old))).toEqual(['tube_not_invalid']);
  await invalidate(old);
  const first = again(other, old);
  expect(await tech.verdicts(first, again(old, old))).toEqual(['ok', 'already_replaced']);

  const { sampleId } = first.payload;
  expect(await tech.sample(old.sampleId)).toMatchObject({ replacedBySampleId: sampleId });
  expect(await tech.sample(sampleId)).toMatchObject({
    replacesSampleId: old.sampleId,
    status: 'Collected',
  });
  for (const id of [old.sampleId, sampleId])
    expect((await tech.history(id)).at(-1).note).toMatch(
      new RegExp(`subject changed from .+ to ${other.subjectNumber}`),
    );
});

test('aliquots cannot be used on the old record, and follow it at any depth', async () => {
  const { tech } = users;
  const old = await tech.collect();
  const [child, sibling] = (await tech.save(tech.preparation(old.sampleId, [2, 2]))).children;
  const [grandchild] = (await tech.save(tech.preparation(child.sampleId, [1]))).children;
  await invalidate(old);
  const other = await tech.save(tech.registration());
  expect(await tech.verdicts(again(other, old, { volumeMl: 3 }))).toEqual([
    'children_exceed_parent',
  ]);
  const fresh = await tech.save(again(other, old));
  expect(await tech.sample(fresh.sampleId)).toMatchObject({ status: 'Processed' });
  expect(await tech.verdicts(tech.preparation(sibling.sampleId, [1]), aliquotAgain(child))).toEqual(
    ['parent_replaced', 'tube_not_invalid'],
  );

  await invalidate(old, child, sibling, grandchild);
  expect(await tech.verdicts(aliquotAgain(grandchild))).toEqual(['parent_not_replaced']);
  const [newChild, newGrandchild] = [
    await tech.save(aliquotAgain(child)),
    await tech.save(aliquotAgain(grandchild)),
  ];
  expect(await tech.sample(newChild.sampleId)).toMatchObject({
    parentSampleId: fresh.sampleId,
    status: 'Processed',
  });
  expect(await tech.sample(newGrandchild.sampleId)).toMatchObject({
    parentSampleId: newChild.sampleId,
    subjectId: other.subjectId,
    status: 'Prepared',
    volumeMl: 1,
  });
});

test('an aliquot goes under the latest record of a tube that was recorded again twice', async () => {
  const { tech } = users;
  const old = await tech.collect();
  const [child] = (await tech.save(tech.preparation(old.sampleId, [2]))).children;
  await invalidate(old, child);
  const second = await tech.save(again(old, old));
  await invalidate(second);
  const third = await tech.save(again(old, second));
  const { sampleId } = await tech.save(aliquotAgain(child));
  expect(await tech.sample(third.sampleId)).toMatchObject({ status: 'Processed' });
  expect(await tech.sample(sampleId)).toMatchObject({ parentSampleId: third.sampleId });
});

test('an aliquot under the wrong subject is neither sent nor prepared at a lab', async () => {
  const { tech, prep } = users;
  const old = await tech.collect();
  const [packed, shipped] = (await tech.save(tech.preparation(old.sampleId, [2, 2]))).children;
  await prep.receive(await tech.ship('prep-lab', shipped.sampleId));
  const shipmentId = await tech.pack('prep-lab', packed.sampleId);
  await invalidate(old);
  await tech.save(again(await tech.save(tech.registration()), old));
  expect(await tech.send(shipmentId)).toMatchObject({
    status: 409,
    body: { code: 'parent_replaced' },
  });
  expect(await prep.verdicts(prep.preparation(shipped.sampleId, [1]))).toEqual(['parent_replaced']);
});

test('a shipped aliquot stays usable until a later record moves its draw to another subject', async () => {
  const { tech, prep } = users;
  const old = await tech.collect();
  const [child] = (await tech.save(tech.preparation(old.sampleId, [2]))).children;
  await prep.receive(await tech.ship('prep-lab', child.sampleId));
  await invalidate(old);
  const second = await tech.save(again(old, old));
  expect(await prep.sample(child.sampleId)).toMatchObject({ parentReplaced: false });
  await invalidate(second);
  await tech.save(again(await tech.save(tech.registration()), second));
  expect(await prep.sample(child.sampleId)).toMatchObject({ parentReplaced: true });
});
