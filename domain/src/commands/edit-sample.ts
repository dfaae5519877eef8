import * as v from 'valibot';
import { checkTemperature, parseReason, parseText } from '../fields';
import type { Ledger } from '../ledger';
import { checkChildrenLater } from '../lineage';
import type { Sample, Time } from '../records';
import { inField, Refusal } from '../refusals';
import { checkCollectionTime, instantOf, showTime } from '../times';
import { checkAction } from '../tube-actions';
import { checkChildrenFit, checkVolume } from '../volumes';
import { checkSomethingChanged, editedValue } from './edits';
import { change, manualEntry, number, text, uuid } from '../shapes';
import { showTimepoint } from '../schedule';
import { defineCommand } from './define';
import { judgeWindowsAgain, moveDraw, passToAliquots } from './deviations';

function parentOf(ledger: Ledger, sample: Sample): Sample | null {
  return sample.parentSampleId === null ? null : ledger.get('sample', sample.parentSampleId);
}

function checkVolumeInLineage(ledger: Ledger, sample: Sample, volumeMl: number): void {
  checkChildrenFit(volumeMl, ledger.world.samplesWith('parentSampleId', sample.id));
  const parent = parentOf(ledger, sample);
  if (!parent) return;
  const siblings = ledger.world.samplesWith('parentSampleId', parent.id);
  checkChildrenFit(parent.volumeMl, [
    ...siblings.filter(({ id }) => id !== sample.id),
    { volumeMl },
  ]);
}

function checkTimeInLineage(ledger: Ledger, sample: Sample, time: Time): void {
  const parent = parentOf(ledger, sample);
  if (parent && instantOf(time) < instantOf(parent.collectedAt)) {
    throw new Refusal('before_parent', { time: showTime(parent.collectedAt) }, 'collectedAt');
  }
  checkChildrenLater({ collectedAt: time }, ledger.world.samplesWith('parentSampleId', sample.id));
}

export const editSample = defineCommand({
  shape: v.object({
    sampleId: uuid,
    changes: v.strictObject({
      volumeMl: change(number),
      collectedAt: change(text),
      storageTempC: change(v.nullable(number)),
      comments: change(v.nullable(text)),
      expectedTubeId: change(v.nullable(text)),
    }),
    reason: text,
    manualEntry,
  }),
  channel: 'outbox',
  signing: null,
  fixes: {
    edit_stale: ['overCurrent'],
    time_in_future: ['time'],
    before_parent: ['time'],
    after_children: ['time'],
  },
  target: ({ sampleId }) => sampleId,
  reads(needs, { sampleId, changes }) {
    needs.lineage(sampleId);
    if (changes.collectedAt ?? changes.expectedTubeId) needs.subjectOf(sampleId);
  },
  rule(ledger, payload) {
    const reason = inField('reason', () => parseReason(payload.reason));
    const sample = ledger.get('sample', payload.sampleId);
    checkAction('edit', sample, ledger.context.actor, ledger.world.reference);

    const { changes } = payload;
    const volume = editedValue('volumeMl', sample.volumeMl, changes.volumeMl, checkVolume);
    const time = editedValue('collectedAt', sample.collectedAt, changes.collectedAt, (value) =>
      checkCollectionTime(value, ledger.now),
    );
    const celsius = editedValue(
      'storageTempC',
      sample.storageTempC,
      changes.storageTempC,
      checkTemperature,
    );
    const comments = editedValue('comments', sample.comments, changes.comments, (value) =>
      parseText(value ?? ''),
    );
    const rowId = editedValue(
      'expectedTubeId',
      sample.expectedTubeId,
      changes.expectedTubeId,
      (id) => id,
      showTimepoint(sample) || null,
    );
    checkSomethingChanged(volume, time, celsius, comments, rowId);
    const isDraw = sample.parentSampleId === null;
    if (rowId !== undefined && !isDraw) throw new Refusal('visit_of_draw', {}, 'expectedTubeId');

    const edit = { action: 'update', reason } as const;
    if (volume !== undefined) {
      checkVolumeInLineage(ledger, sample, volume);
      ledger.change('sample', sample.id, { ...edit, field: 'volumeMl', to: volume });
    }
    if (time !== undefined) {
      checkTimeInLineage(ledger, sample, time);
      const alsoSet = isDraw ? { drawnAt: time } : undefined;
      ledger.change('sample', sample.id, { ...edit, field: 'collectedAt', to: time, alsoSet });
    }
    if (celsius !== undefined) {
      ledger.change('sample', sample.id, { ...edit, field: 'storageTempC', to: celsius });
    }
    if (comments !== undefined) {
      ledger.change('sample', sample.id, { ...edit, field: 'comments', to: comments });
    }
    if (rowId !== undefined || (time !== undefined && isDraw && sample.expectedTubeId !== null)) {
      const subject = ledger.get('subject', sample.subjectId);
      if (rowId !== undefined) moveDraw(ledger, subject, sample, rowId, reason);
      judgeWindowsAgain(ledger, subject, [sample], { reason });
    }
    if (isDraw && (time !== undefined || rowId !== undefined))
      passToAliquots(ledger, sample, ledger.latest(sample), { reason });
  },
});

/** A time that came from a wrong clock, and that someone has found to be right after all. */
export const confirmTime = defineCommand({
  shape: v.object({ sampleId: uuid, reason: text }),
  channel: 'outbox',
  signing: null,
  fixes: {},
  target: ({ sampleId }) => sampleId,
  reads: (needs, { sampleId }) => needs.record('sample', sampleId),
  rule(ledger, payload) {
    const reason = inField('reason', () => parseReason(payload.reason));
    const { id, collectedAt } = ledger.get('sample', payload.sampleId);
    ledger.change('sample', id, {
      action: 'confirm',
      field: 'collectedAt',
      to: collectedAt,
      reason,
    });
  },
});
