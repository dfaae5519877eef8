import { sql } from 'kysely';
import type { Excuse } from './excuses';
import type { Phone } from './phone';
import type { TestServer } from './server';
import type { Day } from './user';

/** A box leaves as soon as the server has it as sent. `unheard` are the phones that had no say. */
export async function collectSentBoxes(
  server: TestServer,
  { world, excuses }: Day,
  unheard: Phone[],
  excuse: Excuse,
) {
  for (const box of world.boxes.filter(({ sentWith }) => !sentWith)) {
    const { rows } = await sql<{
      id: string;
    }>`select body ->> 'operationId' as id from audit_entries
      where record_id = ${box.shipmentId} and body ->> 'action' = 'send'`.execute(server.db);
    if (rows.length === 0) continue;
    box.sendId = rows[0].id;
    box.sentWith = world.tubesIn(box);
    const accepted = await sql<{
      id: string;
    }>`select id from operations where result is null`.execute(server.db);
    excuses.grantUnsettledPacking(box, unheard, new Set(accepted.rows.map(({ id }) => id)), excuse);
  }
}
