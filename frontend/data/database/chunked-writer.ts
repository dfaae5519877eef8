// A long write goes in short steps, so that a scan or save never waits for all of it.
import type { Database, LongWrite, Writer } from './database';

const CHUNK_MS = 10;
const FIRST_ITEMS = 250;
const LEAST_ITEMS = 50;
/** What interrupts is usually the first of several reads, with a screen to draw between them. */
const GIVE_WAY_MS = 20;
const MOST_PAUSES = 5;

/** It leaves the database fit to be read. */
export type Step = (sql: Writer) => Promise<void>;

export class ChunkedWriter {
  private readonly database: Database;
  /** Learnt as it goes, since the cost varies severalfold with the device and the kind of item. */
  private readonly itemsPerChunk = new Map<string, number>();

  constructor(database: Database) {
    this.database = database;
  }

  /** A step for each chunk of the items. */
  stepsFor<Item>(
    kind: string,
    items: readonly Item[],
    store: (sql: Writer, chunk: Item[]) => Promise<void>,
  ): Step[] {
    const usual = (): number => this.itemsPerChunk.get(kind) ?? FIRST_ITEMS;
    const size = Math.ceil(items.length / Math.max(1, Math.round(items.length / usual()))) || 1;
    return Array.from({ length: Math.ceil(items.length / size) }, (_, index) => async (sql) => {
      const startedAt = performance.now();
      await store(sql, items.slice(index * size, (index + 1) * size));
      const fitting = (size * CHUNK_MS) / Math.max(1, performance.now() - startedAt);
      if (size >= LEAST_ITEMS / 2)
        this.itemsPerChunk.set(kind, Math.max(LEAST_ITEMS, (usual() + fitting) / 2));
    });
  }

  /** `givesWay` leaves the thread and the database to the user for as long as they are busy. */
  async write(of: LongWrite, steps: readonly Step[], { givesWay = false } = {}): Promise<void> {
    const { database } = this;
    async function takeTurn(turn: () => Promise<void>): Promise<void> {
      let asked = database.asked + 1;
      await turn();
      for (let pauses = 0; !of.isUrgent && pauses < MOST_PAUSES; pauses++) {
        if (!database.hasUrgentWrite && !(givesWay && database.asked > asked)) return;
        asked = database.asked;
        await new Promise((resolve) => setTimeout(resolve, GIVE_WAY_MS));
      }
    }
    for (const step of steps) {
      if (database.isCommitDue(of)) await takeTurn(() => database.commitSteps());
      await takeTurn(() => database.step(of, step));
    }
  }
}
