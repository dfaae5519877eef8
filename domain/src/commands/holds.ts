// The signatures that keep a tube from being tested, release it, or end it.
import * as v from 'valibot';
import { shipmentCodeOf } from '../codes';
import { isSameCause, lift, raise } from '../do-not-test';
import { parseReason } from '../fields';
import type { Ledger } from '../ledger';
import { derivedFrom, recordsOfSpecimen } from '../lineage';
import type { Needs } from '../needs';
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
  reads: (needs: Needs, { sampleId }: { sampleId: string }): Needs => needs.lineage(sampleId),
} as const;

const holdOn = ({ id }: Sample, siteId: string, reason: string | null = null): Cause => ({
  kind: 'hold',
  sampleId: id,
  siteId,
  reason,
});

const ownHoldOn = (tube: Sample, siteId: string): Cause | undefined =>
  tube.causes.find((cause) => isSameCause(cause, holdOn(tube, siteId)));

function whyNotDispose(tube: Sample, siteId: string, hasHappened: boolean): Refusal | null {
  const code = tube.tubeQr;
  if (tube.disposedAt) return new Refusal('tube_disposed', { code });
  // One that is listed in a box may never have left, and a missing one may turn up at its sender.
  const mayBeAtSender = tube.receiptCondition === 'missing' || hasHappened;
  if ((presentSiteOf(tube) ?? (mayBeAtSender && tube.siteId)) !== siteId)
    return new Refusal('tube_elsewhere', { code });
  if (hasHappened) return null;
  if (tube.replacedBySampleId) return new Refusal('already_replaced', { code });
  if (tube.status !== 'InShipment') return null;
  return new Refusal('tube_in_shipment', { code, shipment: shipmentCodeOf(tube.shipmentId ?? '') });
}

/** Null when this site can sign that now. What was signed offline stands, whatever colleagues did. */
export function whyNotSign(
  what: 'hold' | 'lift_hold' | 'dispose',
  tube: Sample,
  siteId: string,
  hasHappened = false,
): Refusal | null {
  if (what === 'dispose') return whyNotDispose(tube, siteId, hasHappened);
  const code = tube.tubeQr;
  const isHeld = ownHoldOn(tube, siteId) !== undefined;
  if (what === 'lift_hold') return isHeld ? null : new Refusal('not_held', { code });
  if (tube.status === 'Invalid' && !hasHappened) return new Refusal('tube_invalid', { code });
  return isHeld ? new Refusal('already_held', { code }) : null;
}

/** A colleague may have recorded the tube again meanwhile. */
function withLaterRecords({ world }: Ledger, tube: Sample): Sample[] {
  return world.chainFrom(tube, 'replacedBySampleId');
}

function hold(ledger: Ledger, tube: Sample, reason: string): Refusal | null {
  const { siteId, world, context } = ledger;
  const records = withLaterRecords(ledger, tube);
  const refusal = records
    .map((record) => whyNotSign('hold', record, siteId, context.afterTheFact))
    .find(Boolean);
  if (refusal) return refusal;
  const signed = { action: 'hold', signature: ledger.signature() } as const;
  for (const record of records) raise(ledger, [record], holdOn(record, siteId, reason), signed);
  raise(ledger, derivedFrom(world, tube), holdOn(records.at(-1) ?? tube, siteId, reason));
  return null;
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
    const refusals = [payload.sampleId, ...(payload.alsoIds ?? [])].map((id) =>
      hold(ledger, ledger.get('sample', id), reason),
    );
    if (refusals.every(Boolean)) throw refusals[0];
  },
});

export const liftHold = defineCommand({
  ...ON_ONE_TUBE,
  /** `heldFor` is the reason of the hold that the signer saw, so that no later one is lifted. */
  shape: v.object({ ...SIGNED, heldFor: v.nullish(text) }),
  signing: 'lift_hold',
  rule(ledger, payload) {
    const { siteId, world } = ledger;
    const reason = inField('reason', () => parseReason(payload.reason));
    const tube = ledger.get('sample', payload.sampleId);
    const refusal = whyNotSign('lift_hold', tube, siteId);
    if (refusal) throw refusal;
    if (payload.heldFor && payload.heldFor !== ownHoldOn(tube, siteId)?.reason)
      throw new Refusal('problem_changed');
    const records = recordsOfSpecimen(world, tube);
    const holds = records.map((record) => holdOn(record, siteId));
    lift(ledger, records, holds, { action: 'lift_hold', reason, signature: ledger.signature() });
    lift(ledger, derivedFrom(world, tube), holds, { reason });
  },
});

export const disposeOfSample = defineCommand({
  ...ON_ONE_TUBE,
  shape: v.object(SIGNED),
  signing: 'dispose',
  rule(ledger, payload) {
    const reason = inField('reason', () => parseReason(payload.reason));
    const tube = ledger.get('sample', payload.sampleId);
    const { afterTheFact, correctedTime: to } = ledger.context;
    const refusal = whyNotSign('dispose', tube, ledger.siteId, afterTheFact);
    if (refusal) throw refusal;
    const step = { action: 'dispose', field: 'disposedAt', to, reason } as const;
    for (const { id, disposedAt } of withLaterRecords(ledger, tube))
      if (!disposedAt) ledger.change('sample', id, { ...step, signature: ledger.signature() });
  },
});
