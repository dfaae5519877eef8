// The study's data with names beside ids.
import { plainFields, plainValue } from './plain-values';
import { readableValue } from './visit-views';

export const studyViews = String.raw`
create view console_parts.tubes as
select study.code as study, t."subjectNumber" as subject_number, t."tubeQr" as tube_code,
  kind.name as sample_type, t.status, parent.body->>'tubeQr' as parent_tube_code,
  t."drawnAt" as drawn_at,
  case when s.parent_sample_id is not null then t."collectedAt" end as prepared_at,
  t."volumeMl" as volume_ml, t."storageTempC" as storage_temp_c, t.comments,
  site.name as site, author.display_name as created_by, t."createdAt" as created_at,
  t."updatedAt" as updated_at, t.version, subject.body->>'status' as subject_status,
  t."invalidReason" as invalid_reason, t."invalidText" as invalid_text,
  t."parentInvalid" as parent_invalid, t."lateInvalidation" as invalidated_after_sending,
  t.signature->>'name' as signed_by, t.signature->>'signedAt' as signed_at,
  t.signature->>'meaning' as signature_meaning,
  t.signature->>'passwordCheckedBy' as password_checked_by,
  manifest."qrCode" as shipment_code, destination.name as destination, manifest."courierRef" as courier_ref,
  manifest."sentAt" as sent_at, receipt.received_at, receiver.display_name as received_by,
  s.id, s.subject_id, s.parent_sample_id, t."sampleTypeId" as sample_type_id,
  t."siteId" as site_id, t."createdBy" as created_by_id, t.signature->>'userId' as signed_by_id,
  s.shipment_id, receipt.received_by as received_by_id,
  manifest.transport, t."receiptCondition" as receipt_condition, t."receiptNote" as receipt_note,
  finder.name as found_at_site, t.problem as unacknowledged_problem,
  coalesce(t."doNotTest", false) as do_not_test,
  case when t."doNotTest" then (
    select string_agg(concat_ws(': ', cause->>'kind', cause->>'reason'), '; ')
    from json_array_elements(t.causes) cause) end as do_not_test_causes,
  subject.body->>'useRevokedAt' as use_revoked_at, t."disposedAt" as disposed_at,
  t.origin->>'tubeQr' as draw_tube_code, replaced.body->>'tubeQr' as replaces_tube_code,
  clinic.name as clinic, holder.name as present_site, t.visit, t.timepoint,
  coalesce(t."outOfWindow", false) as out_of_window, coalesce(t.extra, false) as extra,
  t."deviationReason" as deviation_reason, t."reportedAt" as reported_at, t."studyId" as study_id,
  place.clinic_id, place.present_site_id, manifest."toSiteId" as destination_id,
  t."expectedTubeId" as expected_tube_id
from samples s
cross join json_to_record(s.body) t (
  "tubeQr" text, "studyId" text, "subjectNumber" text, "siteId" text, "sampleTypeId" text,
  "collectedAt" text, "drawnAt" text, "volumeMl" float8, "storageTempC" integer, comments text,
  status text, "invalidReason" text, "invalidText" text, signature json, "parentInvalid" boolean,
  "lateInvalidation" text, "createdBy" text, "createdAt" text, "updatedAt" text, version integer,
  "receiptCondition" text, "receiptNote" text, "receivedAt" text, "receivedBy" text,
  "foundAtSiteId" text, problem text, "doNotTest" boolean, causes json, "disposedAt" text,
  origin json, "replacesSampleId" uuid, visit text, timepoint text, "outOfWindow" boolean, extra boolean,
  "deviationReason" text, "reportedAt" text, "destinationSiteId" text, "expectedTubeId" text)
cross join lateral (select coalesce(t.origin->>'siteId', t."siteId"),
  case when t.status <> 'Shipped' then coalesce(t."destinationSiteId", t."siteId") end
) place (clinic_id, present_site_id)
left join public.sites clinic on clinic.id = place.clinic_id
left join public.sites holder on holder.id = place.present_site_id
left join public.studies study on study.id = t."studyId"
left join public.sample_types kind on kind.id = t."sampleTypeId"
left join public.sites site on site.id = t."siteId"
left join users author on author.id = t."createdBy"
left join subjects subject on subject.id = s.subject_id
left join samples parent on parent.id = s.parent_sample_id
left join public.shipments shipment on shipment.id = s.shipment_id
left join json_to_record(shipment.body) manifest ("qrCode" text, "toSiteId" text, "courierRef" text,
  "sentAt" text, "receivedAt" text, "receivedBy" text, transport text) on true
left join public.sites destination on destination.id = manifest."toSiteId"
-- Version 0.1.0 recorded a receipt on the box alone.
cross join lateral (select
  case when t."receiptCondition" is null then manifest."receivedAt" else t."receivedAt" end,
  case when t."receiptCondition" is null then manifest."receivedBy" else t."receivedBy" end
) receipt (received_at, received_by)
left join users receiver on receiver.id = receipt.received_by
left join public.sites finder on finder.id = t."foundAtSiteId"
left join samples replaced on replaced.id = t."replacesSampleId";

select console_parts.publish_with_real_times('tubes');

create view console_parts.subjects as
select study.code as study, b."subjectNumber" as subject_number, b."qrCode" as subject_code,
  site.name as site, b.status, b."yearOfBirth" as year_of_birth, b."withdrawnAt" as withdrawn_at,
  b."useRevokedAt" as use_revoked_at, ${plainValue(`'doses'`, 'b.doses')} as doses,
  ${plainValue(`'missedDraws'`, 'b."missedDraws"')} as missed_draws,
  author.display_name as created_by, b."createdAt" as created_at, b."updatedAt" as updated_at,
  s.id, b."studyId" as study_id, b."siteId" as site_id
from public.subjects s
cross join json_to_record(s.body) b ("studyId" text, "subjectNumber" text, "qrCode" text, "siteId" text,
  status text, "yearOfBirth" integer, "withdrawnAt" text, "useRevokedAt" text, doses text,
  "missedDraws" text, "createdBy" text, "createdAt" text, "updatedAt" text)
left join public.studies study on study.id = b."studyId"
left join public.sites site on site.id = b."siteId"
left join users author on author.id = b."createdBy";

select console_parts.publish_with_real_times('subjects');

create view console_parts.shipments as
select b."qrCode" as shipment_code, sender.name as site, destination.name as destination, b.status,
  b."courierRef" as courier_ref, b.transport, b."sentAt" as sent_at, b."receivedAt" as received_at,
  receiver.display_name as received_by, b."receiptNote" as receipt_note,
  contents.tubes, contents.missing, contents.damaged,
  array_to_string(b."unexpectedCodes", ' ') as unexpected_codes, b.problem as unacknowledged_problem,
  s.id, b."fromSiteId" as site_id, b."toSiteId" as destination_id
from public.shipments s
cross join json_to_record(s.body) b ("qrCode" text, "fromSiteId" text, "toSiteId" text, status text,
  "courierRef" text, transport text, "sentAt" text, "receivedAt" text, "receivedBy" text,
  "receiptNote" text, "unexpectedCodes" text[], problem text)
cross join lateral (
  select count(*)::integer as tubes,
    count(*) filter (where body->>'receiptCondition' = 'missing')::integer as missing,
    count(*) filter (where body->>'receiptCondition' not in ('ok', 'missing'))::integer as damaged
  from samples where shipment_id = s.id) contents
left join public.sites sender on sender.id = b."fromSiteId"
left join public.sites destination on destination.id = b."toSiteId"
left join users receiver on receiver.id = b."receivedBy";

select console_parts.publish_with_real_times('shipments');

create view console_parts.audit_trail as
select a.chain, a.number, e."serverTime"::timestamptz as server_time, e."userName" as user_name, e.action,
  a.entity, coalesce(stored.name, known.name, a.record_id) as record, e.field,
  ${readableValue('e."oldValue"', 'e."newValue"')} as old_value,
  case when e.action = 'create' then ${plainFields('e."newValue"::json', { withoutFalse: true })}
    else ${readableValue('e."newValue"', 'e."oldValue"')} end as new_value,
  e.reason, e.note, study.code as study, site.name as site,
  e."deviceTime" as device_time, e."correctedTime" as corrected_time,
  block->>'name' as signed_by, block->>'signedAt' as signed_at,
  block->>'meaning' as signature_meaning, block->>'passwordCheckedBy' as password_checked_by,
  case when e."alsoSet" is not null then ${plainFields('e."alsoSet"')} end as also_set,
  e."recordVersion" as record_version, a.id, a.record_id,
  e."userId" as user_id, a.site_id, e."deviceId" as device_id, e."operationId" as operation_id,
  a.sequence, encode(a.hash, 'hex') as hash
from audit_entries a
cross join json_to_record(a.body) e (
  "serverTime" text, "userName" text, action text, field text, "oldValue" text, "newValue" text,
  reason text, note text, "deviceTime" text, "correctedTime" text, "alsoSet" json,
  "recordVersion" integer, "userId" text, "deviceId" text, "operationId" text, signature json)
cross join lateral (select coalesce(e.signature, e."alsoSet"->'signature')) signed (block)
left join lateral (
  select coalesce("tubeQr", "subjectNumber", "qrCode"), "studyId" from json_to_record(case a.entity
    when 'sample' then (select body from samples where id = console_parts.as_uuid(a.record_id))
    when 'subject' then (select body from subjects where id = console_parts.as_uuid(a.record_id))
    when 'shipment' then (select body from public.shipments where id = console_parts.as_uuid(a.record_id))
  end) b ("tubeQr" text, "subjectNumber" text, "qrCode" text, "studyId" text)
  -- Kept whole, its answer is remembered for the record's next entry.
  offset 0
) stored (name, study_id) on true
left join (
  select 'user', id::text collate "C", email, null from users
  union all select 'study', id, code, id from public.studies
  union all select 'schedule', id, code, id from public.studies
  union all select 'site', id, name, null from public.sites
  union all select 'sample_type', id, name, null from public.sample_types
  union all select distinct 'labels', run::text, kind || ' labels', study_id from labels
) known (entity, id, name, study_id) on (known.entity, known.id) = (a.entity, a.record_id)
left join public.studies study on study.id = coalesce(stored.study_id, known.study_id)
left join public.sites site on site.id = a.site_id;

select console_parts.publish_with_real_times('audit_trail');

-- A refused operation may hold a NUL or half a surrogate pair, which would fail the whole view.
create function console_parts.readable(given text) returns jsonb language sql immutable
  return regexp_replace(given,
    '(?<!\\)((?:\\\\)*)\\u(?:0000|d[89a-f][0-9a-f]{2})', '\1\\ufffd', 'g')::jsonb;

create view console.refused_operations as
select o.received_at, site.name as site, context#>>'{actor,displayName}' as user_name,
  concat_ws(' ', operation->>'entity', operation->>'op') as operation,
  result->>'status' as verdict, result->>'code' as code, result->>'reason' as reason,
  o.resolved_by is not null as resolved,
  case when jsonb_typeof(operation->'payload') = 'object'
    then (operation->'payload') - 'passwordReceipt' end as payload,
  operation->>'deviceId' as device_id, operation->>'deviceTime' as device_time, o.id, o.resolved_by,
  o.site_id, (context->>'serverTime')::timestamptz as server_time
from (
  select id, site_id, received_at, resolved_by, console_parts.readable(result::text) as result,
    console_parts.readable(operation) as operation, console_parts.readable(context::text) as context
  from operations where result is not null offset 0
) o left join public.sites site on site.id = o.site_id;
`;
