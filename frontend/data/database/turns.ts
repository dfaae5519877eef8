// A long write takes the database in short turns, so that a scan or save never waits for all of it.
import type { Database, Sql } from './database';

const TURN_MS = 25;
const LEAST_ITEMS = 50;

export class Turns {
  private readonly database: Database;
  /** Learnt as it goes: a browser is several times slower than a phone's own SQLite. */
  private itemsPerTurn = 500;

  constructor(database: Database) {
    this.database = database;
  }

  /** Calls `write` for each range of `count` items, in a transaction each, and at least once. */
  async take(
    count: number,
    write: (sql: Sql, from: number, to: number) => Promise<void>,
  ): Promise<void> {
    let from = 0;
    do {
      const left = count - from;
      const size = Math.ceil(left / Math.max(1, Math.round(left / this.itemsPerTurn)));
      let startedAt = 0;
      await this.database.transaction((sql) => {
        startedAt = performance.now();
        return write(sql, from, from + size);
      });
      if (size >= LEAST_ITEMS) {
        const fitting = (size * TURN_MS) / Math.max(1, performance.now() - startedAt);
        this.itemsPerTurn = Math.max(LEAST_ITEMS, (this.itemsPerTurn + fitting) / 2);
      }
      from += size;
    } while (from < count);
  }
}
