// Keeps the copies of `routines/facts.ts` up with the trail.
import { sql } from 'kysely';
import pLimit from 'p-limit';
import { ENTRIES_A_COPY } from '../db/routines/facts';
import type { Database } from '../db/tables';

const EVERY_MS = 10_000;

export class Copies {
  private readonly oneAtATime = pLimit(1);
  private readonly timer: NodeJS.Timeout;
  private isStopped = false;

  constructor(private readonly db: Database) {
    // So that a page has little left to wait for. A failure here is met again, and logged, there.
    this.timer = setInterval(() => {
      if (this.oneAtATime.activeCount === 0) this.catchUp().catch(() => undefined);
    }, EVERY_MS).unref();
  }

  catchUp(): Promise<void> {
    return this.oneAtATime(async () => {
      let [last, total] = [0, 0];
      do {
        const { rows } = await sql<{
          count: number;
        }>`select console_parts.copy_facts() as count`.execute(this.db);
        total += last = rows[0]?.count ?? 0;
      } while (last >= ENTRIES_A_COPY && !this.isStopped);
      if (total >= ENTRIES_A_COPY) await sql`analyze copied_tubes, copied_entries`.execute(this.db);
    });
  }

  async stop(): Promise<void> {
    this.isStopped = true;
    clearInterval(this.timer);
    await this.oneAtATime(() => undefined);
  }
}
