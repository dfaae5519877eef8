// Brings the site's feed down a page at a time.
import { ENTITIES, KINDS, LIST_NAMES, referenceIn } from '@csc/domain';
import type { AuditEntry, ChangesPage, Entity, Records, Reference } from '@csc/domain';
import type { Api } from '../api';
import type { Database, Sql, Writer } from '../database/database';
import { readMeta, writeMeta } from '../database/meta';
import { ChunkedWriter } from '../database/chunked-writer';
import { dropProposals, overlayPending, storeRecords } from '../database/write-records';
import { confirmAccepted } from '../outbox/transitions';

export interface FeedPosition {
  readonly cursor: string | null;
  /** Rises when the server writer out to have another history, as after a restore. */
  readonly generation: number;
  readonly isRestarting: boolean;
  /** Records that the server once sent and no longer has. They stay on the phone. */
  readonly missingOnServer: number;
  readonly reference: Reference;
  /** The lists that were stored all the way up to the cursor. */
  readonly lists: readonly string[];
}

const START: FeedPosition = {
  cursor: null,
  generation: 1,
  isRestarting: false,
  missingOnServer: 0,
  reference: referenceIn({}),
  lists: [],
};

/** What a position that names no lists was read with. */
const FIRST_LISTS = ['subjects', 'samples', 'shipments', 'studies', 'sites', 'sampleTypes'];

export async function readPosition(sql: Sql): Promise<FeedPosition> {
  const stored = (await readMeta<Partial<FeedPosition>>(sql, 'feed')) ?? {};
  return {
    ...START,
    lists: FIRST_LISTS,
    ...stored,
    reference: referenceIn(stored.reference ?? {}),
  };
}

/** An older server leaves out the lists that it does not have. */
const recordsOn = (page: ChangesPage, entity: Entity): readonly Records[Entity][] =>
  page[KINDS[entity].list] ?? [];
const listsOn = (page: ChangesPage): string[] => LIST_NAMES.filter((name) => name in page);

export function sizeOf(page: ChangesPage): number {
  return ENTITIES.reduce(
    (size, entity) => size + recordsOn(page, entity).length,
    page.auditEntries.length,
  );
}

async function countMissing(sql: Sql, generation: number): Promise<number> {
  const counts = ENTITIES.map(
    (entity) => `(select count(*) from ${KINDS[entity].list} where generation < ${generation})`,
  );
  const [row] = await sql.all<{ missing: number }>(`select ${counts.join(' + ')} as missing`);
  return row?.missing ?? 0;
}

async function settle(sql: Writer): Promise<void> {
  await dropProposals(sql);
  await confirmAccepted(sql);
  await overlayPending(sql);
}

function storeEntries(sql: Writer, entries: readonly AuditEntry[]): Promise<unknown> {
  return sql.write(
    `insert or ignore into server_entries
     select value ->> 'recordId', value ->> 'id', value from json_each(?)`,
    JSON.stringify(entries),
  );
}

async function storePosition(
  sql: Writer,
  page: ChangesPage,
  last: FeedPosition,
  generation: number,
): Promise<FeedPosition> {
  const wasRestarted = last.isRestarting || page.restarted;
  const position = {
    cursor: page.cursor,
    generation,
    isRestarting: wasRestarted && page.hasMore,
    missingOnServer:
      wasRestarted && !page.hasMore ? await countMissing(sql, generation) : last.missingOnServer,
    reference: page.sites.length > 0 ? referenceIn(page) : last.reference,
    lists: listsOn(page),
  };
  await writeMeta(sql, 'feed', position);
  return position;
}

/** The cursor commits with the page's last entries. Storing the rest twice does no harm. */
async function storePage(
  writer: ChunkedWriter,
  page: ChangesPage,
  last: FeedPosition,
): Promise<FeedPosition> {
  const generation = last.generation + Number(page.restarted);
  for (const entity of ENTITIES) {
    const all = recordsOn(page, entity);
    if (all.length === 0) continue;
    await writer.write(entity, all, async (sql, records) => {
      await storeRecords(sql, entity, records, generation);
      await overlayPending(sql);
    });
  }
  let position = last;
  await writer.write('entry', page.auditEntries, async (sql, entries, isLast) => {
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

  const writer = new ChunkedWriter(database);
  let position = from;
  let page: ChangesPage | null = await fetchPage(position.cursor);
  // An older app, or an older server, left a list out of the pages so far.
  const hasSkipped =
    position.cursor !== null && listsOn(page).some((name) => !position.lists.includes(name));
  if (hasSkipped && !page.restarted) page = await fetchPage(null);
  else if (page.cursor === position.cursor && !page.restarted && !mustSettle) return;
  while (page) {
    const current: ChangesPage = page;
    // The next page travels while this one is stored; its failure is met when it is awaited.
    const next: Promise<ChangesPage> | null = current.hasMore ? fetchPage(current.cursor) : null;
    next?.catch(() => undefined);
    position = await storePage(writer, current, position);
    await onPage(position, current);
    page = await next;
  }
}
