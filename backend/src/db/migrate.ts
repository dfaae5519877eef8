import { Migrator, sql, type Migration } from 'kysely';
import { catchUpOldRecords } from './catch-up';
import { accounts } from './migrations/001-accounts';
import { records } from './migrations/002-records';
import { feeds } from './migrations/003-feeds';
import { adminConsole } from './migrations/004-console';
import { plainNumbers } from './migrations/005-plain-numbers';
import { chains } from './migrations/006-chains';
import { restores } from './migrations/007-restores';
import { custody } from './migrations/008-custody';
import { schedule } from './migrations/009-schedule';
import { monitors } from './migrations/010-monitors';
import { trailOrder } from './migrations/011-trail-order';
import { installRoutines } from './routines/install';
import type { Database } from './tables';

/** Applied in the order of their names. One that has been released never changes. */
const SCRIPTS = {
  '001-accounts': accounts,
  '002-records': records,
  '003-feeds': feeds,
  '004-console': adminConsole,
  '005-plain-numbers': plainNumbers,
  '006-chains': chains,
  '007-restores': restores,
  '008-custody': custody,
  '009-schedule': schedule,
  '010-monitors': monitors,
  '011-trail-order': trailOrder,
};

/** Kysely holds an advisory lock meanwhile, so servers may start together. */
export async function migrate(db: Database): Promise<void> {
  const migrations: Record<string, Migration> = {};
  for (const [name, script] of Object.entries(SCRIPTS)) {
    migrations[name] = { up: async (tx) => void (await sql.raw(script).execute(tx)) };
  }
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
  await installRoutines(db);
  await sql`select console_parts.note_restore()`.execute(db);
  await catchUpOldRecords(db);
}
