// Finds subjects and tubes, and all that came of one subject.
import { attempt, codeKey, plainText, Refusal, tidyCode } from '@csc/domain';
import { MOST_MATCHES } from '@csc/domain/reports';
import type { Lineage, ReportedSubject, SearchResults, Tube } from '@csc/domain/reports';
import { sql } from 'kysely';
import type { Read } from './reader';
import { allOf, subjectsIn, tubesIn, type Condition, type Scope } from './scope';

function tubesWhere(read: Read, scope: Scope, condition: Condition): Promise<Tube[]> {
  return read(sql<Tube>`
    select id, tube_code as code, parent_sample_id as "parentId", subject_id as "subjectId",
      subject_number as "subjectNumber", sample_type as "sampleType", status, visit, timepoint,
      volume_ml as "volumeMl", comments, clinic, site, present_site as "presentSite", destination,
      found_at_site as "foundAt",
      shipment_id as "shipmentId", shipment_code as "shipmentCode", courier_ref as "courierRef",
      drawn_at_local as "drawnAt", prepared_at_local as "preparedAt", sent_at_local as "sentAt",
      received_at_local as "receivedAt", reported_at_local as "reportedAt", disposed_at_local as "disposedAt",
      receipt_condition as "receiptCondition", invalid_reason as "invalidReason",
      out_of_window as "outOfWindow", do_not_test as "doNotTest"
    from console.tubes where ${allOf(condition, tubesIn(scope))} order by drawn_at, created_at, tube_code`);
}

export const tubesWithIds = (read: Read, scope: Scope, ids: string[]): Promise<Tube[]> =>
  tubesWhere(read, scope, sql`id = any(${ids}::uuid[])`);

function subjectsWhere(read: Read, scope: Scope, condition: Condition): Promise<ReportedSubject[]> {
  return read(sql<ReportedSubject>`
    select id, subject_number as "subjectNumber", subject_code as code, site, status,
      use_revoked_at_local as "useRevokedAt"
    from console.subjects where ${allOf(condition, subjectsIn(scope))}
    order by length(subject_number), subject_number limit ${MOST_MATCHES}`);
}

/** By any part of a subject's number or of a code. A whole code is read as the scanner reads it. */
export async function search(read: Read, scope: Scope, typed: string): Promise<SearchResults> {
  const text = plainText(typed).trim().toUpperCase();
  const code = attempt(() => tidyCode(typed));
  const key = codeKey(code instanceof Refusal ? text : code) || text;
  const [subjects, tubes] = await Promise.all([
    subjectsWhere(
      read,
      scope,
      sql`strpos(upper(subject_number), ${text}) > 0 or subject_number = ${typed}
        or id = (select record_id from codes where key = ${key})`,
    ),
    tubesWhere(
      read,
      scope,
      sql`id = any(array(select id from console.turnaround
        where ${tubesIn(scope)} and strpos(replace(tube_code, '-', ''), ${key}) > 0
        order by tube_code limit ${MOST_MATCHES}))`,
    ),
  ]);
  return { subjects, tubes };
}

/** `id` is a subject's or a tube's. One outside the scope is answered as one that does not exist. */
export async function lineageOf(read: Read, scope: Scope, id: string): Promise<Lineage> {
  const subjectId = sql`coalesce((select subject_id from samples where id = ${id}::uuid), ${id}::uuid)`;
  const [[subject = null], tubes] = await Promise.all([
    subjectsWhere(read, scope, sql`id = ${subjectId}`),
    tubesWhere(read, scope, sql`subject_id = ${subjectId}`),
  ]);
  const isSeen =
    subject?.id === id || tubes.some((tube) => id === tube.id || id === tube.subjectId);
  if (!isSeen) throw new Refusal('not_monitored', { what: 'subject or tube' });
  return { subject, tubes };
}
