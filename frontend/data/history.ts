// A record's audit history: what this phone has not had confirmed, above the server's own order.
import type { AuditEntry } from '@csc/domain';
import type { Sql } from './database/database';

export interface HistoryEntry {
  readonly entry: AuditEntry;
  readonly state: 'confirmed' | 'unsent' | 'refused';
  /** Why the server refused it. */
  readonly refusal: string | null;
}

/** Newest first, by the order of arrival and never by any phone's clock. */
export async function historyOf(
  sql: Sql,
  recordId: string,
  limit: number,
  offset = 0,
): Promise<HistoryEntry[]> {
  const rows = await sql.all<Omit<HistoryEntry, 'entry'> & { body: string }>(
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
  return rows.map(({ body, state, refusal }) => ({ entry: JSON.parse(body), state, refusal }));
}
