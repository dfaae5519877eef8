import { shownRecord } from '@/data/database/read-records';
import { wrongTimes, type WrongTime } from '@/data/unsure-times';
import { useSiteQuery } from '@/shared/hooks';

/** Without those that the server refused, whose time is corrected as they are resolved. */
export function useWrongTimes(): WrongTime[] | undefined {
  return useSiteQuery(['wrong times'], async (sql) => {
    const rows: WrongTime[] = [];
    for (const row of await wrongTimes(sql))
      if ((await shownRecord(sql, 'sample', row.tube.id))?.sync !== 'attention') rows.push(row);
    return rows;
  }).data;
}
