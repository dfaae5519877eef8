import type { OperationResult } from '@csc/domain';
import type { Seals } from '../seals';
import { BatchDecider } from './decider';
import type { BatchSource, BatchWrites, Upload } from './ports';
import { readBatch } from './read-batch';

const PART_ITEMS = 125;
/** One operation can change thousands of tubes, and other requests need their turn. */
const PART_ENTRIES = 2000;

/**
 * Reads and decides, but writes nothing: a batch that loses a race can be decided again. It comes
 * in parts, so that the database can store one while the next is decided.
 */
export async function* decideBatch(
  source: BatchSource,
  seals: Seals,
  upload: Upload,
  now: number,
): AsyncGenerator<{ results: OperationResult[]; writes: BatchWrites }> {
  const batch = await readBatch(source, seals, upload);
  const waiting = [...batch.items].reverse();
  while (waiting.length > 0) {
    const decider = new BatchDecider(batch, seals, upload, now);
    const results: OperationResult[] = [];
    while (results.length < PART_ITEMS && decider.pending.entries.length < PART_ENTRIES) {
      const item = waiting.pop();
      if (!item) break;
      results.push(decider.decide(item));
    }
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
