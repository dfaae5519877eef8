// A long write takes the database in short spells, so that a scan or save never waits for all of it.
import type { Database, Writer } from './database';

const CHUNK_MS = 25;
const FIRST_ITEMS = 250;
const LEAST_ITEMS = 50;

export class ChunkedWriter {
  private readonly database: Database;
  /** Learnt as it goes, since the cost varies severalfold with the device and the kind of item. */
  private readonly itemsPerChunk = new Map<string, number>();

  constructor(database: Database) {
    this.database = database;
  }

  /** Calls `store` for each chunk of the items, in a transaction each, and at least once. */
  async write<Item>(
    kind: string,
    items: readonly Item[],
    store: (sql: Writer, chunk: Item[], isLast: boolean) => Promise<void>,
  ): Promise<void> {
    let from = 0;
    do {
      const usual = this.itemsPerChunk.get(kind) ?? FIRST_ITEMS;
      const left = items.length - from;
      const size = Math.ceil(left / Math.max(1, Math.round(left / usual)));
      const chunk = items.slice(from, (from += size));
      let startedAt = 0;
      await this.database.transaction((sql) => {
        startedAt = performance.now();
        return store(sql, chunk, size === left);
      });
      if (size < LEAST_ITEMS) continue;
      const fitting = (size * CHUNK_MS) / Math.max(1, performance.now() - startedAt);
      this.itemsPerChunk.set(kind, Math.max(LEAST_ITEMS, (usual + fitting) / 2));
    } while (from < items.length);
  }
}
