import type { Subject } from '@csc/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { useLocalSearchParams } from 'expo-router';
import { shownRecord, type Shown } from '@/data/database/read-records';
import { useSiteQuery } from '@/shared/hooks';

/** The subject that the route names. */
export function useSubject(): UseQueryResult<Shown<Subject> | null> {
  const { id } = useLocalSearchParams<{ id: string }>();
  return useSiteQuery(['subject', id], (sql) => shownRecord(sql, 'subject', id));
}
