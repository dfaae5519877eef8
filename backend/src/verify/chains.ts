// Recomputes every hash, and compares the chains' ends with the stored heads and an earlier digest.
import { hash } from 'node:crypto';
import { sql } from 'kysely';
import { batchesOf } from '../db/cursor';
import type { Database } from '../db/tables';
import { Difference } from './difference';
import type { Heads } from './digest';

interface Link {
  readonly chain: string;
  readonly number: number;
  readonly hash: string;
  readonly sequence: number;
  /** Its id, entity, record and body, a line each. */
  readonly content: string;
  readonly is_at_its_site: boolean;
}

const LINKS = sql`select chain, number::float8, hash, sequence::float8, is_at_its_site,
    concat_ws(chr(10), id, entity, record_id, entry) as content
  from console.chains link order by chain, link.number`;

function faultOf(link: Link, last: Link | undefined, earlier: Heads): string | null {
  const { chain, number, content } = link;
  const expected = (last?.number ?? 0) + 1;
  if (number > expected) return `Entry ${expected} of chain ${chain} is missing.`;
  const entry = (): string => `Entry ${number} of chain ${chain} (id ${content.slice(0, 36)})`;
  if (number < expected) return `${entry()} was inserted: its number is taken.`;
  if (hash('sha256', `${last?.hash ?? ''}\n${chain}\n${number}\n${content}`) !== link.hash)
    return `${entry()} does not fit its hash: it was changed, moved or inserted.`;
  if (!link.is_at_its_site) return `${entry()} was moved to another site.`;
  if (link.sequence <= (last?.sequence ?? 0))
    return `${entry()} was moved in the order of arrival.`;
  if (earlier[chain]?.number === number && earlier[chain].hash !== link.hash)
    return `${entry()} is not as the digest has it: it, or one before it, was rewritten.`;
  return null;
}

export async function verifyChains(
  tx: Database,
  earlier: Heads,
  onProgress: (entries: number) => void,
): Promise<Heads> {
  const ends = new Map<string, Link>();
  for await (const links of batchesOf<Link>(tx, LINKS)) {
    for (const link of links) {
      const fault = faultOf(link, ends.get(link.chain), earlier);
      if (fault) throw new Difference(fault);
      ends.set(link.chain, link);
    }
    onProgress(links.length);
  }

  const { rows } = await sql<Pick<Link, 'chain' | 'number' | 'hash'>>`
    select chain, number::float8, hash from console.chain_heads order by chain`.execute(tx);
  const heads = Object.fromEntries(rows.map(({ chain, ...head }) => [chain, head]));
  for (const [whose, claimed] of [
    ['the digest', earlier],
    ['its stored head', heads],
  ] as const) {
    for (const [chain, { number }] of Object.entries(claimed)) {
      const last = ends.get(chain)?.number ?? 0;
      if (last < number)
        throw new Difference(
          `Chain ${chain} was cut off: it has ${last} entries, and ${whose} has ${number}.`,
        );
    }
  }
  for (const [chain, end] of ends) {
    if (heads[chain]?.hash !== end.hash || heads[chain].number !== end.number)
      throw new Difference(
        `Chain ${chain} ends at entry ${end.number}, which is not its stored head.`,
      );
  }
  return heads;
}
