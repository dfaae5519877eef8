// What simulated users do with tubes. Each job starts from a card or tube in the hand.
import { asActiveSubject, asChildOf, asParent, asRecord, asUnusedCode } from '@csc/domain';
import type { Person, Tube } from './physical';
import { REASON, type User } from './user';

/** Favours one whose label was printed twice. */
export function pickTube({ day: { random, world } }: User, tubes: Tube[]) {
  const twins = tubes.filter((tube) => {
    const { code } = world.labelsOn(tube).at(-1);
    return world.labels.some((label) => label.code === code && label.on !== tube && !label.isOff);
  });
  return random.pick(twins.length > 0 && random.below(3) === 0 ? twins : tubes);
}

export function scanTube(user: User, tube: Tube, rule = asRecord('sample')) {
  return user.scan(user.day.world.labelsOn(tube).at(-1), rule);
}

/** Those on the bench that nobody has poured into aliquots. */
export function fullTubes({ day: { world }, siteId }: User) {
  const poured = world.tubes.filter(({ place }) => place !== null).map(({ parent }) => parent);
  return world.tubesIn(siteId).filter((tube) => !poured.includes(tube));
}

function tubesWithinReach({ day: { world }, siteId }: User) {
  return world.tubes.filter((tube) => world.isWithinReach(tube, siteId));
}

export async function collect(user: User) {
  const { random, world, excuses } = user.day;
  const card = random.pick(world.people.flatMap((person) => world.labelsOn(person)));
  if (!card) return;
  const person = random.below(12) === 0 ? random.pick(world.people) : (card.on as Person);
  const { record: subject, excuse } = await user.scan(card, asActiveSubject);
  const code = await user.freshCode('TUB-', asUnusedCode('sample', subject.studyId));
  const sampleId = random.uuid();
  const draw = { sampleTypeId: 'blood-draw', collectedAt: user.phone.access.clock.time() };
  await user.save(
    'sample.collect',
    { sampleId, subjectId: subject.id, tubeQr: code, volumeMl: 5, ...draw },
    [{ code, on: world.fill(person, null, user.siteId), recordId: sampleId }],
  );
  excuses.grantRecord(sampleId, excuse, person === card.on ? undefined : 'wrongCard');
}

export async function prepare(user: User) {
  const { random, world, excuses } = user.day;
  const tube = pickTube(user, fullTubes(user));
  if (!tube) return;
  const { record: parent, excuse } = await scanTube(user, tube, asParent(user.site.actor));
  const children = [];
  for (const share of [0.2, 0.4]) {
    const listed = children.map(({ tubeQr }) => tubeQr);
    const tubeQr = await user.freshCode('TUB-', asChildOf(parent, listed));
    const volumeMl = Math.ceil(parent.volumeMl * share * 100) / 100;
    children.push({ sampleId: random.uuid(), tubeQr, volumeMl });
  }
  const preparedAt = random.pick([undefined, user.phone.access.clock.time()]);
  await user.save(
    'sample.prepare',
    { parentSampleId: parent.id, sampleTypeId: 'aliquoting', children, preparedAt },
    children.map(({ sampleId, tubeQr }) => ({
      code: tubeQr,
      on: world.fill(tube.person, tube, user.siteId),
      recordId: sampleId,
    })),
  );
  for (const { sampleId } of children) excuses.grantRecord(sampleId, excuse);
}

export async function editTube(user: User) {
  const { random } = user.day;
  const tube = pickTube(user, tubesWithinReach(user));
  if (!tube) return;
  const { record } = await scanTube(user, tube);
  const changes = user.changeOf(record, {
    volumeMl: 1 + random.below(6),
    comments: random.uuid(),
    collectedAt: user.phone.access.clock.time(),
  });
  await user.save('sample.edit', { sampleId: record.id, changes, reason: REASON });
}

/** A packed tube stays in its box until someone confirms that it is out. */
export async function invalidate(user: User) {
  const { random } = user.day;
  const tubes = tubesWithinReach(user);
  const packed = tubes.filter(({ place }) => place !== user.siteId);
  const tube = pickTube(user, packed.length > 0 && random.below(2) === 0 ? packed : tubes);
  if (!tube) return;
  const { record } = await scanTube(user, tube);
  const invalidReason = random.pick(['spilled', 'mislabelled']);
  const aliquots = (await user.records('sample')).filter((one) => one.parentSampleId === record.id);
  const descendantIds = aliquots.filter(() => random.below(2) === 0).map(({ id }) => id);
  await user.save('sample.invalidate', { sampleId: record.id, invalidReason, descendantIds });
}
