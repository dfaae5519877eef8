// Sites and sample types. People pick them by name, so no two share one.
import { AS_OWNER } from './foundations';

export const referenceFunctions = String.raw`
create function console_parts.site_named(typed text) returns sites language plpgsql as $$
declare site sites;
begin
  perform take_turn();
  select * into site from sites where lower(name) = lower(tidy(typed));
  if found then return site; end if;
  raise exception 'There is no site "%". The view "sites" lists them.', typed;
end $$;

create function console_parts.save_site(was sites, new_name text, new_kind text, reason text)
returns text language plpgsql as $$
declare saved sites := row(
  coalesce(was.id, gen_random_uuid()::text),
  required('name', coalesce(new_name, was.name)),
  one_of('kind', coalesce(new_kind, was.kind), 'clinical', 'prep_lab', 'central_lab'));
begin
  perform take_turn();
  if exists (select from sites where lower(name) = lower(saved.name) and id <> saved.id) then
    raise exception 'There is already a site "%".', saved.name;
  end if;
  insert into sites select saved.*
  on conflict (id) do update set name = saved.name, kind = saved.kind;
  perform audit_row('site', was, saved, reason);
  return saved.name;
end $$;

create function console.create_site(name text, kind text) returns text ${AS_OWNER} as $$
begin
  return save_site(null, name, kind, null);
end $$;

create function console.change_site(
  site text, name text = null, kind text = null, reason text = null
) returns text ${AS_OWNER} as $$
begin
  return save_site(site_named(site), name, kind, reason);
end $$;

create function console_parts.as_volume(typed text) returns numeric language plpgsql as $$
declare clean text := replace(required('default volume', typed), ',', '.');
begin
  if clean ~ '^(\d+|\d*\.\d{1,2})$' then
    if clean::numeric between 0.01 and 50 then return clean; end if;
  end if;
  raise exception 'The default volume is a number from 0.01 to 50 mL, with at most two decimals.';
end $$;

create function console_parts.save_sample_type(
  was sample_types, new_name text, new_category text, volume text, reason text
) returns text language plpgsql as $$
declare saved sample_types := row(
  coalesce(was.id, gen_random_uuid()::text),
  required('name', coalesce(new_name, was.name)),
  one_of('category', coalesce(was.category, new_category), 'collection', 'preparation'),
  as_volume(coalesce(volume, was.default_volume_ml::text)),
  null, coalesce(was.retired, false));
begin
  perform take_turn();
  if exists (select from sample_types where lower(name) = lower(saved.name) and id <> saved.id) then
    raise exception 'There is already a sample type "%".', saved.name;
  end if;
  insert into sample_types (id, name, category, default_volume_ml)
  values (saved.id, saved.name, saved.category, saved.default_volume_ml)
  on conflict (id) do update set name = saved.name, default_volume_ml = saved.default_volume_ml;
  perform audit_row('sample_type', was, saved, reason);
  return saved.name;
end $$;

create function console_parts.sample_type_named(typed text) returns sample_types language plpgsql as $$
declare kind sample_types;
begin
  select * into kind from sample_types where lower(name) = lower(tidy(typed));
  if not found then select * into kind from sample_types where lower(id) = lower(tidy(typed)); end if;
  if found then return kind; end if;
  raise exception 'There is no sample type "%". The view "sample_types" lists them.', typed;
end $$;

-- Makes a new one if none is named.
create function console.put_sample_type(
  sample_type text, name text, category text, default_volume_ml text, reason text
) returns text ${AS_OWNER} as $$
declare was sample_types;
begin
  perform take_turn();
  if sample_type is not null then was := sample_type_named(sample_type); end if;
  return save_sample_type(was, name, category, default_volume_ml, reason);
end $$;

-- "anycompatible" takes both 2.5 and '2,5'. These two run as their caller, and so does that cast.
create function console.create_sample_type(name text, category text, default_volume_ml anycompatible)
returns text language sql as $$
  select console.put_sample_type(null, name, category, default_volume_ml::text, null)
$$;

create function console.change_sample_type(
  sample_type text, name text = null, default_volume_ml anycompatible = null::text,
  reason text = null
) returns text language sql as $$
  select console.put_sample_type(coalesce(sample_type, ''), name, null, default_volume_ml::text, reason)
$$;

create function console_parts.set_retired(sample_type text, wanted boolean, reason text) returns text
language plpgsql as $$
declare was sample_types; saved sample_types; scheduled_in text;
begin
  perform take_turn();
  was := sample_type_named(sample_type);
  select string_agg(distinct code, ', ') into scheduled_in
  from expected_tubes join studies on studies.id = study_id
  where sample_type_id = was.id and list_order is not null;
  if wanted and scheduled_in is not null then
    raise exception '"%" is in the schedule of %. First import a schedule without it.',
      was.name, scheduled_in;
  end if;
  update sample_types set retired = wanted where id = was.id returning * into saved;
  perform audit_row('sample_type', was, saved, reason);
  return saved.name;
end $$;

create function console.retire_sample_type(sample_type text, reason text) returns text ${AS_OWNER} as $$
begin
  return set_retired(sample_type, true, reason);
end $$;

create function console.reinstate_sample_type(sample_type text, reason text) returns text
${AS_OWNER} as $$
begin
  return set_retired(sample_type, false, reason);
end $$;
`;
