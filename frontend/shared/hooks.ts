// How screens reach the session and the site's data.
import type { Reference } from '@csc/domain';
import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { createContext, use, useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { usePresence } from '@/components/useInFront';
import type { Sql } from '@/data/database/database';
import type { Access } from '@/data/session/access';
import type { SignedIn } from '@/data/session/state';
import type { SiteData } from '@/data/site';
import type { SyncStatus } from '@/data/sync/sync';

export const AccessContext = createContext<Access | null>(null);
export const SignedInContext = createContext<(SignedIn & { locks: number }) | null>(null);

function provided<T>(value: T | null): T {
  if (value === null) throw new Error('This screen is outside the layout that provides its data.');
  return value;
}

export function useAccess(): Access {
  return provided(use(AccessContext));
}

export function useSignedIn(): SignedIn & { locks: number } {
  return provided(use(SignedInContext));
}

export function useSite(): SiteData {
  return useSignedIn().site;
}

export function useSyncStatus<T>(select: (status: SyncStatus) => T): T {
  return useStore(useSite().sync.status, select);
}

/** False until this phone's first sync has ended. */
export function useHasAllRecords(): boolean {
  return useSyncStatus(({ lastSyncAt }) => lastSyncAt !== null);
}

export function useReference(): Reference {
  return useSyncStatus(({ reference }) => reference);
}

/** Has the query catch up when its screen returns. */
function useWhileInFront(queryKey: readonly unknown[]): () => boolean {
  const client = useQueryClient();
  const { isInFront, watch } = usePresence();
  useEffect(() => {
    const catchUp = (): void =>
      void (
        isInFront() &&
        client.refetchQueries(
          { queryKey, exact: true, predicate: (query) => query.isStaleByTime(Infinity) },
          { cancelRefetch: false },
        )
      );
    return watch(catchUp);
  });
  return isInFront;
}

/** Reads again after every save or sync, but only while its screen is in front. */
export function useSiteQuery<T>(
  key: readonly unknown[],
  query: (sql: Sql) => Promise<T>,
  /** `keepPrevious` leaves the old answer up while that of a new key loads. */
  { keepPrevious = false, isWanted = true } = {},
): UseQueryResult<T> {
  const site = useSite();
  const isInFront = useWhileInFront(key);
  return useQuery({
    queryKey: key,
    queryFn: () => site.read(query),
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    enabled: isWanted && isInFront,
  });
}

export interface Paged<Row> {
  readonly rows: Row[];
  readonly loading: boolean;
  readonly error: Error | null;
  readonly retry: () => void;
  /** Undefined on the last page. */
  readonly loadMore: (() => void) | undefined;
}

/** A list read a page at a time. The old rows stay up while those of a new key load. */
export function usePagedQuery<Row>(
  key: readonly unknown[],
  query: (sql: Sql, limit: number, offset: number) => Promise<Row[]>,
  pageSize = 30,
): Paged<Row> {
  const site = useSite();
  const result = useInfiniteQuery({
    queryKey: key,
    queryFn: ({ pageParam }) => site.read((sql) => query(sql, pageSize, pageParam)),
    initialPageParam: 0,
    getNextPageParam: (last, _, offset) => (last.length < pageSize ? null : offset + pageSize),
    placeholderData: keepPreviousData,
    enabled: useWhileInFront(key),
  });
  return {
    rows: useMemo(() => result.data?.pages.flat() ?? [], [result.data]),
    loading: result.isPending || result.isFetchingNextPage,
    error: result.error,
    retry: () => void result.refetch(),
    loadMore: result.hasNextPage
      ? () => void result.fetchNextPage({ cancelRefetch: false })
      : undefined,
  };
}
