// What waits at this site: timed draws, and tubes to prepare, ship or report on.
import {
  DAY_MS,
  DRAW_OVERDUE_FOR_MS,
  expectedTube,
  MINUTE_MS,
  nextStepOf,
  scheduleOf,
  visitsOf,
} from '@csc/domain';
import type {
  ExpectedTube,
  NextStep,
  Reference,
  Sample,
  SampleStatus,
  Subject,
  TubeJob,
} from '@csc/domain';
import { LIST, recordsFrom, type Sql } from '@/data/database/database';
import { shownRecords, type Shown } from '@/data/database/read-records';
import { scheduledDraws } from '@/shared/schedule/queries';

export interface Place {
  readonly reference: Reference;
  readonly siteId: string;
}

export interface DueDraw {
  readonly subject: Subject;
  readonly row: ExpectedTube;
  readonly dueAt: number;
}

/** Soonest first. */
export async function dueDraws(sql: Sql, reference: Reference, now: number): Promise<DueDraw[]> {
  const offsets = reference.expectedTubes.flatMap(({ minutesAfterDose }) => minutesAfterDose ?? []);
  if (offsets.length === 0) return [];
  const dosedSince = now - DRAW_OVERDUE_FOR_MS - Math.max(...offsets) * MINUTE_MS;
  const subjects = await recordsFrom(
    sql,
    'subject',
    `select body from subjects indexed by subjects_by_last_dose
     where unixepoch(body ->> '$.doses[#-1].dosedAt') > ? and status = 'Active' and not set_aside`,
    dosedSince / 1000,
  );
  if (subjects.length === 0) return [];
  const drawnSince = dosedSince + Math.min(0, ...offsets) * MINUTE_MS - DAY_MS;
  const draws = await scheduledDraws(
    sql,
    subjects.map(({ id }) => id),
    drawnSince,
  );
  return subjects
    .flatMap((subject) => {
      const timed = scheduleOf(reference, subject.studyId).filter(
        ({ visit, minutesAfterDose }) =>
          minutesAfterDose !== null && subject.doses.some((dose) => dose.visit === visit),
      );
      return visitsOf(
        timed,
        subject,
        draws.filter(({ subjectId }) => subjectId === subject.id),
      )
        .flatMap(({ items }) => items)
        .flatMap(({ row, isOpen, dueAt }) =>
          isOpen && dueAt !== null && dueAt > now - DRAW_OVERDUE_FOR_MS
            ? { subject, row, dueAt }
            : [],
        );
    })
    .sort((one, other) => one.dueAt - other.dueAt);
}

export const MOST_COUNTED = 1000;
const OF_KIND = 'waiting_tubes w where w.stage = kinds.stage and expected_id is kinds.id';

/** Tubes at one stage and of one row, which therefore have the same next step. */
export interface WaitingGroup extends NextStep {
  readonly stage: string;
  readonly expectedTubeId: string | null;
  readonly count: number;
  readonly firstDrawnAt: number;
}

export async function waitingGroups(
  sql: Sql,
  { reference, siteId }: Place,
): Promise<WaitingGroup[]> {
  const siteKind = reference.sites.find(({ id }) => id === siteId)?.kind ?? 'clinical';
  const groups = await sql.all<Omit<WaitingGroup, keyof NextStep>>(
    // It steps from one row of the schedule to the next in the index, and so never reads every tube.
    `with recursive kinds (stage, id) as (
       select value, null from json_each(?)
       union all
       select stage, (select min(expected_id) from waiting_tubes w
         where w.stage = kinds.stage and expected_id > coalesce(kinds.id, '')) as next
       from kinds where next is not null)
     select stage, id as expectedTubeId,
       (select count(*) from (select 1 from ${OF_KIND} limit ${MOST_COUNTED})) as count,
       (select min(drawn_at) from ${OF_KIND}) * 1000.0 as firstDrawnAt
     from kinds where firstDrawnAt is not null`,
    JSON.stringify(['Collected', 'Prepared', 'InShipment', siteId]),
  );
  return groups.map((group) => {
    const status = (group.stage === siteId ? 'Received' : group.stage) as SampleStatus;
    return {
      ...group,
      ...nextStepOf(status, expectedTube(reference, group.expectedTubeId), siteKind),
    };
  });
}

export type WaitingTube = Shown<Sample> & { readonly dueAt: number | null };

/** Those with a limit, soonest first, and then the rest, oldest first. */
export async function waitingTubes(
  sql: Sql,
  place: Place,
  job: TubeJob,
  limit: number,
  offset: number,
): Promise<WaitingTube[]> {
  const groups = (await waitingGroups(sql, place)).filter((group) => group.job === job);
  const rows = await sql.all<{ id: string; dueAt: number | null }>(
    `select s.id, unixepoch(s.body ->> 'drawnAt') * 1000.0 + (g.value ->> 'withinMs') as dueAt
     from json_each(?1) g cross join samples s on s.rowid in (
       select place from waiting_tubes where stage = g.value ->> 'stage' and expected_id is g.value ->> 'expectedTubeId'
       order by drawn_at limit ?2 + ?3)
     order by dueAt nulls last, unixepoch(s.body ->> 'drawnAt'), s.rowid limit ?2 offset ?3`,
    JSON.stringify(groups),
    limit,
    offset,
  );
  const tubes = await shownRecords(
    sql,
    'sample',
    `where id in ${LIST}`,
    JSON.stringify(rows.map(({ id }) => id)),
  );
  return rows.flatMap(({ id, dueAt }) =>
    tubes.filter(({ record }) => record.id === id).map((tube) => ({ ...tube, dueAt })),
  );
}
