// The two ways that a tube comes to be: drawn from a subject, or prepared from another tube.
import * as v from 'valibot';
import { codeKey, parseCode } from '../codes';
import { flagsFor, revocationBy } from '../do-not-test';
import { completed } from '../entities';
import { checkTemperature, parseText } from '../fields';
import type { Ledger } from '../ledger';
import { inheritedFrom } from '../lineage';
import type { Sample, SampleType, Time } from '../records';
import { attempt, inField, Refusal } from '../refusals';
import { asUnusedCode, checkActive } from '../scans';
import {
  checkCollectionTime,
  CLOCK_TOLERANCE_MINUTES,
  instantOf,
  MINUTE_MS,
  showTime,
} from '../times';
import { checkAction } from '../tube-actions';
import { checkChildrenFit, checkVolume } from '../volumes';
import { createInPlaceOf } from './record-again';
import { manualEntry, MOST_CHILDREN, number, text, uuid } from '../shapes';
import { defineCommand } from './define';
import { dropMissedMark, passToAliquots, placeDraw, rowFor } from './deviations';

type Contents = Pick<Sample, 'tubeQr' | 'volumeMl' | 'storageTempC'>;

const NEW_TUBE = v.object({
  sampleId: uuid,
  tubeQr: text,
  volumeMl: number,
  storageTempC: v.nullish(number),
});

function checkType(
  ledger: Ledger,
  id: string,
  category: SampleType['category'],
  isFromBefore: boolean,
): void {
  const type = ledger.world.reference.sampleTypes.find((one) => one.id === id);
  if (type?.category !== category) throw new Refusal('unknown_type', { category }, 'sampleTypeId');
  if (type.retired && !isFromBefore)
    throw new Refusal('type_retired', { name: type.name }, 'sampleTypeId');
}

function checkContents(
  ledger: Ledger,
  studyId: string,
  tube: v.InferOutput<typeof NEW_TUBE>,
): Contents {
  return {
    volumeMl: inField('volumeMl', () => checkVolume(tube.volumeMl)),
    storageTempC: inField('storageTempC', () => checkTemperature(tube.storageTempC ?? null)),
    tubeQr: inField('tubeQr', () => asUnusedCode('sample', studyId)(ledger, tube.tubeQr).code),
  };
}

function timeOfPreparation(ledger: Ledger, parent: Sample, given: Time | null | undefined): Time {
  const time = given
    ? inField('preparedAt', () => checkCollectionTime(given, ledger.now))
    : ledger.context.correctedTime;
  const earlyMs = instantOf(parent.collectedAt) - instantOf(time);
  if (given && earlyMs > CLOCK_TOLERANCE_MINUTES * MINUTE_MS)
    throw new Refusal('before_parent', { time: showTime(parent.collectedAt) }, 'preparedAt');
  // A parent may be dated a few minutes ahead, and no child precedes it.
  return earlyMs > 0 ? parent.collectedAt : time;
}

