// How often simulated users do each job that needs no signal. The phone may well refuse it.
import { cancelBox, correctCourierRef, pack, startBox, takeOutInvalid, unpack } from './box-work';
import { dispose, hold, liftHold } from './hold-work';
import { CENTRAL_LAB } from './physical';
import { acknowledge, receiveLate } from './receipt-work';
import { recordAgain } from './record-again-work';
import { resolve } from './refusal-work';
import { editSubject, register, revokeUse, withdraw } from './subject-work';
import { collect, editTube, invalidate, prepare } from './tube-work';
import type { User } from './user';

export type Job = [weight: number, work: (user: User) => Promise<unknown>];

const tubeJobs = (toSiteId: string): Job[] => [
  [3.5, prepare],
  [2.5, editTube],
  [1.3, invalidate],
  [2.5, (user) => pack(user, toSiteId)],
  [0.7, unpack],
  [1, takeOutInvalid],
  [0.2, (user) => startBox(user, toSiteId)],
  [0.3, cancelBox],
  [0.7, correctCourierRef],
  [1.2, acknowledge],
  [1.5, hold],
  [1.5, liftHold],
  [0.5, dispose],
];

export const clinicJobs = (labId: string): Job[] => [
  [3, register],
  [1, editSubject],
  [0.2, withdraw],
  [0.5, revokeUse],
  [7, collect],
  [1.5, recordAgain],
  ...tubeJobs(labId),
];

export const labJobs: Job[] = [
  [8, prepare],
  [4, receiveLate],
  [8, (user) => pack(user, CENTRAL_LAB)],
  ...tubeJobs(CENTRAL_LAB),
];

export async function doAJob(user: User, jobs: Job[]) {
  const { random } = user.day;
  const refused = random.pick(await user.phone.attention());
  if (refused && random.below(3) === 0) return resolve(user, refused);
  const [, work] = random.weighted(jobs);
  await work(user);
}
