// The outbox: one item for each action.
import type {
  Actor,
  AuditEntry,
  Changes,
  CommandName,
  Operation,
  OperationResult,
} from '@csc/domain';
import { bodies, type Sql, type Writer } from '../database/database';
import type { SqlValue } from '../device/ports';
import { propose } from '../database/write-records';

export type ItemState =
  | 'pending'
  /** The server has it, and `confirmed` once a pull has brought its effect back. */
  | 'accepted'
  | 'confirmed'
  | 'failed'
  /** It depends on a record that the server does not have yet. */
  | 'waiting'
  /** A send or receive whose answer never came; `checked` once a pull has shown the truth. */
  | 'unanswered'
  | 'checked';

export interface OutboxItem {
  readonly seq: number;
  readonly id: string;
  readonly name: CommandName;
  readonly recordId: string | null;
  readonly state: ItemState;
  readonly attempts: number;
  readonly lastError: Pick<OperationResult, 'code' | 'reason' | 'values'> | null;
  readonly resolvedBy: string | null;
  /** The corrections tried so far, which the next one builds on. */
  readonly correction: Record<string, unknown> | null;
  readonly author: Actor;
  readonly operation: Operation;
}

export function itemsWhere(sql: Sql, where: string, ...params: SqlValue[]): Promise<OutboxItem[]> {
  return bodies(
    sql,
    `select json_object('seq', seq, 'id', id, 'name', name, 'recordId', record_id, 'state', state,
       'attempts', attempts, 'lastError', json(last_error), 'resolvedBy', resolved_by,
       'correction', json(correction), 'author', json(author), 'operation', json(operation)) as body
     from outbox where ${where} order by seq`,
    ...params,
  );
}

export async function storeChanges(sql: Writer, { records, entries }: Changes): Promise<void> {
  await propose(sql, records);
  await sql.write(
    `insert into local_entries
     select value ->> 'recordId', value ->> 'id', value ->> 'operationId', value from json_each(?)`,
    JSON.stringify(entries),
  );
}

export function entriesOf(sql: Sql, operationId: string): Promise<AuditEntry[]> {
  return bodies(
    sql,
    'select body from local_entries where operation_id = ? order by rowid',
    operationId,
  );
}

export async function idsCreatedBy(sql: Sql, operationId: string): Promise<string[]> {
  const entries = await entriesOf(sql, operationId);
  return entries.filter(({ action }) => action === 'create').map(({ recordId }) => recordId);
}

const UUIDS = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** Every id that a payload or an entry names, at any depth. */
export function idsIn(values: unknown): string[] {
  return JSON.stringify(values).match(UUIDS) ?? [];
}
