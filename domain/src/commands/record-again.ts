// A good specimen on an Invalid record gets a new label and a new record, once. So do its aliquots.
import * as v from 'valibot';
import { flagsFor, raiseDoubt } from '../do-not-test';
import type { Ledger } from '../ledger';
import { checkChildrenLater, derivedFrom, inheritedFrom } from '../lineage';
import type { InvalidReason, Sample } from '../records';
import { inField, Refusal } from '../refusals';
import { asUnusedCode } from '../scans';
import type { InitialValues } from '../trail';
import { checkChildrenFit } from '../volumes';
import { manualEntry, text, uuid } from '../shapes';
import { defineCommand } from './define';

/** These are faults of the specimen, which no new record mends. */
const SPOILT: readonly (InvalidReason | null)[] = ['haemolysed', 'spilled'];

/** Whether an aliquot is still to follow a tube above it that was recorded again. */
export function awaitsNewLabel(aliquot: Sample): boolean {
  const isHere = aliquot.destinationSiteId === null && !aliquot.disposedAt;
  const isSound = !SPOILT.includes(aliquot.invalidReason);
  return isHere && isSound && aliquot.parentReplaced && !aliquot.replacedBySampleId;
}

function checkReplaceable({ context }: Ledger, old: Sample, byId: string): void {
  const code = old.tubeQr;
  if (old.destinationSiteId !== null) throw new Refusal('tube_shipped', { code });
  if (old.status !== 'Invalid') throw new Refusal('tube_not_invalid', { code });
  if (old.disposedAt && !context.afterTheFact) throw new Refusal('tube_disposed', { code });
  // A phone that corrects its own refused replacement may still show that one.
  if ((old.replacedBySampleId ?? byId) !== byId) throw new Refusal('already_replaced', { code });
}

/** What was prepared from a specimen under any of its labels, each under its latest record. */
function aliquotsOf({ world }: Ledger, latest: Sample): Sample[] {
  return world
    .chainFrom(latest, 'replacesSampleId')
    .flatMap(({ id }) => world.samplesWith('parentSampleId', id))
    .filter(({ replacedBySampleId }) => !replacedBySampleId);
}

function checkChildrenFollow(fresh: InitialValues<'sample'>, children: readonly Sample[]): void {
  checkChildrenFit(fresh.volumeMl, children);
  checkChildrenLater(fresh, children);
}

/** Creates the new record, and links the two. Both histories name a change of subject. */
export function createInPlaceOf(
  ledger: Ledger,
  old: Sample,
  id: string,
  fresh: InitialValues<'sample'>,
): void {
  checkReplaceable(ledger, old, id);
  const children = aliquotsOf(ledger, old);
  checkChildrenFollow(fresh, children);

  const isMoved = fresh.subjectId !== old.subjectId;
  const move = isMoved && `subject changed from ${old.subjectNumber} to ${fresh.subjectNumber}`;
  const noteOf = (link: string): string => [link, move, ledger.note].filter(Boolean).join('; ');
  const status = children.length > 0 ? 'Processed' : fresh.status;
  const note = noteOf(`replaces ${old.tubeQr}`);
  // A hold or a disposal is of the specimen, whatever its label.
  const holds = old.causes.filter(({ kind, sampleId }) => kind === 'hold' && sampleId === old.id);
  const flags = flagsFor([
    ...(fresh.causes ?? []),
    ...holds.map((hold) => ({ ...hold, sampleId: id })),
  ]);
  const carried = { ...flags, disposedAt: old.disposedAt, replacesSampleId: old.id };
  ledger.create('sample', id, { ...fresh, ...carried, status }, { note });

  const echo = {
    action: 'update',
    note: noteOf(`${old.tubeQr} replaced by ${fresh.tubeQr}`),
  } as const;
  ledger.change('sample', old.id, { ...echo, field: 'replacedBySampleId', to: id });
  const derived = derivedFrom(ledger.world, old);
  for (const tube of derived) {
    // One that has left can get no new label, so it stays usable unless its subject was wrong.
    const hasLeft = tube.destinationSiteId !== null || tube.siteId !== old.siteId;
    if (tube.parentReplaced || (hasLeft && tube.subjectId === fresh.subjectId)) continue;
    ledger.change('sample', tube.id, { ...echo, field: 'parentReplaced', to: true });
  }
  // Whatever the invalidation gave as its reason, these are now known to name the wrong subject.
  const misnamed = derived.filter(({ subjectId }) => subjectId !== fresh.subjectId);
  raiseDoubt(ledger, misnamed, old, old.invalidReason);
}

export const replaceAliquot = defineCommand({
  shape: v.object({ sampleId: uuid, replacesSampleId: uuid, tubeQr: text, manualEntry }),
  channel: 'outbox',
  signing: null,
  fixes: { code_taken: ['code'] },
  target: ({ sampleId }) => sampleId,
  reads: (needs, { sampleId, replacesSampleId, tubeQr }) =>
    needs.newId(sampleId).lineage(replacesSampleId).code(tubeQr),
  rule(ledger, payload) {
    const old = ledger.get('sample', payload.replacesSampleId);
    checkReplaceable(ledger, old, payload.sampleId);
    const oldParent = old.parentSampleId === null ? old : ledger.get('sample', old.parentSampleId);
    const parent = ledger.world.chainFrom(oldParent, 'replacedBySampleId').slice(1).pop();
    if (!parent) throw new Refusal('parent_not_replaced', { code: old.tubeQr });
    if (parent.status === 'Invalid') throw new Refusal('tube_invalid', { code: parent.tubeQr });
    const asNewLabel = asUnusedCode('sample', parent.studyId);
    const tubeQr = inField('tubeQr', () => asNewLabel(ledger, payload.tubeQr).code);
    checkChildrenFollow(parent, aliquotsOf(ledger, parent));

    const { siteId, sampleTypeId, collectedAt, volumeMl, storageTempC, comments } = old;
    createInPlaceOf(ledger, old, payload.sampleId, {
      ...inheritedFrom(parent),
      ...{ tubeQr, siteId, sampleTypeId, collectedAt, volumeMl, storageTempC, comments },
      status: 'Prepared',
    });
  },
});
