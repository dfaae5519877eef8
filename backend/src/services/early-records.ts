// What a new phone needs for today's work, which the feed would reach last.
import { attempt, audienceOf, codeKey, ENTITIES, KINDS, Refusal, tidyCode } from '@csc/domain';
import type { EarlyRecords, Entity, Records, RecordSource, Tagged } from '@csc/domain';
import type { Store, Stretch } from './store';

const tagged = <E extends Entity>(entity: E, records: Records[E][]): Tagged[] =>
  records.map((record) => ({ entity, record }) as Tagged);

function seenFrom(siteId: string, all: Tagged[]): EarlyRecords {
  const once = new Map(all.map((one) => [one.record.id, one]));
  const seen = [...once.values()].filter((one) => audienceOf(one).includes(siteId));
  const lists = ENTITIES.map((entity) => [
    KINDS[entity].list,
    seen.filter((one) => one.entity === entity).map(({ record }) => record),
  ]);
  return Object.fromEntries(lists);
}

export async function recordsInUse(
  store: Store,
  siteId: string,
  entity: Entity,
  stretch: Stretch,
): Promise<EarlyRecords> {
  return seenFrom(siteId, tagged(entity, await store.inUse(siteId, entity, stretch)));
}

async function withTubes(
  source: RecordSource,
  entity: 'subject' | 'shipment',
  id: string | null,
): Promise<Tagged[]> {
  if (id === null) return [];
  const [records, tubes] = await Promise.all([
    source.byId(entity, [id]),
    source.samplesWith(`${entity}Id`, [id]),
  ]);
  return [...tagged(entity, records), ...tagged('sample', tubes)];
}

async function around(source: RecordSource, { entity, record }: Tagged): Promise<Tagged[]> {
  if (entity !== 'sample') return withTubes(source, entity, record.id);
  const both = await Promise.all([
    withTubes(source, 'subject', record.subjectId),
    withTubes(source, 'shipment', record.shipmentId),
  ]);
  return both.flat();
}

/** Another site's code gives nothing, exactly like one that is unused. */
export async function recordsAround(
  { records }: Store,
  siteId: string,
  given: string,
): Promise<EarlyRecords> {
  const code = attempt(() => tidyCode(given));
  const [owner] = code instanceof Refusal ? [] : await records.byCodeKey([codeKey(code)]);
  return seenFrom(
    siteId,
    owner && audienceOf(owner).includes(siteId) ? await around(records, owner) : [],
  );
}
