import type { Sample } from '@csc/domain';
import type { Shown } from '@/data/database/read-records';
import { useSiteQuery } from '@/shared/hooks';
import { findTubes, hasTubes, tubesAt, type Search } from './queries';

/** Rows are read, kept and dropped in blocks of this many, about a screenful. */
export const BLOCK_SIZE = 7;

export interface Matches {
  /** Undefined until the first read ends. */
  readonly first: readonly Shown<Sample>[] | undefined;
  /** Of every match. Empty while they are being counted. */
  readonly rowids: readonly number[];
  readonly count: number | undefined;
  readonly siteHasTubes: boolean;
  readonly error: Error | null;
  readonly retry: () => void;
}

const NONE: number[] = [];

/** The first rows have a query of their own, so that they never wait for the count. */
export function useMatches(search: Search): Matches {
  const head = useSiteQuery(
    ['samples', 'first', search],
    async (sql) => ({
      tubes: await tubesAt(sql, await findTubes(sql, search, BLOCK_SIZE)),
      siteHasTubes: await hasTubes(sql),
    }),
    { keepPrevious: true },
  );
  const first = head.data?.tubes;
  const isCurrent = first !== undefined && !head.isPlaceholderData;
  const isShort = isCurrent && first.length < BLOCK_SIZE;
  const all = useSiteQuery(['samples', 'all', search], (sql) => findTubes(sql, search), {
    // A search mostly finds a few tubes, and counting those again would hold up the next key.
    isWanted: search.text === '' || (isCurrent && !isShort),
  });
  return {
    first,
    rowids: (!isShort && all.data) || NONE,
    count: isShort ? first.length : all.data?.length,
    siteHasTubes: head.data?.siteHasTubes ?? true,
    error: head.error ?? all.error,
    retry: () => void Promise.all([head.refetch(), all.refetch()]),
  };
}
