// Brings the site's feed down a page at a time.
import { ENTITIES, KINDS, LIST_NAMES, MOST_PAGE_ITEMS, referenceIn } from '@csc/domain';
import type { AuditEntry, ChangesPage, Entity, Records } from '@csc/domain';
import type { Api } from '../api';
import { ChunkedWriter, type Step } from '../database/chunked-writer';
import { ID_LENGTH, keyed, type Database, type LongWrite, type Writer } from '../database/database';
import { overlayPending, storeBehind, storeRecords } from '../database/write-records';
import { confirmAccepted } from '../outbox/transitions';
import { Feed } from './feed';
import { endRecheck, noteReturned, settle } from './lost';
import { movePosition, type FeedPosition } from './position';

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

async function storeEntries(
  sql: Writer,
  entries: readonly AuditEntry[],
  isRecheck: boolean,
): Promise<void> {
  await sql.write(
    `insert or ${isRecheck ? 'replace' : 'ignore'} into server_entries
     select substr(key, ${ID_LENGTH + 1}), substr(key, 1, ${ID_LENGTH}), value from json_each(?)`,
    keyed(entries, ({ id, recordId }) => id + recordId),
  );
  await noteReturned(sql, entries);
}

/** The cursor commits last. Storing the rest twice does no harm. */
async function storePage(
  writer: ChunkedWriter,
  whole: LongWrite,
  page: ChangesPage,
  last: FeedPosition,
): Promise<FeedPosition> {
  const isRecheck = last.recheckedUpTo !== null;
  let position = last;
  const steps: Step[] = [
    ...ENTITIES.flatMap((entity) =>
      writer.stepsFor(entity, recordsOn(page, entity), async (sql, records) => {
        await (isRecheck ? storeBehind : storeRecords)(sql, entity, records, last.generation);
        await overlayPending(sql);
      }),
    ),
    ...writer.stepsFor('entry', page.auditEntries, (sql, entries) =>
      storeEntries(sql, entries, isRecheck),
    ),
    async (sql) => {
      if (!page.hasMore) {
        if (isRecheck) await endRecheck(sql, last);
        await confirmAccepted(sql);
        await settle(sql);
      }
      position = await movePosition(sql, {
        cursor: page.cursor,
        witness: page.chainHead,
        recheckedUpTo: page.hasMore ? last.recheckedUpTo : null,
        reference: page.sites.length > 0 ? referenceIn(page) : last.reference,
        lists: listsOn(page),
      });
    },
  ];
  await writer.write(whole, steps, { givesWay: page.remaining > MOST_PAGE_ITEMS });
  return position;
}

export class Puller {
  private readonly database: Database;
  private readonly feed: Feed;
  private readonly writer: ChunkedWriter;

  constructor(database: Database, api: Api) {
    this.database = database;
    this.feed = new Feed(api);
    this.writer = new ChunkedWriter(database);
  }

  /** `mustSettle` is false when the last pull ran to its end and nothing has gone up since. */
  async pullAll(
    from: FeedPosition,
    mustSettle: boolean,
    onPage: (position: FeedPosition, page: ChangesPage) => Promise<void>,
  ): Promise<void> {
    const whole: LongWrite = {};
    let [position, hasSkipped] = [from, false];
    try {
      await this.feed.read(from, async (page) => {
        if (position === from) {
          // An older app, or an older server, left a list out of the pages so far.
          hasSkipped =
            from.cursor !== null && listsOn(page).some((name) => !from.lists.includes(name));
          const isNews = page.cursor !== from.cursor || page.chainHead?.hash !== from.witness?.hash;
          if (hasSkipped || !(isNews || mustSettle)) return false;
        }
        position = await storePage(this.writer, whole, page, position);
        if (!page.hasMore) await this.database.finish(whole);
        await onPage(position, page);
        return true;
      });
    } finally {
      await this.database.finish(whole);
    }
    if (hasSkipped) await this.pullAll({ ...from, cursor: null }, mustSettle, onPage);
  }
}
