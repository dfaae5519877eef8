// The part of the audit trail that a monitor may review.
import { Refusal } from '@csc/domain';
import { ROWS_A_PAGE } from '@csc/domain/reports';
import type { Entry, TrailPage, TrailShortcut, TrailSummary } from '@csc/domain/reports';
import { sql } from 'kysely';
import { wordsFor } from '../db/routines/plain-values';
import { sitesOf } from './access';
import type { Read } from './reader';
import { allOf, atSites, boxIdsIn, ofStudy, subjectsIn, tubesIn } from './scope';
import type { Condition, Scope } from './scope';

/** On `copied_entries`: the study's set-up and records, their boxes, and sign-ins at its sites. */
export const entriesIn = (scope: Scope): Condition => sql`(
  ${ofStudy(scope)} and (clinic_id is null or ${atSites(scope, 'site_id', 'clinic_id')})
  or entity = 'shipment' and record_id in ${boxIdsIn(scope)}
  or entity = 'user' and site_id in (select id from ${sitesOf(scope)} sites))`;

const SHORTCUTS: Record<TrailShortcut, Condition> = {
  edits: sql`is_edit`,
  invalidations: sql`action = 'invalidate'`,
  typed: sql`is_typed`,
};

export interface TrailFilter {
  readonly user?: string;
  readonly action?: string;
  readonly from?: string;
  readonly until?: string;
  readonly only?: TrailShortcut;
  /** The `sequence` of the last entry seen. */
  readonly before?: number;
}

/** Newest first. */
async function pageOf(read: Read, ids: Condition): Promise<TrailPage> {
  const rows = await read(sql<Entry>`
    select id, sequence::float8, server_time as "serverTime", corrected_time_local as time,
      user_name as "userName", site, action, entity, record, record_id as "recordId",
      ${sql.raw(wordsFor('field'))} as field, old_value as "oldValue", new_value as "newValue",
      also_set as "alsoSet", reason, note, signed_by as "signedBy", signed_at_local as "signedAt",
      signature_meaning as "signatureMeaning", password_checked_by as "passwordCheckedBy"
    from console.audit_trail
    where id = any(array(${ids} order by sequence desc limit ${ROWS_A_PAGE + 1})) order by sequence desc`);
  return { rows: rows.slice(0, ROWS_A_PAGE), hasMore: rows.length > ROWS_A_PAGE };
}

export function trailOf(
  read: Read,
  scope: Scope,
  { site, user, action, from, until, only, before }: TrailFilter & { site?: string },
): Promise<TrailPage> {
  const chosen = allOf(
    site && sql`site_id = ${site}`,
    user && sql`user_id = ${user}`,
    action && sql`action = ${action}`,
    from && sql`server_time >= ${from}::timestamptz`,
    until && sql`server_time < ${until}::timestamptz`,
    only && SHORTCUTS[only],
    before !== undefined && sql`sequence < ${before}`,
    entriesIn(scope),
  );
  return pageOf(read, sql`select id from copied_entries where ${chosen}`);
}

/** Every entry of one subject or tube, wherever it was made. */
export async function historyOf(
  read: Read,
  scope: Scope,
  { id, before }: { id: string; before?: number },
): Promise<TrailPage> {
  const seen = await read(sql`
    select from console.tubes where id = ${id}::uuid and ${tubesIn(scope)}
    union all select from console.subjects where id = ${id}::uuid and ${subjectsIn(scope)}`);
  if (seen.length === 0) throw new Refusal('not_monitored', { what: 'subject or tube' });
  const chosen = allOf(sql`record_id = ${id}`, before !== undefined && sql`sequence < ${before}`);
  return pageOf(read, sql`select id from audit_entries where ${chosen}`);
}

export async function summariseTrail(read: Read, scope: Scope): Promise<TrailSummary> {
  const [used, runs] = await Promise.all([
    read(sql<{ id: string; name: string; actions: string[] }>`
      select user_id as id, coalesce(display_name, replace(user_id, 'console:', '')) as name, actions
      from (select user_id, array_agg(action) as actions from (
        select distinct user_id, action from copied_entries where ${entriesIn(scope)}) pairs group by 1) used
      left join users on users.id = user_id order by name`),
    read(sql<{ outcome: string; at: Date }>`
      select body->>'field' as outcome, max((body->>'serverTime')::timestamptz) as at
      from audit_entries where record_id = 'verifications' and entity = 'trail' group by 1 order by at`),
  ]);
  const last = runs.at(-1);
  return {
    users: used.map(({ id, name }) => ({ id, name })),
    actions: [...new Set(used.flatMap(({ actions }) => actions))].sort(),
    lastPassedAt: runs.find(({ outcome }) => outcome === 'passed')?.at.toISOString() ?? null,
    lastFailedAt: last?.outcome === 'failed' ? last.at.toISOString() : null,
  };
}
