// Which studies and sites a monitor may read.
import { IDLE_LOCK_MS, Refusal } from '@csc/domain';
import type { MonitorAccess } from '@csc/domain/reports';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../db/tables';
import type { Session } from '../services/batch/ports';
import type { Read } from './reader';
import { atSites, type Scope } from './scope';

export interface Limits {
  readonly studies: readonly { id: string; code: string; name: string }[];
  readonly siteIds: readonly string[] | null;
}

export interface StudyScope extends Scope {
  readonly studyId: string;
  readonly studyCode: string;
}

/** Notes the contact. A session that has asked for nothing for the idle time reads no more. */
export async function limitsOf(db: Database, caller: Session, now: number): Promise<Limits> {
  if (caller.actor.role !== 'monitor') throw new Refusal('not_a_monitor');
  if (caller.mustChangePassword) throw new Refusal('password_change_required');
  const { rows } = await sql<Limits>`
    update sessions set last_contact_at = ${new Date(now)} from monitors
    where id = ${caller.id} and monitors.user_id = sessions.user_id
      and coalesce(last_contact_at, started_at) > ${new Date(now - IDLE_LOCK_MS)}
    returning site_ids as "siteIds", (select json_agg(study order by code)
      from (select id, code, name from studies where id = any(study_ids)) study) as studies`.execute(
    db,
  );
  if (!rows[0]) throw new Refusal('session_ended');
  return rows[0];
}

/** A study that does not exist is refused as one that is not theirs. */
export function scopeWithin(limits: Limits, code: string, siteId?: string): StudyScope {
  const study = limits.studies.find((one) => one.code === code.trim().toUpperCase());
  if (!study) throw new Refusal('not_monitored', { what: 'study' });
  if (siteId && limits.siteIds && !limits.siteIds.includes(siteId))
    throw new Refusal('not_monitored', { what: 'site' });
  return { studyId: study.id, studyCode: study.code, siteIds: siteId ? [siteId] : limits.siteIds };
}

/** Those in the scope that have worked on its study. `min` keeps the planner to the index. */
export const sitesOf = (scope: Scope): RawBuilder<unknown> =>
  sql`(select id::text, name from sites site where ${atSites(scope, 'id')} and site.id = (
    select min(site_id) from copied_entries where study_id = ${scope.studyId} and site_id >= site.id))`;

export async function describeAccess(
  read: Read,
  { studies, siteIds }: Limits,
): Promise<MonitorAccess> {
  const described = studies.map(async ({ id, code, name }) => {
    const sites = sql<{ id: string; name: string }>`
      select * from ${sitesOf({ studyId: id, siteIds })} sites order by name`;
    return { code, name, sites: await read(sites) };
  });
  return { studies: await Promise.all(described), isLimitedToSites: siteIds !== null };
}
