import { useEffect } from 'react';
import { useSite } from '@/shared/hooks';
import { findTubes } from './queries';

/** Reads the list's index into SQLite's cache at the start, so that the first count is quick too. */
export function useListWarmUp(): void {
  const site = useSite();
  useEffect(() => {
    // If this read fails, so will the list's own, which shows the error.
    site.read((sql) => findTubes(sql, { text: '', order: 'newest' })).catch(() => undefined);
  }, [site]);
}
