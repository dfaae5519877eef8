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

export interface LongWrite {
  /** A user waits for it, so other long writes give way to it, and commit for it. */
  readonly isUrgent?: boolean;
  hasMetUser?: boolean;
  /** Set if some of its steps were rolled back. */
  failure?: unknown;
}

/** Commits are dear, but a scan or save has to wait for the commit of this much work. */
const UNCOMMITTED_MS = { alone: 200, besideUser: 50 };

const SELECT = /^\s*(select\b|with\b(?![^]*\)\s*(insert|update|delete|replace)\b))/i;

export class Database implements Writer {
  private readonly connection: SqlConnection;
  private readonly queue = new Queue();
  /** The transaction that is open between the steps of long writes. */
  private unfinished: { readonly since: number; readonly of: Set<LongWrite> } | null = null;
  private readonly underWay = new Set<LongWrite>();
  private readonly reader: Sql;
  private readonly writer: Writer & { script(sql: string): Promise<void> };

  constructor(connection: SqlConnection) {
    this.connection = connection;
    this.reader = {
      all: async (sql, ...params) => {
        if (!SELECT.test(sql)) throw new Error('A query can only read.');
        return connection.getAllAsync(sql, params);
      },
    };
    this.writer = {
      ...this.reader,
      write: (sql, ...params) => connection.getAllAsync(sql, params),
      script: (sql) => connection.execAsync(sql),
    };
  }

  all<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
    return this.snapshot((reader) => reader.all<Row>(sql, ...params));
  }

  write<Row>(sql: string, ...params: SqlValue[]): Promise<Row[]> {
    return this.queue.run(async () => {
      await this.commitUnfinished();
      return this.writer.write<Row>(sql, ...params);
    });
  }

  /** Several reads with no write between them. */
  snapshot<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    return this.queue.run(async () => {
      try {
        return await work(this.reader);
      } catch (error) {
        // SQLite may have rolled back a long write for it, which only a commit shows.
        await this.commitUnfinished();
        throw error;
      }
    });
  }

  transaction<T>(work: (sql: Database['writer']) => Promise<T>): Promise<T> {
    this.noteUser();
    return this.queue.run(async () => {
      await this.commitUnfinished();
      await this.connection.execAsync('begin immediate');
      return this.orRollBack(async () => {
        const result = await work(this.writer);
        await this.connection.execAsync('commit');
        return result;
      });
    });
  }

  /** Reads see a step at once. It is committed by `commitSteps`, by `finish`, or before a save. */
  step(of: LongWrite, work: (sql: Writer) => Promise<void>): Promise<void> {
    this.underWay.add(of);
    return this.queue.run(async () => {
      if ('failure' in of) throw of.failure;
      if (!this.unfinished) await this.connection.execAsync('begin immediate');
      this.unfinished ??= { since: performance.now(), of: new Set() };
      this.unfinished.of.add(of);
      await this.orRollBack(() => work(this.writer));
    });
  }

  isCommitDue({ isUrgent, hasMetUser }: LongWrite): boolean {
    const age = performance.now() - (this.unfinished?.since ?? Infinity);
    return !isUrgent && age > UNCOMMITTED_MS[hasMetUser ? 'besideUser' : 'alone'];
  }

  commitSteps(): Promise<void> {
    return this.queue.run(() => this.commitUnfinished());
  }

  /** Every long write ends with this, even one that is cut short. */
  async finish(write: LongWrite): Promise<void> {
    if (!this.underWay.delete(write)) return;
    if (!write.isUrgent || this.underWay.size === 0) await this.commitSteps();
    if ('failure' in write) throw write.failure;
  }

  /** For an urgent write whose data is still on its way. */
  expect(write: LongWrite): void {
    this.noteUser();
    this.underWay.add(write);
  }

  get hasUrgentWrite(): boolean {
    return [...this.underWay].some(({ isUrgent }) => isUrgent);
  }

  /** Rises with each read or write that is asked for. */
  get asked(): number {
    return this.queue.asked;
  }

  close(): Promise<void> {
    return this.queue.run(() => this.commitUnfinished().then(() => this.connection.closeAsync()));
  }

  private noteUser(): void {
    for (const write of this.underWay) write.hasMetUser = true;
  }

  private async commitUnfinished(): Promise<void> {
    if (!this.unfinished) return;
    await this.orRollBack(() => this.connection.execAsync('commit')).catch(() => undefined);
    this.unfinished = null;
  }

  private async orRollBack<T>(work: () => Promise<T>): Promise<T> {
    try {
      return await work();
    } catch (error) {
      // SQLite has already rolled back after some errors, such as a full disk.
      await this.connection.execAsync('rollback').catch(() => undefined);
      for (const write of this.unfinished?.of ?? []) write.failure = error;
      this.unfinished = null;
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
