import { DAMAGES } from '@csc/domain';
import { sql } from 'kysely';
import type { Excuse } from './excuses';
import type { Phone } from './phone';
import { ASTRAY, type Box } from './physical';
import type { TestServer } from './server';
import type { Day } from './user';

/** On the way a tube is lost or spoilt, and one slips in that nobody scanned or that was lost before. */
function carry({ random, world }: Day, box: Box) {
  for (const tube of box.sentWith) {
    const mishap = random.below(6);
    if (mishap === 0) tube.place = ASTRAY;
    if (mishap === 1) tube.damage = random.pick(DAMAGES);
  }
  const loose = [world.tubesIn(box.siteId), world.tubesDueAt(box.toSiteId), []];
  const extra = random.pick(random.pick(loose).filter(({ reached }) => reached.length === 0));
  if (extra) extra.place = box;
  box.arrivedWith = world.tubesIn(box);
  for (const { reached } of box.arrivedWith) reached.push(box.toSiteId);
}

/** A box leaves as soon as the server has it as sent. `unheard` are the phones that had no say. */
export async function collectSentBoxes(
  server: TestServer,
  day: Day,
  unheard: Phone[],
  excuse: Excuse,
) {
  const { world, excuses } = day;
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
    carry(day, box);
  }
}
