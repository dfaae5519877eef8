import { useEffect } from 'react';
import type { Sql } from '@/data/database/database';
import { historyOf } from '@/data/history';
import { useSite } from '@/shared/hooks';
import { readTube } from '@/shared/records/tube';
import { findTubes, tubesAt, type Search } from './queries';
import { BLOCK_SIZE } from './useMatches';

const ALL: Search = { text: '', order: 'newest' };

async function readNewest(sql: Sql): Promise<void> {
  const [newest] = await tubesAt(sql, await findTubes(sql, ALL, BLOCK_SIZE));
  if (!newest) return;
  await readTube(sql, newest.record.id);
  await historyOf(sql, newest.record.id, 1);
}

/** Fills SQLite's cache and prepares its statements at the start, so that the first list and detail are quick too. */
export function useListWarmUp(): void {
  const site = useSite();
  useEffect(() => {
    // If these reads fail, so will the list's own, which shows the error.
    site
      .read((sql) => findTubes(sql, ALL))
      .then(() => site.read(readNewest))
      .catch(() => undefined);
  }, [site]);
}
