// A long write takes the database in short turns, so that a scan or save never waits for all of it.
import type { Database, Writer } from './database';

const TURN_MS = 25;
const FIRST_ITEMS = 250;
const LEAST_ITEMS = 50;

export class Turns {
  private readonly database: Database;
  /** Learnt as it goes, since the cost varies severalfold with the device and the kind of item. */
  private readonly itemsPerTurn = new Map<string, number>();

  constructor(database: Database) {
    this.database = database;
  }

  /** Calls `write` for each part of the items, in a transaction each, and at least once. */
  async take<Item>(
    kind: string,
    items: readonly Item[],
    write: (sql: Writer, part: Item[], isLast: boolean) => Promise<void>,
  ): Promise<void> {
    let from = 0;
    do {
      const usual = this.itemsPerTurn.get(kind) ?? FIRST_ITEMS;
      const left = items.length - from;
      const size = Math.ceil(left / Math.max(1, Math.round(left / usual)));
      const part = items.slice(from, (from += size));
      let startedAt = 0;
      await this.database.transaction((sql) => {
        startedAt = performance.now();
        return write(sql, part, size === left);
      });
      if (size < LEAST_ITEMS) continue;
      const fitting = (size * TURN_MS) / Math.max(1, performance.now() - startedAt);
      this.itemsPerTurn.set(kind, Math.max(LEAST_ITEMS, (usual + fitting) / 2));
    } while (from < items.length);
  }
}
