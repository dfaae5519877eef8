// The look-ups that deciding a batch needs.
import { setImmediate } from 'node:timers/promises';
import {
  completed,
  ENTITIES,
  KINDS,
  Refusal,
  type Entity,
  type Records,
  type Reference,
  type Tagged,
} from '@csc/domain';
import { sql, type Selectable } from 'kysely';
import type { BatchSource } from '../services/batch/ports';
import { sessionFrom } from './accounts';
import { anyOf } from './bulk';
import { gathering } from './gathering';
import type { Database, Tables } from './tables';

const MOST_RECORDS = 20_000;

const LINK_COLUMNS = {
  subjectId: 'subject_id',
  parentSampleId: 'parent_sample_id',
  shipmentId: 'shipment_id',
} as const;

export function batchSourceOf(db: Database): BatchSource {
  const read = gathering(db);
  async function recordsWhere<E extends Entity>(
    entity: E,
    column: string,
    keys: string[],
    type: 'uuid' | 'text' = 'uuid',
  ): Promise<Records[E][]> {
    const rows = await read<object>(sql`
      select body from ${sql.id(KINDS[entity].list)}
      where ${sql.id(column)} = ${anyOf(type, keys)} limit ${sql.lit(MOST_RECORDS + 1)}`);
    if (rows.length > MOST_RECORDS) {
      const problem = `it concerns over ${MOST_RECORDS} records. Send fewer operations at once.`;
      throw new Refusal('request_too_large', { problem });
    }
    return rows.map((body) => completed(entity, body));
  }

  return {
    reference: async () =>
      (await read(sql`select lists as body from reference_lists`))[0] as Reference,
    readsBegun: () => setImmediate(),
    byId: (entity, ids) => recordsWhere(entity, 'id', ids),
    byNumberKey: (keys) => recordsWhere('subject', 'number_key', keys, 'text'),
    samplesWith: (link, ids) => recordsWhere('sample', LINK_COLUMNS[link], ids),

    async byCodeKey(keys) {
      const codes = await read<Selectable<Tables['codes']>>(
        sql`select to_json(codes) as body from codes where key = ${anyOf('text', keys)}`,
      );
      const owners = ENTITIES.map(async (entity) => {
        const ids = codes.filter((code) => code.entity === entity).map((code) => code.record_id);
        const records = ids.length > 0 ? await recordsWhere(entity, 'id', ids) : [];
        return records.map((record) => ({ entity, record }) as Tagged);
      });
      return (await Promise.all(owners)).flat();
    },

    async verdicts(ids) {
      const rows = await read<Selectable<Tables['operations']>>(
        sql`select to_json(operations) as body from operations where id = ${anyOf('uuid', ids)}`,
      );
      return rows.map(
        ({ id, site_id, fingerprint, result, operation, context, resolved_by, dated_at }) => ({
          id,
          siteId: site_id,
          fingerprint,
          datedAt: dated_at,
          refusal:
            result && operation ? { result, operation, context, resolvedBy: resolved_by } : null,
        }),
      );
    },

    async sessions(ids) {
      const query = db.selectFrom('sessions').selectAll().where('id', '=', anyOf('uuid', ids));
      return (await query.execute()).map(sessionFrom);
    },

    async receipts(ids) {
      const rows = await db
        .selectFrom('password_receipts')
        .selectAll()
        .where('id', '=', anyOf('uuid', ids))
        .execute();
      return rows.map((row) => ({
        id: row.id,
        userId: row.user_id,
        issuedAt: +row.issued_at,
        spent: row.spent,
      }));
    },

    async entryIdsOf(recordIds) {
      const { rows } = await sql<{ id: string }>`
        select id from audit_entries
        where record_id = ${anyOf('text', recordIds)} and entity = ${anyOf('text', ENTITIES)}
        order by sequence`.execute(db);
      return rows.map(({ id }) => id);
    },
  };
}
