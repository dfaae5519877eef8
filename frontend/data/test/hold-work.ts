// Simulated users keep tubes from being tested, release them and dispose of them.
import { whyNotSign } from '@csc/domain';
import { BIN } from './physical';
import { pickTube, scanTube } from './tube-work';
import { REASON, type User } from './user';

/** Found in the list, as a tube that has left must be. Favours one whose hold has far to go. */
export async function hold(user: User) {
  const { random } = user.day;
  const tubes = await user.records('sample');
  const spread = tubes.filter(({ status }) => /Processed|Shipped|Received/.test(status));
  const tube = random.pick([...tubes, ...spread, ...spread]);
  if (tube) await user.save('sample.hold', { sampleId: tube.id, reason: random.uuid() });
}

export async function liftHold(user: User) {
  const tubes = await user.records('sample');
  const tube = user.day.random.pick(
    tubes.filter((one) => !whyNotSign('lift_hold', one, user.siteId)),
  );
  if (!tube) return;
  const seen = tube.causes.find(
    ({ sampleId, siteId }) => sampleId === tube.id && siteId === user.siteId,
  );
  await user.save('sample.lift_hold', { sampleId: tube.id, reason: REASON, heldFor: seen.reason });
}

export async function dispose(user: User) {
  const { world, excuses } = user.day;
  const tube = pickTube(user, world.tubesIn(user.siteId));
  if (!tube) return;
  const { record, excuse } = await scanTube(user, tube);
  await user.save('sample.dispose', { sampleId: record.id, reason: REASON });
  tube.place = BIN;
  if (excuse) excuses.grantDisposal(world.thingOf(record.id));
}
