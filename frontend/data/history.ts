// A record's audit history: what this phone has not had confirmed, above the server's own order.
import type { AuditEntry } from '@csc/domain';
import { LIST, type Sql } from './database/database';
import { HAS_COME_BACK } from './database/write-records';
import { idsIn } from './outbox/items';

export interface HistoryEntry {
  readonly entry: AuditEntry;
  readonly state: 'confirmed' | 'unsent' | 'refused' | 'lost';
  /** Why the server refused it. */
  readonly refusal: string | null;
  /** What became of a refused action, once someone has dealt with it. */
  readonly resolution: 'corrected' | 'setAside' | null;
  /** The code or number of each tube and subject that it names by id, if this site has it. */
  readonly labels: Readonly<Record<string, string>>;
}

export async function labelsIn(sql: Sql, values: unknown): Promise<HistoryEntry['labels']> {
  const ids = idsIn(values);
  if (ids.length === 0) return {};
  const rows = await sql.all<{ id: string; label: string }>(
    `select id, body ->> 'tubeQr' as label from samples where id in ${LIST}
     union all select id, subject_number from subjects where id in ${LIST}`,
    JSON.stringify(ids),
    JSON.stringify(ids),
  );
  return Object.fromEntries(rows.map(({ id, label }) => [id, label]));
}

type Row = Omit<HistoryEntry, 'entry' | 'labels'> & { body: string };

/** A refusal that was dealt with takes its place in the past, under whatever came after it. */
const FOLLOWED_BY = `select min(s.rowid) from server_entries s
  where o.resolved_by is not null and s.record_id = e.record_id
    and (s.body ->> 'operationId' = o.resolved_by or
      unixepoch(s.body ->> 'correctedTime', 'subsec') > unixepoch(e.body ->> 'correctedTime', 'subsec'))`;

const GIVEN_UP_AT = `select min(s.rowid) from server_entries s
  where s.record_id = e.record_id and instr(s.body, e.id)`;

/** Newest first: the server's entries in its own order, under this phone's unconfirmed ones. */
const entriesWhere = (test: string): string => `
  select e.body, (${FOLLOWED_BY}) - 0.5 as position, e.rowid as place,
    iif(o.state = 'failed' or o.resolved_by is not null, 'refused', 'unsent') as state,
    iif(o.state in ('failed', 'waiting'), o.last_error ->> 'reason', null) as refusal,
    case when o.resolved_by is null then null
      when o.resolved_by = o.id or exists (select 1 from local_entries where record_id = o.id)
      then 'setAside' else 'corrected' end as resolution
  from local_entries e cross join outbox o on o.id = e.operation_id
  where ${test} and o.state <> 'confirmed' and not ${HAS_COME_BACK}
  union all
  select body, rowid, 0, 'confirmed', null, null from server_entries e where ${test}
  union all
  select body, iif(is_awaited, null, (${GIVEN_UP_AT}) - 0.5), e.position, 'lost', null,
    iif(is_awaited, null, 'setAside')
  from lost_entries e
  where ${test} and not exists (select 1 from outbox where id = e.operation_id)
  order by position desc nulls first, place desc`;

const parsed = ({ body, state, refusal, resolution }: Row): Omit<HistoryEntry, 'labels'> => ({
  entry: JSON.parse(body),
  state,
  refusal,
  resolution,
});

export async function labelled(
  sql: Sql,
  page: Omit<HistoryEntry, 'labels'>[],
): Promise<HistoryEntry[]> {
  const named = page.map(({ entry }) => [entry.recordId, entry.oldValue, entry.newValue]);
  const labels = await labelsIn(sql, named);
  return page.map((item) => ({ ...item, labels }));
}

export async function historyOf(
  sql: Sql,
  recordId: string,
  limit: number,
  offset = 0,
): Promise<HistoryEntry[]> {
  const query = `${entriesWhere('e.record_id = ?1')} limit ?2 offset ?3`;
  return labelled(sql, (await sql.all<Row>(query, recordId, limit, offset)).map(parsed));
}

const packedIn = (table: string): string => `select record_id from ${table}
  where body glob '*_to_shipment"*' and body ->> '$.alsoSet.shipmentId' = ?1`;

/** A shipment's own entries, and those of each tube that went into it or came out again. */
export async function shipmentHistoryOf(
  sql: Sql,
  shipmentId: string,
  limit: number,
  offset = 0,
): Promise<HistoryEntry[]> {
  const rows = await sql.all<Row>(
    entriesWhere(`e.record_id in (select ?1 union ${packedIn('server_entries')} union ${packedIn('local_entries')})
      and (e.record_id = ?1 or e.body ->> 'action' in ('add_to_shipment', 'remove_from_shipment'))`),
    shipmentId,
  );
  // A removal does not name its shipment, which is that of the packing before it.
  const lastPackedIn = new Map<string, unknown>([[shipmentId, shipmentId]]);
  const own = rows
    .reverse()
    .map(parsed)
    .filter(({ entry: { recordId, action, alsoSet }, state }) => {
      if (action !== 'add_to_shipment') return lastPackedIn.get(recordId) === shipmentId;
      if (state !== 'refused') lastPackedIn.set(recordId, alsoSet?.shipmentId);
      return alsoSet?.shipmentId === shipmentId;
    });
  return labelled(sql, own.reverse().slice(offset, offset + limit));
}
