import * as v from 'valibot';
import { shipmentCodeOf } from '../codes';
import { parseCourierRef, parseText } from '../fields';
import type { Ledger } from '../ledger';
import type { Needs } from '../needs';
import type { Reference, Sample, Shipment, Site } from '../records';
import { inField, Refusal } from '../refusals';
import { asUnusedCode, whyNotReceive } from '../scans';
import { checkAction, unpackedStatus } from '../tube-actions';
import { ids, manualEntry, text, uuid } from '../shapes';
import { defineCommand } from './define';

const PACKING = v.object({ shipmentId: uuid, sampleId: uuid, manualEntry });
/** `sampleIds` are the tubes that the user saw. */
const CONFIRMATION = {
  shipmentId: uuid,
  sampleIds: v.optional(ids),
  note: v.nullish(text),
  manualEntry,
};

const readsBoth = (needs: Needs, { shipmentId, sampleId }: v.InferOutput<typeof PACKING>): Needs =>
  needs.record('shipment', shipmentId).record('sample', sampleId);
const readsContents = (needs: Needs, { shipmentId }: { shipmentId: string }): Needs =>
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
function confirmedTubes(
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

function notesOf(
  ledger: Ledger,
  typed: string | null | undefined,
): { own: string | null; all: string | null } {
  const own = inField('note', () => parseText(typed ?? '')) || null;
  return { own, all: [ledger.note, own].filter(Boolean).join('; ') || null };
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
    const { actor, correctedTime } = ledger.context;
    checkAction('ship', sample, actor, ledger.world.reference);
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
  shape: v.object({ ...CONFIRMATION, courierRef: text }),
  channel: 'online',
  signing: null,
  fixes: null,
  target: ({ shipmentId }) => shipmentId,
  reads: readsContents,
  rule(ledger, payload) {
    const shipment = openShipment(ledger, payload.shipmentId);
    const courierRef = inField('courierRef', () => parseCourierRef(payload.courierRef));
    const note = notesOf(ledger, payload.note).all;
    const tubes = confirmedTubes(ledger, shipment, payload.sampleIds);
    if (tubes.length === 0) throw new Refusal('shipment_empty');
    const stale = tubes.find(({ parentReplaced }) => parentReplaced);
    if (stale) throw new Refusal('parent_replaced', { code: stale.tubeQr });

    const move = { action: 'send', field: 'status' } as const;
    const alsoSet = { courierRef, sentAt: ledger.context.correctedTime };
    ledger.change('shipment', shipment.id, { ...move, to: 'Sent', alsoSet, note });
    for (const { id } of tubes) {
      ledger.change('sample', id, {
        ...move,
        to: 'Shipped',
        alsoSet: { destinationSiteId: shipment.toSiteId },
      });
    }
  },
});

export const receiveShipment = defineCommand({
  shape: v.object(CONFIRMATION),
  channel: 'online',
  signing: null,
  fixes: null,
  target: ({ shipmentId }) => shipmentId,
  reads: readsContents,
  rule(ledger, payload) {
    // Its destination cannot see a shipment before it is sent, but is told why it cannot receive it.
    const found = ledger.world.find(payload.shipmentId);
    const isAddressedHere = found?.entity === 'shipment' && found.record.toSiteId === ledger.siteId;
    const shipment = isAddressedHere ? found.record : ledger.get('shipment', payload.shipmentId);
    const { actor, correctedTime } = ledger.context;
    const refusal = whyNotReceive(shipment, actor);
    if (refusal) throw refusal;
    const notes = notesOf(ledger, payload.note);
    const tubes = confirmedTubes(ledger, shipment, payload.sampleIds);

    const move = { action: 'receive', field: 'status', to: 'Received' } as const;
    const alsoSet = { receivedAt: correctedTime, receivedBy: actor.id, receiptNote: notes.own };
    ledger.change('shipment', shipment.id, { ...move, alsoSet, note: notes.all });
    for (const { id } of tubes) ledger.change('sample', id, move);
  },
});
