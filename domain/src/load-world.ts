// Asks a database for all that a set of commands needs, in a few queries.
import { definitionOf, type Command } from './commands';
import { ENTITIES, type Entity, type Records, type Tagged } from './entities';
import { subjectNumberKey } from './fields';
import { Needs, SAMPLE_LINKS, type SampleLink } from './needs';
import type { Reference, Sample, Subject } from './records';
import { World, type Question } from './world';

/** Look-ups across all the sites that a database holds. No list is empty, and several can be asked at once. */
export interface RecordSource {
  byId<E extends Entity>(entity: E, ids: string[]): Promise<Records[E][]>;
  byCodeKey(keys: string[]): Promise<Tagged[]>;
  byNumberKey(keys: string[]): Promise<Subject[]>;
  samplesWith(link: SampleLink, ids: string[]): Promise<Sample[]>;
}

type SampleReference = 'parentSampleId' | 'replacesSampleId' | 'replacedBySampleId';
const TO_OTHER_RECORDS: SampleReference[] = ['replacesSampleId', 'replacedBySampleId'];
const TO_RELATIVES: SampleReference[] = ['parentSampleId', ...TO_OTHER_RECORDS];

export async function loadWorld(
  source: RecordSource,
  reference: Reference,
  commands: readonly Command[],
): Promise<World> {
  const needs = new Needs();
  for (const { name, payload } of commands) {
    if (name !== 'operation.resolve') definitionOf(name).reads(needs, payload);
  }

  const world = new World(reference, 'partial');
  async function ask<R>(
    question: Question,
    keys: Iterable<string>,
    query: (keys: string[]) => Promise<R[]>,
  ): Promise<R[]> {
    const list = [...keys];
    world.noteAsked(question, list);
    return list.length > 0 ? query(list) : [];
  }
  function keep<E extends Entity>(entity: E, records: Records[E][]): Records[E][] {
    for (const record of records) world.put({ entity, record } as Tagged);
    return records;
  }
  const loadById = async <E extends Entity>(
    entity: E,
    ids: Iterable<string>,
  ): Promise<Records[E][]> =>
    keep(entity, await ask('id', ids, (list) => source.byId(entity, list)));
  const loadLinked = async (link: SampleLink, ids: Iterable<string>): Promise<Sample[]> =>
    keep('sample', await ask(link, ids, (list) => source.samplesWith(link, list)));

  const [owners] = await Promise.all([
    ask('code', needs.codeKeys, (keys) => source.byCodeKey(keys)),
    ...ENTITIES.map((entity) => loadById(entity, needs.ids[entity])),
  ]);
  world.noteAbsent();

  const subjectIds = new Set(
    [...needs.tubesWithSubject].flatMap((id) => {
      const found = world.find(id);
      // One that is not stored yet is drawn by another of the commands, which names its subject.
      return found?.entity === 'sample' ? found.record.subjectId : [...needs.ids.subject];
    }),
  );
  await loadById('subject', subjectIds);
  for (const id of subjectIds) needs.tubesWith('subjectId', id);

  let last = [...needs.lineages].flatMap((id) => {
    const found = world.find(id);
    return found?.entity === 'sample' ? found.record : [];
  });
  const relatives = new Set(needs.lineages);
  for (let links = TO_RELATIVES; last.length > 0; links = TO_OTHER_RECORDS) {
    const ids = new Set(
      last
        .flatMap((tube) => links.flatMap((link) => tube[link] ?? []))
        .filter((id) => !relatives.has(id)),
    );
    for (const id of ids) relatives.add(id);
    last = await loadById('sample', ids);
  }
  for (const link of SAMPLE_LINKS) await loadLinked(link, needs.links[link]);
  for (let generation = [...relatives]; generation.length > 0;) {
    generation = (await loadLinked('parentSampleId', generation)).map((child) => child.id);
  }

  // An edit names no study, so a number is looked up in each.
  const numberKeys = [...needs.numbers].flatMap((subjectNumber) =>
    reference.studies.map(({ id }) => subjectNumberKey({ studyId: id, subjectNumber })),
  );
  keep('subject', await ask('number', numberKeys, (keys) => source.byNumberKey(keys)));
  for (const owner of owners) world.put(owner);
  return world;
}
