// A migration of records. Each change needs its audit entry, so it runs the rules and not SQL.
import { randomUUID } from 'node:crypto';
import { catchUp, Ledger, World, type Actor } from '@csc/domain';
import { sql } from 'kysely';
import { PendingWrites } from '../services/batch/pending-writes';
import { NO_WRITES } from '../services/batch/ports';
import { batchSourceOf } from './batch-source';
import type { Database } from './tables';
import { writeBatch } from './write-batch';

const SUBJECTS_AT_ONCE = 10;
const UPGRADE: Actor = {
  id: 'upgrade',
  displayName: 'Upgrade of the server',
  role: 'admin',
  siteId: '',
};

async function catchUpWith(tx: Database, subjectIds: string[]): Promise<void> {
  const source = batchSourceOf(tx);
  const world = new World(await source.reference());
  for (const record of await source.samplesWith('subjectId', subjectIds))
    world.put({ entity: 'sample', record });
  const pending = new PendingWrites(world, '');
  for (const subject of await source.byId('subject', subjectIds)) {
    const time = new Date().toISOString();
    const times = { deviceTime: time, correctedTime: time, serverTime: time };
    const context = {
      operationId: randomUUID(),
      actor: UPGRADE,
      deviceId: 'server',
      ...times,
      passwordCheckedBy: null,
      afterTheFact: true,
    };
    const ledger = new Ledger(world, context, null, null);
    catchUp(ledger, subject);
    pending.add(ledger.changes);
  }
  await writeBatch(tx, { ...NO_WRITES, ...(await pending.finish(source)) }, null);
}

/** A stopped run goes on where it was. */
export async function catchUpOldRecords(db: Database): Promise<void> {
  for (let isDone = false; !isDone;) {
    isDone = await db.transaction().execute(async (tx) => {
      const { rows } = await sql<{ id: string }>`delete from subjects_to_catch_up
        where id in (select id from subjects_to_catch_up limit ${SUBJECTS_AT_ONCE}) returning id`.execute(
        tx,
      );
      if (rows.length === 0) return true;
      await sql`select from feed_heads order by site_id for no key update`.execute(tx);
      await catchUpWith(
        tx,
        rows.map(({ id }) => id),
      );
      return false;
    });
  }
}
