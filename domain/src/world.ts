// The records that a set of commands concerns, held in memory while they are decided.
import { codeKey } from './codes';
import { subjectNumberKey } from './fields';
import { audienceOf, codesOf, KINDS, type Entity, type Records, type Tagged } from './entities';
import { SAMPLE_LINKS, type SampleLink } from './needs';
import type { Reference, Sample, Subject } from './records';
import { Refusal } from './refusals';

/** The ways in which a record is looked up. */
export type Question = 'id' | 'code' | 'number' | SampleLink;

type Numbered = Pick<Subject, 'studyId' | 'subjectNumber'>;

/** Every code that a record holds, in the form in which codes are compared. */
export function codeKeysOf(tagged: Tagged): string[] {
  return codesOf(tagged).map(codeKey);
}

export class World {
  readonly reference: Reference;
  private readonly byId = new Map<string, Tagged>();
  private readonly idByCode = new Map<string, string>();
  /** Twins such as 1001 and １００１ may have been stored before digits were compared. */
  private readonly idsByNumber = new Map<string, Set<string>>();

  /** Made when a link is first followed, since most batches follow none. */
  private readonly linked: Partial<Record<SampleLink, Map<string | null, Set<string>>>> = {};

  private readonly asked = new Map<Question, Set<string>>();
  /** Ids that the database does not have, so that nothing there can link to them. */
  private readonly absent = new Set<string>();
  private readonly isWhole: boolean;

  /** A partial world throws when it is asked what its database was not, rather than find nothing. */
  constructor(reference: Reference, extent: 'whole' | 'partial' = 'whole') {
    this.reference = reference;
    this.isWhole = extent === 'whole';
  }

  noteAsked(question: Question, keys: readonly string[]): void {
    const asked = this.asked.get(question) ?? new Set();
    this.asked.set(question, asked);
    for (const key of keys) asked.add(key);
  }

  noteAbsent(): void {
    for (const id of this.asked.get('id') ?? []) if (!this.byId.has(id)) this.absent.add(id);
  }

  private checkAsked(question: Question, key: string): void {
    if (this.isWhole || this.asked.get(question)?.has(key) || this.absent.has(key)) return;
    throw new Error(
      `A rule looked up the ${question} ${key}, which its command's "reads" left out.`,
    );
  }

  /** Of two records that claim one code, the one put last holds it. */
  put(tagged: Tagged): void {
    const { id } = tagged.record;
    const before = this.byId.get(id);
    if (before?.entity === 'subject') this.holdersOf(before.record).delete(id);
    if (tagged.entity === 'subject') this.holdersOf(tagged.record).add(id);
    for (const key of codeKeysOf(tagged)) this.idByCode.set(key, id);
    this.byId.set(id, tagged);
    for (const link of SAMPLE_LINKS) this.noteLink(link, tagged);
  }

  find(id: string): Tagged | undefined {
    const found = this.byId.get(id);
    if (!found) this.checkAsked('id', id);
    return found;
  }

  /** A record of another site is refused exactly like one that does not exist. */
  visible<E extends Entity>(entity: E, id: string, siteId: string): Records[E] {
    const found = this.find(id);
    if (found?.entity !== entity || !audienceOf(found).includes(siteId)) {
      throw new Refusal('unknown_record', { entity: KINDS[entity].noun });
    }
    return found.record as Records[E];
  }

  ownerOf(code: string): Tagged | undefined {
    this.checkAsked('code', codeKey(code));
    return this.byId.get(this.idByCode.get(codeKey(code)) ?? '');
  }

  idsWithNumber(subject: Numbered): string[] {
    this.checkAsked('number', subjectNumberKey(subject));
    return [...this.holdersOf(subject)];
  }

  private holdersOf(subject: Numbered): Set<string> {
    const key = subjectNumberKey(subject);
    const ids = this.idsByNumber.get(key) ?? new Set();
    this.idsByNumber.set(key, ids);
    return ids;
  }

  samplesWith(link: SampleLink, id: string): Sample[] {
    this.checkAsked(link, id);
    if (!this.linked[link]) {
      this.linked[link] = new Map();
      for (const tagged of this.byId.values()) this.noteLink(link, tagged);
    }
    const everLinked = [...(this.linked[link].get(id) ?? [])];
    return everLinked
      .map((one) => this.byId.get(one)?.record as Sample)
      .filter((tube) => tube[link] === id);
  }

  private noteLink(link: SampleLink, { entity, record }: Tagged): void {
    const index = this.linked[link];
    if (index && entity === 'sample')
      index.set(record[link], (index.get(record[link]) ?? new Set<string>()).add(record.id));
  }

  /** The records that one specimen has had, from this one on along the given link. */
  chainFrom(sample: Sample, link: 'replacesSampleId' | 'replacedBySampleId'): Sample[] {
    const id = sample[link];
    const next = id === null ? undefined : this.find(id);
    return next?.entity === 'sample' ? [sample, ...this.chainFrom(next.record, link)] : [sample];
  }

  /** Each tube comes before those prepared from it. */
  descendantsOf(sampleId: string): Sample[] {
    const children = this.samplesWith('parentSampleId', sampleId);
    return children.flatMap((child) => [child, ...this.descendantsOf(child.id)]);
  }
}
