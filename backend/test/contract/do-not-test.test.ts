import { expect, test } from 'vitest';
import { useBackend, useUsers } from '../support/backend';

const server = useBackend();
const users = useUsers(server);

const sign = (user, op, sampleId, reason = 'Wrong subject?') =>
  user.signature(`sample.${op}`, { sampleId, reason });

/** A draw at the preparation lab, with one aliquot there and one at the central lab. */
async function spread() {
  const { staff, prep, lab } = users;
  const draw = await staff.collect();
  await prep.receive(await staff.ship('prep-lab', draw.sampleId));
  const [kept, sent] = (await prep.save(prep.preparation(draw.sampleId, [1, 1]))).children;
  await lab.receive(await prep.ship('central-lab', sent.sampleId));
  const flags = async () =>
    [
      await staff.sample(draw.sampleId),
      await prep.sample(kept.sampleId),
      await lab.sample(sent.sampleId),
    ].map(({ doNotTest }) => doNotTest);
  return { draw, kept, sent, flags };
}

test('an aliquot names its draw to a lab that cannot see it', async () => {
  const { draw, sent } = await spread();
  expect((await users.lab.sample(sent.sampleId)).origin).toEqual({
    tubeQr: draw.tubeQr,
    sampleTypeId: 'blood-draw',
    siteId: 'riverside',
  });
});

test('a hold reaches every derived tube at every site, and only its own site lifts it', async () => {
  const { staff, tech, prep, lab } = users;
  const { draw, kept, sent, flags } = await spread();
  await staff.save(sign(staff, 'hold', draw.sampleId));
  expect(await flags()).toEqual([true, true, true]);
  expect((await lab.history(sent.sampleId)).at(-1)).toMatchObject({
    field: 'causes',
    reason: 'Wrong subject?',
  });
  expect(
    await prep.verdicts(
      sign(prep, 'lift_hold', draw.sampleId),
      sign(prep, 'lift_hold', kept.sampleId),
    ),
  ).toEqual(['not_held', 'not_held']);

  await lab.save(sign(lab, 'hold', sent.sampleId, 'Cloudy'));
  await tech.save(sign(tech, 'lift_hold', draw.sampleId, 'Identity confirmed'));
  expect(await flags()).toEqual([false, false, true]);
  const signatures = (await staff.history(draw.sampleId))
    .map(({ signature }) => signature)
    .filter(Boolean);
  expect(signatures).toMatchObject([
    { meaning: 'hold', userId: 'riverside-staff' },
    { meaning: 'release', userId: 'riverside-tech' },
  ]);
});

test.each(['hold', 'lift_hold', 'dispose'])('%s needs a reason and a password', async (op) => {
  const { staff } = users;
  const { sampleId } = await staff.collect();
  if (op === 'lift_hold') await staff.save(sign(staff, 'hold', sampleId));
  const plain = (fields) =>
    staff.operation(`sample.${op}`, { sampleId, reason: 'Checked', ...fields });
  expect(
    await staff.verdicts(
      plain({}),
      sign(staff, op, sampleId, ' '),
      plain({ passwordReceipt: await staff.receipt() }),
    ),
  ).toEqual(['signature_missing', 'reason_required', 'ok']);
});

test('withdrawal shows everywhere, revoked use stops testing everywhere, and no lab learns why', async () => {
  const { staff, prep, lab } = users;
  const { draw, sent, flags } = await spread();
  const private_ = { subjectId: draw.subjectId, reason: 'Private matter' };
  await staff.save(staff.operation('subject.withdraw', private_));
  expect(await lab.sample(sent.sampleId)).toMatchObject({
    subjectWithdrawn: true,
    doNotTest: false,
  });
  expect(await prep.verdicts(prep.operation('subject.revoke_use', private_))).toEqual([
    'unknown_record',
  ]);
  await staff.save(staff.operation('subject.revoke_use', private_));
  expect(await flags()).toEqual([true, true, true]);
  for (const user of [prep, lab])
    expect(JSON.stringify(await user.pull())).not.toContain('Private');
});

test.each([
  ['mislabelled', true],
  ['wrong_tube', true],
  ['haemolysed', false],
])(
  'a parent that is Invalid as %s: its aliquots are not to be tested, %s',
  async (invalidReason, doNotTest) => {
    const { tech } = users;
    const { sampleId } = await tech.collect();
    const [child] = (await tech.save(tech.preparation(sampleId, [1]))).children;
    const shipmentId = await tech.pack('central-lab', child.sampleId);
    await tech.save(tech.invalidation(sampleId, { invalidReason }));
    expect(await tech.sample(child.sampleId)).toMatchObject({ parentInvalid: true, doNotTest });
    expect((await tech.send(shipmentId)).status).toBe(doNotTest ? 409 : 200);
  },
);

test('aliquots made offline from a tube that was held meanwhile are stored, and flagged', async () => {
  const { staff, tech } = users;
  const { sampleId } = await staff.collect();
  const offline = tech.signed(tech.preparation(sampleId, [1]));
  await staff.save(sign(staff, 'hold', sampleId));
  const [child] = (await tech.save(offline)).children;
  expect(await tech.sample(child.sampleId)).toMatchObject({ status: 'Prepared', doNotTest: true });
  await staff.save(sign(staff, 'lift_hold', sampleId));
  expect((await tech.sample(child.sampleId)).doNotTest).toBe(false);
});

test('a client that is online cannot prepare or pack a tube that is not to be tested', async () => {
  const { tech } = users;
  const { sampleId } = await tech.collect();
  await tech.save(sign(tech, 'hold', sampleId));
  const shipmentId = await tech.pack('central-lab');
  expect(
    await tech.verdicts(
      tech.preparation(sampleId, [1]),
      tech.operation('shipment.add', { shipmentId, sampleId }),
    ),
  ).toEqual(['do_not_test', 'do_not_test']);
});

test('only the site that holds a tube disposes of it, once', async () => {
  const { staff, prep, lab } = users;
  const { sent } = await spread();
  const disposal = (user) => sign(user, 'dispose', sent.sampleId, 'Use revoked');
  expect(await staff.verdicts(disposal(staff))).toEqual(['unknown_record']);
  expect(await prep.verdicts(disposal(prep))).toEqual(['tube_elsewhere']);
  expect(await lab.verdicts(disposal(lab), disposal(lab))).toEqual(['ok', 'tube_disposed']);
  expect((await prep.history(sent.sampleId)).at(-1)).toMatchObject({
    action: 'dispose',
    signature: { meaning: 'disposal', userId: 'central-tech' },
  });
});
