// What a lab found in a box, tube by tube, and the sender's word that it knows.
import * as v from 'valibot';
import { codeKey, tidyCode } from '../codes';
import { parseText } from '../fields';
import { MANUAL_ENTRY, type Ledger } from '../ledger';
import { CONDITION, DAMAGES, PROBLEM } from '../records';
import type { Actor, Condition, Sample, Shipment, Time } from '../records';
import { attempt, inField, Refusal } from '../refusals';
import { whyNotReceive } from '../scans';
import { ids, manualEntry, MOST_TUBES_IN_LIST, text, uuid } from '../shapes';
import {
  checkCollectionTime,
  CLOCK_TOLERANCE_MINUTES,
  instantOf,
  MINUTE_MS,
  showTime,
} from '../times';
import { defineCommand } from './define';
import { CONFIRMATION, confirmedTubes, readsContents } from './shipments';

export const RECEIPT_DETAILS = {
  arrivedAt: v.nullish(text),
  /** A tube that is in neither this nor `scannedIds` is sound, unless any was scanned. */
  exceptions: v.nullish(
    v.pipe(
      v.array(v.object({ sampleId: uuid, condition: CONDITION, note: v.nullish(text) })),
      v.maxLength(MOST_TUBES_IN_LIST),
    ),
  ),
  scannedIds: v.nullish(ids),
  unexpectedCodes: v.nullish(v.pipe(v.array(text), v.maxLength(MOST_TUBES_IN_LIST))),
};

interface Finding {
  readonly condition: Condition;
  readonly note?: string | null;
}

const ownText = (typed: string | null | undefined): string | null =>
  inField('note', () => parseText(typed ?? '')) || null;

function record(
  ledger: Ledger,
  tube: Sample,
  { condition, note }: Finding,
  arrivedAt: Time,
  how: string | null,
): void {
  const receiptNote = ownText(note);
  const found = { receiptNote, problem: condition === 'ok' ? null : condition };
  const step = {
    action: 'receive',
    note: [how, receiptNote].filter(Boolean).join('; ') || null,
  } as const;
  if (condition === 'missing')
    return ledger.change('sample', tube.id, {
      ...step,
      field: 'receiptCondition',
      to: condition,
      alsoSet: found,
    });
  const receivedBy = ledger.context.actor.id;
  const alsoSet = { receiptCondition: condition, receivedAt: arrivedAt, receivedBy, ...found };
  ledger.change('sample', tube.id, { ...step, field: 'status', to: 'Received', alsoSet });
}

/** Null when it was missing from a box for this user's lab. */
export function whyNotReceiveLate(tube: Sample, { role, siteId }: Actor): Refusal | null {
  if (role !== 'lab_tech' || siteId !== tube.destinationSiteId)
    return new Refusal('destination_only');
  return tube.receiptCondition === 'missing'
    ? null
    : new Refusal('tube_not_missing', { code: tube.tubeQr });
}

/** A time just before the sending is put down to the clocks, and becomes that of the sending. */
export function checkArrival({ sentAt }: Shipment, time: Time): Time {
  const earlyMs = instantOf(sentAt ?? time) - instantOf(time);
  if (earlyMs > CLOCK_TOLERANCE_MINUTES * MINUTE_MS)
    throw new Refusal('before_sending', { time: showTime(sentAt ?? time) }, 'arrivedAt');
  return earlyMs > 0 ? (sentAt ?? time) : time;
}

function arrivalOf(ledger: Ledger, shipment: Shipment, given: Time | null | undefined): Time {
  if (!given) return ledger.context.correctedTime;
  return checkArrival(
    shipment,
    inField('arrivedAt', () => checkCollectionTime(given, ledger.now)),
  );
}

/** Gives those that are no missing tube. The lab is told nothing of whose they are. */
function recordUnlisted(
  ledger: Ledger,
  shipment: Shipment,
  raws: readonly string[],
  arrivedAt: Time,
): string[] {
  const codes = new Map(
    raws
      .map((raw) => inField('unexpectedCodes', () => tidyCode(raw)))
      .map((code) => [codeKey(code), code]),
  );
  return [...codes.values()].filter((code) => {
    const owner = ledger.world.ownerOf(code);
    if (owner?.entity !== 'sample') return true;
    const tube = owner.record;
    if (tube.shipmentId === shipment.id) throw new Refusal('tube_contradicted', { code });
    const how = `found in ${shipment.qrCode}`;
    if (!whyNotReceiveLate(tube, ledger.context.actor))
      return void record(ledger, tube, { condition: 'ok' }, arrivedAt, how);
    const alsoSet = { problem: 'stray' } as const;
    ledger.change('sample', tube.id, {
      action: 'update',
      field: 'foundAtSiteId',
      to: ledger.siteId,
      alsoSet,
      note: how,
    });
    return true;
  });
}

