// Reads a site's feed. Bodies stay text all the way.
import { ENTITIES, KINDS } from '@csc/domain';
import { sql, type RawBuilder } from 'kysely';
import type { Cursor, FeedHead, FeedPage, Store } from '../services/store';
import type { Database } from './tables';

type PageRow = Omit<FeedPage, 'cursor'> & Cursor;

/** An array, so that the planner goes by the primary key however large the page. */
const inSlices = (column: string): RawBuilder<unknown> =>
  sql`id = any(array(select unnest(${sql.id(column)}) from slices))`;

const lastListedIn = (column: string): RawBuilder<unknown> =>
  sql`${inSlices(column)} and written_in in (select written_in from slices)`;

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

export function feedOf(db: Database): Pick<Store, 'feedHead' | 'feedPage'> {
  return {
    async feedHead(tokenHash, now, witness) {
      const { rows } = await sql<{ head: FeedHead | null }>`
        select head_of_feed(${tokenHash}, ${new Date(now)}, ${witness}) as head`.execute(db);
      return rows[0]?.head ?? undefined;
    },

    // One statement, and so one snapshot.
    async feedPage(siteId, after, mostItems) {
      const { rows } = await sql<PageRow>`
        with mark as materialized (
          select position, token from feed_slices
          where site_id = ${siteId} and position = ${after.position} and token = ${after.token}
        ), start as materialized (
          select coalesce((select position from mark), 0) as position
        ), slices as materialized (
          select * from feed_slices
          where site_id = ${siteId} and position > (select position from start)
            and position <= (select position + ${mostItems} from start)
        ), last as (
          select position, token from slices union all select position, token from mark
          union all select 0, '' order by position desc limit 1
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
          last.position::float8, last.token, reference_version as "referenceVersion",
          (head.position - last.position)::float8 as remaining
        from last, feed_heads head, (select reference_version from installation limit 1) version
        where head.site_id = ${siteId}`.execute(db);
      const { position, token, referenceVersion, ...page } = rows[0] as PageRow;
      return { ...page, cursor: { position, token, referenceVersion } };
    },
  };
}
