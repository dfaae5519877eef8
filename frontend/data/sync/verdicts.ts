// Stores what the server said of each item.
import type { OperationResult, Payload } from '@csc/domain';
import type { Writer } from '../database/database';
import { markSetAside, withdrawProposal } from '../database/write-records';
import { idsCreatedBy, itemsWhere } from '../outbox/items';
import * as outbox from '../outbox/transitions';

async function storeRefusal(sql: Writer, seq: number, result: OperationResult): Promise<void> {
  const [item] = await itemsWhere(sql, 'seq = ?', seq);
  if (!item) return;
  await outbox.refuse(sql, item, result);
  await withdrawProposal(sql, item.id);
  if (item.name !== 'operation.resolve' || result.code === 'already_resolved') return;
  const { refusedOperationId } = item.operation.payload as Payload<'operation.resolve'>;
  await outbox.reopen(sql, refusedOperationId, result);
  await markSetAside(sql, await idsCreatedBy(sql, refusedOperationId), false);
}

export async function storeVerdicts(
  sql: Writer,
  seqs: readonly (number | null)[],
  results: readonly OperationResult[],
): Promise<void> {
  await outbox.accept(
    sql,
    seqs.filter((_, index) => results[index]?.status === 'ok'),
  );
  for (const [index, seq] of seqs.entries()) {
    const result = results[index];
    if (seq === null || !result) continue;
    if (result.verdict) await outbox.keepVerdict(sql, seq, result.verdict);
    if (result.status !== 'ok') await storeRefusal(sql, seq, result);
  }
}
