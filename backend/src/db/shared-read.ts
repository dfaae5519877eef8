// One long read on several connections, since PostgreSQL gives a cursor only one core.
import { sql, type RawBuilder } from 'kysely';
import { batchesOf } from './cursor';
import type { Database } from './tables';

/** Neighbours tend to look up the same rows, so they go to the same connection. */
const NEIGHBOURS = 100;

/** Runs `work` with this many transactions, which all see the same snapshot. */
export function withReaders<T>(
  db: Database,
  count: number,
  work: (readers: Database[]) => Promise<T>,
  opened: Database[] = [],
): Promise<T> {
  if (opened.length === count) return work(opened);
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (tx) => {
      if (opened[0]) {
        const { rows } = await sql<{ id: string }>`select pg_export_snapshot() as id`.execute(
          opened[0],
        );
        await sql`set transaction snapshot ${sql.lit(rows[0]?.id)}`.execute(tx);
      }
      return withReaders(db, count, work, [...opened, tx]);
    });
}

/** The rows of a query that is ordered by `key`, a whole number. `queryOf` narrows it to one reader's share. */
export async function* sharedBatchesOf<Row extends Record<string, unknown>>(
  readers: Database[],
  key: string,
  queryOf: (share: RawBuilder<unknown>) => RawBuilder<unknown>,
): AsyncGenerator<Row[]> {
  const keyOf = (row?: Row): number => Number(row?.[key]);
  const readerOf = sql`${sql.id(key)} / ${sql.lit(NEIGHBOURS)} % ${sql.lit(readers.length)}`;
  let shares = readers.map((tx, index) => ({
    batches: batchesOf<Row>(tx, queryOf(sql`${readerOf} = ${sql.lit(index)}`)),
    rows: [] as Row[],
  }));
  while (shares.length > 0) {
    const emptied = shares.filter(({ rows }) => rows.length === 0);
    await Promise.all(
      emptied.map(async (one) => (one.rows = (await one.batches.next()).value ?? [])),
    );
    shares = shares.filter(({ rows }) => rows.length > 0);
    const readByAll = Math.min(...shares.map(({ rows }) => keyOf(rows.at(-1))));
    yield shares
      .flatMap(({ rows }) =>
        rows.splice(0, rows.findLastIndex((row) => keyOf(row) <= readByAll) + 1),
      )
      .sort((a, b) => keyOf(a) - keyOf(b));
  }
}
