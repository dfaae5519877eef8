// What a report or an export may cover, as conditions on the console's views.
import { sql, type RawBuilder } from 'kysely';

export type Condition = RawBuilder<unknown>;

/** Null stands for every study, or every site. */
export interface Scope {
  readonly studyId: string | null;
  readonly siteIds: readonly string[] | null;
}

export function allOf(...conditions: (Condition | false | undefined | null | '')[]): Condition {
  const given = conditions.flatMap((one) => (one ? sql`(${one})` : []));
  return given.length > 0 ? sql.join(given, sql` and `) : sql`true`;
}

export const ofStudy = ({ studyId }: Scope): Condition =>
  allOf(studyId && sql`study_id = ${studyId}`);

export function atSites({ siteIds }: Scope, ...columns: string[]): Condition {
  if (siteIds === null) return sql`true`;
  const tests = columns.map((column) => sql`${sql.id(column)} = any(${siteIds}::text[])`);
  return sql`(${sql.join(tests, sql` or `)})`;
}

export const subjectsIn = (scope: Scope): Condition =>
  allOf(ofStudy(scope), atSites(scope, 'site_id'));

/** A site's tubes are those drawn there with all that is made of them, and those made or sent there. */
export const tubesIn = (scope: Scope): Condition =>
  allOf(ofStudy(scope), atSites(scope, 'clinic_id', 'site_id', 'destination_id'));

/** A box has no study of its own, so it goes with its tubes. */
export const boxIdsIn = (scope: Scope): RawBuilder<unknown> =>
  sql`(select unnest(array(select distinct shipment_id from console.turnaround
    where shipment_id is not null and ${tubesIn(scope)})))`;
