// A study's schedule, and sample types that are no longer offered.
export const schedule = String.raw`
alter table sample_types add retired boolean not null default false;

create table expected_tubes (
  id identifier primary key,
  study_id identifier not null references studies,
  visit text not null,
  timepoint text,
  sample_type_id identifier not null references sample_types,
  count integer not null check (count > 0),
  minutes_after_dose integer,
  window_minutes integer check (window_minutes >= 0),
  prepare_within_minutes integer check (prepare_within_minutes > 0),
  ship_within_hours numeric check (ship_within_hours > 0),
  -- Null once the row has left the schedule. What it demands never changes, as tubes were judged against it.
  list_order integer,
  in_force tstzrange not null default '(,)'
);
create unique index on expected_tubes (study_id, visit, coalesce(timepoint, ''), sample_type_id)
  where list_order is not null;
create trigger permanent before delete or truncate or update of id, study_id, visit, timepoint,
  sample_type_id, count, minutes_after_dose, window_minutes, prepare_within_minutes, ship_within_hours
  on expected_tubes execute function refuse_change();
create trigger renew_version after insert or update on expected_tubes
  execute function renew_reference_version();

create or replace view reference_lists as
with expected as (
  select list_order, id, json_build_object(
    'id', id, 'studyId', study_id, 'visit', visit, 'timepoint', timepoint,
    'sampleTypeId', sample_type_id, 'count', count,
    'minutesAfterDose', minutes_after_dose, 'windowMinutes', window_minutes,
    'prepareWithinMinutes', prepare_within_minutes, 'shipWithinHours', ship_within_hours
  ) as body from expected_tubes
) select json_build_object(
  'studies', (select coalesce(json_agg(json_build_object(
    'id', id, 'code', code, 'name', name,
    'subjectQrPrefix', subject_qr_prefix, 'tubeQrPrefix', tube_qr_prefix
  ) order by code), '[]') from studies),
  'sites', (select coalesce(json_agg(json_build_object(
    'id', id, 'name', name, 'kind', kind
  ) order by name), '[]') from sites),
  'sampleTypes', (select coalesce(json_agg(json_strip_nulls(json_build_object(
    'id', id, 'name', name, 'category', category, 'defaultVolumeMl', default_volume_ml,
    'retired', nullif(retired, false)
  )) order by list_order), '[]') from sample_types),
  'expectedTubes', (select coalesce(json_agg(body order by list_order, id), '[]')
    from expected where list_order is not null),
  'formerExpectedTubes', (select coalesce(json_agg(body order by id), '[]')
    from expected where list_order is null)
) as lists;
update installation set reference_version = random_token();
`;
