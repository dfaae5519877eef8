// Replaces a study's schedule. A row that stays keeps its id, and none is ever rewritten.
import { SCHEDULE } from '../../import/layouts';
import { AS_OWNER } from './foundations';

/** Latin, Greek and Cyrillic ones, which `lower` leaves alone in a database without a locale. */
const CAPITALS = Array.from({ length: 0x470 }, (_, i) => String.fromCodePoint(0xc0 + i))
  .filter((letter) => letter.toLowerCase() !== letter && letter.toLowerCase().length === 1)
  .join('');
const SMALL_LETTERS = [...CAPITALS].map((letter) => letter.toLowerCase()).join('');

export const importSchedule = String.raw`
-- A space counts only between digits: "PK 1h" is "pk 1 h", but "Day 1 2 h" is not "Day 12 h".
create function console_parts.spelling_key(name text) returns text language sql immutable
  return regexp_replace(lower(case when octet_length(name) > length(name)
    then translate(name, '${CAPITALS}', '${SMALL_LETTERS}') else coalesce(name, '') end collate "C"),
    '(?<!\d) | (?!\d)', '', 'g');

create function console_parts.show_slot(visit text, timepoint text, type_id text) returns text
language sql stable
  return concat_ws(' · ', visit, timepoint, (select name from sample_types where id = type_id));

create function console_parts.show_demands(tube expected_tubes) returns text language sql stable
  return nullif(concat_ws(', ',
    (tube).count || case (tube).count when 1 then ' tube' else ' tubes' end,
    abs((tube).minutes_after_dose)
      || case when (tube).minutes_after_dose < 0 then ' min before the dose' else ' min after the dose' end
      || coalesce(' ± ' || (tube).window_minutes || ' min', ''),
    'prepare within ' || (tube).prepare_within_minutes || ' min',
    'ship within ' || trim_scale((tube).ship_within_hours) || ' h'), '');

-- Phones match tubes to rows by their names, so a name keeps the spelling that it first had.
create function console_parts.read_schedule(study studies, file_rows text)
returns table (tube expected_tubes, problems jsonb) language plpgsql as $$
begin
  return query with given as materialized (
    select r.*, cells->>'visit' as visit, cells->>'timepoint' as timepoint,
      spelling_key(cells->>'visit') as visit_key, spelling_key(cells->>'timepoint') as timepoint_key
    from read_rows(file_rows, '{${SCHEDULE.columns}}', ${SCHEDULE.mostRows}) r
  ), spellings as (
    select visit, timepoint, spelling_key(visit) as visit_key, spelling_key(timepoint) as timepoint_key,
      0 as file_row from expected_tubes where study_id = study.id
    union all select visit, timepoint, visit_key, timepoint_key, file_row from given
  ), first_spellings as (
    select file_row,
      first_value(visit) over (partition by visit_key order by file_row) as visit,
      first_value(timepoint) over (partition by visit_key, timepoint_key order by file_row) as timepoint
    from spellings
  )
  select row(gen_random_uuid()::text, study.id, spelt.visit, spelt.timepoint, cells->>'sample_type',
      cells->>'count', cells->>'minutes_after_dose', cells->>'window_minutes',
      cells->>'prepare_within_minutes', cells->>'ship_within_hours', file_row,
      tstzrange(now(), null))::expected_tubes,
    given.problems || jsonb_strip_nulls(jsonb_build_object(
      'window_minutes', case when cells->>'window_minutes' is not null and cells->'minutes_after_dose' = 'null'
        then 'A window needs minutes_after_dose.' end,
      'row', case when cells ?& '{visit,timepoint,sample_type}' and file_row > min(file_row) over slot
        then format('%s is already in row %s. For more tubes, raise its count.',
          show_slot(spelt.visit, spelt.timepoint, cells->>'sample_type'), min(file_row) over slot) end))
  from given join first_spellings spelt using (file_row)
  window slot as (partition by visit_key, timepoint_key, cells ? 'timepoint', cells->>'sample_type');
end $$;

create function console_parts.compare_schedules(study studies, wanted expected_tubes[])
returns table (
  file_row integer, outcome text, item text, was text, becomes text, old_id text, old_place integer
) language plpgsql as $$
begin
  return query with paired as (
    select fresh.list_order as file_row, stored.id::text as old_id, stored.list_order as old_place,
      show_slot(coalesce(fresh.visit, stored.visit), coalesce(fresh.timepoint, stored.timepoint),
        coalesce(fresh.sample_type_id, stored.sample_type_id)) as item,
      show_demands(stored) as was, show_demands(fresh) as becomes
    from unnest(wanted) fresh
    full join (select * from expected_tubes where study_id = study.id and list_order is not null) stored
      on (fresh.visit, coalesce(fresh.timepoint, ''), fresh.sample_type_id)
        = (stored.visit, coalesce(stored.timepoint, ''), stored.sample_type_id)
  )
  select p.file_row,
    case when p.was is null then 'add' when p.becomes is null then 'remove'
      when p.was <> p.becomes then 'change'
      -- Only a new order among the rows that stay is a move.
      when rank() over (staying order by p.file_row) <> rank() over (staying order by p.old_place) then 'move'
      else 'keep' end,
    p.item, p.was, p.becomes, p.old_id, p.old_place
  from paired p window staying as (partition by p.was is null or p.becomes is null);
end $$;

create function console_parts.replace_schedule(
  study studies, wanted expected_tubes[], file_name text, reason text
) returns void language plpgsql as $$
declare
  operation_id uuid := gen_random_uuid();
  entries json[];
  places jsonb;
  new_rows integer[];
begin
  select
    array_agg(new_entry('schedule', study.id, outcome, item,
      case outcome when 'move' then 'row ' || old_place else was end,
      case outcome when 'move' then 'row ' || file_row else becomes end,
      reason, source_note(file_name, file_row), operation_id) order by file_row, old_place)
      filter (where outcome <> 'keep'),
    jsonb_object_agg(old_id, file_row) filter (where outcome in ('keep', 'move')),
    array_agg(file_row) filter (where outcome in ('add', 'change'))
  into entries, places, new_rows from compare_schedules(study, wanted);
  if entries is null then return; end if;

  update expected_tubes set list_order = (places->>id)::integer,
    in_force = case when places ? id then in_force else in_force * tstzrange(null, now()) end
  where study_id = study.id and list_order is not null;
  insert into expected_tubes select * from unnest(wanted) where list_order = any(new_rows);
  perform audit_all(entries);
end $$;

-- Answers with the errors, or with what becomes of each row. A file with an error changes nothing.
create function console.import_schedule(
  study text, file_rows text, file_name text, reason text, dry_run boolean = false
) returns table (file_row integer, outcome text, item text, detail text) ${AS_OWNER} as $$
declare
  chosen studies := study_named(study);
  wanted expected_tubes[];
  errors jsonb;
begin
  reason := required('reason', reason, 500);
  file_name := required('file name', file_name, 255);
  select array_agg(tube), jsonb_object_agg((tube).list_order, problems) filter (where problems <> '{}')
  into wanted, errors from read_schedule(chosen, file_rows);
  if errors is not null then
    return query select line.key::integer, 'error', problem.key, problem.value
    from jsonb_each(errors) line, jsonb_each_text(line.value) problem order by 1;
    return;
  end if;
  return query select c.file_row, c.outcome, c.item,
    case c.outcome when 'change' then format('%s (was %s)', becomes, was) else coalesce(becomes, was) end
  from compare_schedules(chosen, wanted) c order by c.file_row, old_place;
  if not dry_run then perform replace_schedule(chosen, wanted, file_name, reason); end if;
end $$;
`;
