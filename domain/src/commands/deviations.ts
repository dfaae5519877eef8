// Marks the draws that departed from the schedule, and keeps those marks true.
import { parseReason } from '../fields';
import type { Ledger, Remarks } from '../ledger';
import { derivedFrom } from '../lineage';
import type { ExpectedTube, Sample, Subject, Time } from '../records';
import { inField, Refusal } from '../refusals';
import {
  drawsFor,
  expectedTube,
  isPreDose,
  isSameSlot,
  minutesOffWindow,
  showTimepoint,
} from '../schedule';
import { instantOf } from '../times';

export function rowFor(
  { world }: Ledger,
  { studyId }: Subject,
  id: string,
  sampleTypeId?: string,
): ExpectedTube {
  const row = expectedTube(world.reference, id);
  if (row?.studyId !== studyId) throw new Refusal('not_in_schedule', {}, 'expectedTubeId');
  if ((sampleTypeId ?? row.sampleTypeId) !== row.sampleTypeId)
    throw new Refusal('other_type_expected', { timepoint: showTimepoint(row) }, 'expectedTubeId');
  return row;
}

/** How many more its row expects. Negative once there are too many. */
export function openCount(
  ledger: Ledger,
  subject: Subject,
  row: ExpectedTube,
  exceptId?: string,
): number {
  const tubes = ledger.world
    .samplesWith('subjectId', subject.id)
    .filter(({ id }) => id !== exceptId);
  return row.count - drawsFor(row, tubes).length;
}

type Placing = Pick<
  Sample,
  'expectedTubeId' | 'visit' | 'timepoint' | 'outOfWindow' | 'extra' | 'deviationReason'
>;

/** What its phone could not know, such as a colleague's tube or dose, is marked with no reason. */
export function placeDraw(
  ledger: Ledger,
  subject: Subject,
  row: ExpectedTube,
  drawnAt: Time,
  reason: string | null,
): Placing {
  const minutes = minutesOffWindow(row, subject, instantOf(drawnAt));
  const extra = openCount(ledger, subject, row) <= 0;
  const timepoint = showTimepoint(row);
  if (!reason?.trim() && !ledger.context.afterTheFact) {
    if (extra)
      throw new Refusal('extra_tube', { timepoint, expected: row.count }, 'deviationReason');
    const context = isPreDose(row) ? 'dosed' : minutes < 0 ? 'early' : 'late';
    if (minutes !== 0)
      throw new Refusal(
        'out_of_window',
        { timepoint, minutes: Math.abs(minutes), window: row.windowMinutes ?? 0, context },
        'deviationReason',
      );
  }
  return {
    expectedTubeId: row.id,
    visit: row.visit,
    timepoint: row.timepoint,
    outOfWindow: minutes !== 0,
    extra,
    deviationReason: reason?.trim() ? inField('deviationReason', () => parseReason(reason)) : null,
  };
}

/** It was drawn after all. */
export function dropMissedMark(
  ledger: Ledger,
  subject: Subject,
  row: ExpectedTube,
  tubeId: string,
): void {
  const to = subject.missedDraws.filter((missed) => !isSameSlot(missed, row));
  if (to.length === subject.missedDraws.length || openCount(ledger, subject, row, tubeId) > 1)
    return;
  ledger.change('subject', subject.id, {
    action: 'update',
    field: 'missedDraws',
    to,
    note: 'drawn after all',
  });
}

/** After a change to a dose, or to a draw's time or row. */
export function judgeWindowsAgain(
  ledger: Ledger,
  subject: Subject,
  tubes: readonly Sample[],
  remarks: Remarks,
): void {
  for (const { id, expectedTubeId, drawnAt, outOfWindow } of tubes.map((tube) =>
    ledger.latest(tube),
  )) {
    const row = expectedTube(ledger.world.reference, expectedTubeId);
    const to =
      row !== undefined && minutesOffWindow(row, ledger.latest(subject), instantOf(drawnAt)) !== 0;
    if (to !== outOfWindow)
      ledger.change('sample', id, { action: 'update', field: 'outOfWindow', to, ...remarks });
  }
}

type OfDraw = Pick<Sample, 'expectedTubeId' | 'visit' | 'timepoint'>;

function place(
  ledger: Ledger,
  tube: Sample,
  { expectedTubeId, visit, timepoint }: OfDraw,
  remarks: Remarks,
): void {
  if (tube.expectedTubeId === expectedTubeId) return;
  const step = { action: 'update', alsoSet: { expectedTubeId }, ...remarks } as const;
  if (visit !== tube.visit || timepoint === tube.timepoint)
    ledger.change('sample', tube.id, { ...step, field: 'visit', to: visit });
  if (timepoint !== tube.timepoint)
    ledger.change('sample', tube.id, { ...step, field: 'timepoint', to: timepoint });
}

/** Gives a draw's time, row and mark to what was prepared from its specimen, under any of its labels. */
export function passToAliquots(
  ledger: Ledger,
  specimen: Sample,
  draw: Sample,
  remarks: Remarks,
): void {
  for (const tube of derivedFrom(ledger.world, specimen)) {
    if (tube.subjectId !== draw.subjectId) continue;
    for (const field of ['drawnAt', 'outOfWindow'] as const)
      if (tube[field] !== draw[field])
        ledger.change('sample', tube.id, { action: 'update', field, to: draw[field], ...remarks });
    place(ledger, tube, draw, remarks);
  }
}

/** Takes a draw to another row, or off the schedule. */
export function moveDraw(
  ledger: Ledger,
  subject: Subject,
  draw: Sample,
  expectedTubeId: string | null,
  reason: string,
): void {
  const row =
    expectedTubeId === null ? null : rowFor(ledger, subject, expectedTubeId, draw.sampleTypeId);
  place(
    ledger,
    draw,
    { expectedTubeId, visit: row?.visit ?? null, timepoint: row?.timepoint ?? null },
    { reason },
  );
  const edit = { action: 'update', reason } as const;
  const extra = row !== null && openCount(ledger, subject, row, draw.id) <= 0;
  if (extra !== draw.extra)
    ledger.change('sample', draw.id, { ...edit, field: 'extra', to: extra });
  const deviates =
    extra ||
    (row !== null && minutesOffWindow(row, subject, instantOf(ledger.latest(draw).drawnAt)) !== 0);
  const why = deviates ? reason : null;
  if (why !== draw.deviationReason)
    ledger.change('sample', draw.id, { ...edit, field: 'deviationReason', to: why });
  if (row) dropMissedMark(ledger, subject, row, draw.id);

  const left = expectedTube(ledger.world.reference, draw.expectedTubeId);
  if (!left || openCount(ledger, subject, left, draw.id) < 0) return;
  for (const { id, extra: wasExtra } of drawsFor(
    left,
    ledger.world.samplesWith('subjectId', subject.id),
  ))
    if (wasExtra && id !== draw.id)
      ledger.change('sample', id, { ...edit, field: 'extra', to: false });
}
