// What simulated users do with people and their cards.
import { asUnusedCode } from '@csc/domain';
import type { Person } from './physical';
import { PRIVATE_REASON, REASON, type User } from './user';

const studyId = 'demo-01';
const asNewCard = asUnusedCode('subject', studyId);

/** Someone whom this phone does not list, although another phone may have given them a card. */
export async function register(user: User) {
  const { random, world } = user.day;
  const listed = (await user.records('subject')).map(({ id }) => world.thingOf(id));
  const person = random.pick(world.people.filter((one) => !listed.includes(one)));
  if (!person) return;
  const shown = random.below(2) === 0 && random.pick(world.labelsOn(person));
  const { code } = shown
    ? await user.read(shown.code, asNewCard)
    : { code: await user.freshCode('SUB-', asNewCard) };
  const subjectId = random.uuid();
  await user.save(
    'subject.create',
    { subjectId, studyId, subjectNumber: person.subjectNumber, qrCode: code },
    [{ code, on: person, recordId: subjectId }],
  );
}

/** The subject is found in the list, as someone who has lost their card must be. */
export async function editSubject(user: User) {
  const { random, world } = user.day;
  const subject = random.pick(await user.records('subject'));
  if (!subject) return;
  const person = world.thingOf(subject.id) as Person;
  const code = await user.freshCode('SUB-', asNewCard);
  const changes = user.changeOf(subject, { subjectNumber: world.subjectNumber(12), qrCode: code });
  const cards = changes.qrCode ? [{ code, on: person, recordId: subject.id }] : [];
  await user.save('subject.edit', { subjectId: subject.id, changes, reason: REASON }, cards);
  if (changes.qrCode) world.lose(person, subject.qrCode);
}

export async function withdraw(user: User) {
  const subject = user.day.random.pick(await user.records('subject'));
  if (subject)
    await user.save('subject.withdraw', { subjectId: subject.id, reason: PRIVATE_REASON });
}

/** By someone whose tubes have left. */
export async function revokeUse(user: User) {
  const tubes = await user.records('sample');
  const tube = user.day.random.pick(tubes.filter(({ destinationSiteId }) => destinationSiteId));
  if (tube)
    await user.save('subject.revoke_use', { subjectId: tube.subjectId, reason: PRIVATE_REASON });
}