export const receiveShipment = defineCommand({
  shape: v.object({ ...CONFIRMATION, ...RECEIPT_DETAILS }),
  channel: 'online',
  signing: null,
  fixes: null,
  target: ({ shipmentId }) => shipmentId,
  reads(needs, payload) {
    readsContents(needs, payload);
    for (const code of payload.unexpectedCodes ?? []) needs.code(code);
  },
  rule(ledger, payload) {
    // Its destination cannot see a shipment before it is sent, but is told why it cannot receive it.
    const found = ledger.world.find(payload.shipmentId);
    const isAddressedHere = found?.entity === 'shipment' && found.record.toSiteId === ledger.siteId;
    const shipment = isAddressedHere ? found.record : ledger.get('shipment', payload.shipmentId);
    const refusal = whyNotReceive(shipment, ledger.context.actor);
    if (refusal) throw refusal;
    const tubes = new Map(
      confirmedTubes(ledger, shipment, payload.sampleIds).map((tube) => [tube.id, tube]),
    );
    const receivedAt = arrivalOf(ledger, shipment, payload.arrivedAt);

    const scanned = new Set(payload.scannedIds);
    const findings = new Map<string, Finding>();
    for (const { sampleId, ...finding } of payload.exceptions ?? []) {
      if (findings.has(sampleId) || (scanned.has(sampleId) && finding.condition === 'missing'))
        throw new Refusal('tube_contradicted', { code: tubes.get(sampleId)?.tubeQr ?? sampleId });
      findings.set(sampleId, finding);
    }
    const stranger = [...scanned, ...findings.keys()].find((id) => !tubes.has(id));
    if (stranger) throw new Refusal('tube_not_in_shipment', { code: stranger });

    const typed = new Set(
      (payload.manualEntry ?? []).map((raw) => attempt(() => codeKey(tidyCode(raw)))),
    );
    for (const tube of tubes.values()) {
      const [finding, wasTyped] = [findings.get(tube.id), typed.delete(codeKey(tube.tubeQr))];
      if (scanned.size > 0 && !scanned.has(tube.id) && !finding)
        throw new Refusal('tube_unchecked', { code: tube.tubeQr });
      const how = !scanned.has(tube.id) ? 'not scanned' : wasTyped ? MANUAL_ENTRY : 'scanned';
      record(
        ledger,
        tube,
        finding ?? { condition: 'ok' },
        receivedAt,
        finding?.condition === 'missing' ? null : how,
      );
    }

    const unexpectedCodes = recordUnlisted(
      ledger,
      shipment,
      payload.unexpectedCodes ?? [],
      receivedAt,
    );
    const receiptNote = ownText(payload.note);
    ledger.change('shipment', shipment.id, {
      action: 'receive',
      field: 'status',
      to: 'Received',
      alsoSet: {
        receivedAt,
        receivedBy: ledger.context.actor.id,
        receiptNote,
        unexpectedCodes,
        problem: unexpectedCodes.length > 0 ? 'unexpected' : null,
      },
      note: [typed.size > 0 && MANUAL_ENTRY, receiptNote].filter(Boolean).join('; ') || null,
    });
  },
});

export const receiveLate = defineCommand({
  shape: v.object({
    sampleId: uuid,
    condition: v.nullish(v.picklist(['ok', ...DAMAGES])),
    note: v.nullish(text),
    manualEntry,
  }),
  channel: 'outbox',
  signing: null,
  fixes: {},
  target: ({ sampleId }) => sampleId,
  reads: (needs, { sampleId }) => needs.record('sample', sampleId),
  rule(ledger, { sampleId, condition, note }) {
    const tube = ledger.get('sample', sampleId);
    const refusal = whyNotReceiveLate(tube, ledger.context.actor);
    if (refusal) throw refusal;
    record(
      ledger,
      tube,
      { condition: condition ?? 'ok', note },
      ledger.context.correctedTime,
      ledger.note,
    );
  },
});

/** `problem` is the one that the user saw. */
export const acknowledgeProblem = defineCommand({
  shape: v.object({ recordId: uuid, problem: PROBLEM }),
  channel: 'outbox',
  signing: null,
  fixes: {},
  target: ({ recordId }) => recordId,
  reads: (needs, { recordId }) => needs.record('sample', recordId).record('shipment', recordId),
  rule(ledger, { recordId, problem }) {
    const entity = ledger.world.find(recordId)?.entity === 'shipment' ? 'shipment' : 'sample';
    const reported = ledger.get(entity, recordId);
    if (('fromSiteId' in reported ? reported.fromSiteId : reported.siteId) !== ledger.siteId)
      throw new Refusal('sender_only');
    if ((reported.problem ?? problem) !== problem) throw new Refusal('problem_changed');
    ledger.change(entity, recordId, { action: 'acknowledge', field: 'problem', to: null });
  },
});
