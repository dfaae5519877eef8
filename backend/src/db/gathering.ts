// A statement costs the server more than a few rows do, so reads that are asked for together share one.
import DataLoader from 'dataloader';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from './tables';

/** Takes a query with one JSON column, `body`, whose rows may come in any order. */
export type ReadBodies = <Body>(query: RawBuilder<unknown>) => Promise<Body[]>;

export function gathering(db: Database): ReadBodies {
  const loader = new DataLoader(
    async (queries: readonly RawBuilder<unknown>[]) => {
      const parts = queries.map(
        (query, index) => sql`select ${sql.lit(index)} as part, body from (${query}) found`,
      );
      const { rows } = await sql<{ part: number; body: unknown }>`
        ${sql.join(parts, sql` union all `)}`.execute(db);
      const bodies = queries.map((): unknown[] => []);
      for (const { part, body } of rows) bodies[part]?.push(body);
      return bodies;
    },
    { cache: false },
  );
  return <Body>(query: RawBuilder<unknown>) => loader.load(query) as Promise<Body[]>;
}
