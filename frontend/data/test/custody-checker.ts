// Compares what the labs recorded with what reached them, and who was told.
import type { Sample, Shipment } from '@csc/domain';
import { expect } from 'vitest';
import { BIN, type Box, type Tube } from './physical';
import { Tally } from './tally';
import type { ServerRecords } from './truth-checker';
import { PRIVATE_REASON, type Day } from './user';

class CustodyChecker {
  readonly tally = new Tally();

  constructor(
    private readonly day: Day,
    private readonly records: ServerRecords,
  ) {}

  private entriesOf(id: string) {
    return this.records.auditEntries.filter(({ recordId }) => recordId === id);
  }

  /** A lab can only go by the label, which may exist twice. */
  private labelled(code: string) {
    return this.day.world.labels.filter((one) => one.code === code).map(({ on }) => on as Tube);
  }

  private checkTold({ id, problem }: Sample | Shipment) {
    const wasAcknowledged = this.entriesOf(id).some(({ action }) => action === 'acknowledge');
    expect(problem ?? wasAcknowledged, 'a problem that its sender never saw').toBeTruthy();
    if (wasAcknowledged) this.tally.add('problems acknowledged');
  }

  checkTube(record: Sample) {
    const { tubeQr, foundAtSiteId, receiptCondition, disposedAt } = record;
    const { world, excuses } = this.day;
    const tube = world.thingOf(record.id) as Tube;
    if (record.receivedAt) this.checkArrived(record, tube);
    if (foundAtSiteId) {
      const reached = this.labelled(tubeQr).flatMap((one) => one.reached);
      expect(reached, `found where it never was: ${tubeQr}`).toContain(foundAtSiteId);
      this.tally.add('extra tubes reported to their site');
    }
    if (receiptCondition && receiptCondition !== 'ok') this.checkTold(record);
    if (!disposedAt) return;
    if (!excuses.coversDisposal(record, this.records.samples))
      expect(tube.place, `disposed of, and still about: ${tubeQr}`).toBe(BIN);
    const successor = this.records.samples.find(({ id }) => id === record.replacedBySampleId);
    expect(successor?.disposedAt, `a disposal lost with a label: ${tubeQr}`).not.toBeNull();
    this.tally.add('tubes disposed of');
  }

  private checkArrived(record: Sample, tube: Tube) {
    const { id, tubeQr, destinationSiteId, receiptCondition } = record;
    const arrived = this.labelled(tubeQr).filter((one) => one.reached.includes(destinationSiteId));
    expect(arrived, `received, but it never arrived: ${tubeQr}`).not.toHaveLength(0);
    if (arrived.some((one) => one !== tube))
      return this.tally.add('tubes received, excused: twinTube');
    expect(receiptCondition, `received in another state: ${tubeQr}`).toBe(tube.damage ?? 'ok');
    const wasMissing = this.entriesOf(id).some(({ newValue }) => newValue === 'missing');
    this.tally.add(`tubes received ${wasMissing ? 'late' : tube.damage ? 'damaged' : 'sound'}`);
  }

  checkSent(box: Box, shipment: Shipment) {
    const wasCorrected = this.entriesOf(shipment.id).some(({ field }) => field === 'courierRef');
    expect(shipment.transport, 'a box that travelled otherwise').toBe(box.transport);
    expect(shipment.courierRef, 'a wrong courier reference').toBe(
      wasCorrected ? box.courierRef : box.typedRef,
    );
    if (wasCorrected) this.tally.add('courier references corrected');
  }

  /** Whatever was in the box is received or reported, and nothing else is. */
  checkReceived(box: Box, shipment: Shipment) {
    const { samples, auditEntries } = this.records;
    const receipt = this.entriesOf(shipment.id).find(({ action }) => action === 'receive');
    const entries = auditEntries.filter(({ operationId }) => operationId === receipt.operationId);
    const received = samples.filter(({ id }) =>
      entries.some(({ recordId, newValue }) => recordId === id && newValue === 'Received'),
    );
    const codes = [...received.map(({ tubeQr }) => tubeQr), ...shipment.unexpectedCodes];
    const named = codes.map((code) => this.labelled(code));
    for (const tube of box.arrivedWith)
      expect(named.flat(), `arrived, and not recorded: ${tube.name}`).toContain(tube);
    for (const tubes of named)
      expect(
        tubes.some((tube) => box.arrivedWith.includes(tube)),
        `received, but it never arrived: ${tubes[0].name}`,
      ).toBe(true);

    for (const row of samples.filter(({ shipmentId }) => shipmentId === shipment.id)) {
      if (row.receivedAt) continue;
      expect(row).toMatchObject({ status: 'Shipped', receiptCondition: 'missing' });
      this.tally.add('tubes still missing');
    }
    if (shipment.unexpectedCodes.length > 0) this.checkTold(shipment);
    for (const owner of samples.filter(({ tubeQr }) => shipment.unexpectedCodes.includes(tubeQr))) {
      const [creation] = this.entriesOf(owner.id);
      if (auditEntries.indexOf(creation) > auditEntries.indexOf(receipt))
        this.tally.add('extra tubes reported on their box alone, excused: lateRecord');
      else
        expect(owner.foundAtSiteId, `an extra tube’s site not told: ${owner.tubeQr}`).toBe(
          shipment.toSiteId,
        );
    }
  }
}

/** Throws at a difference that has no excuse. Otherwise counts what it compared. */
export function checkCustody(day: Day, records: ServerRecords) {
  const checker = new CustodyChecker(day, records);
  for (const sample of records.samples) checker.checkTube(sample);
  for (const shipment of records.shipments) {
    const box = day.world.boxes.find(({ shipmentId }) => shipmentId === shipment.id);
    if (shipment.sentAt) checker.checkSent(box, shipment);
    if (shipment.receivedAt) checker.checkReceived(box, shipment);
  }
  return checker.tally.counts;
}

/** A site has its own tubes and those sent to it, and a subject's reasons only if they are its own. */
export function checkPrivacy(siteId: string, feed: ServerRecords) {
  const isOurs = (tube: Sample) => [tube.siteId, tube.destinationSiteId].includes(siteId);
  const ids = feed.samples.filter(isOurs).map(({ id }) => id);
  const seen = [
    ...feed.samples.map(({ id }) => id),
    ...feed.auditEntries.filter(({ entity }) => entity === 'sample').map((one) => one.recordId),
  ];
  expect(ids, 'a site that sees another’s tube').toEqual(expect.arrayContaining(seen));
  if (!feed.subjects.some((subject) => subject.siteId === siteId))
    expect(JSON.stringify(feed), 'a lab that learns a reason').not.toContain(PRIVATE_REASON);
}
