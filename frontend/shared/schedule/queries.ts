import { scheduleOf, visitsOf, type ListedDraw, type Subject, type Visit } from '@csc/domain';
import { useMemo } from 'react';
import { bodies, LIST, type Sql } from '@/data/database/database';
import { useReference, useSiteQuery } from '@/shared/hooks';

const FIELDS = [
  'subjectId',
  'visit',
  'timepoint',
  'sampleTypeId',
  'parentSampleId',
  'status',
  'drawnAt',
];

/** Only the fields that a checklist needs, since a subject can have hundreds. */
export function scheduledDraws(
  sql: Sql,
  subjectIds: readonly string[],
  since = 0,
): Promise<(ListedDraw & { subjectId: string })[]> {
  return bodies(
    sql,
    `select json_object(${FIELDS.map((field) => `'${field}', body -> '${field}'`)},
       'outOfWindow', json(coalesce(body -> 'outOfWindow', 'false'))) as body
     from samples indexed by samples_by_subject
     where subject_id in ${LIST} and parent_id is null and not set_aside and collected_at >= ?
       and instr(body, '"visit":"') order by collected_at`,
    JSON.stringify(subjectIds),
    since / 1000,
  );
}

/** Undefined while it loads. No answer from before `lastSavedId` changed is given. */
export function useVisits(subject: Subject, lastSavedId?: string): Visit[] | undefined {
  const reference = useReference();
  const { data } = useSiteQuery(['scheduled draws', subject.id, lastSavedId], (sql) =>
    scheduledDraws(sql, [subject.id]),
  );
  return useMemo(
    () => data && visitsOf(scheduleOf(reference, subject.studyId), subject, data),
    [reference, subject, data],
  );
}
