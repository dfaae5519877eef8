// Compares the server's records with the people, tubes and boxes that they are about.
import {
  codeKey,
  codeKeysOf,
  type AuditEntry,
  type Sample,
  type Shipment,
  type Subject,
} from '@csc/domain';
import { expect } from 'vitest';
import type { Excuse } from './excuses';
import { CENTRAL_LAB, type Box, type Tube } from './physical';
import { Tally } from './tally';
import type { Day } from './user';

export interface ServerRecords {
  subjects: Subject[];
  samples: Sample[];
  shipments: Shipment[];
  auditEntries: AuditEntry[];
}

class TruthChecker {
  readonly tally = new Tally();

  constructor(
    private readonly day: Day,
    private readonly records: ServerRecords,
  ) {}

  private nameOf(recordId: string | null) {
    return this.day.world.thingOf(recordId)?.name;
  }

  checkSubject({ id, qrCode }: Subject) {
    const cards = this.day.world.labels.filter(({ recordId }) => recordId === id);
    expect(
      cards.map(({ code }) => code),
      'a subject with a card that they were never given',
    ).toContain(qrCode);
  }

  checkLiveTube(record: Sample) {
    const { world, excuses } = this.day;
    const { samples } = this.records;
    const tube = world.thingOf(record.id) as Tube;
    const labels = world.labelsOn(tube).map(({ code }) => code);
    expect(labels, 'a record whose label is not on its tube').toContain(record.tubeQr);
    const parent = samples.find(({ id }) => id === record.parentSampleId);
    if (parent?.status === 'Invalid' || parent?.parentInvalid)
      expect(record.parentInvalid, 'an aliquot of an Invalid tube, with no warning').toBe(true);

    const granted = excuses.ofRecord(record.id, samples);
    const isMisnamed = this.nameOf(record.subjectId) !== tube.person.name;
    if (granted.length === 0)
      expect(this.nameOf(record.subjectId), `a tube on the wrong person: ${record.tubeQr}`).toBe(
        tube.person.name,
      );
    else if (isMisnamed) this.tally.add(`live tubes on the wrong person, excused: ${granted[0]}`);
    this.tally.add('live tubes');
    if (!granted.includes('twinTube')) this.checkLineage(record, tube);
  }

  private liveRecordsOf(tube: Tube | null) {
    const { world, excuses } = this.day;
    const { samples } = this.records;
    return samples
      .filter(({ id, status }) => status !== 'Invalid' && world.thingOf(id) === tube)
      .filter(({ id }) => !excuses.ofRecord(id, samples).includes('twinTube'));
  }

  private checkLineage(record: Sample, tube: Tube) {
    const { tubeQr, parentSampleId, replacesSampleId, parentReplaced } = record;
    expect(this.liveRecordsOf(tube), `a specimen with two live records: ${tubeQr}`).toHaveLength(1);
    expect(this.nameOf(parentSampleId), `a wrong parent: ${tubeQr}`).toBe(tube.parent?.name);
    if (replacesSampleId)
      expect(this.nameOf(replacesSampleId), `another tube replaced: ${tubeQr}`).toBe(tube.name);
    // One that has left the site can get no new label, and stays usable if its subject is right.
    const isLeftBehind = ({ id, siteId, subjectId }: Sample) =>
      id !== parentSampleId &&
      (subjectId !== record.subjectId || (siteId === record.siteId && !record.destinationSiteId));
    if (this.liveRecordsOf(tube.parent).some(isLeftBehind))
      expect(parentReplaced, `an aliquot left under a replaced record: ${tubeQr}`).toBe(true);
  }

  checkSentBox(box: Box) {
    const { world, excuses } = this.day;
    if (!this.records.auditEntries.some(({ operationId }) => operationId === box.sendId))
      return this.tally.add('boxes whose send a restore lost for good');
    const rows = this.records.samples.filter(({ shipmentId }) => shipmentId === box.shipmentId);
    const listed = rows.map(({ id }) => world.thingOf(id) as Tube);
    const differing = [
      ...listed.filter((tube) => !box.sentWith.includes(tube)),
      ...box.sentWith.filter((tube) => !listed.includes(tube)),
    ];
    const granted = new Set<Excuse>();
    for (const tube of differing) {
      const excuse = excuses.ofPacking(box, tube);
      const side = listed.includes(tube) ? 'missing' : 'unlisted';
      expect(excuse, `a box that differs from its list: ${tube.name} is ${side}`).toBeDefined();
      granted.add(excuse);
    }
    for (const excuse of granted) this.tally.add(`boxes unlike their list, excused: ${excuse}`);
    this.tally.add(
      box.toSiteId === CENTRAL_LAB ? 'boxes sent on by the lab' : 'boxes sent to the lab',
    );
  }
}

/** Throws at a difference that has no excuse. Otherwise counts what it compared. */
export function checkTruth(day: Day, records: ServerRecords) {
  const checker = new TruthChecker(day, records);
  for (const subject of records.subjects) checker.checkSubject(subject);
  for (const sample of records.samples)
    if (sample.status !== 'Invalid') checker.checkLiveTube(sample);
  for (const box of day.world.boxes) if (box.sentWith) checker.checkSentBox(box);
  expect(day.misreadings, 'a scan that opened another’s record').toEqual([]);

  const { tally } = checker;
  for (const { parentSampleId, replacesSampleId, siteId } of records.samples) {
    if (replacesSampleId) tally.add(`${parentSampleId ? 'aliquots' : 'draws'} recorded again`);
    if (siteId !== records.subjects[0].siteId) tally.add('aliquots made by the lab');
  }
  tally.add('boxes received', records.shipments.filter(({ receivedAt }) => receivedAt).length);
  return tally.counts;
}

/** With nothing left to resolve, no card or label that its site can reach is another's. */
export function checkNoTwinsLeft({ world }: Day, { subjects, samples }: ServerRecords) {
  const holders = [
    ...subjects.map((record) => ({ entity: 'subject', record }) as const),
    ...samples.map((record) => ({ entity: 'sample', record }) as const),
  ];
  for (const { code, on, phone, isOff } of world.labels) {
    const holder = holders.find((one) => codeKeysOf(one).includes(codeKey(code)));
    if (holder && !isOff && world.isWithinReach(on, phone.site.actor.siteId))
      expect(world.thingOf(holder.record.id).name, `a twin of ${code} in use`).toBe(on.name);
  }
}
