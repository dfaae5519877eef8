import * as v from 'valibot';
import { shipmentCodeOf } from '../codes';
import { parseCourierRef, parseReason, parseText } from '../fields';
import type { Ledger } from '../ledger';
import type { Needs } from '../needs';
import { TRANSPORTS, type Reference, type Sample, type Shipment, type Site } from '../records';
import { inField, Refusal } from '../refusals';
import { asUnusedCode } from '../scans';
import { checkAction, unpackedStatus, whyNotUse } from '../tube-actions';
import { change, ids, manualEntry, text, uuid } from '../shapes';
import { transportFor } from '../transport';
import { defineCommand } from './define';
import { checkSomethingChanged, editedValue } from './edits';

const PACKING = v.object({ shipmentId: uuid, sampleId: uuid, manualEntry });
/** `sampleIds` are the tubes that the user saw. */
export const CONFIRMATION = {
  shipmentId: uuid,
  sampleIds: v.optional(ids),
  note: v.nullish(text),
  manualEntry,
};

const readsBoth = (needs: Needs, { shipmentId, sampleId }: v.InferOutput<typeof PACKING>): Needs =>
  needs.record('shipment', shipmentId).record('sample', sampleId);
export const readsContents = (needs: Needs, { shipmentId }: { shipmentId: string }): Needs =>
  needs.record('shipment', shipmentId).tubesWith('shipmentId', shipmentId);

export function destinationsFor(siteId: string, { sites }: Reference): Site[] {
  return sites.filter(({ id, kind }) => id !== siteId && kind !== 'clinical');
}

function openShipment(ledger: Ledger, id: string): Shipment {
  const shipment = ledger.get('shipment', id);
  if (shipment.status !== 'Open')
    throw new Refusal('shipment_not_open', { status: shipment.status });
  return shipment;
}

/** The shipment's tubes, which must be those that the user saw. */
export function confirmedTubes(
  ledger: Ledger,
  shipment: Shipment,
  seenIds: string[] | undefined,
): Sample[] {
  const tubes = ledger.world.samplesWith('shipmentId', shipment.id);
  const seen = new Set(seenIds ?? tubes.map(({ id }) => id));
  if (seen.size !== tubes.length || tubes.some(({ id }) => !seen.has(id))) {
    throw new Refusal('shipment_changed');
  }
  return tubes;
}

export const createShipment = defineCommand({
  shape: v.object({ shipmentId: uuid, toSiteId: text }),
  channel: 'outbox',
  signing: null,
  fixes: {},
  target: ({ shipmentId }) => shipmentId,
  reads: (needs, { shipmentId }) => needs.newId(shipmentId).code(shipmentCodeOf(shipmentId)),
  rule(ledger, { shipmentId, toSiteId }) {
    if (!destinationsFor(ledger.siteId, ledger.world.reference).some(({ id }) => id === toSiteId)) {
      throw new Refusal('unknown_destination', {}, 'toSiteId');
    }
    const qrCode = asUnusedCode('shipment')(ledger, shipmentCodeOf(shipmentId)).code;
    ledger.create('shipment', shipmentId, {
      qrCode,
      fromSiteId: ledger.siteId,
      toSiteId,
      status: 'Open',
    });
  },
});

export const addToShipment = defineCommand({
  shape: PACKING,
  channel: 'outbox',
  signing: null,
  fixes: {},
  target: ({ sampleId }) => sampleId,
  reads: readsBoth,
  rule(ledger, payload) {
    const shipment = openShipment(ledger, payload.shipmentId);
    const sample = ledger.get('sample', payload.sampleId);
    const { actor, correctedTime, afterTheFact } = ledger.context;
    checkAction('ship', sample, actor, ledger.world.reference, afterTheFact);
    ledger.change('sample', sample.id, {
      action: 'add_to_shipment',
      field: 'status',
      to: 'InShipment',
      alsoSet: { shipmentId: shipment.id, scannedAt: correctedTime, scannedBy: actor.id },
    });
  },
});

export function unpack(
  ledger: Ledger,
  sample: Sample,
  reason: string | null,
  also: Partial<Sample> = {},
): void {
  ledger.change('sample', sample.id, {
    action: 'remove_from_shipment',
    field: 'status',
    to: unpackedStatus(sample),
    alsoSet: { shipmentId: null, scannedAt: null, scannedBy: null, ...also },
    reason,
  });
}

