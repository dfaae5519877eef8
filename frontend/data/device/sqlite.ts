// expo-sqlite, with each statement prepared once. Every call to it is a trip to another thread and back.
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { Queue } from '../queue';
import type { SqlConnection, SqlValue } from './ports';

export async function connect(name: string): Promise<SqlConnection> {
  const database = await openDatabaseAsync(name);
  // Values are always parameters, so there are only so many texts.
  const statements = new Map<string, SQLiteStatement>();
  async function forget(sql: string): Promise<void> {
    const statement = statements.get(sql);
    statements.delete(sql);
    // This repeats the statement's last error.
    await statement?.finalizeAsync().catch(() => undefined);
  }
  async function rowsOf<Row>(sql: string, params: SqlValue[]): Promise<Row[]> {
    const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
    statements.set(sql, statement);
    try {
      return await (await statement.executeAsync<Row>(params)).getAllAsync();
    } catch (error) {
      await forget(sql);
      throw error;
    }
  }
  async function close(): Promise<void> {
    await Promise.all([...statements.keys()].map(forget));
    await database.closeAsync();
  }
  // A statement has only one cursor.
  const queue = new Queue();
  return {
    execAsync: (sql) => queue.run(() => database.execAsync(sql)),
    getAllAsync: (sql, params) => queue.run(() => rowsOf(sql, params)),
    closeAsync: () => queue.run(close),
  };
}
