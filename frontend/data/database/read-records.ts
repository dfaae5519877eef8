// Reads records as the phone shows them: the server's, with this phone's unsent work on top.
import { completed, ENTITIES, KINDS } from '@csc/domain';
import type { Entity, Records, RecordSource, SampleLink, Tagged } from '@csc/domain';
import { bodies, LIST, recordsFrom, type Sql } from './database';

const LINKS: Record<SampleLink, string> = {
  subjectId: 'subject_id',
  parentSampleId: 'parent_id',
  shipmentId: 'shipment_id',
};
const HAS_KEY = `id in (select subject_id from subject_keys where key in ${LIST})`;

/** What the rules see: nothing that was set aside, and none of `hiddenIds`. */
export function recordSource(sql: Sql, hiddenIds: readonly string[] = []): RecordSource {
  // The server's records come last, so that they hold a code that a refused one also claims.
  const select = async <E extends Entity>(
    entity: E,
    where: string,
    values: string[],
  ): Promise<Records[E][]> => {
    const query = `select body from ${KINDS[entity].list} where ${where} and not set_aside order by generation`;
    const records = await recordsFrom(sql, entity, query, JSON.stringify(values));
    return records.filter(({ id }) => !hiddenIds.includes(id));
  };
  return {
    byId: (entity, ids) => select(entity, `id in ${LIST}`, ids),
    byNumberKey: (keys) => select('subject', HAS_KEY, keys),
    samplesWith: (link, ids) => select('sample', `${LINKS[link]} in ${LIST}`, ids),
    async byCodeKey(keys) {
      const holders = await holdersOf(sql, keys);
      return holders
        .filter(({ record, isSetAside }) => !isSetAside && !hiddenIds.includes(record.id))
        .map(({ entity, record }) => ({ entity, record }) as Tagged);
    },
  };
}

type Holder = Tagged & { isSetAside: 0 | 1 };

/** The server's records come last. One statement, since every scan waits for it. */
export async function holdersOf(sql: Sql, keys: string[]): Promise<Holder[]> {
  const holders = ENTITIES.filter((entity) => KINDS[entity].codes).map(
    (entity) => `select generation,
        json_object('entity', '${entity}', 'record', json(body), 'isSetAside', set_aside) as body
      from ${KINDS[entity].list} where ${entity === 'subject' ? HAS_KEY : `code_key in ${LIST}`}`,
  );
  const query = `${holders.join(' union all ')} order by generation`;
  const found = await bodies<Holder>(sql, query, ...holders.map(() => JSON.stringify(keys)));
  return found.map((one) => ({ ...one, record: completed(one.entity, one.record) }) as Holder);
}

export type SyncState = 'synced' | 'pending' | 'attention' | 'setAside';

export interface Shown<R> {
  readonly record: R;
  readonly sync: SyncState;
}

/** For `id in ${NEEDING_ATTENTION}`. */
export const NEEDING_ATTENTION = `(select record_id from unsettled where state <> 'pending')`;

/**
 * Records with their sync state. `rest` follows `from <table> r`; to page a large table, select
 * rowids in a subquery there, so that only the page's rows are read.
 */
export async function shownRecords<E extends Entity>(
  sql: Sql,
  entity: E,
  rest: string,
  ...params: (string | number | null)[]
): Promise<Shown<Records[E]>[]> {
  const rows = await sql.all<{ body: string; sync: SyncState }>(
    `select body, case
       when set_aside then 'setAside'
       when r.id in ${NEEDING_ATTENTION} then 'attention'
       when proposed and exists (
         select 1 from local_entries e cross join outbox o on o.id = e.operation_id
         where e.record_id = r.id and o.state = 'pending') then 'pending'
       else 'synced' end as sync
     from ${KINDS[entity].list} r ${rest}`,
    ...params,
  );
  return rows.map(({ body, sync }) => ({ record: completed(entity, JSON.parse(body)), sync }));
}

export async function shownRecord<E extends Entity>(
  sql: Sql,
  entity: E,
  id: string,
): Promise<Shown<Records[E]> | null> {
  return (await shownRecords(sql, entity, 'where id = ?', id))[0] ?? null;
}
