// A record's audit history: what this phone has not had confirmed, above the server's own order.
import type { AuditEntry } from '@csc/domain';
import { LIST, type Sql } from './database/database';

export interface HistoryEntry {
  readonly entry: AuditEntry;
  readonly state: 'confirmed' | 'unsent' | 'refused';
  /** Why the server refused it. */
  readonly refusal: string | null;
  /** The code or number of each tube and subject that its values name by id, if this site has it. */
  readonly labels: Readonly<Record<string, string>>;
}

const ID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export async function labelsIn(sql: Sql, values: unknown): Promise<HistoryEntry['labels']> {
  const ids = JSON.stringify(values).match(ID) ?? [];
  if (ids.length === 0) return {};
  const rows = await sql.all<{ id: string; label: string }>(
    `select id, body ->> 'tubeQr' as label from samples where id in ${LIST}
     union all select id, subject_number from subjects where id in ${LIST}`,
    JSON.stringify(ids),
    JSON.stringify(ids),
  );
  return Object.fromEntries(rows.map(({ id, label }) => [id, label]));
}

/** Newest first, by the order of arrival and never by any phone's clock. */
export async function historyOf(
  sql: Sql,
  recordId: string,
  limit: number,
  offset = 0,
): Promise<HistoryEntry[]> {
  const rows = await sql.all<Pick<HistoryEntry, 'state' | 'refusal'> & { body: string }>(
    `select e.body, 2 as layer, e.rowid as position,
       iif(o.state = 'failed' or o.resolved_by is not null, 'refused', 'unsent') as state,
       iif(o.state in ('failed', 'waiting'), o.last_error ->> 'reason', null) as refusal
     from local_entries e cross join outbox o on o.id = e.operation_id
     where e.record_id = ?1
       and not exists (select 1 from server_entries s where s.record_id = ?1 and s.id = e.id)
     union all
     select body, 1, rowid, 'confirmed', null from server_entries where record_id = ?1
     order by layer desc, position desc limit ?2 offset ?3`,
    recordId,
    limit,
    offset,
  );
  const page = rows.map(({ body, state, refusal }) => ({
    entry: JSON.parse(body) as AuditEntry,
    state,
    refusal,
  }));
  const labels = await labelsIn(
    sql,
    page.map(({ entry }) => [entry.oldValue, entry.newValue]),
  );
  return page.map((item) => ({ ...item, labels }));
}
