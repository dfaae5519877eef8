// What needs someone now.
import { FOLLOW_UP_KINDS, ROWS_A_PAGE } from '@csc/domain/reports';
import type { FollowUp, FollowUpKind, FollowUpList, Overview } from '@csc/domain/reports';
import { sql } from 'kysely';
import { sitesOf } from './access';
import type { Read } from './reader';
import { allOf, ofStudy, type Condition, type Scope } from './scope';

/** A phone has no study, so it goes with its site. */
const followUpsIn = (scope: Scope): Condition =>
  allOf(
    sql`${ofStudy(scope)} or kind = 'silent_phone' and site_id in (select id from ${sitesOf(scope)} sites)`,
    scope.siteIds && sql`site_ids && ${scope.siteIds}::text[]`,
  );

export async function countFollowUps(read: Read, scope: Scope): Promise<Overview['followUps']> {
  const rows = await read(sql<{ kind: FollowUpKind; count: number }>`
    select kind, count(*)::int from console.follow_ups where ${followUpsIn(scope)} group by kind`);
  return Object.fromEntries(
    FOLLOW_UP_KINDS.map((kind) => [kind, rows.find((row) => row.kind === kind)?.count ?? 0]),
  );
}

/** What has waited longest is first. */
export async function listFollowUps(
  read: Read,
  scope: Scope,
  { kind, offset }: { kind: FollowUpKind; offset: number },
): Promise<FollowUpList> {
  const rows = await read(sql<FollowUp & { total: number }>`
    select site, subject_number as "subjectNumber", code, detail, since, sample_id as "sampleId",
      subject_id as "subjectId", shipment_id as "shipmentId", count(*) over ()::int as total
    from console.follow_ups where kind = ${kind} and ${followUpsIn(scope)}
    order by since, code, subject_number, detail limit ${ROWS_A_PAGE} offset ${offset}`);
  return { total: rows[0]?.total ?? 0, rows: rows.map(({ total, ...row }) => row) };
}
