// How far a subject has come through the schedule, and what comes next.
import type { ExpectedTube, Sample, Subject, Time } from './records';
import { doseOf, drawsFor, dueAtOf, isSameSlot } from './schedule';
import { HOUR_MS, instantOf, MINUTE_MS } from './times';

/** For so long after its last draw, or last due time, a visit is the one that the subject is at. */
const VISIT_LASTS_MS = 12 * HOUR_MS;

export type ListedDraw = Pick<
  Sample,
  'visit' | 'timepoint' | 'sampleTypeId' | 'parentSampleId' | 'status' | 'drawnAt' | 'outOfWindow'
>;

export interface ChecklistItem {
  readonly row: ExpectedTube;
  readonly draws: readonly ListedDraw[];
  /** Why the rest of its count was not drawn. */
  readonly missedBecause: string | null;
  readonly isOpen: boolean;
  readonly dueAt: number | null;
}

export interface Visit {
  readonly name: string;
  readonly items: readonly ChecklistItem[];
  readonly hasDose: boolean;
  readonly dosedAt: Time | null;
  readonly progress: 'done' | 'partly' | 'toCome';
}

function itemOf(row: ExpectedTube, subject: Subject, tubes: readonly ListedDraw[]): ChecklistItem {
  const draws = drawsFor(row, tubes);
  const isShort = draws.length < row.count;
  const missed = isShort ? subject.missedDraws.find((one) => isSameSlot(one, row)) : undefined;
  return {
    row,
    draws,
    missedBecause: missed?.reason ?? null,
    isOpen: isShort && !missed,
    dueAt: dueAtOf(row, subject),
  };
}

/** In the schedule's order. */
export function visitsOf(
  schedule: readonly ExpectedTube[],
  subject: Subject,
  tubes: readonly ListedDraw[],
): Visit[] {
  return [...new Set(schedule.map(({ visit }) => visit))].map((name) => {
    const items = schedule
      .filter(({ visit }) => visit === name)
      .map((row) => itemOf(row, subject, tubes));
    const dosedAt = doseOf(subject, name);
    const hasBegun =
      dosedAt !== null || items.some(({ draws, isOpen }) => draws.length > 0 || !isOpen);
    return {
      name,
      items,
      dosedAt,
      hasDose: dosedAt !== null || items.some(({ row }) => row.minutesAfterDose !== null),
      progress: !hasBegun ? 'toCome' : items.some(({ isOpen }) => isOpen) ? 'partly' : 'done',
    };
  });
}

/** -Infinity for one at which nothing was given or drawn. */
function lastMomentOf({ items, dosedAt }: Visit): number {
  const times = [
    dosedAt ?? [],
    ...items.map(({ draws }) => draws.map(({ drawnAt }) => drawnAt)),
  ].flat();
  return Math.max(
    ...times.map(instantOf),
    ...items.flatMap(({ isOpen, dueAt }) => (isOpen && dueAt) || []),
  );
}

/** One that has just been finished stays, so that a tube too many is not taken for the next visit's. */
export function currentVisit(visits: readonly Visit[], now: number): Visit | undefined {
  const begun = visits.filter(({ progress }) => progress !== 'toCome');
  const last = begun.at(-1);
  if (!last) return visits[0];
  // Such as a draw 24 hours after an earlier visit's dose.
  const timed = begun.find(({ items }) =>
    items.some((item) => item.isOpen && isWithinWindow(item, now)),
  );
  const moment = lastMomentOf(last);
  const goesOn = moment === -Infinity ? last.progress === 'partly' : now < moment + VISIT_LASTS_MS;
  return timed ?? (goesOn ? last : (visits[visits.indexOf(last) + 1] ?? last));
}

const windowMsOf = ({ row }: ChecklistItem): number => (row.windowMinutes ?? 0) * MINUTE_MS;

function isWithinWindow(item: ChecklistItem, now: number): boolean {
  return item.dueAt !== null && Math.abs(now - item.dueAt) <= windowMsOf(item);
}

/** The timed draw that came due last, or else the first that is open. */
export function nextItem({ items }: Visit, now: number): ChecklistItem | undefined {
  const open = items.filter(({ isOpen }) => isOpen);
  const offBy = ({ dueAt }: ChecklistItem): number => Math.abs(now - (dueAt ?? 0));
  const due = open.filter((item) => item.dueAt !== null && now >= item.dueAt - windowMsOf(item));
  return due.sort((one, other) => offBy(one) - offBy(other))[0] ?? open[0];
}
