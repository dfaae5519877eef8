// The one owner of a SQLite connection. Overlapping transactions would corrupt each other.
import type { SqlConnection, SqlValue } from '../device/ports';
import { Queue } from '../queue';

export interface Sql {
  /** Writes go through here too: on the web, expo-sqlite's `runAsync` hides constraint errors. */
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
}

export class Database implements Sql {
  private readonly connection: SqlConnection;
  private readonly queue = new Queue();
  private readonly inTransaction: Sql & { script(sql: string): Promise<void> };

  constructor(connection: SqlConnection) {
    this.connection = connection;
    this.inTransaction = {
      all: (sql, ...params) => connection.getAllAsync(sql, params),
      script: (sql) => connection.execAsync(sql),
    };
  }

  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
    return this.queue.run(() => this.connection.getAllAsync<Row>(sql, params));
  }

  /** Several reads with no write between them. */
  snapshot<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.queue.run(() => work(this.inTransaction));
  }

  transaction<T>(work: (sql: Database['inTransaction']) => Promise<T>): Promise<T> {
    return this.queue.run(async () => {
      await this.connection.execAsync('begin immediate');
      try {
        const result = await work(this.inTransaction);
        await this.connection.execAsync('commit');
        return result;
      } catch (error) {
        // SQLite has already rolled back after some errors, such as a full disk.
        await this.connection.execAsync('rollback').catch(() => undefined);
        throw error;
      }
    });
  }

  close(): Promise<void> {
    return this.queue.run(() => this.connection.closeAsync());
  }
}

/** For `column in ${LIST}`, with the values as one JSON array: one statement, however many. */
export const LIST = '(select value from json_each(?))';

/** Runs a query that selects a `body` column, and parses it. */
export async function bodies<T>(sql: Sql, query: string, ...params: SqlValue[]): Promise<T[]> {
  return (await sql.all<{ body: string }>(query, ...params)).map(({ body }) => JSON.parse(body));
}
