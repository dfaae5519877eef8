// expo-sqlite, with each statement prepared once. Every call to it is a trip to another thread and back.
import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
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
  return {
    execAsync: (sql) => database.execAsync(sql),
    async getAllAsync<Row>(sql: string, params: SqlValue[]) {
      const statement = statements.get(sql) ?? (await database.prepareAsync(sql));
      statements.set(sql, statement);
      try {
        return await (await statement.executeAsync<Row>(params)).getAllAsync();
      } catch (error) {
        await forget(sql);
        throw error;
      }
    },
    async closeAsync() {
      await Promise.all([...statements.keys()].map(forget));
      await database.closeAsync();
    },
  };
}
