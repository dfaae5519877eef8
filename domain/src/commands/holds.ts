// The signatures that keep a tube from being tested, release it, or end it.
import * as v from 'valibot';
import { shipmentCodeOf } from '../codes';
import { isSameCause, lift, raise } from '../do-not-test';
import { parseReason } from '../fields';
import type { Cause, Sample } from '../records';
import { inField, Refusal } from '../refusals';
import { ids, manualEntry, text, uuid } from '../shapes';
import { presentSiteOf } from '../tube-actions';
import { defineCommand } from './define';

const SIGNED = { sampleId: uuid, reason: text, passwordReceipt: v.nullish(text), manualEntry };
const ON_ONE_TUBE = {
  channel: 'outbox',
  fixes: {},
  target: ({ sampleId }: { sampleId: string }): string => sampleId,
} as const;

const holdOn = ({ id }: Sample, siteId: string, reason: string | null = null): Cause => ({
  kind: 'hold',
  sampleId: id,
  siteId,
  reason,
});

/** Null when this site can sign that now. */
export function whyNotSign(
  what: 'hold' | 'lift_hold' | 'dispose',
  tube: Sample,
  siteId: string,
): Refusal | null {
  const code = tube.tubeQr;
  const isHeld = tube.causes.some((cause) => isSameCause(cause, holdOn(tube, siteId)));
  if (what === 'lift_hold') return isHeld ? null : new Refusal('not_held', { code });
  if (what === 'hold') {
    if (tube.status === 'Invalid') return new Refusal('tube_invalid', { code });
    return isHeld ? new Refusal('already_held', { code }) : null;
  }
  if (tube.disposedAt) return new Refusal('tube_disposed', { code });
  if (presentSiteOf(tube) !== siteId) return new Refusal('tube_elsewhere', { code });
  if (tube.status !== 'InShipment') return null;
  return new Refusal('tube_in_shipment', { code, shipment: shipmentCodeOf(tube.shipmentId ?? '') });
}

export const holdSample = defineCommand({
  ...ON_ONE_TUBE,
  /** `alsoIds` are further tubes under the same signature. */
  shape: v.object({ ...SIGNED, alsoIds: v.nullish(ids) }),
  signing: 'hold',
  reads(needs, { sampleId, alsoIds }) {
    for (const id of [sampleId, ...(alsoIds ?? [])]) needs.lineage(id);
  },
  rule(ledger, payload) {
    const reason = inField('reason', () => parseReason(payload.reason));
    const tubes = [payload.sampleId, ...(payload.alsoIds ?? [])].map((id) =>
      ledger.get('sample', id),
    );
    // A colleague may have invalidated it meanwhile, and its aliquots still need the hold.
    const isOpenTo = (tube: Sample): boolean => {
      const code = whyNotSign('hold', tube, ledger.siteId)?.code;
      return (
        !code ||
        (code === 'tube_invalid' &&
          ledger.context.afterTheFact &&
          ledger.world.descendantsOf(tube.id).length > 0)
      );
    };
    for (const tube of tubes.filter(isOpenTo)) {
      const cause = holdOn(tube, ledger.siteId, reason);
      raise(ledger, [tube], cause, { action: 'hold', signature: ledger.signature() });
      raise(ledger, ledger.world.descendantsOf(tube.id), cause);
    }
    if (ledger.changes.entries.length > 0) return;
    const [first] = tubes as [Sample];
    throw whyNotSign('hold', first, ledger.siteId);
  },
});

export const liftHold = defineCommand({
  ...ON_ONE_TUBE,
  shape: v.object(SIGNED),
  signing: 'lift_hold',
  reads: (needs, { sampleId }) => needs.lineage(sampleId),
  rule(ledger, payload) {
    const reason = inField('reason', () => parseReason(payload.reason));
    const tube = ledger.get('sample', payload.sampleId);
    const refusal = whyNotSign('lift_hold', tube, ledger.siteId);
    if (refusal) throw refusal;
    const cause = holdOn(tube, ledger.siteId);
    lift(ledger, [tube], cause, { action: 'lift_hold', reason, signature: ledger.signature() });
    lift(ledger, ledger.world.descendantsOf(tube.id), cause, { reason });
  },
});

export const disposeOfSample = defineCommand({
  ...ON_ONE_TUBE,
  shape: v.object(SIGNED),
  signing: 'dispose',
  reads: (needs, { sampleId }) => needs.record('sample', sampleId),
  rule(ledger, payload) {
    const reason = inField('reason', () => parseReason(payload.reason));
    const tube = ledger.get('sample', payload.sampleId);
    const refusal = whyNotSign('dispose', tube, ledger.siteId);
    if (refusal) throw refusal;
    const to = ledger.context.correctedTime;
    ledger.change('sample', tube.id, {
      action: 'dispose',
      field: 'disposedAt',
      to,
      reason,
      signature: ledger.signature(),
    });
  },
});
