// Finds tubes in two steps: every match as a rowid, from one index, then only the rows on screen.
import { plainText, searchKeyOf, type Sample, type SampleStatus } from '@csc/domain';
import { recordsFrom, LIST, type Sql } from '@/data/database/database';
import { NEEDING_ATTENTION, shownRecords, type Shown } from '@/data/database/read-records';

export type SubjectOfTube = Pick<Sample, 'subjectId' | 'subjectNumber' | 'studyId'>;

export interface Filters {
  readonly status?: SampleStatus;
  readonly typeId?: string;
  readonly visit?: string;
  readonly subject?: SubjectOfTube;
  /** The day where the tube was collected, as YYYY-MM-DD. */
  readonly day?: string;
  readonly needsAttention?: true;
}

const ORDERS = {
  newest: { index: 'samples_by_time', by: 'collected_at desc, code_key desc' },
  oldest: { index: 'samples_by_time', by: 'collected_at, code_key' },
  subject: { index: 'samples_by_number', by: 'subject_key, collected_at, code_key' },
  code: { index: 'samples_by_code', by: 'code_key' },
} as const;
export type Order = keyof typeof ORDERS;
export const ORDER_NAMES = Object.keys(ORDERS) as Order[];

export interface Search extends Filters {
  readonly text: string;
  readonly order: Order;
}

/** Longer than any code or subject number. */
const LONGEST_SEARCH = 100;

/** A GLOB for any part of a key, whatever the case, spaces and dashes. Null for no search. */
function patternOf(typed: string): string | null {
  const letters = [
    ...plainText(typed)
      .normalize()
      .replace(/[\s\p{Pd}\p{Cc}\p{Cf}]/gu, ''),
  ];
  const parts = letters.slice(0, LONGEST_SEARCH).map((letter) => {
    if (/[a-z]/i.test(letter)) return letter.toUpperCase();
    // SQLite upper-cases only ASCII, so a key may hold any other letter in either case.
    return /[\p{L}*?[]/u.test(letter)
      ? `[${letter}${letter.toLowerCase()}${letter.toUpperCase()}]`
      : letter;
  });
  return parts.length > 0 ? `*${parts.join('')}*` : null;
}

/** A number that was stored in another keyboard's digits is found through its subject. */
const IN_OTHER_DIGITS = `(select upper(replace(replace(subject_number, '-', ''), ' ', ''))
  from subjects where instr(search_key, ?) and subject_number glob '*[^ -~]*')`;

/** The rowids of the matches, in order. A tube that was set aside is found only by searching. */
export async function findTubes(sql: Sql, search: Search, limit = -1): Promise<number[]> {
  const { status, typeId, visit, subject, day, needsAttention } = search;
  const pattern = patternOf(search.text);
  const tests = Object.entries({
    'status = ?': status,
    'type_id = ?': typeId,
    [`rowid in (select rowid from samples indexed by samples_by_visit where body ->> 'visit' = ?)`]:
      visit,
    'subject_id = ?': subject?.subjectId,
    'day = ?': day,
  }).filter((test): test is [string, string] => test[1] !== undefined);
  const where = [
    ...tests.map(([test]) => test),
    pattern
      ? `(code_key glob ? or subject_key glob ? or subject_key in ${IN_OTHER_DIGITS})`
      : 'not set_aside',
    ...(needsAttention ? [`id in ${NEEDING_ATTENTION}`] : []),
  ];
  const { index: inOrder, by } = ORDERS[search.order];
  // The index of codes holds nothing to filter on, so there it is quicker to sort the matches.
  const isNarrowed = tests.length > 0 || pattern !== null;
  const index = search.order === 'code' && isNarrowed ? ORDERS.newest.index : inOrder;
  // These two filters match few tubes, and have indexes of their own.
  const source = needsAttention ? '' : `indexed by ${subject ? 'samples_by_subject' : index}`;
  const [found] = await sql.all<{ rowids: string }>(
    `select json_group_array(rowid) as rowids
     from (select rowid from samples ${source} where ${where.join(' and ')} order by ${by} limit ${limit})`,
    ...tests.map(([, value]) => value),
    ...(pattern ? [pattern, pattern, searchKeyOf(search.text)] : []),
  );
  return JSON.parse(found?.rowids ?? '[]');
}

export function tubesAt(sql: Sql, rowids: readonly number[]): Promise<Shown<Sample>[]> {
  const wanted = '(select key as place, value as wanted from json_each(?))';
  const rest = `join ${wanted} on r.rowid = wanted order by place`;
  return shownRecords(sql, 'sample', rest, JSON.stringify(rowids));
}

export async function hasTubes(sql: Sql): Promise<boolean> {
  return (await sql.all('select 1 from samples where not set_aside limit 1')).length > 0;
}

/** The first subjects whose number matches. They come from the tubes, since a lab has no subjects. */
export async function subjectsWithTubes(
  sql: Sql,
  typed: string,
  limit: number,
): Promise<SubjectOfTube[]> {
  const pattern = patternOf(typed) ?? '*';
  const inFull = pattern.slice(1, -1);
  const keys = await sql.all<{ key: string }>(
    `select distinct subject_key as key from samples indexed by samples_by_number
     where (subject_key glob ? or subject_key in ${IN_OTHER_DIGITS}) and subject_key <> ? and not set_aside
     order by subject_key limit ?`,
    pattern,
    searchKeyOf(typed),
    inFull,
    limit,
  );
  // A number typed in full comes first, however many others contain it.
  const wanted = [inFull, ...keys.map(({ key }) => key)];
  const tubes = await recordsFrom(
    sql,
    'sample',
    `select body from samples where rowid in (
       select min(rowid) from samples where subject_key in ${LIST} and not set_aside group by subject_id)
     order by subject_key <> ?, subject_key`,
    JSON.stringify(wanted),
    inFull,
  );
  return tubes.map(({ subjectId, subjectNumber, studyId }) => ({
    subjectId,
    subjectNumber,
    studyId,
  }));
}
