// What a study's schedule expects of a draw.
import type { ExpectedTube, Reference, Sample, Slot, Subject, Time } from './records';
import { instantOf, MINUTE_MS } from './times';

export function scheduleOf({ expectedTubes }: Reference, studyId: string): ExpectedTube[] {
  return expectedTubes.filter((row) => row.studyId === studyId);
}

/** A tube keeps the row that it was collected for, also once the schedule has changed. */
export function expectedTube(reference: Reference, id: string | null): ExpectedTube | undefined {
  const isIt = (row: ExpectedTube): boolean => row.id === id;
  return reference.expectedTubes.find(isIt) ?? reference.formerExpectedTubes.find(isIt);
}

type MaybeSlot = Pick<Sample, keyof Slot>;

export function isSameSlot(one: MaybeSlot, other: MaybeSlot): boolean {
  return (
    one.visit === other.visit &&
    one.timepoint === other.timepoint &&
    one.sampleTypeId === other.sampleTypeId
  );
}

/** "Day 1 · PK 1 h". */
export function showTimepoint({ visit, timepoint }: Pick<Sample, 'visit' | 'timepoint'>): string {
  return [visit, timepoint].filter(Boolean).join(' · ');
}

/** An Invalid draw leaves its place open, to be drawn or recorded again. */
export function drawsFor<Tube extends MaybeSlot & Pick<Sample, 'parentSampleId' | 'status'>>(
  slot: Slot,
  tubes: readonly Tube[],
): Tube[] {
  return tubes.filter(
    (tube) => tube.parentSampleId === null && tube.status !== 'Invalid' && isSameSlot(tube, slot),
  );
}

export function doseOf({ doses }: Pick<Subject, 'doses'>, visit: string): Time | null {
  return doses.find((dose) => dose.visit === visit)?.dosedAt ?? null;
}

/** Null unless the draw is timed and its dose is known. */
export function dueAtOf(row: ExpectedTube, subject: Pick<Subject, 'doses'>): number | null {
  const dosedAt = doseOf(subject, row.visit);
  if (dosedAt === null || row.minutesAfterDose === null) return null;
  return instantOf(dosedAt) + row.minutesAfterDose * MINUTE_MS;
}

/** As staff read a clock, with no seconds. */
export function minutesBetween(from: number, to: number): number {
  return Math.floor(to / MINUTE_MS) - Math.floor(from / MINUTE_MS);
}

/** Protocols name such a draw, and seldom give it a time. */
export function isPreDose({ timepoint, minutesAfterDose }: ExpectedTube): boolean {
  return minutesAfterDose === null && /\bpre\W?dos/i.test(timepoint ?? '');
}

/** Negative if it is early, and 0 within its window. A pre-dose draw's window ends with the dose. */
export function minutesOffWindow(
  row: ExpectedTube,
  subject: Pick<Subject, 'doses'>,
  instant: number,
): number {
  const [dosedAt, dueAt] = [doseOf(subject, row.visit), dueAtOf(row, subject)];
  if (dosedAt !== null && isPreDose(row))
    return Math.max(0, minutesBetween(instantOf(dosedAt), instant));
  if (dueAt === null || row.windowMinutes === null) return 0;
  const minutes = minutesBetween(dueAt, instant);
  return Math.abs(minutes) > row.windowMinutes ? minutes : 0;
}
