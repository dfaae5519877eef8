import type { Sample, Shipment } from '@csc/domain';
import { recordsFrom, type Sql } from '@/data/database/database';
import { shownRecords, type Shown } from '@/data/database/read-records';

/** Spelled as in the indexes. Each takes the site's id. */
const NOT_TO_TEST = `indexed by samples_not_to_test where body ->> 'doNotTest'
  and status in ('Collected', 'Prepared', 'InShipment', 'Received') and not set_aside
  and coalesce(body ->> 'destinationSiteId', body ->> 'siteId') = ?1 and body ->> 'disposedAt' is null`;
const WITH_PROBLEM = `indexed by samples_with_problem where body ->> 'problem' is not null and body ->> 'siteId' = ?1`;

/** Those that are at this site, and still exist. */
export function tubesNotToTest(
  sql: Sql,
  siteId: string,
  limit: number,
  offset: number,
): Promise<Shown<Sample>[]> {
  return shownRecords(
    sql,
    'sample',
    `${NOT_TO_TEST} order by collected_at limit ?2 offset ?3`,
    siteId,
    limit,
    offset,
  );
}

/** What a lab has reported of this site's boxes and tubes, and nobody here has acknowledged. */
export async function problemsAt(sql: Sql, siteId: string): Promise<(Sample | Shipment)[]> {
  const ofBoxes = `select body from shipments where body ->> 'problem' is not null and body ->> 'fromSiteId' = ?`;
  return [
    ...(await recordsFrom(sql, 'shipment', ofBoxes, siteId)),
    ...(await recordsFrom(sql, 'sample', `select body from samples ${WITH_PROBLEM}`, siteId)),
  ];
}

export async function countCustody(
  sql: Sql,
  siteId: string,
): Promise<{ notToTest: number; incoming: number }> {
  const [counts] = await sql.all<{ notToTest: number; incoming: number }>(
    `select (select count(*) from samples ${NOT_TO_TEST}) as notToTest,
       (select count(*) from shipments where status = 'Sent' and body ->> 'toSiteId' = ?1) as incoming`,
    siteId,
  );
  return counts ?? { notToTest: 0, incoming: 0 };
}
