// What a new phone needs for today's work, which the feed would reach last.
import { attempt, audienceOf, codeKey, ENTITIES, KINDS, Refusal, tidyCode } from '@csc/domain';
import type { EarlyRecords, Entity, Records, RecordSource, Tagged } from '@csc/domain';
import type { Store, Stretch } from './store';

const tagged = <E extends Entity>(entity: E, records: Records[E][]): Tagged[] =>
  records.map((record) => ({ entity, record }) as Tagged);

function seenFrom(siteId: string, all: Tagged[]): EarlyRecords {
  const seen = all.filter((one) => audienceOf(one).includes(siteId));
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

async function around(source: RecordSource, owner: Tagged): Promise<Tagged[]> {
  const { entity, record } = owner;
  if (entity === 'shipment')
    return [owner, ...tagged('sample', await source.samplesWith('shipmentId', [record.id]))];
  const subjectIds = [entity === 'sample' ? record.subjectId : record.id];
  const boxId = entity === 'sample' && record.shipmentId;
  return [
    ...tagged('subject', await source.byId('subject', subjectIds)),
    ...tagged('sample', await source.samplesWith('subjectId', subjectIds)),
    ...tagged('shipment', boxId ? await source.byId('shipment', [boxId]) : []),
  ];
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
