import type { Site } from '@csc/domain';
import { sql } from 'kysely';
import type { Database } from '../db/tables';

export async function findSite(db: Database, typed: string): Promise<Site> {
  const { rows } = await sql<Site>`select * from console.sites`.execute(db);
  const site = rows.find(
    ({ name }) => name.toLowerCase() === typed.normalize().trim().toLowerCase(),
  );
  if (site) return site;
  const known = rows.map(({ name }) => name).join(', ') || 'none yet';
  throw new Error(`There is no site "${typed}". The sites are: ${known}.`);
}
