// How the administrator's commands reach a study's database, or a stopped demo's.
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { sql } from 'kysely';
import { openDatabase, type DatabaseLocation } from '../db/open';
import { openPostgres } from '../db/postgres';
import type { Database } from '../db/tables';

/** By PostgreSQL's error code. */
const ADVICE: Record<string, string> = {
  '42P01': 'This database is not set up yet. Run "serve" on it once.',
  '42501': 'This role is not an administrator. The owner can run add_administrator for it.',
};

export function postgresUrl(): string | undefined {
  const url = process.env.DATABASE_URL?.trim() || undefined;
  if (url === undefined || /^postgres(ql)?:\/\//.test(url)) return url;
  throw new Error('DATABASE_URL must look like postgres://role:password@host:5432/database.');
}

export function locate(directory: string): DatabaseLocation {
  const [databaseUrl, dataDir] = [postgresUrl(), resolve(directory || '.data')];
  if (databaseUrl) return { databaseUrl };
  if (existsSync(join(dataDir, 'database'))) return { dataDir };
  throw new Error(`DATABASE_URL is not set, and there is no demo in ${dataDir}.`);
}

export async function openStoppedDemo(dataDir: string): Promise<Database> {
  try {
    return await openDatabase({ dataDir });
  } catch (error) {
    if (!/in use/.test(Object(error).message)) throw error;
    throw new Error(`The demo in ${dataDir} is running, or another command has it. Stop it first.`);
  }
}

/** PostgreSQL is not migrated here: an administrator's role may not, and `serve` does. */
export async function withConsole<T>(
  location: DatabaseLocation,
  work: (db: Database) => Promise<T>,
): Promise<T> {
  const db =
    location.databaseUrl === undefined
      ? await openStoppedDemo(location.dataDir)
      : openPostgres(location.databaseUrl);
  try {
    await sql`select from console.studies limit 0`.execute(db).catch(({ code, message }) => {
      throw new Error(ADVICE[code] ?? `The database could not be opened: ${message || code}`);
    });
    return await work(db);
  } finally {
    await db.destroy();
  }
}
