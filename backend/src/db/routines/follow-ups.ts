// What needs someone now, one row for each tube, box, draw, refused operation or phone.
import { DRAW_OVERDUE_FOR_MS, nextStepOf, type ExpectedTube } from '@csc/domain';
import { FORGOTTEN_PHONE_DAYS, LONG_TRANSIT_HOURS, SILENT_PHONE_HOURS } from '@csc/domain/reports';

/** A transaction can set this to the server's clock. */
export const MOMENT_SETTING = 'console.moment';

/** The phone's own rule, asked about every case, so that "overdue" means the same in both places. */
const NEXT_STEPS = (['Collected', 'Prepared', 'InShipment', 'Received'] as const).flatMap(
  (status) =>
    (['clinical', 'prep_lab', 'central_lab'] as const).flatMap((siteKind) =>
      [null, 1].flatMap((prepareWithinMinutes) =>
        [null, 1].flatMap((shipWithinHours) => {
          const row = { prepareWithinMinutes, shipWithinHours } as ExpectedTube;
          const { job, withinMs } = nextStepOf(status, row, siteKind);
          const limits = `${prepareWithinMinutes !== null}, ${shipWithinHours !== null}`;
          return withinMs === null ? [] : `('${status}', '${siteKind}', ${limits}, '${job}')`;
        }),
      ),
    ),
);

const NOW = '(select console_parts.moment())';
const THIS_MINUTE = `(select date_trunc('minute', console_parts.moment()))`;

/** A tube's row, after its kind, its detail, its time and the site that has to act. */
const OF_TUBE = `t.study_id, t.subject_number, t.tube_code, t.id, t.subject_id, null::uuid,
  array[t.clinic_id, t.site_id, t.destination_id]`;

const idIn = (field: string): string => `console_parts.as_uuid(lower(payload->>'${field}'))`;

