// Stores what the server said of each item.
import type { OperationResult, Payload } from '@csc/domain';
import { LIST, type Sql } from '../database/database';
import { markSetAside } from '../database/write-records';
import { idsCreatedBy, itemsWhere } from '../outbox/items';

/** A resolution that did not work hands the problem back to the item that it was meant to fix. */
async function reopen(
  sql: Sql,
  { refusedOperationId }: Payload<'operation.resolve'>,
  result: OperationResult,
): Promise<void> {
  if (result.code === 'already_resolved') return;
  await sql.all(
    `update outbox set resolved_by = null, last_error = ?, state = iif(?, 'pending', state)
     where id = ? and state in ('failed', 'waiting')
       -- The server holds another operation under this id, and keeps no refusal to resolve.
       and last_error ->> 'code' is not 'operation_id_reused'`,
    JSON.stringify(result),
    // The server has lost the refused operation, so it has to see it again first.
    Number(result.code === 'unknown_operation'),
    refusedOperationId,
  );
  await markSetAside(sql, await idsCreatedBy(sql, refusedOperationId), false);
}

async function storeRefusal(sql: Sql, seq: number, result: OperationResult): Promise<void> {
  const [item] = await itemsWhere(sql, 'seq = ?', seq);
  if (!item) return;
  const isResolution = item.name === 'operation.resolve';
  // The server keeps these refusals, and there is nothing in them for a user to correct.
  const closesItself = isResolution || item.name.startsWith('session.');
  await sql.all(
    'update outbox set state = ?, attempts = attempts + 1, last_error = ?, resolved_by = ? where seq = ?',
    result.code === 'unknown_record' ? 'waiting' : 'failed',
    JSON.stringify(result),
    closesItself ? item.id : item.resolvedBy,
    seq,
  );
  if (isResolution)
    await reopen(sql, item.operation.payload as Payload<'operation.resolve'>, result);
}

// Matched by seq: an item that was requeued while in flight has a new one, and goes up again.
export async function storeVerdicts(
  sql: Sql,
  seqs: number[],
  results: OperationResult[],
): Promise<void> {
  const accepted = seqs.filter((_, index) => results[index]?.status === 'ok');
  await sql.all(
    `update outbox set state = 'accepted' where seq in ${LIST}`,
    JSON.stringify(accepted),
  );
  for (const [index, seq] of seqs.entries()) {
    const result = results[index];
    if (result && result.status !== 'ok') await storeRefusal(sql, seq, result);
  }
}
