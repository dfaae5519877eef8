// Monitors' accounts, and what each may read. Every request looks at the limits afresh.
import { AS_OWNER } from './foundations';

export const monitorFunctions = String.raw`
create view console.monitors as
select u.email, u.display_name as name, u.active,
  array(select code from public.studies where id = any(m.study_ids) order by code) as studies,
  case when m.site_ids is not null
    then array(select name from public.sites where id = any(m.site_ids) order by name) end as sites,
  u.id
from public.monitors m join users u on u.id = m.user_id order by u.email;

create function console_parts.limits_of(account_id text) returns jsonb language plpgsql as $$
begin
  return (select jsonb_build_object('studies', array_to_string(studies, ', '),
    'sites', coalesce(array_to_string(sites, ', '), 'every site')) from console.monitors where id = account_id);
end $$;

create function console_parts.save_limits(account_id text, studies text[], sites text[]) returns void
language plpgsql as $$
begin
  if coalesce(cardinality(studies), 0) = 0 then
    raise exception 'A monitor needs at least one study, as in array[''ONC-12''].';
  end if;
  if cardinality(sites) = 0 then
    raise exception 'Name at least one site, or leave "sites" out for every site.';
  end if;
  insert into public.monitors values (account_id,
    array(select (study_named(code)).id from unnest(studies) code),
    case when sites is not null then array(select (site_named(name)).id from unnest(sites) name) end)
  on conflict (user_id) do update set study_ids = excluded.study_ids, site_ids = excluded.site_ids;
end $$;

create function console.create_monitor(
  email text, name text, studies text[], sites text[] = null, password text = null
) returns text ${AS_OWNER} as $$
declare
  secret text := coalesce(password, new_password());
  account users := row(gen_random_uuid()::text, as_email(email), required('name', name), 'monitor',
    null, true, hash_of(password, secret), true);
begin
  perform take_turn();
  if exists (select from users where users.email = account.email) then
    raise exception 'There is already an account %.', account.email;
  end if;
  insert into users select account.*;
  perform save_limits(account.id, studies, sites);
  perform audit('user', account.id, 'create', null, null, (limits_of(account.id) || jsonb_build_object(
    'email', account.email, 'display_name', account.display_name, 'role', account.role))::text, null);
  return case when password is null then secret else account.email end;
end $$;

create function console.limit_monitor(
  account text, studies text[], sites text[] = null, reason text = null
) returns text ${AS_OWNER} as $$
declare
  was users := account_named(account);
  before jsonb := limits_of(was.id);
  operation_id uuid := gen_random_uuid();
begin
  if was.role <> 'monitor' then raise exception '% is not a monitor.', was.email; end if;
  perform save_limits(was.id, studies, sites);
  perform audit('user', was.id, 'update', key, before->>key, value, reason, operation_id)
  from jsonb_each_text(limits_of(was.id)) where value <> before->>key;
  if not found then raise exception 'Nothing would change.'; end if;
  return was.email;
end $$;
`;