export const followUps = String.raw`
create function console_parts.moment() returns timestamptz language sql stable
  return coalesce(nullif(current_setting('${MOMENT_SETTING}', true), '')::timestamptz, now());

create view console_parts.time_limits as
select e.id as expected_tube_id, site.id as site_id, step.status, step.job,
  case step.job when 'prepare' then e.prepare_within_minutes * interval '1 minute'
    else e.ship_within_hours * interval '1 hour' end as within
from expected_tubes e
join (values ${NEXT_STEPS.join(', ')}) step (status, site_kind, must_prepare, must_ship, job)
  on (step.must_prepare, step.must_ship) = (e.prepare_within_minutes is not null, e.ship_within_hours is not null)
join public.sites site on site.kind = step.site_kind;

-- The places in a subject's checklist that were marked as missed, or are past their window, and are still short.
-- It groups and does not join: the planner cannot tell how many rows come out of JSON.
create view console_parts.undrawn as
with subject as materialized (
  select s.id, b.* from subjects s,
    json_to_record(s.body) b ("studyId" text, "withdrawnAt" timestamptz, doses json, "missedDraws" json)
  where s.body::text like '%"visit":%'
), dose as materialized (
  select id, "studyId", "withdrawnAt", given.*
  from subject, json_to_recordset(doses) given (visit text, "dosedAt" timestamptz)
), mark as materialized (
  select id, "studyId", given.* from subject,
    json_to_recordset("missedDraws") given (visit text, timepoint text, "sampleTypeId" text, reason text)
), short as materialized (
  select subject_id, visit, timepoint, type_id, max(due_at) as due_at, max(reason) as reason from (
    select dose.id, e.visit, e.timepoint, e.sample_type_id::text, e.count, due_at, null::text, 0
    from dose join expected_tubes e on (e.study_id, e.visit) = ("studyId", dose.visit)
    cross join lateral (select "dosedAt" + e.minutes_after_dose * interval '1 minute') due (due_at)
    -- Neither a later schedule nor a later withdrawal changes what was missed.
    where e.in_force @> due_at
      and due_at + coalesce(e.window_minutes, 0) * interval '1 minute' < least("withdrawnAt", ${THIS_MINUTE})
    union all
    select mark.id, e.visit, e.timepoint, e.sample_type_id, e.count, null, reason, 0
    from mark join expected_tubes e on (e.study_id, e.visit, e.sample_type_id) = ("studyId", mark.visit, "sampleTypeId")
      and e.timepoint is not distinct from mark.timepoint
    union all
    select subject_id, visit, timepoint, sample_type_id, null, null, null, 1 from console_parts.tube_facts
    where parent_sample_id is null and visit is not null and status <> 'Invalid'
  ) trace (subject_id, visit, timepoint, type_id, expected, due_at, reason, drawn)
  group by 1, 2, 3, 4 having sum(drawn) < max(expected)
)
select subject_id, s.study_id, s.site_id, s.subject_number, s.status, due_at, reason,
  concat_ws(' · ', visit, timepoint, (select name from public.sample_types where id = type_id)) as place
from short, lateral (select study_id, site_id, subject_number, status from console.subjects where id = subject_id offset 0) s;

-- A refused operation may name a record that was never stored, so each trace of a study is tried.
create view console_parts.refused_work as
select r.*, tube.id as sample_id, coalesce(tube.body->>'tubeQr', payload->>'tubeQr') as tube_code, coalesce(
  (select id from public.studies where id = payload->>'studyId'),
  (select body->>'studyId' from subjects where id = ${idIn('subjectId')}),
  tube.body->>'studyId',
  (select body->>'studyId' from samples where id = console_parts.as_uuid(lower(payload#>>'{sampleIds,0}'))),
  (select id from public.studies where starts_with(payload->>'tubeQr', tube_qr_prefix) limit 1),
  (select body->>'studyId' from samples where shipment_id = ${idIn('shipmentId')} limit 1)) as study_id
from console.refused_operations r
left join samples tube on tube.id = coalesce(${idIn('sampleId')}, ${idIn('parentSampleId')})
  and r.site_id in (tube.body->>'siteId', tube.body->>'destinationSiteId');

create view console_parts.follow_ups
  (kind, detail, since, site_id, study_id, subject_number, code, sample_id, subject_id, shipment_id, site_ids) as
select 'overdue_tube'::text, 'To ' || job, drawn_at + within, l.site_id::text collate "C", ${OF_TUBE}
from console_parts.tube_facts t join console_parts.time_limits l
  on (l.expected_tube_id::text, l.site_id::text, l.status) = (t.expected_tube_id, t.present_site_id, t.status)
where not is_finished and not do_not_test and t.expected_tube_id is not null
  and t.status in ('Collected', 'Prepared', 'InShipment', 'Received') and drawn_at + within < ${THIS_MINUTE}
union all
select 'slow_box', concat_ws(', ', 'To ' || b.destination, b.courier_ref), b.sent_at, b.site_id, t.study_id,
  null, b.shipment_code, null, null, b.id, t.clinic_ids || array[b.site_id, b.destination_id]
from (
  select shipment_id, study_id, array_agg(distinct clinic_id) as clinic_ids from console_parts.tube_facts
  where status = 'Shipped' and receipt_condition is null group by 1, 2
) t join console.shipments b on b.id = t.shipment_id
where b.status = 'Sent' and b.sent_at < ${NOW} - interval '${LONG_TRANSIT_HOURS} hours'
union all
select case receipt_condition when 'missing' then 'missing_tube' else 'damaged_tube' end,
  initcap(receipt_condition collate "default") || ' on arrival at ' || (select name from public.sites where id = destination_id)
    || coalesce((select ', and found at ' || found_at_site from console.tubes where id = t.id and receipt_condition = 'missing'), ''),
  coalesce(received_at, (select (body->>'receivedAt')::timestamptz from public.shipments where id = shipment_id)),
  site_id, ${OF_TUBE}
from console_parts.tube_facts t where receipt_condition <> 'ok' and not is_finished and status <> 'Invalid'
union all
select case when reason is null and status = 'Active' and due_at > ${NOW} - interval '${DRAW_OVERDUE_FOR_MS} milliseconds'
    then 'overdue_draw' else 'missed_draw' end,
  place || ': ' || coalesce(reason, 'not recorded'), due_at, site_id, study_id, subject_number, null, null,
  subject_id, null, array[site_id]
from console_parts.undrawn
union all
select 'late_draw', concat_ws(': ', concat_ws(' · ', visit, timepoint),
    (select body->>'deviationReason' from samples where id = t.id)), drawn_at, clinic_id, ${OF_TUBE}
from console_parts.tube_facts t where out_of_window and parent_sample_id is null and status <> 'Invalid'
union all
select 'refused_work',
  user_name || ', ' || operation || ': ' || case when is_foreign then 'It names a label of another study.' else reason end,
  coalesce(server_time, received_at), site_id, study_id, null, case when not is_foreign then tube_code end,
  sample_id, null, null, array[site_id]
from console_parts.refused_work w, lateral (select exists (
  select from public.studies other, unnest(array[subject_qr_prefix, tube_qr_prefix]) prefix
  where other.id <> w.study_id and strpos(' ' || concat_ws(' ', upper(w.tube_code), w.reason), ' ' || prefix) > 0
)) named (is_foreign)
where not resolved
union all
select 'silent_phone', 'Last used by ' || last_user, last_contact, site_id, null, null, device_id, null, null,
  null, array[site_id::text]
from console.devices where last_contact between ${NOW} - interval '${FORGOTTEN_PHONE_DAYS} days'
  and ${NOW} - interval '${SILENT_PHONE_HOURS} hours';

create view console.follow_ups as
select f.kind, study.code as study, site.name as site, subject_number, f.code, detail, since,
  sample_id, subject_id, shipment_id, study_id, site_id, site_ids
from console_parts.follow_ups f
left join public.studies study on study.id = f.study_id
left join public.sites site on site.id = f.site_id;
`;
