// Finds out what a restored server lost, by reading its feed afresh, and keeps that until it is back.
import { ENTITIES, KINDS, Refusal, type AuditEntry } from '@csc/domain';
import { bodies, LIST, type Sql, type Writer } from '../database/database';
import {
  dropProposals,
  EARLY,
  markSetAside,
  overlayPending,
  withdrawProposal,
} from '../database/write-records';
import { itemsWhere } from '../outbox/items';
import { confirmReturned, refuse, sendAgain } from '../outbox/transitions';
import { movePosition, readPosition, type FeedPosition } from './position';

/** More than any phone has entries. What was lost last comes first, as the rest was waiting for it. */
const POSITIONS_A_RESTORE = 2 ** 32;

export async function beginRecheck(sql: Writer): Promise<FeedPosition> {
  const { generation, recheckedUpTo } = await readPosition(sql);
  // So that only what the restored server gives counts as early.
  for (const entity of ENTITIES) {
    await sql.write(
      `update ${KINDS[entity].list} set generation = ? where generation = ${EARLY}`,
      generation,
    );
  }
  // If one is cut short by another restore, what it had yet to read again goes back to the end.
  await sql.write(
    'insert or replace into server_entries select * from server_entries where rowid <= ? order by rowid',
    recheckedUpTo ?? 0,
  );
  const [last] = await sql.all<{ row: number }>(
    'select coalesce(max(rowid), 0) as row from server_entries',
  );
  return movePosition(sql, {
    cursor: null,
    witness: null,
    generation: generation + 1,
    recheckedUpTo: last?.row ?? 0,
    hasPastChanged: true,
  });
}

/** An entry that came again took a new row, and a record that did has this generation. */
export async function endRecheck(
  sql: Writer,
  { recheckedUpTo, generation }: FeedPosition,
): Promise<void> {
  // An action that is back already may have been decided into other entries, so none is awaited.
  const lost = await sql.write<{ operation_id: string }>(
    `insert into lost_entries
     select rowid - ?, record_id, id, body ->> 'operationId',
       body ->> 'entity' in ${LIST} and body ->> 'operationId' not in (
         select body ->> 'operationId' from server_entries where rowid > ?), body
     from server_entries where rowid <= ? returning operation_id`,
    generation * POSITIONS_A_RESTORE,
    JSON.stringify(ENTITIES),
    recheckedUpTo,
    recheckedUpTo,
  );
  await sql.write('delete from server_entries where rowid <= ?', recheckedUpTo);
  await sendAgain(
    sql,
    lost.map((entry) => entry.operation_id),
  );
  // One that came ahead of its entries has left no trace to wait for.
  for (const entity of ENTITIES) {
    await sql.write(
      `update ${KINDS[entity].list} as r set generation = null, server_body = null, proposed = 1,
         set_aside = not exists (
           select 1 from lost_entries where record_id = r.id
           union all select 1 from local_entries where record_id = r.id and body ->> 'action' = 'create')
       where generation < ? and generation <> ${EARLY}`,
      generation,
    );
  }
}

/** To be called with each entry that arrives. */
export async function noteReturned(sql: Writer, entries: readonly AuditEntry[]): Promise<void> {
  if ((await sql.all('select 1 from lost_entries limit 1')).length === 0) return;
  // Work that was refused when it went up again comes back through its resolution.
  const ids = entries.flatMap(({ operationId, alsoSet }) => [
    operationId,
    alsoSet?.refusedOperationId,
  ]);
  const returned = await sql.write<{ operation_id: string }>(
    `delete from lost_entries where operation_id in ${LIST} returning operation_id`,
    JSON.stringify(ids),
  );
  await confirmReturned(
    sql,
    returned.map((entry) => entry.operation_id),
  );
}

const isGivenUpIn = (table: string, id: string): string => `exists (select 1 from ${table} e
  where e.record_id = l.record_id and e.body ->> 'entity' = 'trail' and instr(e.body, ${id}))`;
const IS_SET_ASIDE = 'exists (select 1 from server_entries where record_id = l.operation_id)';

/** The site may have done it again meanwhile, so someone has to say whether it still belongs. */
async function refuseGivenUp(sql: Writer): Promise<void> {
  const items = await itemsWhere(
    sql,
    `state = 'pending' and name not glob 'session.*' and exists (select 1 from local_entries l
       where l.operation_id = outbox.id and ${isGivenUpIn('server_entries', 'l.operation_id')})`,
  );
  for (const item of items) {
    await refuse(sql, item, new Refusal('given_up'));
    await withdrawProposal(sql, item.id);
  }
}

/** Shows each record as the server has it, under what is still on its way. */
export async function settle(sql: Writer): Promise<void> {
  await refuseGivenUp(sql);
  const givenUp = await sql.write<{ record_id: string; action: string }>(
    `update lost_entries set is_awaited = 0 where position in (select position from missing_entries l
       where ${isGivenUpIn('server_entries', 'l.id')} or ${isGivenUpIn('local_entries', 'l.id')}
         or ${IS_SET_ASIDE})
     returning record_id, body ->> 'action' as action`,
  );
  const gone = givenUp.filter(({ action }) => action === 'create').map((entry) => entry.record_id);
  await markSetAside(sql, gone, true);
  await dropProposals(sql);
  await overlayPending(sql);
}

export function missingEntriesOf(sql: Sql, recordId: string): Promise<AuditEntry[]> {
  return bodies(
    sql,
    'select body from missing_entries where record_id = ? order by position',
    recordId,
  );
}
