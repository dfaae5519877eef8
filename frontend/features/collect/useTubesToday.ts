import { dayOf, type Sample } from '@csc/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { shownRecords, type Shown } from '@/data/database/read-records';
import { useAccess, useSiteQuery } from '@/shared/hooks';
import { useCollection } from './collection';

/** The valid tubes drawn from a subject today, the last recorded first. */
export function useTubesToday(subjectId: string): UseQueryResult<Shown<Sample>[]> {
  const today = dayOf(useAccess().clock.time());
  // In the key, so that a list from before the last save is never shown beneath its confirmation.
  const lastSavedId = useCollection().flow.lastSaved?.id;
  return useSiteQuery(['tubes today', subjectId, today, lastSavedId], (sql) =>
    shownRecords(
      sql,
      'sample',
      `where subject_id = ? and day = ? and parent_id is null and not set_aside and status <> 'Invalid'
       order by r.rowid desc`,
      subjectId,
      today,
    ),
  );
}
