import { scheduleOf } from '@csc/domain';
import { useReference } from '@/shared/hooks';
import { useNames } from '@/shared/records/names';
import { useCollection } from './collection';

/** A line that ends in "PK 1" must not hide the "h" on the next. */
export const unbroken = (name: string): string =>
  name.replace(/(?<!·) (?=\S{1,3}( |$))/g, '\u00a0');

export function useHasSchedule(studyId: string): boolean {
  return scheduleOf(useReference(), studyId).length > 0;
}

/** What the tube in hand will be recorded as, such as "Day 1 · PK 1 h · Blood draw". */
export function useTubeName(): string {
  const names = useNames();
  const { typeId, expectedTubeId } = useCollection().flow;
  return [expectedTubeId && names.timepoint(expectedTubeId), typeId && names.type(typeId)]
    .filter(Boolean)
    .join(' · ');
}
