// A tube with everything around it that this site may see.
import type { Sample, Shipment, Subject } from '@csc/domain';
import type { UseQueryResult } from '@tanstack/react-query';
import { recordsFrom, type Sql } from '@/data/database/database';
import { shownRecord, type Shown } from '@/data/database/read-records';
import { useSiteQuery } from '@/shared/hooks';

export interface TubeFacts extends Shown<Sample> {
  /** Null at a destination. */
  readonly subject: Subject | null;
  readonly shipment: Shipment | null;
  /** The topmost ancestor on this phone and all that derives from it, this tube included. */
  readonly family: readonly Sample[];
  readonly recordedBy: string | null;
  /** The same specimen's record before and after this one, where this site has them. */
  readonly replaces: Sample | null;
  readonly replacedBy: Sample | null;
}

function familyOf(sql: Sql, id: string): Promise<Sample[]> {
  return recordsFrom(
    sql,
    'sample',
    `with recursive
       up (id) as (select ?1 union select parent_id from up cross join samples using (id)),
       down (id) as (
         select id from up cross join samples using (id)
         union
         select s.id from down cross join samples s on s.parent_id = down.id where not s.set_aside)
     select body from down cross join samples using (id) order by collected_at, code_key`,
    id,
  );
}

async function recorderOf(sql: Sql, id: string): Promise<string | null> {
  const creation = (table: string): string =>
    `select body ->> 'userName' as name from ${table} where record_id = ?1 and body ->> 'action' = 'create'`;
  const query = `${creation('server_entries')} union all ${creation('local_entries')} limit 1`;
  return (await sql.all<{ name: string }>(query, id))[0]?.name ?? null;
}

export async function readTube(sql: Sql, id: string): Promise<TubeFacts | null> {
  const tube = await shownRecord(sql, 'sample', id);
  if (!tube) return null;
  const { subjectId, shipmentId, replacesSampleId, replacedBySampleId } = tube.record;
  const otherTube = async (other: string | null): Promise<Sample | null> =>
    other ? ((await shownRecord(sql, 'sample', other))?.record ?? null) : null;
  return {
    ...tube,
    subject: (await shownRecord(sql, 'subject', subjectId))?.record ?? null,
    shipment: shipmentId
      ? ((await shownRecord(sql, 'shipment', shipmentId))?.record ?? null)
      : null,
    replaces: await otherTube(replacesSampleId),
    replacedBy: await otherTube(replacedBySampleId),
    family: await familyOf(sql, id),
    recordedBy: await recorderOf(sql, id),
  };
}

export function useTube(id: string): UseQueryResult<TubeFacts | null> {
  return useSiteQuery(['sample', id], (sql) => readTube(sql, id));
}

export interface Branch {
  readonly tube: Sample;
  readonly depth: number;
}

/** A tube and then its descendants, each under its parent. */
export function branchesFrom(tube: Sample, family: readonly Sample[], depth = 0): Branch[] {
  const children = family.filter(({ parentSampleId }) => parentSampleId === tube.id);
  return [{ tube, depth }, ...children.flatMap((child) => branchesFrom(child, family, depth + 1))];
}
