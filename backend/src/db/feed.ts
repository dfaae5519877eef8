// Reads a site's feed. A page's bodies stay text all the way.
import { completed, ENTITIES, KINDS } from '@csc/domain';
import { sql, type RawBuilder } from 'kysely';
import { SLICE_ITEMS } from '../services/changes';
import { IN_USE } from '../services/store';
import type { ChainState, Cursor, FeedHead, FeedPage, Store } from '../services/store';
import { anyOf } from './bulk';
import type { Database } from './tables';

type PageRow = Omit<FeedPage, 'cursor'> & Cursor;

/** An array, so that the planner goes by the primary key however large the page. */
const inSlices = (column: string): RawBuilder<unknown> =>
  sql`id = any(array(select unnest(${sql.id(column)}) from slices))`;

const lastListedIn = (column: string): RawBuilder<unknown> =>
  sql`${inSlices(column)} and written_in in (select written_in from slices)`;

const ID_LISTS = [...ENTITIES, 'entry'].map((kind) => `${kind}_ids`);

/** A slice's lists stand one after another, and end at its position. These are their parts on the page. */
const PARTS = ID_LISTS.map((list, index) => {
  const before = ['position', ...ID_LISTS.slice(index).map((one) => `cardinality(${one})`)].join(
    ' - ',
  );
  return sql.raw(
    `${list}[(page.start - (${before}) + 1)::int : (page.finish - (${before}))::int] as ${list}`,
  );
});

const LISTED = ENTITIES.map(
  (entity) => sql`${sql.id(`listed_${entity}`)} as (
    select * from ${sql.id(KINDS[entity].list)} where ${lastListedIn(`${entity}_ids`)})`,
);
const LISTS = ENTITIES.map(
  (
    entity,
  ) => sql`(select coalesce(string_agg(body::text, ','), '') from ${sql.id(`listed_${entity}`)})
    as ${sql.id(KINDS[entity].list)}`,
);

export function feedOf(db: Database): Pick<Store, 'chainAt' | 'feedHead' | 'feedPage' | 'inUse'> {
  return {
    async chainAt(siteId, witness) {
      const { rows } = await sql<{
        state: ChainState;
      }>`select head_of_chain(${siteId}, ${witness}) as state`.execute(db);
      return rows[0]?.state as ChainState;
    },

    async feedHead(tokenHash, now, { witness, appVersion }) {
      const { rows } = await sql<{ head: FeedHead | null }>`
        select head_of_feed(${tokenHash}, ${new Date(now)}, ${witness}, ${appVersion}) as head`.execute(
        db,
      );
      return rows[0]?.head ?? undefined;
    },

    // "offset 0" keeps the planner to the order of the ids, so that it parses no more bodies than it needs.
    async inUse(siteId, entity, { beforeId, limit }) {
      const isUnsent = sql`shipment_id is null or shipment_id in (
        select id from shipments where body->>'status' = ${anyOf('text', IN_USE.shipment)})`;
      const { rows } = await sql<{ body: object }>`
        select body from (
          select distinct id from feed_slices, unnest(${sql.id(`${entity}_ids`)}) id
          where site_id = ${siteId} and id < ${beforeId}::uuid order by id desc
        ) listed, lateral (
          select body from ${sql.id(KINDS[entity].list)}
          where id = listed.id and (${entity === 'sample' ? isUnsent : sql`true`}) offset 0
        ) record
        where body->>'status' = ${anyOf('text', IN_USE[entity])} order by listed.id desc limit ${limit}`.execute(
        db,
      );
      return rows.map(({ body }) => completed(entity, body));
    },

    // One statement, and so one snapshot.
    async feedPage(siteId, after, mostItems) {
      const tokenAt = (place: RawBuilder<unknown>): RawBuilder<unknown> =>
        sql`coalesce((select token from feed_slices where site_id = ${siteId} and position >= ${place}
          order by position limit 1), '')`;
      const { rows } = await sql<PageRow>`
        with mark as materialized (
          select from (
            select token from feed_slices where site_id = ${siteId} and position >= ${after.position}
            order by position limit 1
          ) holding where token = ${after.token}
        ), page as materialized (
          select start, least(start + ${mostItems}, position) as finish, position as head
          from feed_heads, coalesce((select ${after.position}::bigint from mark), 0) start
          where site_id = ${siteId}
        ), slices as materialized (
          select written_in, ${sql.join(PARTS)} from feed_slices, page
          where site_id = ${siteId} and position > (select start from page)
            and position < (select finish + ${sql.lit(SLICE_ITEMS)} from page)
        ), ${sql.join(LISTED)}
        select
          ${sql.join(LISTS)},
          (select coalesce(string_agg(json_build_object(
              'shipmentId', shipment_id, 'sampleId', id,
              'scannedAt', body->'scannedAt', 'scannedBy', body->'scannedBy')::text, ','), '')
            from listed_sample where shipment_id is not null) as "shipmentItems",
          (select coalesce(string_agg(body::text, ',' order by sequence), '') from audit_entries
            where ${inSlices('entry_ids')}) as "auditEntries",
          case when reference_version <> ${after.referenceVersion} or not exists (table mark)
            then (select lists from reference_lists) end as reference,
          exists (table mark) as resumed,
          finish::float8 as position, reference_version as "referenceVersion",
          ${tokenAt(sql`finish`)} as token, ${tokenAt(sql`finish + ${mostItems}`)} as "tokenAhead",
          (head - finish)::float8 as remaining
        from page, (select reference_version from installation limit 1) version`.execute(db);
      const { position, token, referenceVersion, ...page } = rows[0] as PageRow;
      return { ...page, cursor: { position, token, referenceVersion } };
    },
  };
}
