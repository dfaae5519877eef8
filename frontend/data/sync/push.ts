// Sends the outbox in order, and stores each verdict.
import { MOST_OPERATIONS, Refusal, type OperationResult, type Payload } from '@csc/domain';
import { NoAnswer, type Api } from '../api';
import { LIST, type Database, type Sql } from '../database/database';
import { markSetAside } from '../database/write-records';
import { idsCreatedBy, itemsWhere } from '../outbox/items';

/** Well under the server's limit even if every character takes three bytes. */
const MOST_BATCH_CHARACTERS = 2_000_000;

interface Row {
  readonly seq: number;
  readonly operation: string;
}

async function nextBatch(sql: Sql, size: number): Promise<Row[]> {
  const rows = await sql.all<Row>(
    `select seq, operation from outbox where state = 'pending' order by seq limit ?`,
    size,
  );
  let characters = 0;
  return rows.filter(
    (row, index) => (characters += row.operation.length) <= MOST_BATCH_CHARACTERS || index === 0,
  );
}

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
async function storeVerdicts(sql: Sql, batch: Row[], results: OperationResult[]): Promise<void> {
  const accepted = batch
    .filter((_, index) => results[index]?.status === 'ok')
    .map(({ seq }) => seq);
  await sql.all(
    `update outbox set state = 'accepted' where seq in ${LIST}`,
    JSON.stringify(accepted),
  );
  for (const [index, { seq }] of batch.entries()) {
    const result = results[index];
    if (result && result.status !== 'ok') await storeRefusal(sql, seq, result);
  }
}

export class Pusher {
  private readonly database: Database;
  private readonly api: Api;
  private batchSize = MOST_OPERATIONS;

  constructor(database: Database, api: Api) {
    this.database = database;
    this.api = api;
  }

  async pushAll(onBatch: () => Promise<void>): Promise<void> {
    for (;;) {
      const batch = await nextBatch(this.database, this.batchSize);
      if (batch.length === 0) return;
      const results = await this.send(batch);
      await this.database.transaction((sql) => storeVerdicts(sql, batch, results));
      await onBatch();
    }
  }

  private async send(batch: Row[]): Promise<OperationResult[]> {
    try {
      const json = `{"operations":[${batch.map(({ operation }) => operation).join(',')}]}`;
      const { results } = await this.api.postJson<{ results: OperationResult[] }>(
        '/sync/outbox',
        json,
      );
      if (results.length !== batch.length) throw new Refusal('server_error');
      this.batchSize = Math.min(MOST_OPERATIONS, this.batchSize * 2);
      return results;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // A smaller batch may get through a slow link or a strict proxy.
      if (!(error instanceof NoAnswer) || error.timedOut)
        this.batchSize = Math.ceil(batch.length / 2);
      await this.database.all(
        `update outbox set attempts = attempts + 1, last_error = ? where seq in ${LIST}`,
        JSON.stringify({ code: error.code, reason: error.message, values: error.values }),
        JSON.stringify(batch.map(({ seq }) => seq)),
      );
      throw error;
    }
  }
}
