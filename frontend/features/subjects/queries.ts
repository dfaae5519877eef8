import { searchKeyOf, sortKeyOf, subjectNumberKey, type Sample, type Subject } from '@csc/domain';
import { recordsFrom, type Sql } from '@/data/database/database';
import { shownRecords, type Shown } from '@/data/database/read-records';

/** Subjects whose number contains the text, in the order of their numbers. */
export function findSubjects(
  sql: Sql,
  text: string,
  limit: number,
  offset: number,
): Promise<Shown<Subject>[]> {
  return shownRecords(
    sql,
    'subject',
    `where rowid in (
       select rowid from subjects indexed by subjects_in_order
       where not set_aside and instr(search_key, ?) order by sort_key, search_key limit ? offset ?)
     order by sort_key, search_key, rowid`,
    searchKeyOf(text),
    limit,
    offset,
  );
}

/** Another subject of the study whose number differs only in leading zeros, dashes or spaces. */
export async function lookAlikeOf(
  sql: Sql,
  subject: Pick<Subject, 'id' | 'studyId' | 'subjectNumber'>,
): Promise<Subject | undefined> {
  const alike = await recordsFrom(
    sql,
    'subject',
    `select body from subjects where sort_key = ? and not set_aside and id <> ? and body ->> 'studyId' = ?`,
    sortKeyOf(subject.subjectNumber),
    subject.id,
    subject.studyId,
  );
  // The very same number is for the rules to refuse.
  return alike.some((one) => subjectNumberKey(one) === subjectNumberKey(subject))
    ? undefined
    : alike[0];
}

/** Newest first. */
export function tubesOfSubject(
  sql: Sql,
  subjectId: string,
  limit: number,
  offset: number,
): Promise<Shown<Sample>[]> {
  return shownRecords(
    sql,
    'sample',
    'where subject_id = ? and not set_aside order by collected_at desc, code_key limit ? offset ?',
    subjectId,
    limit,
    offset,
  );
}
