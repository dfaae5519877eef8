// What every console function shares: reading typed values, and writing the trail.

/**
 * No setting, temporary table or type of the caller's may decide what runs as the owner. So these
 * functions take only PostgreSQL's own types: a caller's type brings the caller's casts.
 */
export const AS_OWNER = `language plpgsql security definer
  set search_path = public, console_parts, pg_temp set standard_conforming_strings = on`;

export const foundations = String.raw`
-- Sites may be waiting for what this transaction has locked, so it cannot be left open for long.
create function console_parts.limit_idling() returns text language sql
  return set_config('idle_in_transaction_session_timeout', '1min', true);

-- One administrator at a time, so that a check still holds when its change is committed.
create function console_parts.take_turn() returns void language plpgsql as $$
begin
  perform limit_idling();
  perform from installation for update;
end $$;

create function console_parts.tidy(typed text) returns text language sql immutable
  return btrim(regexp_replace(normalize(typed), '[\s\u00a0\u200b\u202f\ufeff]+', ' ', 'g'));

create function console_parts.required(what text, typed text, longest integer default 100)
returns text language plpgsql as $$
declare clean text := coalesce(tidy(typed), '');
begin
  if clean = '' then raise exception 'The % is missing.', what; end if;
  if length(clean) > longest then
    raise exception 'The % can have at most % characters.', what, longest;
  end if;
  if clean ~ '[\u0001-\u001f\u007f-\u009f]' then
    raise exception 'The % has a control character in it.', what;
  end if;
  return clean;
end $$;

create function console_parts.as_code(typed text) returns text language sql immutable
  return upper(regexp_replace(console_parts.tidy(typed), '[\u2010-\u2015\u2212]', '-', 'g') collate "C");

create function console_parts.one_of(what text, typed text, variadic choices text[])
returns text language plpgsql as $$
declare choice text := translate(lower(required(what, typed) collate "C"), ' -', '__');
begin
  if choice = any(choices) then return choice; end if;
  raise exception 'The % must be one of: %.', what, array_to_string(choices, ', ');
end $$;

create function console_parts.new_entry(
  entity text, record_id text, action text, field text, old_value text, new_value text,
  reason text, note text, operation_id uuid
) returns json language plpgsql as $$
declare moment text := to_char(clock_timestamp() at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');
begin
  return json_build_object(
    'id', gen_random_uuid(), 'operationId', operation_id, 'entity', entity, 'recordId', record_id,
    'recordVersion', null, 'action', action,
    'userId', 'console:' || session_user, 'userName', session_user, 'deviceId', 'console',
    'deviceTime', moment, 'correctedTime', moment, 'serverTime', moment,
    'field', field, 'oldValue', old_value, 'newValue', new_value, 'alsoSet', null,
    'reason', reason, 'note', note);
end $$;

-- No site is named, so no phone receives these entries.
create function console_parts.audit_all(entries json[]) returns void language plpgsql as $$
begin
  perform limit_idling();
  perform append_to_trail(null, array_agg((entry->>'id')::uuid), array_agg(entry->>'entity'),
    array_agg(entry->>'recordId'), array_agg(entry)) from unnest(entries) entry;
end $$;

create function console_parts.audit(
  entity text, record_id text, action text, field text, old_value text, new_value text,
  reason text, operation_id uuid default gen_random_uuid(), note text default null
) returns void language plpgsql as $$
begin
  if action = 'update' then reason := required('reason', reason, 500); end if;
  perform audit_all(array[
    new_entry(entity, record_id, action, field, old_value, new_value, reason, note, operation_id)]);
end $$;

-- One entry for a new row, or one for each field that differs.
create function console_parts.audit_row(
  entity text, was anyelement, saved anyelement, reason text, note text default null
) returns void language plpgsql as $$
declare
  old_values jsonb := to_jsonb(was);
  new_values jsonb := to_jsonb(saved) - '{id,password_hash,must_change_password,list_order}'::text[];
  operation_id uuid := gen_random_uuid();
begin
  if was.id is null then
    perform audit(entity, saved.id, 'create', null, null, new_values::text, reason, operation_id, note);
    return;
  end if;
  perform audit(entity, saved.id, 'update', key, old_values->>key, value, reason, operation_id, note)
  from jsonb_each_text(new_values) where value <> old_values->>key;
  if not found then raise exception 'Nothing would change.'; end if;
end $$;

create function console.add_administrator(database_role name) returns text ${AS_OWNER} as $$
begin
  if not exists (select from pg_roles where rolname = database_role) then
    raise exception 'PostgreSQL has no role "%". Create it first.', database_role;
  end if;
  execute format('grant usage on schema console to %I', database_role);
  perform audit('administrator', database_role, 'create', null, null, null, null);
  return database_role;
end $$;

create function console.remove_administrator(database_role name, reason text) returns text
${AS_OWNER} as $$
begin
  if not exists (select from console.administrators a where a.name = database_role) then
    raise exception '"%" is not an administrator.', database_role;
  end if;
  execute format('revoke usage on schema console from %I', database_role);
  perform audit('administrator', database_role, 'update', 'active', 'true', 'false', reason);
  return database_role;
end $$;
`;
