// Brings the site's feed down a page at a time.
import {
  ENTITIES,
  ONLINE_ONLY,
  type AuditEntry,
  type ChangesPage,
  type Entity,
  type Records,
  type Reference,
} from '@csc/domain';
import type { Api } from '../api';
import { LIST, type Database, type Sql } from '../database/database';
import { readMeta, writeMeta } from '../database/meta';
import { TABLES } from '../database/read-records';
import { Turns } from '../database/turns';
import { dropProposals, overlayPending, storeRecords } from '../database/write-records';

export interface FeedPosition {
  readonly cursor: string | null;
  /** Rises when the server turns out to have another history, as after a restore. */
  readonly generation: number;
  readonly isRestarting: boolean;
  /** Records that the server once sent and no longer has. They stay on the phone. */
  readonly missingOnServer: number;
  readonly reference: Reference;
}

const START: FeedPosition = {
  cursor: null,
  generation: 1,
  isRestarting: false,
  missingOnServer: 0,
  reference: { studies: [], sites: [], sampleTypes: [] },
};

export async function readPosition(sql: Sql): Promise<FeedPosition> {
  return (await readMeta<FeedPosition>(sql, 'feed')) ?? START;
}

export function sizeOf(page: ChangesPage): number {
  return (
    page.subjects.length + page.samples.length + page.shipments.length + page.auditEntries.length
  );
}

async function countMissing(sql: Sql, generation: number): Promise<number> {
  const counts = ENTITIES.map(
    (entity) => `(select count(*) from ${TABLES[entity]} where generation < ${generation})`,
  );
  const [row] = await sql.all<{ missing: number }>(`select ${counts.join(' + ')} as missing`);
  return row?.missing ?? 0;
}

/** The phone now has the effect of everything that the server accepted before this pull began. */
async function settle(sql: Sql): Promise<void> {
  await dropProposals(sql);
  // Unless the server has lost it since, as in a restore: then it goes up again.
  await sql.all(
    `update outbox set state = 'pending'
     where state = 'accepted' and name not in ${LIST} and not exists (
       select 1 from local_entries e cross join server_entries s
       on s.record_id = e.record_id and s.id = e.id where e.operation_id = outbox.id)`,
    JSON.stringify(ONLINE_ONLY),
  );
  await sql.all(`delete from outbox where state = 'accepted'`);
  await sql.all(`update outbox set state = 'checked' where state = 'unanswered'`);
  await overlayPending(sql);
}

function storeEntries(sql: Sql, entries: readonly AuditEntry[]): Promise<unknown> {
  return sql.all(
    `insert or ignore into server_entries
     select value ->> 'recordId', value ->> 'id', value from json_each(?)`,
    JSON.stringify(entries),
  );
}

async function storePosition(
  sql: Sql,
  page: ChangesPage,
  last: FeedPosition,
  generation: number,
): Promise<FeedPosition> {
  const { studies, sites, sampleTypes } = page;
  const wasRestarted = last.isRestarting || page.restarted;
  const position = {
    cursor: page.cursor,
    generation,
    isRestarting: wasRestarted && page.hasMore,
    missingOnServer:
      wasRestarted && !page.hasMore ? await countMissing(sql, generation) : last.missingOnServer,
    reference: sites.length > 0 ? { studies, sites, sampleTypes } : last.reference,
  };
  await writeMeta(sql, 'feed', position);
  return position;
}

/** The cursor commits with the page's last entries. Storing the rest twice does no harm. */
async function storePage(
  turns: Turns,
  page: ChangesPage,
  last: FeedPosition,
): Promise<FeedPosition> {
  const generation = last.generation + Number(page.restarted);
  for (const entity of ENTITIES) {
    const all: readonly Records[Entity][] = page[TABLES[entity]];
    if (all.length === 0) continue;
    await turns.take(entity, all, async (sql, records) => {
      await storeRecords(sql, entity, records, generation);
      await overlayPending(sql);
    });
  }
  let position = last;
  await turns.take('entry', page.auditEntries, async (sql, entries, isLast) => {
    await storeEntries(sql, entries);
    if (!isLast) return;
    if (!page.hasMore) await settle(sql);
    position = await storePosition(sql, page, last, generation);
  });
  return position;
}

/** `mustSettle` is false when the last pull ran to its end and nothing has gone up since. */
export async function pullAll(
  database: Database,
  api: Api,
  from: FeedPosition,
  mustSettle: boolean,
  onPage: (position: FeedPosition, page: ChangesPage) => Promise<void>,
): Promise<void> {
  const fetchPage = (cursor: string | null): Promise<ChangesPage> =>
    api.get(`/sync/changes${cursor === null ? '' : `?since=${encodeURIComponent(cursor)}`}`);

  const turns = new Turns(database);
  let position = from;
  let page: ChangesPage | null = await fetchPage(position.cursor);
  if (page.cursor === position.cursor && !page.restarted && !mustSettle) return;
  while (page) {
    const current: ChangesPage = page;
    // The next page travels while this one is stored; its failure is met when it is awaited.
    const next: Promise<ChangesPage> | null = current.hasMore ? fetchPage(current.cursor) : null;
    next?.catch(() => undefined);
    position = await storePage(turns, current, position);
    await onPage(position, current);
    page = await next;
  }
}
