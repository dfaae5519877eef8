import { awaitsNewLabel, instantOf, type Sample } from '@csc/domain';
import type { Sql } from '@/data/database/database';
import { branchesFrom, readTube, type TubeFacts } from './tube';

export interface Aliquots {
  /** The draw that they were prepared from, under its label of that time. */
  readonly draw: TubeFacts;
  /** Each comes before those prepared from it. */
  readonly waiting: readonly Sample[];
}

/** Invalidated on its own account, and not for a fault of its label, before its draw was. */
function wasGoneBefore({ invalidReason, signature }: Sample, draw: Sample): boolean {
  if (invalidReason !== 'other' || !signature || !draw.signature) return false;
  return instantOf(signature.signedAt) < instantOf(draw.signature.signedAt);
}

/** The aliquots that are still to be recorded again, from any tube or record of their family. */
export async function aliquotsOf(sql: Sql, sampleId: string): Promise<Aliquots | null> {
  const tube = await readTube(sql, sampleId);
  const top = tube?.family.find(({ parentSampleId }) => parentSampleId === null);
  const draw = top && top.id !== sampleId ? await readTube(sql, top.id) : tube;
  if (!draw) return null;
  const tubes = branchesFrom(draw.record, draw.family).map((branch) => branch.tube);
  // One that was prepared from a spoilt aliquot has no new parent to go under.
  const goneIds = new Set<string | null>();
  const waiting = tubes.slice(1).filter((one) => {
    const isWaiting =
      one.siteId === draw.record.siteId &&
      awaitsNewLabel(one) &&
      !wasGoneBefore(one, draw.record) &&
      !goneIds.has(one.parentSampleId);
    if (!isWaiting && !one.replacedBySampleId) goneIds.add(one.id);
    return isWaiting;
  });
  const earlier =
    waiting.length === 0 && draw.replaces && (await aliquotsOf(sql, draw.replaces.id));
  return earlier || { draw, waiting };
}
