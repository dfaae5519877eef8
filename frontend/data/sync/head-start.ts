// The feed runs from the oldest record to the newest, so a new phone fetches today's work ahead of it.
import { ENTITIES, KINDS, type EarlyRecords, type Entity, type Records } from '@csc/domain';
import type { Api } from '../api';
import { ChunkedWriter } from '../database/chunked-writer';
import { LIST, type Database, type Writer } from '../database/database';
import { storeRecords } from '../database/write-records';

const PAGE_RECORDS = 1000;
const MOST_OF_A_KIND = { subject: 20_000, shipment: 1000, sample: 5000 };
/** A scan may be waiting for the answer. */
const LOOK_UP_MS = 2000;
/** The generation of a record that the feed has yet to bring. */
const EARLY = 0;

/** Gives the number that were new. What the phone has may be newer, or hold its own work. */
async function storeIfNew(
  sql: Writer,
  entity: Entity,
  records: Records[Entity][],
): Promise<number> {
  const known = await sql.all<{ id: string }>(
    `select id from ${KINDS[entity].list} where id in ${LIST}`,
    JSON.stringify(records.map(({ id }) => id)),
  );
  const knownIds = new Set(known.map(({ id }) => id));
  const fresh = records.filter(({ id }) => !knownIds.has(id));
  await storeRecords(sql, entity, fresh, EARLY);
  return fresh.length;
}

/** At the feed's end: what came early and never again, as the server has been restored since. */
export async function setAsideStrays(sql: Writer): Promise<void> {
  for (const entity of ENTITIES) {
    await sql.write(
      `update ${KINDS[entity].list} as r set generation = null, server_body = null, proposed = 1, set_aside = 1
       where generation = ${EARLY} and not exists (select 1 from server_entries where record_id = r.id)`,
    );
  }
}

/** A failure here is passed over: the feed brings the same records, and reports what is wrong. */
export class HeadStart {
  private readonly api: Api;
  private readonly writer: ChunkedWriter;
  private readonly onStored: () => void;
  private hasFetched = false;

  constructor(database: Database, api: Api, onStored: () => void) {
    this.api = api;
    this.writer = new ChunkedWriter(database);
    this.onStored = onStored;
  }

  /** Subjects, open shipments and the newest unshipped tubes. */
  async fetchInUse(checkOpen: () => void): Promise<void> {
    if (this.hasFetched) return;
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
          this.store(page),
        ]);
        checkOpen();
      }
    }
  }

  /** The code's record, with those that the rules judge it by. */
  async lookUp(code: string): Promise<void> {
    const found = await this.fetch(`/sync/look-up?code=${encodeURIComponent(code)}`, LOOK_UP_MS);
    if (found) await this.store(found);
  }

  private fetch(path: string, timeoutMs?: number): Promise<EarlyRecords | null> {
    return this.api.get<EarlyRecords>(path, timeoutMs).catch(() => null);
  }

  private async store(found: EarlyRecords): Promise<void> {
    let stored = 0;
    const steps = ENTITIES.flatMap((entity) =>
      this.writer.stepsFor<Records[Entity]>(
        entity,
        found[KINDS[entity].list],
        async (sql, records) => {
          stored += await storeIfNew(sql, entity, records);
        },
      ),
    );
    await this.writer.write(steps).catch(() => undefined);
    if (stored > 0) this.onStored();
  }
}
