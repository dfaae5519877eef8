// What version 0.1.0 (commit be9c33d) stored: a demo with every kind of record, as pg_dump wrote it,
// and the database and settings of one of its phones. These files never change.
import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import type { DatabaseLocation } from '../../src/db/open';
import { openPglite } from '../../src/db/pglite';
import { openPostgres } from '../../src/db/postgres';
import type { Database } from '../../src/db/tables';

export const released = (name: string) =>
  readFileSync(new URL(`0.1.0/${name}`, import.meta.url), 'utf8');

export const RELEASED_AT = Date.parse(JSON.parse(released('phone.json')).savedAt);

/** Fills an empty database, and lets `look` see it before any migration does. */
export async function restoreReleased<T>(
  location: DatabaseLocation,
  look?: (db: Database) => Promise<T>,
) {
  const db =
    location.databaseUrl === undefined
      ? await openPglite(location.dataDir)
      : openPostgres(location.databaseUrl);
  try {
    await sql.raw(`${released('server.sql')}; reset all`).execute(db);
    return await look?.(db);
  } finally {
    await db.destroy();
  }
}