export const removeFromShipment = defineCommand({
  shape: PACKING,
  channel: 'outbox',
  signing: null,
  fixes: {},
  target: ({ sampleId }) => sampleId,
  reads: readsBoth,
  rule(ledger, payload) {
    const sample = ledger.get('sample', payload.sampleId);
    if (sample.leftInShipmentId === payload.shipmentId) {
      const out = { action: 'remove_from_shipment', field: 'leftInShipmentId', to: null } as const;
      return ledger.change('sample', sample.id, out);
    }
    const shipment = openShipment(ledger, payload.shipmentId);
    if (sample.shipmentId !== shipment.id)
      throw new Refusal('tube_not_in_shipment', { code: sample.tubeQr });
    unpack(ledger, sample, null);
  },
});

export const cancelShipment = defineCommand({
  shape: v.object({ shipmentId: uuid }),
  channel: 'outbox',
  signing: null,
  fixes: {},
  target: ({ shipmentId }) => shipmentId,
  reads: readsContents,
  rule(ledger, payload) {
    const { id } = openShipment(ledger, payload.shipmentId);
    if (ledger.world.samplesWith('shipmentId', id).length > 0)
      throw new Refusal('shipment_not_empty');
    ledger.change('shipment', id, { action: 'cancel', field: 'status', to: 'Cancelled' });
  },
});

export const sendShipment = defineCommand({
  shape: v.object({
    ...CONFIRMATION,
    courierRef: text,
    transport: v.nullish(v.picklist(TRANSPORTS)),
  }),
  channel: 'online',
  signing: null,
  fixes: null,
  target: ({ shipmentId }) => shipmentId,
  reads: readsContents,
  rule(ledger, payload) {
    const shipment = openShipment(ledger, payload.shipmentId);
    const courierRef = inField('courierRef', () => parseCourierRef(payload.courierRef));
    const ownNote = inField('note', () => parseText(payload.note ?? ''));
    const note = [ledger.note, ownNote].filter(Boolean).join('; ') || null;
    const tubes = confirmedTubes(ledger, shipment, payload.sampleIds);
    if (tubes.length === 0) throw new Refusal('shipment_empty');
    // A send is judged after the fact only when a restore has lost it, and the box has left.
    const warning = ledger.context.afterTheFact ? null : tubes.map(whyNotUse).find(Boolean);
    if (warning) throw warning;

    const move = { action: 'send', field: 'status' } as const;
    const transport = payload.transport ?? null;
    const alsoSet = { courierRef, transport, sentAt: ledger.context.correctedTime };
    ledger.change('shipment', shipment.id, { ...move, to: 'Sent', alsoSet, note });
    for (const { id, storageTempC, reportedAt } of tubes) {
      const isMisfit =
        transport && storageTempC !== null && transportFor(storageTempC) !== transport;
      ledger.change('sample', id, {
        ...move,
        note: isMisfit ? `stored at ${storageTempC} °C, and sent ${transport}` : undefined,
        to: 'Shipped',
        // Results are now awaited from the next lab.
        alsoSet: { destinationSiteId: shipment.toSiteId, ...(reportedAt && { reportedAt: null }) },
      });
    }
  },
});

export const editShipment = defineCommand({
  shape: v.object({
    shipmentId: uuid,
    changes: v.strictObject({ courierRef: change(text) }),
    reason: text,
  }),
  channel: 'outbox',
  signing: null,
  fixes: { edit_stale: ['overCurrent'] },
  target: ({ shipmentId }) => shipmentId,
  reads: (needs, { shipmentId }) => needs.record('shipment', shipmentId),
  rule(ledger, payload) {
    const reason = inField('reason', () => parseReason(payload.reason));
    const { id, fromSiteId, courierRef } = ledger.get('shipment', payload.shipmentId);
    if (fromSiteId !== ledger.siteId) throw new Refusal('sender_only');
    if (courierRef === null) throw new Refusal('shipment_unsent');
    const to = editedValue('courierRef', courierRef, payload.changes.courierRef, parseCourierRef);
    checkSomethingChanged(to);
    ledger.change('shipment', id, {
      action: 'update',
      field: 'courierRef',
      to: to ?? courierRef,
      reason,
    });
  },
});
