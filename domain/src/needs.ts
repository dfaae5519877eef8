// What a set of commands will look at, so that a database can be asked for it in bulk.
import { codeKey, tidyCode } from './codes';
import { ENTITIES, perEntity, type Entity } from './entities';
import { parseSubjectNumber } from './fields';
import { attempt, Refusal } from './refusals';

export const SAMPLE_LINKS = ['subjectId', 'shipmentId', 'parentSampleId'] as const;
export type SampleLink = (typeof SAMPLE_LINKS)[number];

export class Needs {
  readonly ids = perEntity(() => new Set<string>());
  readonly codeKeys = new Set<string>();
  readonly numbers = new Set<string>();
  readonly lineages = new Set<string>();
  readonly tubesWithSubject = new Set<string>();
  readonly links = {
    subjectId: new Set<string>(),
    shipmentId: new Set<string>(),
    parentSampleId: new Set<string>(),
  };

  record(entity: Entity, id: string): this {
    this.ids[entity].add(id);
    return this;
  }

  /** A new record's id must be free among records of every kind, as the trail goes by id alone. */
  newId(id: string): this {
    for (const entity of ENTITIES) this.ids[entity].add(id);
    return this;
  }

  /** A malformed value needs no look-up: its command is refused before it is used. */
  code(raw: string): this {
    const code = attempt(() => tidyCode(raw));
    if (!(code instanceof Refusal)) this.codeKeys.add(codeKey(code));
    return this;
  }

  number(raw: string): this {
    const number = attempt(() => parseSubjectNumber(raw));
    if (!(number instanceof Refusal)) this.numbers.add(number);
    return this;
  }

  tubesWith(link: SampleLink, id: string): this {
    this.links[link].add(id);
    return this;
  }

  /** A tube, its subject, and all that subject's tubes. */
  subjectOf(sampleId: string): this {
    this.tubesWithSubject.add(sampleId);
    return this.record('sample', sampleId);
  }

  /** A tube, its parent, their specimens' other records, and all that derives from any of these. */
  lineage(sampleId: string): this {
    this.lineages.add(sampleId);
    return this.record('sample', sampleId);
  }
}