export const collectSample = defineCommand({
  shape: v.object({
    ...NEW_TUBE.entries,
    subjectId: uuid,
    sampleTypeId: text,
    collectedAt: text,
    comments: v.nullish(text),
    replacesSampleId: v.nullish(uuid),
    /** Left out, a tube that is recorded again keeps its row. */
    expectedTubeId: v.nullish(text),
    deviationReason: v.nullish(text),
    manualEntry,
  }),
  channel: 'outbox',
  signing: null,
  fixes: { code_taken: ['code'], time_in_future: ['time'], unknown_record: ['subject'] },
  target: ({ sampleId }) => sampleId,
  reads(needs, { sampleId, subjectId, tubeQr, replacesSampleId, expectedTubeId }) {
    needs.newId(sampleId).record('subject', subjectId).code(tubeQr);
    if (replacesSampleId) needs.lineage(replacesSampleId);
    if (expectedTubeId ?? replacesSampleId) needs.tubesWith('subjectId', subjectId);
  },
  rule(ledger, payload) {
    const { sampleTypeId } = payload;
    checkType(
      ledger,
      sampleTypeId,
      'collection',
      ledger.context.afterTheFact || Boolean(payload.replacesSampleId),
    );
    const collectedAt = inField('collectedAt', () =>
      checkCollectionTime(payload.collectedAt, ledger.now),
    );
    const comments = inField('comments', () => parseText(payload.comments ?? ''));
    const subject = ledger.get('subject', payload.subjectId);
    const { tubeQr, volumeMl, storageTempC } = checkContents(ledger, subject.studyId, payload);

    const savedBeforeWithdrawal =
      ledger.context.afterTheFact &&
      subject.withdrawnAt !== null &&
      ledger.now < instantOf(subject.withdrawnAt);
    if (!savedBeforeWithdrawal) inField('subjectId', () => checkActive(subject));

    const old = payload.replacesSampleId ? ledger.get('sample', payload.replacesSampleId) : null;
    if (old && (old.parentSampleId !== null || old.siteId !== ledger.siteId))
      throw new Refusal('not_replaceable');
    const alike =
      old?.studyId === subject.studyId && old.sampleTypeId === sampleTypeId ? old : null;
    const { expectedTubeId = alike?.expectedTubeId } = payload;
    const row = expectedTubeId ? rowFor(ledger, subject, expectedTubeId, sampleTypeId) : null;
    const isAsBefore = alike?.subjectId === subject.id && alike.expectedTubeId === expectedTubeId;
    const reason = payload.deviationReason ?? (isAsBefore ? alike.deviationReason : null);

    const draw = {
      tubeQr,
      subjectId: subject.id,
      studyId: subject.studyId,
      subjectNumber: subject.subjectNumber,
      siteId: ledger.siteId,
      parentSampleId: null,
      sampleTypeId,
      collectedAt,
      drawnAt: collectedAt,
      volumeMl,
      storageTempC,
      comments,
      status: 'Collected',
      ...(row && placeDraw(ledger, subject, row, collectedAt, reason)),
      ...(subject.status === 'Withdrawn' && {
        subjectWithdrawn: true,
        ...flagsFor(subject.useRevokedAt ? [revocationBy(subject)] : []),
      }),
    } as const;
    if (old) createInPlaceOf(ledger, old, payload.sampleId, draw);
    else ledger.create('sample', payload.sampleId, draw);
    if (old)
      passToAliquots(ledger, old, completed('sample', draw), {
        note: `${old.tubeQr} replaced by ${tubeQr}`,
      });
    if (row) dropMissedMark(ledger, subject, row, payload.sampleId);
  },
});

export const prepareSample = defineCommand({
  shape: v.object({
    parentSampleId: uuid,
    sampleTypeId: text,
    children: v.pipe(v.array(NEW_TUBE), v.maxLength(MOST_CHILDREN)),
    preparedAt: v.nullish(text),
    comments: v.nullish(text),
    manualEntry,
  }),
  channel: 'outbox',
  signing: null,
  fixes: { code_taken: ['code'], time_in_future: ['time'], before_parent: ['time'] },
  target: ({ parentSampleId }) => parentSampleId,
  reads(needs, { parentSampleId, children }) {
    // A later command of the batch may look at a child's lineage.
    needs.lineage(parentSampleId);
    for (const { sampleId, tubeQr } of children) needs.newId(sampleId).code(tubeQr);
  },
  rule(ledger, payload) {
    const { sampleTypeId, children } = payload;
    const { actor, afterTheFact } = ledger.context;
    checkType(ledger, sampleTypeId, 'preparation', afterTheFact);
    if (children.length === 0) throw new Refusal('no_children');
    const parent = ledger.get('sample', payload.parentSampleId);
    checkAction('prepare', parent, actor, ledger.world.reference, afterTheFact);
    const comments = inField('comments', () => parseText(payload.comments ?? ''));

    const typedKeys = (payload.manualEntry ?? []).map((raw) =>
      attempt(() => codeKey(parseCode(raw))),
    );
    const noteFor = (...codes: string[]): string | null =>
      codes.some((code) => typedKeys.includes(codeKey(code))) ? ledger.note : null;
    const collectedAt = timeOfPreparation(ledger, parent, payload.preparedAt);

    const usedKeys = new Set<string>();
    for (const child of children) {
      const contents = checkContents(ledger, parent.studyId, child);
      const code = contents.tubeQr;
      if (usedKeys.has(codeKey(code))) throw new Refusal('code_repeated', { code }, 'tubeQr');
      usedKeys.add(codeKey(code));
      const initial = {
        ...contents,
        ...inheritedFrom(parent),
        siteId: ledger.siteId,
        sampleTypeId,
        collectedAt,
        comments,
        status: 'Prepared',
      } as const;
      ledger.create('sample', child.sampleId, initial, { note: noteFor(code, parent.tubeQr) });
    }
    checkChildrenFit(parent.volumeMl, children);
    const note = noteFor(parent.tubeQr);
    ledger.change('sample', parent.id, {
      action: 'update',
      field: 'status',
      to: 'Processed',
      note,
    });
  },
});
