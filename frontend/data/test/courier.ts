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
    const { rows } = await sql`select 1 from shipments
      where id = ${box.shipmentId} and body::jsonb ->> 'status' = 'Sent'`.execute(server.db);
    if (rows.length === 0) continue;
    box.sentWith = world.tubesIn(box);
    excuses.grantUnsettledPacking(box, unheard, excuse);
  }
}
