import { describe, expect, test } from 'vitest';
import { useBackend, useUsers } from '../support/backend';

const server = useBackend();
const users = useUsers(server);

const sign = (user, op, sampleId, reason = 'Wrong subject?') =>
  user.signature(`sample.${op}`, { sampleId, reason });

const kindsOf = async (user, { sampleId }) =>
  (await user.sample(sampleId)).causes.map(({ kind }) => kind);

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

test('nor does trying again get that past the hold', async () => {
  const { tech } = users;
  const { sampleId } = await tech.collect();
  await tech.save(sign(tech, 'hold', sampleId));
  const preparation = tech.preparation(sampleId, [1]);
  const again = { refusedOperationId: preparation.id, reason: 'Again', correction: {} };
  expect(await tech.verdicts(preparation, tech.operation('operation.resolve', again))).toEqual([
    'do_not_test',
    'do_not_test',
  ]);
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

test('an invalidation that takes a shipped aliquot along gives it both of its causes', async () => {
  const { tech, lab } = users;
  const { sampleId } = await tech.collect();
  const [child] = (await tech.save(tech.preparation(sampleId, [1]))).children;
  await tech.ship('central-lab', child.sampleId);
  await tech.save(
    tech.invalidation(sampleId, { invalidReason: 'mislabelled', descendantIds: [child.sampleId] }),
  );
  expect(await kindsOf(lab, child)).toEqual(['late', 'identity']);
});

test('one signature holds a tube and its aliquot, and what comes from both has both holds', async () => {
  const { tech } = users;
  const { sampleId } = await tech.collect();
  const [child] = (await tech.save(tech.preparation(sampleId, [2]))).children;
  const [grandchild] = (await tech.save(tech.preparation(child.sampleId, [1]))).children;
  await tech.save(
    tech.signature('sample.hold', { sampleId, alsoIds: [child.sampleId], reason: 'Thawed' }),
  );
  expect(await kindsOf(tech, grandchild)).toEqual(['hold', 'hold']);
});

test('a release that was signed offline does not lift a later hold', async () => {
  const { staff, tech } = users;
  const { sampleId } = await staff.collect();
  await staff.save(sign(staff, 'hold', sampleId, 'Cloudy'));
  const release = (heldFor) =>
    tech.signature('sample.lift_hold', { sampleId, reason: 'Checked', heldFor });
  await staff.save(sign(staff, 'lift_hold', sampleId));
  await staff.save(sign(staff, 'hold', sampleId, 'Wrong subject?'));
  expect(await tech.verdicts(release('Cloudy'), release('Wrong subject?'))).toEqual([
    'problem_changed',
    'ok',
  ]);
});

test('a disposal that was signed offline stands although a colleague listed the tube in a box', async () => {
  const { staff, tech } = users;
  const { sampleId } = await staff.collect();
  const shipmentId = await staff.pack('central-lab', sampleId);
  const online = { sampleId, reason: 'Dropped', passwordReceipt: await tech.receipt() };
  expect(
    await tech.verdicts(tech.operation('sample.dispose', online), sign(tech, 'dispose', sampleId)),
  ).toEqual(['tube_in_shipment', 'ok']);
  expect((await staff.send(shipmentId)).body.code).toBe('tube_disposed');
});

test('a missing tube that turns up at its sender can be disposed of there', async () => {
  const { staff, lab } = users;
  const { sampleId } = await staff.collect();
  const shipmentId = await staff.ship('central-lab', sampleId);
  const disposal = async (user) =>
    user.verdicts(
      user.operation('sample.dispose', {
        sampleId,
        reason: 'Left in the fridge',
        passwordReceipt: await user.receipt(),
      }),
    );
  expect(await disposal(staff)).toEqual(['tube_elsewhere']);
  await lab.receive(shipmentId, { exceptions: [{ sampleId, condition: 'missing' }] });
  expect([...(await disposal(lab)), ...(await disposal(staff))]).toEqual(['tube_elsewhere', 'ok']);
});

describe('a tube that is recorded again', () => {
  const invalidate = ({ sampleId }, invalidReason = 'other') =>
    users.tech.save(users.tech.invalidation(sampleId, { invalidReason, text: 'Wrong type' }));
  const again = ({ sampleId, collectedAt }, subjectId) =>
    users.tech.collection(subjectId, { replacesSampleId: sampleId, collectedAt });

  async function recordAgain(old, subjectId = old.subjectId) {
    await invalidate(old);
    return users.tech.save(again(old, subjectId));
  }

  async function drawWithShippedAliquot() {
    const { tech } = users;
    const old = await tech.collect();
    const [shipped] = (await tech.save(tech.preparation(old.sampleId, [1]))).children;
    await tech.ship('central-lab', shipped.sampleId);
    return { old, shipped };
  }

  test('passes a hold, and its release, to the aliquots that left under its old label', async () => {
    const { tech, lab } = users;
    const { old, shipped } = await drawWithShippedAliquot();
    const fresh = await recordAgain(old);
    expect(await kindsOf(lab, shipped)).toEqual([]);
    await tech.save(sign(tech, 'hold', fresh.sampleId));
    expect(await kindsOf(lab, shipped)).toEqual(['hold']);
    await tech.save(sign(tech, 'lift_hold', fresh.sampleId));
    expect(await kindsOf(lab, shipped)).toEqual([]);
  });

  test('keeps its hold, and one release lifts it under both labels', async () => {
    const { tech, lab } = users;
    const { old, shipped } = await drawWithShippedAliquot();
    await tech.save(sign(tech, 'hold', old.sampleId));
    const fresh = await recordAgain(old);
    expect(await kindsOf(tech, fresh)).toEqual(['hold']);
    await tech.save(sign(tech, 'lift_hold', fresh.sampleId));
    expect([...(await kindsOf(tech, old)), ...(await kindsOf(lab, shipped))]).toEqual([]);
  });

  test.each([
    ['hold', { doNotTest: true }],
    ['dispose', { disposedAt: expect.any(String) }],
  ])('takes a %s that was signed offline under its old label', async (op, outcome) => {
    const { staff, tech } = users;
    const old = await tech.collect();
    const offline = sign(staff, op, old.sampleId);
    const fresh = await recordAgain(old);
    await staff.save(offline);
    expect(await tech.sample(fresh.sampleId)).toMatchObject(outcome);
  });

  test('after its disposal is refused, or stays disposed of if that was done offline', async () => {
    const { staff, tech } = users;
    const old = await tech.collect();
    await invalidate(old);
    await staff.save(sign(staff, 'dispose', old.sampleId));
    expect(await tech.verdicts(again(old, old.subjectId))).toEqual(['tube_disposed']);
    const { sampleId } = await tech.save(tech.signed(again(old, old.subjectId)));
    expect((await tech.sample(sampleId)).disposedAt).not.toBeNull();
  });

  test('under another subject casts doubt on the aliquots that have left', async () => {
    const { tech, lab } = users;
    const { old, shipped } = await drawWithShippedAliquot();
    await recordAgain(old, (await tech.save(tech.registration())).subjectId);
    expect(await kindsOf(lab, shipped)).toEqual(['identity']);
  });

  test('and then found mislabelled casts doubt on the aliquots of its old label', async () => {
    const { old, shipped } = await drawWithShippedAliquot();
    await invalidate(await recordAgain(old), 'mislabelled');
    expect(await kindsOf(users.lab, shipped)).toEqual(['identity']);
  });
});
