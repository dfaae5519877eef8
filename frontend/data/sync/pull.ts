// Brings the site's feed down a page at a time.
import { ENTITIES, KINDS, LIST_NAMES, MOST_PAGE_ITEMS, referenceIn, Refusal } from '@csc/domain';
import type { AuditEntry, ChangesPage, Entity, Records } from '@csc/domain';
import type { Api } from '../api';
import { ChunkedWriter, type Step } from '../database/chunked-writer';
import { ID_LENGTH, keyed, type Database, type Writer } from '../database/database';
import { overlayPending, storeBehind, storeRecords } from '../database/write-records';
import { confirmAccepted } from '../outbox/transitions';
import { setAsideStrays } from './head-start';
import { endRecheck, noteReturned, settle } from './lost';
import { Portion } from './portion';
import { movePosition, type FeedPosition } from './position';

const LEAST_PAGE_ITEMS = 25;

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
        if (isRecheck) {
          await setAsideStrays(sql);
          await endRecheck(sql, last);
        }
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
  await writer.write(steps, { givesWay: page.remaining > MOST_PAGE_ITEMS });
  return position;
}

export class Puller {
  private readonly api: Api;
  private readonly writer: ChunkedWriter;
  private readonly portion = new Portion(LEAST_PAGE_ITEMS, MOST_PAGE_ITEMS);

  constructor(database: Database, api: Api) {
    this.api = api;
    this.writer = new ChunkedWriter(database);
  }

  /** `mustSettle` is false when the last pull ran to its end and nothing has gone up since. */
  async pullAll(
    from: FeedPosition,
    mustSettle: boolean,
    onPage: (position: FeedPosition, page: ChangesPage) => Promise<void>,
  ): Promise<void> {
    let position = from;
    let page: ChangesPage | null = await this.fetchPage(from.cursor, from.witness);
    // An older app, or an older server, left a list out of the pages so far.
    const hasSkipped =
      from.cursor !== null && listsOn(page).some((name) => !from.lists.includes(name));
    if (hasSkipped) page = await this.fetchPage(null, from.witness);
    else if (
      page.cursor === from.cursor &&
      page.chainHead?.hash === from.witness?.hash &&
      !mustSettle
    )
      return;
    while (page) {
      const current: ChangesPage = page;
      // The next page travels while this one is stored; its failure is met when it is awaited.
      const next: Promise<ChangesPage> | null = current.hasMore
        ? this.fetchPage(current.cursor, current.chainHead)
        : null;
      next?.catch(() => undefined);
      position = await storePage(this.writer, current, position);
      await onPage(position, current);
      page = await next;
    }
  }

  /** The server is not told the hash that is expected of it. */
  private async fetchPage(
    cursor: string | null,
    witness: FeedPosition['witness'],
  ): Promise<ChangesPage> {
    const { size } = this.portion;
    const query = `since=${encodeURIComponent(cursor ?? '')}&limit=${size}&witness=${witness?.number ?? 0}`;
    const page = await this.portion.measure(size, () =>
      this.api.get<ChangesPage>(`/sync/changes?${query}`),
    );
    if (witness && page.witnessedHash !== witness.hash) throw new Refusal('past_changed', witness);
    if (page.restarted) throw new Refusal('past_changed');
    return page;
  }
}
