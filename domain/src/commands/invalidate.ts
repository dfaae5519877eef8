import * as v from 'valibot';
import { castsDoubt, raise, raiseDoubt } from '../do-not-test';
import { parseReason, parseText } from '../fields';
import type { Ledger } from '../ledger';
import { derivedFrom } from '../lineage';
import { INVALID_REASONS, type Sample } from '../records';
import { inField, Refusal } from '../refusals';
import { whyNot } from '../tube-actions';
import { unpack } from './shipments';
import { ids, manualEntry, text, uuid } from '../shapes';
import { defineCommand } from './define';

/** The tube cannot become Invalid any more, but no lab may test it or its children unknowingly. */
function warnLab(ledger: Ledger, shipped: Sample[], reason: string): void {
  for (const source of shipped) {
    const tubes = [source, ...ledger.world.descendantsOf(source.id)].filter(
      (tube) => ledger.latest(tube).lateInvalidation === null && tube.status !== 'Invalid',
    );
    const alsoSet = { signature: ledger.signature() };
    for (const { id } of tubes)
      ledger.change('sample', id, {
        action: 'update',
        field: 'lateInvalidation',
        to: reason,
        alsoSet,
        reason,
      });
    raise(ledger, tubes, { kind: 'late', sampleId: source.id, siteId: ledger.siteId, reason });
  }
}

/** The refusal for a shipped tube is returned rather than thrown, so that its warning is kept. */
export const invalidateSample = defineCommand({
  shape: v.object({
    sampleId: uuid,
    invalidReason: v.picklist(INVALID_REASONS),
    text: v.nullish(text),
    descendantIds: v.nullish(ids),
    passwordReceipt: v.nullish(text),
    manualEntry,
  }),
  channel: 'outbox',
  signing: 'invalidate',
  fixes: {},
  target: ({ sampleId }) => sampleId,
  reads(needs, { sampleId, descendantIds }) {
    needs.lineage(sampleId);
    for (const id of descendantIds ?? []) needs.record('sample', id);
  },
  rule(ledger, payload) {
    const { invalidReason } = payload;
    const descendantIds = payload.descendantIds ?? [];
    const parse = invalidReason === 'other' ? parseReason : parseText;
    const invalidText = inField('text', () => parse(payload.text ?? '')) || null;
    const reason = invalidText ? `${invalidReason}: ${invalidText}` : invalidReason;

    const sample = ledger.get('sample', payload.sampleId);
    const descendants = ledger.world.descendantsOf(sample.id);
    const chosen = descendants.filter(
      ({ id, siteId }) => descendantIds.includes(id) && siteId === ledger.siteId,
    );
    const refusal = whyNot('invalidate', sample, ledger.context.actor, ledger.world.reference);
    if (refusal?.code === 'tube_shipped' && sample.siteId === ledger.siteId) {
      warnLab(ledger, [sample], reason);
      return refusal;
    }
    // Aliquots that were left out at first can follow their parent later, under one signature.
    const takesOthers = chosen.some(({ status }) => status !== 'Invalid');
    if (refusal && !(refusal.code === 'tube_invalid' && takesOthers)) throw refusal;
    if (
      descendantIds.some((id) => ledger.world.find(id) && !chosen.some((tube) => tube.id === id))
    ) {
      throw new Refusal('not_descendant', { code: sample.tubeQr });
    }

    const alsoSet = { invalidReason, invalidText, signature: ledger.signature() };
    const shipped = chosen.filter(({ destinationSiteId }) => destinationSiteId !== null);
    warnLab(ledger, shipped, reason);
    for (const tube of [sample, ...chosen]) {
      if (tube.status === 'Invalid' || shipped.includes(tube)) continue;
      if (tube.shipmentId !== null)
        unpack(ledger, tube, reason, { leftInShipmentId: tube.shipmentId });
      ledger.change('sample', tube.id, {
        action: 'invalidate',
        field: 'status',
        to: 'Invalid',
        alsoSet,
        reason,
      });
    }
    for (const tube of descendants.filter(({ parentInvalid }) => !parentInvalid)) {
      ledger.change('sample', tube.id, {
        action: 'update',
        field: 'parentInvalid',
        to: true,
        reason,
      });
    }
    for (const tube of castsDoubt(invalidReason) ? [sample, ...chosen] : []) {
      if (tube.status !== 'Invalid' && !shipped.includes(tube))
        raiseDoubt(ledger, derivedFrom(ledger.world, tube), tube, reason);
    }
  },
});
