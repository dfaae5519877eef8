import type { OperationResult } from '@csc/domain';
import type { Seals } from '../seals';
import { BatchDecider } from './decider';
import type { BatchSource, BatchWrites, Session } from './ports';
import { readBatch, type Channel } from './read-batch';

const PART_SIZE = 125;

/**
 * Reads and decides, but writes nothing: a batch that loses a race can be decided again. It comes
 * in parts, so that the database can store one while the next is decided.
 */
export async function* decideBatch(
  source: BatchSource,
  seals: Seals,
  caller: Session,
  operations: readonly unknown[],
  channel: Channel,
  now: number,
): AsyncGenerator<{ results: OperationResult[]; writes: BatchWrites }> {
  const batch = await readBatch(source, seals, caller, operations, channel);
  for (let start = 0; start < batch.items.length; start += PART_SIZE) {
    const decider = new BatchDecider(batch, seals, caller, now);
    const results = batch.items.slice(start, start + PART_SIZE).map((item) => decider.decide(item));
    const verdicts = [...decider.verdicts.values()];
    const writes = {
      ...(await decider.pending.finish(source)),
      newVerdicts: verdicts.filter(({ id }) => !batch.verdicts.has(id)),
      changedVerdicts: verdicts.filter(({ id }) => batch.verdicts.has(id)),
      spentReceipts: decider.spentReceipts,
      endedSessions: decider.endedSessions,
    };
    for (const verdict of verdicts) batch.verdicts.set(verdict.id, verdict);
    yield { results, writes };
  }
}
