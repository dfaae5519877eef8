// The server's reports, for the study and site that the address names.
import { MINUTE_MS } from '@csc/domain';
import type * as Reports from '@csc/domain/reports';
import { QueryClient, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { UseInfiniteQueryResult, UseQueryResult } from '@tanstack/react-query';
import { create } from 'zustand';
import { withQuery, type Query } from './api';
import { usePlace } from './place';
import { callSignedIn, useSession } from './session';

interface Answers {
  access: Reports.MonitorAccess;
  overview: Reports.Overview;
  tubes: Reports.TubeList;
  'follow-ups': Reports.FollowUpList;
  search: Reports.SearchResults;
  lineage: Reports.Lineage;
  history: Reports.TrailPage;
  trail: Reports.TrailPage;
  'trail-summary': Reports.TrailSummary;
}

export const reports = new QueryClient({
  defaultOptions: {
    queries: { retry: false, networkMode: 'always', refetchOnReconnect: true },
    mutations: { networkMode: 'always' },
  },
});

/** Not in the address, which the browser's history would keep. */
export const useSearchText = create(() => ({ text: '' }));

useSession.subscribe(({ session }, before) => {
  if (session?.token === before.session?.token) return;
  reports.clear();
  useSearchText.setState({ text: '' });
});

async function get<N extends keyof Answers>(name: N, query: Query): Promise<Answers[N]> {
  return (await callSignedIn(withQuery(`/reports/${name}`, query))).json();
}

/** Asked again each minute, which also tells the server that the page is still open. */
export function useAccess(): UseQueryResult<Answers['access']> {
  const refreshing = { refetchInterval: MINUTE_MS, refetchIntervalInBackground: true };
  return useQuery({ queryKey: ['access'], queryFn: () => get('access', {}), ...refreshing });
}

export function useReport<N extends keyof Answers>(
  name: N,
  own: Query = {},
): UseQueryResult<Answers[N]> {
  const query = { ...usePlace().scope, ...own };
  return useQuery({ queryKey: [name, query], queryFn: () => get(name, query) });
}

export function useEntries(
  name: 'trail' | 'history',
  own: Query,
): UseInfiniteQueryResult<Reports.Entry[]> {
  const query = { ...usePlace().scope, ...own };
  return useInfiniteQuery({
    queryKey: [name, query],
    queryFn: ({ pageParam: before }) => get(name, { ...query, before }),
    initialPageParam: 0,
    getNextPageParam: ({ rows, hasMore }) => (hasMore ? rows.at(-1)?.sequence : null),
    select: ({ pages }) => pages.flatMap(({ rows }) => rows),
  });
}

export async function download(query: Query, fileName: string): Promise<void> {
  const answer = await callSignedIn(withQuery('/reports/export', query));
  const file = await answer.blob().catch(() => {
    throw new Error('The download was cut off, and nothing was saved. Try again.');
  });
  const link = Object.assign(document.createElement('a'), {
    href: URL.createObjectURL(file),
    download: fileName,
  });
  link.click();
  setTimeout(() => URL.revokeObjectURL(link.href), MINUTE_MS);
}
