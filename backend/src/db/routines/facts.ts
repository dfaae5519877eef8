// What reports count and filter by. Parsing 100,000 bodies takes seconds, so the server copies these
// facts to plain tables, apart from any push. Every change has an audit entry, so the trail says which
// copies are out of date, and `tube_facts` reads those tubes from their records instead.
import { MANUAL_ENTRY } from '@csc/domain';

export const ENTRIES_A_COPY = 5000;

/** As an array, so that the planner goes by the primary key. */
const tubesChangedBy = (entries: string): string => `array(
  select distinct unnest(array_remove(array[id, parent_sample_id], null)) from samples
  where id = any(array(select console_parts.as_uuid(record_id) from ${entries} where entity = 'sample')))`;

const entriesUpTo = (last: string): string => `(
  select entry.* from public.chain_heads head left join copied_chains copied using (chain),
  lateral (select * from audit_entries a where a.chain = head.chain
    and a.number > coalesce(copied.number, 0) and a.number <= ${last} offset 0) entry
  where head.number > coalesce(copied.number, 0)) uncopied`;

const STALE_TUBES = tubesChangedBy(entriesUpTo('head.number'));

export const facts = String.raw`
-- A collected tube counts as prepared when its first child was, under any of its labels.
create view console_parts.recorded_tube_facts as
select id, subject_id, parent_sample_id, shipment_id, drawn_at, received_at,
  coalesce(prepared_at, (select min((child.body->>'collectedAt')::timestamptz) from samples child
    where child.parent_sample_id = tubes.id),
    case when status = 'Processed' then (
      with recursive former (id) as (
        select tubes.id union select (body->>'replacesSampleId')::uuid from former join samples using (id))
      select min((body->>'collectedAt')::timestamptz) from former join samples on samples.parent_sample_id = former.id) end
  ) - drawn_at as to_preparation,
  sent_at - drawn_at as to_sending, received_at - drawn_at as to_receipt, reported_at - drawn_at as to_result,
  date_trunc('week', left(drawn_at_local, 10)::timestamp)::date as week,
  out_of_window, do_not_test, reported_at is not null or disposed_at is not null as is_finished,
  ${'study_id status clinic_id site_id destination_id present_site_id sample_type_id expected_tube_id receipt_condition'
    .split(' ')
    .map((name) => `${name}::text collate "C" as ${name}`)
    .join(', ')},
  visit, timepoint, subject_number, tube_code, drawn_at_local
from console.tubes;

create view console_parts.tube_facts as
select * from copied_tubes where id not in (select unnest(${STALE_TUBES}))
union all
select * from console_parts.recorded_tube_facts where id = any(${STALE_TUBES});

create view console.turnaround as
select study.code as study, site.name as site, subject_number, tube_code, kind.name as sample_type,
  status, destination.name as destination, drawn_at, to_preparation, to_sending, to_receipt, to_result,
  clinic.name as clinic, week, visit, timepoint, t.id, t.subject_id, t.shipment_id, t.study_id,
  t.clinic_id, t.site_id, t.destination_id, drawn_at_local
from console_parts.tube_facts t
left join public.studies study on study.id = t.study_id
left join public.sample_types kind on kind.id = t.sample_type_id
left join public.sites clinic on clinic.id = t.clinic_id
left join public.sites site on site.id = t.site_id
left join public.sites destination on destination.id = t.destination_id;

-- Copies the next entries of each chain, and the tubes that they changed. Gives how many entries.
create function console_parts.copy_facts() returns integer language plpgsql as $$
declare
  entries audit_entries[];
  tube_ids uuid[];
begin
  -- One server at a time, and none while another installs these definitions.
  perform pg_advisory_xact_lock(hashtext('routines'));
  if not exists (select from ${entriesUpTo('head.number')}) then return 0; end if;
  entries := array(select row(uncopied.*)::audit_entries
    from ${entriesUpTo(`coalesce(copied.number, 0) + ${ENTRIES_A_COPY}`)});
  tube_ids := ${tubesChangedBy('unnest(entries)')};
  delete from copied_tubes where id = any(tube_ids);
  insert into copied_tubes select * from console_parts.recorded_tube_facts where id = any(tube_ids);

  insert into copied_entries
  select a.sequence, a.id, record.id, e."serverTime",
    a.entity in ('sample', 'subject', 'shipment') and e.reason is not null
      and e.action in ('update', 'link_qr', 'dose', 'report_results', 'resolve')
      and coalesce(e.field, '') not in ('lateInvalidation', 'causes'),
    strpos(e.note, '${MANUAL_ENTRY}') > 0, a.entity,
    case e.field when 'lateInvalidation' then 'invalidate' else e.action end, e."userId", a.site_id,
    case when a.entity in ('study', 'schedule') then a.record_id else owner.study_id end, owner.clinic_id
  from unnest(entries) a
  cross join json_to_record(a.body) e ("serverTime" timestamptz, action text, field text, reason text, note text, "userId" text)
  cross join console_parts.as_uuid(a.record_id) record (id)
  left join lateral (
    select study_id, clinic_id from copied_tubes where a.entity = 'sample' and id = record.id
    union all
    select body->>'studyId', body->>'siteId' from subjects where a.entity = 'subject' and id = record.id
    union all
    select study_id, null from labels where a.entity = 'labels' and run = record.id
    limit 1
  ) owner on true
  on conflict do nothing;

  -- Work that was set aside has no record, so it goes with its refused operation.
  if exists (select from unnest(entries) where entity = 'operation') then
    update copied_entries e set study_id = w.study_id, clinic_id = e.site_id from console_parts.refused_work w
    where e.sequence in (select sequence from unnest(entries) where entity = 'operation') and w.id = e.record_id;
  end if;

  insert into copied_chains select chain, max(number) from unnest(entries) group by chain
  on conflict (chain) do update set number = excluded.number;
  return cardinality(entries);
end $$;

-- The copies were made by the definitions that these replace.
truncate copied_chains, copied_tubes, copied_entries;
`;
