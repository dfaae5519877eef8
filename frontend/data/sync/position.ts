// How far the phone has read its site's feed.
import { referenceIn, type ChainHead, type Reference } from '@csc/domain';
import type { Sql, Writer } from '../database/database';
import { readMeta, writeMeta } from '../database/meta';

export interface FeedPosition {
  readonly cursor: string | null;
  /** The last entry of its site's chain that the server has shown this phone. */
  readonly witness: ChainHead | null;
  /** Rises when the server turns out to have another past, as after a restore. */
  readonly generation: number;
  /** While the feed is read afresh for that: the last row of `server_entries` from before. */
  readonly recheckedUpTo: number | null;
  /** Until a user has taken note of it. */
  readonly hasPastChanged: boolean;
  readonly reference: Reference;
  /** The lists that were stored all the way up to the cursor. */
  readonly lists: readonly string[];
}

const START: FeedPosition = {
  cursor: null,
  witness: null,
  generation: 1,
  recheckedUpTo: null,
  hasPastChanged: false,
  reference: referenceIn({}),
  /** What a position that names none was read with. */
  lists: ['subjects', 'samples', 'shipments', 'studies', 'sites', 'sampleTypes'],
};

export async function readPosition(sql: Sql): Promise<FeedPosition> {
  const stored = (await readMeta<Partial<FeedPosition>>(sql, 'feed')) ?? {};
  return { ...START, ...stored, reference: referenceIn(stored.reference ?? {}) };
}

export async function movePosition(
  sql: Writer,
  move: Partial<FeedPosition>,
): Promise<FeedPosition> {
  const position = { ...(await readPosition(sql)), ...move };
  await writeMeta(sql, 'feed', position);
  return position;
}
