// The feed runs from the oldest record to the newest, so a new phone fetches today's work ahead of it.
import { ENTITIES, KINDS, MOST_PAGE_ITEMS } from '@csc/domain';
import type { EarlyRecords, Entity, Records } from '@csc/domain';
import type { Api } from '../api';
import { ChunkedWriter } from '../database/chunked-writer';
import type { Database, LongWrite } from '../database/database';
import { EARLY, overlayPending, storeRecords } from '../database/write-records';

/** A head start only delays a feed that will be whole sooner than this. */
const WORTHWHILE_MS = 5000;
const PAGE_RECORDS = 1000;
const MOST_OF_A_KIND = { subject: 20_000, shipment: 1000, sample: 5000 };
/** A scan waits for the answer, and one step of a job may judge its code several times. */
const [LOOK_UP_MS, ANSWER_LASTS_MS] = [2000, 3000];

/** A failure here is passed over: the feed brings the same records, and reports what is wrong. */
export class HeadStart {
  private readonly api: Api;
  private readonly writer: ChunkedWriter;
  private readonly onStored: () => void;
  private readonly database: Database;
  private readonly lookUps = new Map<
    string,
    { at: number; write: LongWrite; done: Promise<void> }
  >();
  /** By the id of each subject whose tubes they stored. */
  private readonly writes = new Map<string, LongWrite>();
  private hasFetched = false;

  constructor(database: Database, api: Api, onStored: () => void) {
    this.database = database;
    this.api = api;
    this.writer = new ChunkedWriter(database);
    this.onStored = onStored;
  }

  /** Subjects, open shipments and the newest unshipped tubes, unless the rest of the feed is short. */
  async fetchInUse(
    rest: { items: number; msAnItem: number },
    checkOpen: () => void,
  ): Promise<void> {
    const isLong = rest.items > MOST_PAGE_ITEMS && rest.items * rest.msAnItem > WORTHWHILE_MS;
    if (this.hasFetched || !isLong) return;
    this.hasFetched = true;
    for (const entity of ENTITIES) {
      const pageBefore = (id?: string): Promise<EarlyRecords | null> =>
        this.fetch(
          `/sync/in-use?entity=${entity}&limit=${PAGE_RECORDS}${id ? `&before=${id}` : ''}`,
        );
      for (let page = await pageBefore(), count = 0; page;) {
        const records = page[KINDS[entity].list];
        count += records.length;
        const isLast = records.length < PAGE_RECORDS || count >= MOST_OF_A_KIND[entity];
        [page] = await Promise.all([
          isLast ? null : pageBefore(records.at(-1)?.id),
          this.store(page, {}),
        ]);
        checkOpen();
      }
    }
  }

  /** The code's record, with those that the rules judge it by. */
  lookUp(code: string): Promise<void> {
    const [last, at] = [this.lookUps.get(code), performance.now()];
    if (last && at - last.at < ANSWER_LASTS_MS && !('failure' in last.write)) return last.done;
    const write = { isUrgent: true };
    this.database.expect(write);
    const done = this.fetch(`/sync/look-up?code=${encodeURIComponent(code)}`, LOOK_UP_MS).then(
      async (found) => {
        await this.store(found, write);
        for (const { id } of found?.subjects ?? []) this.writes.set(id, write);
      },
    );
    this.lookUps.set(code, { at, write, done });
    return done;
  }

  hasTubesOf(subjectId: string): boolean {
    const write = this.writes.get(subjectId);
    return write !== undefined && !('failure' in write);
  }

  async idle(): Promise<void> {
    for (const { done } of this.lookUps.values()) await done;
  }

  /** The id and version of each record that has come early, and not through the feed. */
  async strays(): Promise<string[]> {
    const early = ENTITIES.map(
      (entity) => `select id || (coalesce(server_body, body) ->> 'version') as key
        from ${KINDS[entity].list} where generation = ${EARLY}`,
    );
    const rows = await this.database.all<{ key: string }>(early.join(' union all '));
    return rows.map(({ key }) => key);
  }

  private fetch(path: string, timeoutMs?: number): Promise<EarlyRecords | null> {
    return this.api.get<EarlyRecords>(path, timeoutMs).catch(() => null);
  }

  private async store(found: EarlyRecords | null, write: LongWrite): Promise<void> {
    let stored = 0;
    const steps = ENTITIES.flatMap((entity) =>
      this.writer.stepsFor<Records[Entity]>(
        entity,
        found?.[KINDS[entity].list] ?? [],
        async (sql, records) => {
          const news = await storeRecords(sql, entity, records, EARLY);
          if (news > 0) await overlayPending(sql);
          stored += news;
        },
      ),
    );
    await this.writer
      .write(write, steps)
      .finally(() => this.database.finish(write))
      .catch((error) => (write.failure = error));
    if (stored > 0) this.onStored();
  }
}
