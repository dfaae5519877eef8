// Which items need attention, and which others wait on them.
import type { Sql } from '../database/database';
import { idsIn, itemsWhere, type OutboxItem } from './items';

const UNRESOLVED = `state in ('pending', 'failed', 'waiting') and resolved_by is null`;

export interface AttentionItem {
  readonly item: OutboxItem;
  /** Oldest first. */
  readonly dependents: readonly OutboxItem[];
}

/** The payload as it now stands, with the corrections tried so far. */
export function currentPayload({ operation, correction }: OutboxItem): Record<string, unknown> {
  return { ...Object(operation.payload), ...correction };
}

/** Each refused item, with those that name a record which it, or one of those in turn, creates. */
async function refusedItems(sql: Sql, lastSeq = Number.MAX_SAFE_INTEGER): Promise<AttentionItem[]> {
  // "+seq" keeps SQLite to the index of states, and off the many confirmed items.
  const creations = await sql.all<{ recordId: string; id: string }>(
    `select e.record_id as recordId, o.id from outbox o cross join local_entries e
     on e.operation_id = o.id where ${UNRESOLVED} and +seq <= ? and e.body ->> 'action' = 'create'`,
    lastSeq,
  );
  const creatorOf = new Map(creations.map(({ recordId, id }) => [recordId, id]));
  const refused = new Map<string, { item: OutboxItem; dependents: OutboxItem[] }>();
  const blockersOf = new Map<string | undefined, string[]>();
  for (const item of await itemsWhere(
    sql,
    `${UNRESOLVED} and +seq <= ? and name <> 'operation.resolve'`,
    lastSeq,
  )) {
    const named = idsIn(currentPayload(item));
    const blockers = new Set(named.flatMap((id) => blockersOf.get(creatorOf.get(id)) ?? []));
    for (const id of blockers) refused.get(id)?.dependents.push(item);
    if (item.state !== 'pending') {
      refused.set(item.id, { item, dependents: [] });
      blockers.add(item.id);
    }
    blockersOf.set(item.id, [...blockers]);
  }
  return [...refused.values()];
}

/** What waits on an item is listed under it rather than by itself. */
export async function attentionItems(sql: Sql, lastSeq?: number): Promise<AttentionItem[]> {
  const refused = await refusedItems(sql, lastSeq);
  const waiting = new Set(refused.flatMap(({ dependents }) => dependents));
  return refused.filter(({ item }) => !waiting.has(item));
}

export async function attentionItem(sql: Sql, operationId: string): Promise<AttentionItem | null> {
  return (await refusedItems(sql)).find(({ item }) => item.id === operationId) ?? null;
}

export interface OutboxCounts {
  /** Sign-outs and unlocks are queued too, but are not the user's work. */
  readonly pending: number;
  /** The rows of the list of refused items. */
  readonly attention: number;
  /** Records with a change that a restored server lost, and that this phone cannot send again. */
  readonly missing: number;
}

export async function countItems(sql: Sql): Promise<OutboxCounts> {
  const [counts] = await sql.all<{ pending: number; missing: number; lastRefused: number | null }>(
    `select
       (select count(*) from outbox where state = 'pending') -
         (select count(*) from outbox indexed by outbox_sessions
          where name glob 'session.*' and state = 'pending') as pending,
       (select count(distinct record_id) from missing_entries) as missing,
       (select max(seq) from outbox indexed by outbox_by_state
        where state in ('failed', 'waiting') and resolved_by is null) as lastRefused`,
  );
  const { pending = 0, missing = 0, lastRefused } = counts ?? {};
  // What was saved after the last refusal can only wait under a row.
  return {
    pending,
    missing,
    attention: lastRefused ? (await attentionItems(sql, lastRefused)).length : 0,
  };
}
