import type { Sample, Subject } from '@csc/domain';
import type { Sql } from '@/data/database/database';
import { shownRecords, type Shown } from '@/data/database/read-records';

/** Subjects whose number contains the text, in the order of their numbers. */
export function findSubjects(
  sql: Sql,
  text: string,
  limit: number,
  offset: number,
): Promise<Shown<Subject>[]> {
  // SQLite folds the case of ASCII only, so other letters are looked for in each case.
  const wanted = text.trim().replace(/\s+/g, ' ').normalize();
  const patterns = [wanted, wanted.toUpperCase(), wanted.toLowerCase()].map(
    (spelling) => `%${spelling.replace(/[\\%_]/g, '\\$&')}%`,
  );
  return shownRecords(
    sql,
    'subject',
    `where rowid in (
       select rowid from subjects indexed by subjects_by_number
       where not set_aside and (${patterns.map(() => `subject_number like ? escape '\\'`).join(' or ')})
       order by subject_number limit ? offset ?)
     order by subject_number, rowid`,
    ...patterns,
    limit,
    offset,
  );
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
