// What happened at a visit, besides its tubes: the dose, and draws that were not made.
import * as v from 'valibot';
import { parseReason } from '../fields';
import type { Ledger } from '../ledger';
import type { Subject, Time } from '../records';
import { inField, Refusal } from '../refusals';
import { doseOf, isSameSlot, showTimepoint } from '../schedule';
import { text, uuid } from '../shapes';
import { checkCollectionTime, instantOf, showTime } from '../times';
import { defineCommand } from './define';
import { judgeWindowsAgain, openCount, rowFor } from './deviations';
import { isSameTime } from './edits';

const plain = (name: string): string => name.trim().replace(/\s+/g, ' ').toLowerCase();

function visitNamed({ world: { reference } }: Ledger, { studyId }: Subject, typed: string): string {
  const row = [...reference.expectedTubes, ...reference.formerExpectedTubes].find(
    (one) => one.studyId === studyId && plain(one.visit) === plain(typed),
  );
  if (!row) throw new Refusal('not_in_schedule', {}, 'visit');
  return row.visit;
}

/** A correction has a reason, and `formerDosedAt` if its author saw one. With no time, it takes the dose back. */
export const recordDose = defineCommand({
  shape: v.object({
    subjectId: uuid,
    visit: text,
    dosedAt: v.nullable(text),
    formerDosedAt: v.nullish(text),
    reason: v.nullish(text),
  }),
  channel: 'outbox',
  signing: null,
  fixes: { unknown_record: ['subject'] },
  target: ({ subjectId }) => subjectId,
  reads: (needs, { subjectId }) =>
    needs.record('subject', subjectId).tubesWith('subjectId', subjectId),
  rule(ledger, payload) {
    const subject = ledger.get('subject', payload.subjectId);
    const visit = visitNamed(ledger, subject, payload.visit);
    const { dosedAt: given, formerDosedAt } = payload;
    const dosedAt: Time | null =
      given === null ? null : inField('dosedAt', () => checkCollectionTime(given, ledger.now));
    const current = doseOf(subject, visit);
    if (current === null && dosedAt === null && !formerDosedAt)
      throw new Refusal('nothing_changed');

    const isCorrection = !isSameTime(current, dosedAt) && Boolean(current ?? formerDosedAt);
    const isUnaware = formerDosedAt ? !isSameTime(formerDosedAt, current) : !payload.reason;
    if (isCorrection && isUnaware)
      throw new Refusal('dose_recorded', {
        visit,
        time: current ? showTime(current) : 'not given',
      });
    const reason =
      isCorrection || payload.reason
        ? inField('reason', () => parseReason(payload.reason ?? ''))
        : null;

    const to = subject.doses
      .filter((dose) => dose.visit !== visit)
      .concat(dosedAt === null ? [] : { visit, dosedAt })
      .sort((one, other) => instantOf(one.dosedAt) - instantOf(other.dosedAt));
    ledger.change('subject', subject.id, {
      action: 'dose',
      field: 'doses',
      to,
      reason,
      note: visit,
    });
    const tubes = ledger.world.samplesWith('subjectId', subject.id);
    judgeWindowsAgain(
      ledger,
      subject,
      tubes.filter((tube) => tube.visit === visit),
      // A lab sees these entries, and the reason is about the subject.
      { note: 'by the time of the dose' },
    );
  },
});

export const missDraw = defineCommand({
  shape: v.object({
    subjectId: uuid,
    expectedTubeId: text,
    reason: text,
    takeBack: v.nullish(v.boolean()),
  }),
  channel: 'outbox',
  signing: null,
  fixes: { unknown_record: ['subject'] },
  target: ({ subjectId }) => subjectId,
  reads: (needs, { subjectId }) =>
    needs.record('subject', subjectId).tubesWith('subjectId', subjectId),
  rule(ledger, payload) {
    const reason = inField('reason', () => parseReason(payload.reason));
    const subject = ledger.get('subject', payload.subjectId);
    const row = rowFor(ledger, subject, payload.expectedTubeId);
    const note = showTimepoint(row);
    if (!payload.takeBack && openCount(ledger, subject, row) <= 0)
      throw new Refusal('already_drawn', { timepoint: note });
    const { visit, timepoint, sampleTypeId } = row;
    const others = subject.missedDraws.filter((missed) => !isSameSlot(missed, row));
    const to = payload.takeBack ? others : [...others, { visit, timepoint, sampleTypeId, reason }];
    ledger.change('subject', subject.id, {
      action: payload.takeBack ? 'update' : 'miss_draw',
      field: 'missedDraws',
      to,
      reason,
      note,
    });
  },
});
