// A simulated user gives a specimen a new label and record, under the person whose it really is.
import { asActiveSubject, asRecord, asUnusedCode, awaitsNewLabel } from '@csc/domain';
import type { Tube } from './physical';
import { pickTube, scanTube } from './tube-work';
import { REASON, unlessRefused, type User } from './user';

export async function recordAgain(user: User) {
  const { random, world, excuses } = user.day;
  const draws = world.tubesIn(user.siteId).filter(({ parent }) => parent === null);
  const withAliquots = draws.filter((draw) => world.tubes.some(({ parent }) => parent === draw));
  const tube = pickTube(user, [...draws, ...withAliquots, ...withAliquots]);
  const card = tube && random.pick(world.labelsOn(tube.person));
  if (!card) return;
  // By its old label, a tube that another phone has just recorded again is recorded once more.
  const old = await user.scan(random.pick(world.labelsOn(tube)), asRecord('sample'));
  const { id, status, sampleTypeId, collectedAt, volumeMl } = old.record;
  if (status !== 'Invalid')
    await user.save('sample.invalidate', { sampleId: id, invalidReason: 'mislabelled' });

  const { record: subject, excuse } = await user.scan(card, asActiveSubject);
  const code = await user.freshCode('TUB-', asUnusedCode('sample', subject.studyId));
  const sampleId = random.uuid();
  const draw = { sampleTypeId, collectedAt, volumeMl, replacesSampleId: id };
  await user.save('sample.collect', { sampleId, subjectId: subject.id, tubeQr: code, ...draw }, [
    { code, on: tube, recordId: sampleId },
  ]);
  excuses.grantRecord(sampleId, old.excuse, excuse);
  await recordAliquotsAgain(user, tube, id);
}

/** `drawId` is the Invalid record above them all, which the signature goes on. */
async function recordAliquotsAgain(user: User, parent: Tube, drawId: string) {
  for (const aliquot of user.day.world.tubesIn(user.siteId)) {
    if (aliquot.parent !== parent) continue;
    await unlessRefused(() => recordAliquotAgain(user, aliquot, drawId));
    await recordAliquotsAgain(user, aliquot, drawId);
  }
}

async function recordAliquotAgain(user: User, aliquot: Tube, drawId: string) {
  const { record: old, excuse } = await scanTube(user, aliquot);
  if (!awaitsNewLabel(old)) return;
  const signature = { sampleId: drawId, invalidReason: 'other', text: REASON };
  if (old.status !== 'Invalid')
    await user.save('sample.invalidate', { ...signature, descendantIds: [old.id] });
  const code = await user.freshCode('TUB-', asUnusedCode('sample', old.studyId));
  const sampleId = user.day.random.uuid();
  await user.save('sample.replace_aliquot', { sampleId, replacesSampleId: old.id, tubeQr: code }, [
    { code, on: aliquot, recordId: sampleId },
  ]);
  user.day.excuses.grantRecord(sampleId, excuse);
}
