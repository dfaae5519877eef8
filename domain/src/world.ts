// The records that a set of commands concerns, held in memory while they are decided.
import { codeKey } from './codes';
import { subjectNumberKey } from './fields';
import { audienceOf } from './records';
import type { Entity, Records, Reference, Sample, Subject, Tagged } from './records';
import { Refusal } from './refusals';

export type SampleLink = 'subjectId' | 'parentSampleId' | 'shipmentId';

type Numbered = Pick<Subject, 'studyId' | 'subjectNumber'>;

export const NOUNS = { subject: 'subject', sample: 'tube', shipment: 'shipment' } as const;

/** Every code that a record holds, in the form in which codes are compared. */
export function codeKeysOf({ entity, record }: Tagged): string[] {
  if (entity === 'sample') return [codeKey(record.tubeQr)];
  return [record.qrCode, ...(entity === 'subject' ? record.formerCodes : [])].map(codeKey);
}

export class World {
  readonly reference: Reference;
  private readonly byId = new Map<string, Tagged>();
  private readonly idByCode = new Map<string, string>();
  /** Twins such as 1001 and １００１ may have been stored before digits were compared. */
  private readonly idsByNumber = new Map<string, Set<string>>();

  constructor(reference: Reference) {
    this.reference = reference;
  }

  /** Of two records that claim one code, the one put last holds it. */
  put(tagged: Tagged): void {
    const { id } = tagged.record;
    const before = this.byId.get(id);
    if (before?.entity === 'subject') this.holdersOf(before.record).delete(id);
    if (tagged.entity === 'subject') this.holdersOf(tagged.record).add(id);
    for (const key of codeKeysOf(tagged)) this.idByCode.set(key, id);
    this.byId.set(id, tagged);
  }

  find(id: string): Tagged | undefined {
    return this.byId.get(id);
  }

  /** A record of another site is refused exactly like one that does not exist. */
  visible<E extends Entity>(entity: E, id: string, siteId: string): Records[E] {
    const found = this.byId.get(id);
    if (found?.entity !== entity || !audienceOf(found).includes(siteId)) {
      throw new Refusal('unknown_record', { entity: NOUNS[entity] });
    }
    return found.record as Records[E];
  }

  ownerOf(code: string): Tagged | undefined {
    return this.byId.get(this.idByCode.get(codeKey(code)) ?? '');
  }

  idsWithNumber(subject: Numbered): string[] {
    return [...this.holdersOf(subject)];
  }

  private holdersOf(subject: Numbered): Set<string> {
    const key = subjectNumberKey(subject);
    const ids = this.idsByNumber.get(key) ?? new Set();
    this.idsByNumber.set(key, ids);
    return ids;
  }

  samplesWith(link: SampleLink, id: string): Sample[] {
    const samples: Sample[] = [];
    for (const { entity, record } of this.byId.values()) {
      if (entity === 'sample' && record[link] === id) samples.push(record);
    }
    return samples;
  }

  /** The records that one specimen has had, from this one on along the given link. */
  chainFrom(sample: Sample, link: 'replacesSampleId' | 'replacedBySampleId'): Sample[] {
    const next = this.byId.get(sample[link] ?? '');
    return next?.entity === 'sample' ? [sample, ...this.chainFrom(next.record, link)] : [sample];
  }

  /** Each tube comes before those prepared from it. */
  descendantsOf(sampleId: string): Sample[] {
    const children = this.samplesWith('parentSampleId', sampleId);
    return children.flatMap((child) => [child, ...this.descendantsOf(child.id)]);
  }
}
