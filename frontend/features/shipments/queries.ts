import { isSameCourierRef, type Sample, type Shipment } from '@csc/domain';
import { LIST, recordsFrom, type Sql } from '@/data/database/database';
import { shownRecord, shownRecords, type Shown } from '@/data/database/read-records';
import { disputedTubesOf, lostCallOf, tubesLeftIn } from '@/data/sync/shipment-calls';

const GROUPS = ['incoming', 'open', 'sent', 'finished'] as const;
/** A shipment's place in `GROUPS`, for the site given as the first parameter. */
const RANK = `case status when 'Open' then 1 when 'Sent' then iif(body ->> 'toSiteId' = ?1, 0, 2) else 3 end`;
const IN_SHIPMENT = 'shipment_id = ? and set_aside = 0';
/** Spelled as in the index, so that a page costs the same however full the box is. */
const LAST_PACKED_FIRST = `order by unixepoch(body ->> 'scannedAt', 'subsec') desc, rowid desc`;

const NOT_TO_SHIP = `select body from samples indexed by samples_not_to_test
  where body ->> 'doNotTest' and status = 'InShipment' and ${IN_SHIPMENT} limit 1`;

export interface ListedShipment extends Shown<Shipment> {
  readonly group: (typeof GROUPS)[number];
  readonly tubeCount: number;
}

/** What there is to do comes first; within a group, the newest. */
export async function listShipments(
  sql: Sql,
  siteId: string,
  limit: number,
  offset: number,
): Promise<ListedShipment[]> {
  const page = await sql.all<{ id: string; rank: 0 | 1 | 2 | 3; tubeCount: number }>(
    `select id, rank,
       (select count(*) from samples where shipment_id = page.id and set_aside = 0) as tubeCount
     from (select id, ${RANK} as rank, rowid as position from shipments where not set_aside
           order by rank, position desc limit ?2 offset ?3) page
     order by rank, position desc`,
    siteId,
    limit,
    offset,
  );
  const ids = JSON.stringify(page.map(({ id }) => id));
  const shown = await shownRecords(sql, 'shipment', `where id in ${LIST}`, ids);
  return page.flatMap(({ id, rank, tubeCount }) =>
    shown
      .filter(({ record }) => record.id === id)
      .map((shipment) => ({ ...shipment, group: GROUPS[rank], tubeCount })),
  );
}

export interface ShipmentView extends Shown<Shipment> {
  readonly tubeCount: number;
  readonly lostCall: Awaited<ReturnType<typeof lostCallOf>>;
  readonly disputedCodes: string[];
  readonly leftIn: Sample[];
  /** A packed tube that has since been marked, and has to come out again. */
  readonly notToShip: Sample | undefined;
}

/** Read after every scan, so it loads no packed tube. */
export async function viewShipment(sql: Sql, id: string): Promise<ShipmentView | null> {
  const shown = await shownRecord(sql, 'shipment', id);
  if (!shown) return null;
  const [tubes] = await sql.all<{ count: number }>(
    `select count(*) as count from samples where ${IN_SHIPMENT}`,
    id,
  );
  return {
    ...shown,
    tubeCount: tubes?.count ?? 0,
    lostCall: await lostCallOf(sql, id),
    disputedCodes: (await disputedTubesOf(sql, id)).map(({ code }) => code),
    leftIn: await tubesLeftIn(sql, id),
    notToShip: (await recordsFrom(sql, 'sample', NOT_TO_SHIP, id))[0],
  };
}

export function tubesIn(
  sql: Sql,
  shipmentId: string,
  limit: number,
  offset: number,
): Promise<Shown<Sample>[]> {
  const rest = `where ${IN_SHIPMENT} ${LAST_PACKED_FIRST} limit ? offset ?`;
  return shownRecords(sql, 'sample', rest, shipmentId, limit, offset);
}

/** The tubes that a user confirms. The server refuses the call if it has any others. */
export interface Manifest {
  readonly tubes: Sample[];
  /** How many must not be tested, or have an Invalid parent. */
  readonly warnings: number;
}

export async function manifestOf(sql: Sql, shipmentId: string): Promise<Manifest> {
  const tubes = await recordsFrom(
    sql,
    'sample',
    `select body from samples where ${IN_SHIPMENT} order by code_key`,
    shipmentId,
  );
  return { tubes, warnings: tubes.filter((tube) => tube.doNotTest || tube.parentInvalid).length };
}

export function shipmentsTo(sql: Sql, siteId: string): Promise<Shipment[]> {
  return recordsFrom(
    sql,
    'shipment',
    `select body from shipments where status = 'Sent' and body ->> 'toSiteId' = ?`,
    siteId,
  );
}

export function halfChecked(sql: Sql): Promise<Shipment[]> {
  return recordsFrom(
    sql,
    'shipment',
    `select body from shipments s where status = 'Sent' and exists (select 1 from meta where key = 'receipt ' || s.id)`,
  );
}

/** Another box that this site has sent under that reference. */
export async function sentUnder(
  sql: Sql,
  { id, fromSiteId }: Shipment,
  typed: string,
): Promise<string | undefined> {
  const sent = await sql.all<{ code: string; reference: string }>(
    `select body ->> 'qrCode' as code, body ->> 'courierRef' as reference from shipments
     where id <> ? and body ->> 'fromSiteId' = ? and reference is not null order by rowid desc`,
    id,
    fromSiteId,
  );
  return sent.find(({ reference }) => isSameCourierRef(reference, typed))?.code;
}

/** True of a tube that is out of the shipment, if someone took it out. */
export async function wasPackedIn(
  sql: Sql,
  sampleId: string,
  shipmentId: string,
): Promise<boolean> {
  const packing = (table: string): string =>
    `select 1 from ${table} where record_id = ?1 and body ->> '$.alsoSet.shipmentId' = ?2`;
  const query = `${packing('local_entries')} union all ${packing('server_entries')}`;
  return (await sql.all(query, sampleId, shipmentId)).length > 0;
}
