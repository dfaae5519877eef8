// Small named values that live and commit with a site's records.
import type { Sql, Writer } from './database';

export async function readMeta<T>(sql: Sql, key: string): Promise<T | null> {
  const [row] = await sql.all<{ value: string }>('select value from meta where key = ?', key);
  return row ? JSON.parse(row.value) : null;
}

export async function writeMeta(sql: Writer, key: string, value: unknown): Promise<void> {
  await sql.write('insert or replace into meta values (?, ?)', key, JSON.stringify(value));
}
