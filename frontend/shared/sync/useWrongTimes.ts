import { shownRecord } from '@/data/database/read-records';
import { wrongDoses, wrongTimes, type WrongDose, type WrongTime } from '@/data/unsure-times';
import { useSiteQuery } from '@/shared/hooks';

/** Doses first, since tubes are judged by them. Without those that the server refused, whose time is corrected as they are resolved. */
export function useWrongTimes(): (WrongDose | WrongTime)[] | undefined {
  return useSiteQuery(['wrong times'], async (sql) => {
    const rows: (WrongDose | WrongTime)[] = await wrongDoses(sql);
    for (const row of await wrongTimes(sql))
      if ((await shownRecord(sql, 'sample', row.tube.id))?.sync !== 'attention') rows.push(row);
    return rows;
  }).data;
}
