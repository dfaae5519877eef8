// What a client may say of its own time, and what it may change in another's name.
import { expect, test } from 'vitest';
import { newCode } from '../support';
import { useBackend, useUsers } from '../support/backend';

const server = useBackend();
const users = useUsers(server);

const resolution = (refused, correction) =>
  users.staff.operation('operation.resolve', {
    refusedOperationId: refused.id,
    reason: 'Mended',
    correction,
  });

test('a client without proofs is dated by the server, and reports no sign-in', async () => {
  const { staff } = users;
  const registration = { ...staff.registration(), deviceTime: '2001-01-01T00:00:00Z' };
  await staff.save(registration);
  expect((await staff.history(registration.payload.subjectId))[0]).toMatchObject({
    deviceTime: registration.deviceTime,
    correctedTime: staff.time().replace('Z', '+00:00'),
  });
  const reports = ['unlock', 'sign_in_failed'].map((op) => staff.operation(`session.${op}`, {}));
  expect(await staff.verdicts(...reports)).toEqual(['proof_required', 'proof_required']);
});

test('a colleague can relabel a refused preparation, and change nothing else in it', async () => {
  const { staff, tech } = users;
  const [parent, other] = [await tech.collect(), await tech.collect()];
  const refused = tech.preparation(parent.sampleId, [2]);
  const [child] = refused.payload.children;
  const relabelled = { ...child };
  child.tubeQr = other.tubeQr;
  expect(await tech.verdicts(refused)).toEqual(['code_taken']);

  const overreaching = [
    { parentSampleId: other.sampleId, children: [relabelled] },
    { children: [{ ...relabelled, volumeMl: 1 }] },
    { children: [relabelled, tech.preparation(parent.sampleId, [1]).payload.children[0]] },
    { children: [relabelled], sampleTypeId: 'aliquoting' },
    { children: [relabelled], preparedAt: tech.time() },
  ];
  expect(
    await staff.verdicts(...overreaching.map((correction) => resolution(refused, correction))),
  ).toEqual(overreaching.map(() => 'correction_not_allowed'));
  await staff.save(resolution(refused, { children: [relabelled] }));
  expect(await staff.sample(child.sampleId)).toMatchObject({ createdBy: 'riverside-tech' });
});

test('a refusal that mending the first brings to light can be mended with it', async () => {
  const { staff, tech } = users;
  const [taken, other] = [await tech.collect(), await tech.collect()];
  const refused = tech.collection(taken.subjectId, { tubeQr: taken.tubeQr, volumeMl: 500 });
  expect(await tech.verdicts(refused)).toEqual(['volume_out_of_range']);
  const mended = { volumeMl: 5, tubeQr: newCode('TUB-') };
  expect(
    await staff.verdicts(
      resolution(refused, { ...mended, subjectId: other.subjectId }),
      resolution(refused, mended),
    ),
  ).toEqual(['correction_not_allowed', 'ok']);
});
