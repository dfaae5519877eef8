// Works out which records a set of commands concerns, and asks a database for them in bulk.
import { codeKey, parseCode, shipmentCodeOf } from './codes';
import type { Command } from './command-shapes';
import { parseSubjectNumber, subjectNumberKey } from './fields';
import { ENTITIES } from './records';
import type { Entity, Records, Reference, Sample, Subject, Tagged } from './records';
import { attempt, Refusal } from './refusals';
import { World, type SampleLink } from './world';

/** Look-ups across all the sites that a database holds. No list is ever empty. */
export interface RecordSource {
  byId<E extends Entity>(entity: E, ids: string[]): Promise<Records[E][]>;
  byCodeKey(keys: string[]): Promise<Tagged[]>;
  byNumberKey(keys: string[]): Promise<Subject[]>;
  samplesWith(link: SampleLink, ids: string[]): Promise<Sample[]>;
}

type SampleReference = 'parentSampleId' | 'replacesSampleId' | 'replacedBySampleId';
const TO_OTHER_RECORDS: SampleReference[] = ['replacesSampleId', 'replacedBySampleId'];
const TO_RELATIVES: SampleReference[] = ['parentSampleId', ...TO_OTHER_RECORDS];

class Needs {
  readonly ids = {
    subject: new Set<string>(),
    sample: new Set<string>(),
    shipment: new Set<string>(),
  };
  readonly codeKeys = new Set<string>();
  readonly numbers: string[] = [];
  readonly lineages: string[] = [];
  readonly tubesOfSubjects: string[] = [];
  readonly tubesOfShipments: string[] = [];

  // A malformed value needs no look-up: its command is refused before it is used.
  code(raw: string | undefined): void {
    const code = raw === undefined ? null : attempt(() => parseCode(raw));
    if (typeof code === 'string') this.codeKeys.add(codeKey(code));
  }

  number(raw: string | undefined): void {
    const number = raw === undefined ? null : attempt(() => parseSubjectNumber(raw));
    if (number !== null && !(number instanceof Refusal)) this.numbers.push(number);
  }

  /** A new record's id must be free among records of every kind, as the trail goes by id alone. */
  newId(id: string): void {
    for (const entity of ENTITIES) this.ids[entity].add(id);
  }

  add({ name, payload }: Command): void {
    if ('subjectId' in payload) this.ids.subject.add(payload.subjectId);
    if ('sampleId' in payload) this.ids.sample.add(payload.sampleId);
    if ('shipmentId' in payload) this.ids.shipment.add(payload.shipmentId);
    switch (name) {
      case 'subject.create':
        this.newId(payload.subjectId);
        this.code(payload.qrCode);
        return this.number(payload.subjectNumber);
      case 'subject.edit':
        if (payload.changes.subjectNumber) this.tubesOfSubjects.push(payload.subjectId);
        this.code(payload.changes.qrCode?.to);
        return this.number(payload.changes.subjectNumber?.to);
      case 'sample.collect':
      case 'sample.replace_aliquot':
        this.newId(payload.sampleId);
        if (payload.replacesSampleId) {
          this.ids.sample.add(payload.replacesSampleId);
          this.lineages.push(payload.replacesSampleId);
        }
        return this.code(payload.tubeQr);
      case 'sample.edit':
      case 'sample.invalidate':
        return void this.lineages.push(payload.sampleId);
      case 'sample.prepare':
        this.ids.sample.add(payload.parentSampleId);
        return payload.children.forEach((child) => {
          this.newId(child.sampleId);
          this.code(child.tubeQr);
        });
      case 'shipment.create':
        this.newId(payload.shipmentId);
        return this.code(shipmentCodeOf(payload.shipmentId));
      case 'shipment.cancel':
      case 'shipment.send':
      case 'shipment.receive':
        return void this.tubesOfShipments.push(payload.shipmentId);
    }
  }
}

export async function loadWorld(
  source: RecordSource,
  reference: Reference,
  commands: readonly Command[],
): Promise<World> {
  const needs = new Needs();
  for (const command of commands) needs.add(command);

  const world = new World(reference);
  const load = async <E extends Entity>(
    entity: E,
    keys: Iterable<string>,
    query: (keys: string[]) => Promise<Records[E][]>,
  ): Promise<Records[E][]> => {
    const list = [...new Set(keys)];
    const records = list.length > 0 ? await query(list) : [];
    for (const record of records) world.put({ entity, record } as Tagged);
    return records;
  };
  const loadLinked = (link: SampleLink, ids: string[]): Promise<Sample[]> =>
    load('sample', ids, (list) => source.samplesWith(link, list));

  for (const entity of ENTITIES) {
    await load(entity, needs.ids[entity], (ids) => source.byId(entity, ids));
  }
  await loadLinked('subjectId', needs.tubesOfSubjects);
  await loadLinked('shipmentId', needs.tubesOfShipments);

  const linkedTo = (ids: string[], ...links: SampleReference[]): string[] =>
    ids.flatMap((id) => {
      const found = world.find(id);
      return found?.entity === 'sample' ? links.flatMap((link) => found.record[link] ?? []) : [];
    });
  // Their parents, and every other record that any of these specimens has had.
  const relatives = new Set(needs.lineages);
  for (let last = needs.lineages, links = TO_RELATIVES; last.length > 0; links = TO_OTHER_RECORDS) {
    last = linkedTo(last, ...links).filter((id) => !relatives.has(id));
    for (const { id } of await load('sample', last, (ids) => source.byId('sample', ids)))
      relatives.add(id);
  }
  await loadLinked('parentSampleId', [...relatives].slice(new Set(needs.lineages).size));
  for (let generation = needs.lineages; generation.length > 0;) {
    generation = (await loadLinked('parentSampleId', generation)).map((child) => child.id);
  }

  // An edit names no study, so a number is looked up in each.
  const numberKeys = needs.numbers.flatMap((subjectNumber) =>
    reference.studies.map(({ id }) => subjectNumberKey({ studyId: id, subjectNumber })),
  );
  await load('subject', numberKeys, (keys) => source.byNumberKey(keys));
  if (needs.codeKeys.size > 0) {
    for (const owner of await source.byCodeKey([...needs.codeKeys])) world.put(owner);
  }
  return world;
}
