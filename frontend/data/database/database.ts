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

/** `failure` is set if its steps so far were lost while it was not its turn. */
export interface LongWrite {
  failure?: unknown;
}

const SELECT = /^\s*(select\b|with\b(?![^]*\)\s*(insert|update|delete|replace)\b))/i;

export class Database implements Writer {
  private readonly connection: SqlConnection;
  private readonly queue = new Queue();
  /** The long write whose transaction is open between two of its steps. */
  private unfinished: LongWrite | null = null;
  private readonly reader: Sql;
  private readonly writer: Writer & { script(sql: string): Promise<void> };

  constructor(connection: SqlConnection) {
    this.connection = connection;
    this.reader = {
      all: async <Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> => {
        if (!SELECT.test(sql)) throw new Error('A query can only read.');
        try {
          return await connection.getAllAsync(sql, params);
        } catch (error) {
          // SQLite may have rolled back for it, which only a commit shows.
          await this.commitUnfinished();
          throw error;
        }
      },
    };
    this.writer = {
      ...this.reader,
      write: (sql, ...params) => connection.getAllAsync(sql, params),
      script: (sql) => connection.execAsync(sql),
    };
  }

  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
    return this.queue.run(() => this.reader.all<Row>(sql, ...params));
  }

  write<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
    return this.queue.run(async () => {
      await this.commitUnfinished();
      return this.writer.write<Row>(sql, ...params);
    });
  }

  /** Several reads with no write between them. */
  snapshot<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.queue.run(() => work(this.reader));
  }

  transaction<T>(work: (sql: Database['writer']) => Promise<T>): Promise<T> {
    return this.step({}, work, true);
  }

  /** Commits are dear, so a long write has one, unless another write comes between its steps. Reads need none. */
  step<T>(
    of: LongWrite,
    work: (sql: Database['writer']) => Promise<T>,
    isLast: boolean,
  ): Promise<T> {
    return this.queue.run(async () => {
      if ('failure' in of) throw of.failure;
      if (this.unfinished !== of) {
        await this.commitUnfinished();
        await this.connection.execAsync('begin immediate');
      }
      this.unfinished = null;
      return this.orRollBack(async () => {
        const result = await work(this.writer);
        if (isLast) await this.connection.execAsync('commit');
        else this.unfinished = of;
        return result;
      });
    });
  }

  /** Rises with each read or write that is asked for. */
  get asked(): number {
    return this.queue.asked;
  }

  close(): Promise<void> {
    return this.queue.run(() => this.commitUnfinished().then(() => this.connection.closeAsync()));
  }

  private async commitUnfinished(): Promise<void> {
    const { unfinished } = this;
    if (!unfinished) return;
    this.unfinished = null;
    await this.orRollBack(() => this.connection.execAsync('commit')).catch(
      (error) => (unfinished.failure = error),
    );
  }

  private async orRollBack<T>(work: () => Promise<T>): Promise<T> {
    try {
      return await work();
    } catch (error) {
      // SQLite has already rolled back after some errors, such as a full disk.
      await this.connection.execAsync('rollback').catch(() => undefined);
      throw error;
    }
  }
}

/** For `column in ${LIST}`, with the values as one JSON array: one statement, however many. */
export const LIST = '(select value from json_each(?))';

export const ID_LENGTH = 36;

/** For `json_each(?)`, which then has each item's `key` without parsing its `value` again. */
export function keyed<T>(items: readonly T[], keyOf: (item: T) => string): string {
  return `{${items.map((item) => `${JSON.stringify(keyOf(item))}:${JSON.stringify(item)}`)}}`;
}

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
