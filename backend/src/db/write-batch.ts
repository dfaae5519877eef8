// Stores what a batch decided, in one statement with a step for each table.
import { ENTITIES, KINDS, subjectNumberKey } from '@csc/domain';
import type { Entity, Records, Tagged } from '@csc/domain';
import { sql, type RawBuilder } from 'kysely';
import type { BatchWrites, Verdict } from '../services/batch/ports';
import { slicesOf } from '../services/changes';
import { arrayOf, insertAll, updateAll, type Columns } from './bulk';
import type { Database } from './tables';

const jsonOrNull = (value: unknown): string | null => (value ? JSON.stringify(value) : null);

const WHOLE: Columns<{ id: string }> = { id: ['uuid', ({ id }) => id], body: ['json', jsonOrNull] };

/** For the kinds that are looked up by more than their id. */
const RECORD_COLUMNS: { [E in Entity]?: Columns<Records[E]> } = {
  subject: { ...WHOLE, number_key: ['text', subjectNumberKey] },
  sample: {
    ...WHOLE,
    subject_id: ['uuid', (sample) => sample.subjectId],
    parent_sample_id: ['uuid', (sample) => sample.parentSampleId],
    shipment_id: ['uuid', (sample) => sample.shipmentId],
  },
};

export function columnsOf<E extends Entity>(entity: E): Columns<Records[E]> {
  return RECORD_COLUMNS[entity] ?? WHOLE;
}

const CODE_COLUMNS: Columns<BatchWrites['newCodes'][number]> = {
  key: ['text', (code) => code.key],
  entity: ['text', (code) => code.entity],
  record_id: ['uuid', (code) => code.recordId],
};

const VERDICT_COLUMNS: Columns<Verdict> = {
  id: ['uuid', (verdict) => verdict.id],
  site_id: ['text', (verdict) => verdict.siteId],
  fingerprint: ['text', (verdict) => verdict.fingerprint],
  result: ['json', ({ refusal }) => jsonOrNull(refusal?.result)],
  operation: ['text', ({ refusal }) => refusal?.operation ?? null],
  dated_at: ['text', (verdict) => verdict.datedAt],
  context: ['json', ({ refusal }) => jsonOrNull(refusal?.context)],
  resolved_by: ['uuid', ({ refusal }) => refusal?.resolvedBy ?? null],
};

function trailCall({ entries }: BatchWrites, siteId: string | null): RawBuilder<unknown>[] {
  if (entries.length === 0) return [];
  const lists = [
    arrayOf(
      'uuid',
      entries.map(({ id }) => id),
    ),
    arrayOf(
      'text',
      entries.map(({ entity }) => entity),
    ),
    arrayOf(
      'text',
      entries.map(({ recordId }) => recordId),
    ),
    arrayOf('json', entries.map(jsonOrNull)),
  ];
  return [sql`append_to_trail(${siteId}, ${sql.join(lists)})`];
}

function recordSteps<E extends Entity>(entity: E, writes: BatchWrites): RawBuilder<unknown>[] {
  const among = (list: readonly Tagged[]): Records[E][] =>
    list.filter((tagged) => tagged.entity === entity).map(({ record }) => record as Records[E]);
  const [table, columns] = [KINDS[entity].list, columnsOf(entity)];
  return [
    ...updateAll(table, columns, among(writes.changed)),
    ...insertAll(table, columns, among(writes.created)),
  ];
}

function feedCalls({ feeds }: BatchWrites): RawBuilder<unknown>[] {
  return [...feeds].flatMap(([siteId, items]) =>
    slicesOf(items).map((slice) => {
      const lists = [...ENTITIES, 'entries' as const].map((kind) => arrayOf('uuid', slice[kind]));
      return sql`append_to_feed(${siteId}, ${sql.join(lists)})`;
    }),
  );
}

export function endingOfSessions(ends: BatchWrites['endedSessions']): RawBuilder<unknown> {
  const rows = sql.join(ends.map(({ id, at }) => sql`(${id}::uuid, ${new Date(at)}::timestamptz)`));
  return sql`update sessions set ended_at = least(ended_at, ends.at)
    from (select id, min(at) as at from (values ${rows}) given (id, at) group by id) ends
    where sessions.id = ends.id`;
}

function spendingOf(receipts: BatchWrites['spentReceipts']): RawBuilder<unknown> {
  const rows = receipts.map(
    ({ id, userId, issuedAt }) => sql`(${id}, ${userId}, ${new Date(issuedAt)}, true)`,
  );
  return sql`insert into password_receipts values ${sql.join(rows)}
    on conflict (id) do update set spent = true`;
}

/** The statement is made at once, and sent when `after` has ended. */
export async function writeBatch(
  db: Database,
  writes: BatchWrites,
  siteId: string | null,
  after?: Promise<void>,
): Promise<void> {
  const steps = [
    ...insertAll('codes', CODE_COLUMNS, writes.newCodes),
    ...ENTITIES.flatMap((entity) => recordSteps(entity, writes)),
    ...insertAll('operations', VERDICT_COLUMNS, writes.newVerdicts),
    ...updateAll('operations', VERDICT_COLUMNS, writes.changedVerdicts),
  ];
  if (writes.endedSessions.length > 0) steps.push(endingOfSessions(writes.endedSessions));
  if (writes.spentReceipts.length > 0) steps.push(spendingOf(writes.spentReceipts));
  const calls = [...trailCall(writes, siteId), ...feedCalls(writes)];
  if (steps.length + calls.length === 0) return after;
  const named = steps.map((step, index) => sql`${sql.id(`step_${index}`)} as (${step})`);
  const first = named.length > 0 ? sql`with ${sql.join(named)}` : sql``;
  const statement = sql`${first} select ${sql.join(calls)}`.compile(db);
  await after;
  await db.executeQuery(statement);
}
