import { setImmediate } from 'node:timers/promises';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './tables';

/** Few enough that each batch is collected young, which keeps the heap small. */
const ROWS_A_FETCH = 500;

/** A query's rows in batches, inside a transaction. The database reads one while the last is used. */
export async function* batchesOf<Row>(
  tx: Database,
  query: RawBuilder<unknown>,
): AsyncGenerator<Row[]> {
  await sql`set local cursor_tuple_fraction = 1`.execute(tx);
  await sql`declare batches no scroll cursor for ${query}`.execute(tx);
  const fetch = (): Promise<{ rows: Row[] }> => {
    const next = sql<Row>`fetch ${sql.lit(ROWS_A_FETCH)} from batches`.execute(tx);
    next.catch(() => undefined);
    return next;
  };
  for (let { rows } = await fetch(); rows.length > 0;) {
    const next = fetch();
    // One turn of the event loop puts the statement on the wire.
    await setImmediate();
    yield rows;
    ({ rows } = await next);
  }
  await sql`close batches`.execute(tx);
}
