// Keeps what the phone has only proposed apart from what the server has confirmed.
import {
  applyEntry,
  codeKeysOf,
  completed,
  ENTITIES,
  KINDS,
  searchKeyOf,
  sortKeyOf,
  subjectNumberKey,
  withoutDefaults,
} from '@csc/domain';
import type { AuditEntry, Entity, Records, Subject, Tagged } from '@csc/domain';
import { bodies, keyed, LIST, recordsFrom, type Writer } from './database';

/** Of the local entry `e`. By its action, which the server may have decided into other entries. */
export const HAS_COME_BACK = `exists (select 1 from server_entries s
  where s.record_id = e.record_id and s.body ->> 'operationId' = e.operation_id)`;

async function indexSubjects(sql: Writer, subjects: readonly Subject[]): Promise<void> {
  const keys = subjects.flatMap((record) =>
    [subjectNumberKey(record), ...codeKeysOf({ entity: 'subject', record })].map((key) => [
      key,
      record.id,
    ]),
  );
  await sql.write(
    'insert or ignore into subject_keys select value ->> 0, value ->> 1 from json_each(?)',
    JSON.stringify(keys),
  );
  const numbers = subjects.map(({ id, subjectNumber: number }) => [
    id,
    searchKeyOf(number),
    sortKeyOf(number),
    number,
  ]);
  await sql.write(
    `update subjects set search_key = value ->> 1, sort_key = value ->> 2
     from json_each(?) given where subjects.id = given.value ->> 0 and subject_number = given.value ->> 3`,
    JSON.stringify(numbers),
  );
}

/** A migration asks for a subject's keys to be made again by emptying its `sort_key`. */
export async function indexOlderSubjects(sql: Writer): Promise<void> {
  const subjects = await recordsFrom(
    sql,
    'subject',
    'select body from subjects where sort_key is null',
  );
  if (subjects.length > 0) await indexSubjects(sql, subjects);
}

/** The generation of a record that was fetched ahead of the feed. */
export const EARLY = 0;

const bodiesById = (entity: Entity, records: readonly Records[Entity][]): string =>
  keyed(
    records.map((record) => withoutDefaults(entity, record)),
    ({ id }) => id,
  );

/** What was fetched ahead and a page of the feed can pass each other on the way. */
const IS_NEWS = `excluded.proposed or ${EARLY} not in (excluded.generation, coalesce(generation, 1))
  or excluded.body ->> 'version' >= (coalesce(server_body, body) ->> 'version') + (excluded.generation = ${EARLY})`;

/**
 * `generation` is null for a proposal, which keeps the server's version to return to. Gives the number
 * of early records that were news.
 */
export async function storeRecords(
  sql: Writer,
  entity: Entity,
  records: readonly Records[Entity][],
  generation: number | null,
): Promise<number> {
  if (records.length === 0) return 0;
  const news = await sql.write(
    `insert into ${KINDS[entity].list} (id, body, generation, proposed)
     select key, value, ?, ? from json_each(?) where true
     on conflict (id) do update set
       server_body = case when not excluded.proposed then null when proposed then server_body else body end,
       generation = coalesce(excluded.generation, generation),
       body = excluded.body, proposed = excluded.proposed, set_aside = 0
     where ${IS_NEWS} ${generation === EARLY ? 'returning 1' : ''}`,
    generation,
    Number(generation === null),
    bodiesById(entity, records),
  );
  if (entity === 'subject') await indexSubjects(sql, records as Subject[]);
  return news.length;
}

/** Leaves each record showing as it did, until it is known what a restored server lost of it. */
export async function storeBehind(
  sql: Writer,
  entity: Entity,
  records: readonly Records[Entity][],
  generation: number,
): Promise<void> {
  // A body may hold its defaults or not. What came early is of the restored server, and may be newer.
  const known = await sql.write<{ id: string }>(
    `update ${KINDS[entity].list} as r set generation = ?1, set_aside = 0, (proposed, server_body) = (
       select differs, iif(differs, given.value, null) from (
         select r.body <> given.value and json_patch(?2, r.body) <> json_patch(?2, given.value) as differs))
     from json_each(?3) given where r.id = given.key and generation is not ${EARLY} returning id`,
    generation,
    // A patch's nulls are dropped, so these must be too.
    JSON.stringify(completed(entity, {}), (_, value) => value ?? undefined),
    bodiesById(entity, records),
  );
  const knownIds = new Set(known.map(({ id }) => id));
  await storeRecords(
    sql,
    entity,
    records.filter(({ id }) => !knownIds.has(id)),
    generation,
  );
}

