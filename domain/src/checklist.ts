// How far a subject has come through the schedule, and what comes next.
import type { ExpectedTube, Sample, Subject, Time } from './records';
import { doseOf, drawsFor, dueAtOf, isPreDose, isSameSlot, minutesBetween } from './schedule';
import { HOUR_MS, instantOf } from './times';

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
function lastActedAt({ items, dosedAt }: Visit): number {
  const times = items.flatMap(({ draws }) => draws.map(({ drawnAt }) => drawnAt));
  return Math.max(...times.concat(dosedAt ?? []).map(instantOf));
}

function hasComeDue({ dueAt, row }: ChecklistItem, now: number): boolean {
  return dueAt !== null && minutesBetween(now, dueAt) <= (row.windowMinutes ?? 0);
}

/** Not one that the dose, or a later timed draw, has left behind: a tube drawn now is hardly that. */
function itemsAhead({ items, dosedAt }: Visit): ChecklistItem[] {
  const open = items.filter(({ isOpen }) => isOpen);
  if (dosedAt === null) return open;
  const reached = Math.max(
    0,
    ...items.flatMap(({ row, draws }) => (draws.length > 0 && row.minutesAfterDose) || []),
  );
  const firstAfterDose = items.findIndex(({ row }) => (row.minutesAfterDose ?? -1) >= 0);
  return open.filter((item) =>
    item.row.minutesAfterDose === null
      ? !isPreDose(item.row) && items.indexOf(item) > firstAfterDose
      : item.row.minutesAfterDose >= reached,
  );
}

/** One that has just been finished stays, so that a tube too many is not taken for the next visit's. */
export function currentVisit(visits: readonly Visit[], now: number): Visit | undefined {
  const begun = visits
    .filter((visit) => lastActedAt(visit) > -Infinity)
    .reverse()
    .sort((one, other) => lastActedAt(other) - lastActedAt(one));
  const isAwaited = (item: ChecklistItem): boolean =>
    item.dueAt !== null && now < item.dueAt + VISIT_LASTS_MS;
  // Such as a draw 24 hours after an earlier visit's dose.
  const due = begun.find((visit) =>
    itemsAhead(visit).some((item) => isAwaited(item) && hasComeDue(item, now)),
  );
  const [last] = begun;
  const goesOn =
    last && (now < lastActedAt(last) + VISIT_LASTS_MS || itemsAhead(last).some(isAwaited));
  const later = visits.slice(Math.max(-1, ...begun.map((visit) => visits.indexOf(visit))) + 1);
  return (
    due ?? (goesOn ? last : (later.find(({ progress }) => progress !== 'done') ?? visits.at(-1)))
  );
}

/** The timed draw that came due last, or else the first that is still ahead. */
export function nextItem(visit: Visit, now: number): ChecklistItem | undefined {
  const ahead = itemsAhead(visit);
  const offBy = ({ dueAt }: ChecklistItem): number => Math.abs(now - (dueAt ?? 0));
  const due = ahead.filter((item) => hasComeDue(item, now));
  return due.sort((one, other) => offBy(one) - offBy(other))[0] ?? ahead[0];
}
