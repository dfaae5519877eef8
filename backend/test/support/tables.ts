import { sql } from 'kysely';
import type { Database } from '../../src/db/tables';

/** Copies every table, as a dump does, and gives the way to put that copy back. */
export async function copyTables(db: Database, schema = 'backup') {
  const { rows } = await sql<{
    name: string;
  }>`select tablename as name from pg_tables where schemaname = 'public'`.execute(db);
  const run = async (first: string, step: (table: string) => string) =>
    void (await sql.raw([first, ...rows.map(({ name }) => step(name))].join(';')).execute(db));
  await run(
    `drop schema if exists ${schema} cascade; create schema ${schema}`,
    (table) => `create table ${schema}.${table} as table ${table}`,
  );
  return () =>
    run(
      'set local session_replication_role = replica',
      (table) =>
        `delete from ${table}; insert into ${table} overriding system value table ${schema}.${table}`,
    );
}