export async function propose(sql: Writer, changed: readonly Tagged[]): Promise<void> {
  for (const entity of ENTITIES) {
    const records = changed
      .filter((tagged) => tagged.entity === entity)
      .map(({ record }) => record);
    await storeRecords(sql, entity, records, null);
  }
}

/** Lays entries, oldest first, over the records that they belong to. */
export async function overlay(sql: Writer, entries: readonly AuditEntry[]): Promise<void> {
  for (const entity of ENTITIES) {
    const own = entries.filter((entry) => entry.entity === entity && entry.action !== 'create');
    if (own.length === 0) continue;
    const ids = JSON.stringify(own.map(({ recordId }) => recordId));
    const stored = await recordsFrom(
      sql,
      entity,
      `select body from ${KINDS[entity].list} where id in ${LIST}`,
      ids,
    );
    const records = new Map(stored.map((record) => [record.id, record]));
    for (const entry of own) {
      const record = records.get(entry.recordId);
      if (record) records.set(record.id, applyEntry(record, entry));
    }
    await storeRecords(sql, entity, [...records.values()], null);
  }
}

/** What the server has yet to show, oldest first: what it lost, then this phone's own work. */
function standingEntries(
  sql: Writer,
  states: string,
  test: string,
  ...params: string[]
): Promise<AuditEntry[]> {
  return bodies(
    sql,
    `select body, 0 as is_own, position as seq, 0 as place from lost_entries e where is_awaited and (${test})
     union all
     select e.body, 1, o.seq, e.rowid from outbox o cross join local_entries e on e.operation_id = o.id
     where o.state in (${states}) and o.resolved_by is null and (${test}) and not ${HAS_COME_BACK}
       and not exists (select 1 from lost_entries where operation_id = o.id)
     order by is_own, seq, place`,
    ...params,
  );
}

/** Puts that back on top of the records that a pull has just replaced. */
export async function overlayPending(sql: Writer): Promise<void> {
  const replaced = ENTITIES.map(
    (entity) =>
      `exists (select 1 from ${KINDS[entity].list} where id = e.record_id and not proposed)`,
  );
  await overlay(sql, await standingEntries(sql, `'pending'`, replaced.join(' or ')));
}

/** Takes a refused action off its records at once, since the pull that would do so may not come. */
export async function withdrawProposal(sql: Writer, operationId: string): Promise<void> {
  await sql.write('update lost_entries set is_awaited = 0 where operation_id = ?', operationId);
  const touched = 'in (select record_id from local_entries where operation_id = ?1)';
  const standing = await standingEntries(
    sql,
    `'pending', 'accepted'`,
    `e.record_id ${touched}`,
    operationId,
  );
  for (const entity of ENTITIES) {
    const rows = await sql.all<{ id: string; known: string | null }>(
      `select id, server_body as known from ${KINDS[entity].list} where id ${touched} and proposed`,
      operationId,
    );
    // A record whose own creation was refused has nothing to go back to, and stays as it is.
    const rebuilt = rows.flatMap(
      ({ id, known }) =>
        standing
          .filter(({ recordId }) => recordId === id)
          .reduce(applyEntry, known ? completed(entity, JSON.parse(known)) : undefined) ?? [],
    );
    await storeRecords(sql, entity, rebuilt, null);
  }
}

/** Returns each changed record to the server's values. A record new to the server stays. */
export async function dropProposals(sql: Writer): Promise<void> {
  for (const entity of ENTITIES) {
    const restored = await sql.write<{ body: string }>(
      `update ${KINDS[entity].list} set body = server_body, server_body = null, proposed = 0
       where proposed and server_body is not null ${entity === 'subject' ? 'returning body' : ''}`,
    );
    if (restored.length > 0)
      await indexSubjects(
        sql,
        restored.map(({ body }) => completed('subject', JSON.parse(body))),
      );
  }
}

export async function markSetAside(
  sql: Writer,
  ids: readonly string[],
  isSetAside: boolean,
): Promise<void> {
  for (const entity of ids.length > 0 ? ENTITIES : []) {
    await sql.write(
      `update ${KINDS[entity].list} set set_aside = ? where id in ${LIST} and generation is null`,
      Number(isSetAside),
      JSON.stringify(ids),
    );
  }
}
