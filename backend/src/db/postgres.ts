import { CompiledQuery, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { CONNECTIONS } from './lanes';
import type { Database } from './tables';

/** Every query goes by an index, and none is long enough to repay compiling it. */
const SETTINGS = 'set jit = off; set random_page_cost = 1.1';

export function openPostgres(url: string): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: CONNECTIONS,
    connectionTimeoutMillis: 10_000,
  });
  // A dropped connection fails its own query and is replaced. Unheard, it would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) => client.on('error', () => {}));
  return new Kysely({
    dialect: new PostgresDialect({
      pool,
      onCreateConnection: async (connection) => {
        await connection.executeQuery(CompiledQuery.raw(SETTINGS));
      },
    }),
  });
}
