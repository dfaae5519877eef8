// Runs the reports' queries, a few at a time, so that connections are always left for the sites.
import { sql, type RawBuilder } from 'kysely';
import pLimit from 'p-limit';
import { MOMENT_SETTING } from '../db/routines/follow-ups';
import type { Database } from '../db/tables';

const MOST_AT_ONCE = 3;

export type Read = <Row>(query: RawBuilder<Row>) => Promise<Row[]>;

export function readerOf(db: Database, now: () => number): Read {
  const limit = pLimit(MOST_AT_ONCE);
  return (query) =>
    limit(() =>
      db
        .transaction()
        .setAccessMode('read only')
        .execute(async (tx) => {
          await sql`select set_config(${MOMENT_SETTING}, ${new Date(now()).toISOString()}, true),
          set_config('work_mem', '64MB', true), set_config('statement_timeout', '30s', true)`.execute(
            tx,
          );
          return (await query.execute(tx)).rows;
        }),
    );
}
