// The one owner of a SQLite connection. Overlapping transactions would corrupt each other.
import { completed, type Entity, type Records } from '@csc/domain';
import type { SqlConnection, SqlValue } from '../device/ports';
import { Queue } from '../queue';

/** What a query is handed. It runs nothing but a `select`. */
export interface Sql {
  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
}

export interface Writer extends Sql {
  /** Gives the rows of a `returning` clause. */
  write<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]>;
}

const SELECT = /^\s*(select\b|with\b(?![^]*\)\s*(insert|update|delete|replace)\b))/i;

export class Database implements Writer {
  private readonly connection: SqlConnection;
  private readonly queue = new Queue();
  private readonly reader: Sql;
  private readonly writer: Writer & { script(sql: string): Promise<void> };

  constructor(connection: SqlConnection) {
    this.connection = connection;
    this.reader = {
      async all(sql, ...params) {
        if (!SELECT.test(sql)) throw new Error('A query can only read.');
        return connection.getAllAsync(sql, params);
      },
    };
    this.writer = {
      ...this.reader,
      // On the web, expo-sqlite's `runAsync` hides constraint errors.
      write: (sql, ...params) => connection.getAllAsync(sql, params),
      script: (sql) => connection.execAsync(sql),
    };
  }

  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
    return this.queue.run(() => this.reader.all<Row>(sql, ...params));
  }

  write<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
    return this.queue.run(() => this.writer.write<Row>(sql, ...params));
  }

  /** Several reads with no write between them. */
  snapshot<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.queue.run(() => work(this.reader));
  }

  transaction<T>(work: (sql: Database['writer']) => Promise<T>): Promise<T> {
    return this.queue.run(async () => {
      await this.connection.execAsync('begin immediate');
      try {
        const result = await work(this.writer);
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

/** The same for records, which may have been stored before some of their fields existed. */
export async function recordsFrom<E extends Entity>(
  sql: Sql,
  entity: E,
  query: string,
  ...params: SqlValue[]
): Promise<Records[E][]> {
  return (await bodies<object>(sql, query, ...params)).map((body) => completed(entity, body));
}
