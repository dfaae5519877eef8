import { shipmentCodeOf } from '../codes';
import type { Payload } from '../command-shapes';
import { parseCourierRef, parseText } from '../fields';
import type { Ledger } from '../ledger';
import type { Reference, Sample, Shipment, Site } from '../records';
import { inField, Refusal } from '../refusals';
import { asUnusedCode, whyNotReceive } from '../scans';
import { checkAction, unpackedStatus } from '../tube-actions';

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

export function createShipment(
  ledger: Ledger,
  { shipmentId, toSiteId }: Payload<'shipment.create'>,
): void {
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
}

export function addToShipment(ledger: Ledger, payload: Payload<'shipment.add'>): void {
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
}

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

export function removeFromShipment(ledger: Ledger, payload: Payload<'shipment.remove'>): void {
  const sample = ledger.get('sample', payload.sampleId);
  if (sample.leftInShipmentId === payload.shipmentId) {
    const out = { action: 'remove_from_shipment', field: 'leftInShipmentId', to: null } as const;
    return ledger.change('sample', sample.id, out);
  }
  const shipment = openShipment(ledger, payload.shipmentId);
  if (sample.shipmentId !== shipment.id)
    throw new Refusal('tube_not_in_shipment', { code: sample.tubeQr });
  unpack(ledger, sample, null);
}

export function cancelShipment(ledger: Ledger, payload: Payload<'shipment.cancel'>): void {
  const { id } = openShipment(ledger, payload.shipmentId);
  if (ledger.world.samplesWith('shipmentId', id).length > 0)
    throw new Refusal('shipment_not_empty');
  ledger.change('shipment', id, { action: 'cancel', field: 'status', to: 'Cancelled' });
}

export function sendShipment(ledger: Ledger, payload: Payload<'shipment.send'>): void {
  const shipment = openShipment(ledger, payload.shipmentId);
  const courierRef = inField('courierRef', () => parseCourierRef(payload.courierRef));
  const note = notesOf(ledger, payload.note).all;
  const tubes = confirmedTubes(ledger, shipment, payload.sampleIds);
  if (tubes.length === 0) throw new Refusal('shipment_empty');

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
}

export function receiveShipment(ledger: Ledger, payload: Payload<'shipment.receive'>): void {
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
}
