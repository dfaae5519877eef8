// Studies, and the prefixes that tell one kind of code from another.
import { AS_OWNER } from './foundations';

export const studyFunctions = String.raw`
create function console_parts.study_named(typed text) returns studies language plpgsql as $$
declare study studies;
begin
  perform take_turn();
  select * into study from studies where code = as_code(typed);
  if found then return study; end if;
  raise exception 'There is no study "%". The view "studies" lists them.', typed;
end $$;

create function console_parts.as_prefix(what text, typed text) returns text language plpgsql as $$
declare prefix text := as_code(required(what, typed, 20));
begin
  if prefix ~ '^[A-Z0-9][A-Z0-9-]*$' then return prefix; end if;
  raise exception 'The % takes only A-Z, 0-9 and "-", and cannot start with "-".', what;
end $$;

-- Codes are compared without their hyphens, so prefixes are too.
create function console_parts.check_apart(prefix text, other text, whose text) returns void
language plpgsql as $$
declare
  mine text := replace(prefix, '-', '');
  theirs text := replace(other, '-', '');
begin
  if starts_with(mine, theirs) or starts_with(theirs, mine) then
    raise exception 'The prefix % clashes with % (%): neither may begin the other, hyphens aside.',
      prefix, other, whose;
  end if;
end $$;

create function console_parts.check_unused(prefix text) returns void language plpgsql as $$
declare pattern text := replace(prefix, '-', '') || '%';
begin
  -- Waits for the syncs under way, which were decided with this prefix.
  perform from feed_heads order by site_id for no key update;
  if exists (select from codes where key like pattern)
    or exists (select from labels where key like pattern) then
    raise exception 'The prefix % cannot change: a record or a printed label has it.', prefix;
  end if;
end $$;

create function console_parts.save_study(
  was studies, new_code text, new_name text, subject_prefix text, tube_prefix text, reason text
) returns text language plpgsql as $$
declare saved studies := row(
  coalesce(was.id, gen_random_uuid()::text),
  as_code(required('study code', coalesce(new_code, was.code), 20)),
  required('name', coalesce(new_name, was.name), 200),
  as_prefix('subject prefix', coalesce(subject_prefix, was.subject_qr_prefix)),
  as_prefix('tube prefix', coalesce(tube_prefix, was.tube_qr_prefix)));
begin
  perform take_turn();
  if saved.code !~ '^[A-Z0-9][A-Z0-9 ./_-]*$' then
    raise exception 'A study code starts with A-Z or 0-9, and may also have spaces and . / _ -';
  end if;
  if exists (select from studies where code = saved.code and id <> saved.id) then
    raise exception 'There is already a study %.', saved.code;
  end if;
  perform check_apart(saved.subject_qr_prefix, saved.tube_qr_prefix, 'its tubes');
  perform check_apart(prefix, other, whose)
  from unnest(array[saved.subject_qr_prefix, saved.tube_qr_prefix]) prefix, (
    select 'SHP-', 'shipments' union all
    select unnest(array[subject_qr_prefix, tube_qr_prefix]), 'study ' || code
    from studies where id <> saved.id
  ) taken (other, whose);
  if saved.subject_qr_prefix <> was.subject_qr_prefix then
    perform check_unused(was.subject_qr_prefix);
  end if;
  if saved.tube_qr_prefix <> was.tube_qr_prefix then perform check_unused(was.tube_qr_prefix); end if;

  insert into studies select saved.* on conflict (id) do update set code = saved.code,
    name = saved.name, subject_qr_prefix = saved.subject_qr_prefix,
    tube_qr_prefix = saved.tube_qr_prefix;
  perform audit_row('study', was, saved, reason);
  return saved.code;
end $$;

create function console.create_study(code text, name text, subject_prefix text, tube_prefix text)
returns text ${AS_OWNER} as $$
begin
  return save_study(null, code, name, subject_prefix, tube_prefix, null);
end $$;

create function console.change_study(
  study text, code text = null, name text = null, subject_prefix text = null,
  tube_prefix text = null, reason text = null
) returns text ${AS_OWNER} as $$
begin
  return save_study(study_named(study), code, name, subject_prefix, tube_prefix, reason);
end $$;
`;
