// Accounts. A trigger on `users` ends the sessions that a change here makes unsafe.
import { REFUSAL_TEXTS, type RefusalCode } from '@csc/domain';
import {
  COMMON_PASSWORDS,
  LONGEST_PASSWORD_BYTES,
  PADDING,
  WEAK_PATTERNS,
} from '../../services/password-rule';
import { AS_OWNER } from './foundations';

const refuse = (code: RefusalCode): string => `raise exception '${REFUSAL_TEXTS[code]}';`;

export const accountFunctions = String.raw`
create function console_parts.as_email(typed text) returns text language plpgsql as $$
declare address text := lower(required('e-mail address', typed, 254) collate "C");
begin
  if address ~ '^[!-~]+$' and address ~ '^[^@<>,;]+@[a-z0-9-]+(\.[a-z0-9-]+)+$' then
    return address;
  end if;
  raise exception 'The e-mail address must look like name@example.org, in plain ASCII.';
end $$;

create function console_parts.as_role(typed text) returns text language plpgsql as $$
begin
  if lower(tidy(typed)) = 'monitor' then
    raise exception 'A monitor has studies and no site of their own. Use create_monitor.';
  end if;
  return one_of('role', typed, 'site_staff', 'lab_tech', 'admin');
end $$;

create function console_parts.account_named(typed text) returns users language plpgsql as $$
declare account users;
begin
  perform take_turn();
  select * into account from users where email = as_email(typed);
  if found then return account; end if;
  raise exception 'There is no account %. The view "accounts" lists them.', as_email(typed);
end $$;

create function console_parts.new_password() returns text language sql
  return regexp_replace(encode(gen_random_bytes(8), 'hex'), '(....)(?=.)', '\1-', 'g');

-- A password that an administrator chose is held to the same rule as a user's own.
create function console_parts.hash_of(password text, generated text) returns text language plpgsql as $$
declare lowered text collate "default" := lower(password collate "C");
begin
  if octet_length(password) > ${LONGEST_PASSWORD_BYTES} then ${refuse('password_long')} end if;
  ${WEAK_PATTERNS.map(([code, pattern]) => `if password ~ '${pattern}' then ${refuse(code)} end if;`).join('\n')}
  if array[lowered, regexp_replace(lowered, '${PADDING}', '', 'g')]
    && string_to_array('${[...COMMON_PASSWORDS].join(' ')}', ' ')
  then ${refuse('password_common')} end if;
  return crypt(coalesce(password, generated), gen_salt('bf', 10));
end $$;

create function console_parts.save_account(
  was users, new_email text, new_name text, new_role text, site text, hash text, reason text,
  note text default null
) returns text language plpgsql as $$
declare saved users := row(
  coalesce(was.id, gen_random_uuid()::text),
  as_email(coalesce(new_email, was.email)),
  required('name', coalesce(new_name, was.display_name)),
  case when new_role is null and was.id is not null then was.role else as_role(new_role) end,
  case when site is null and was.id is not null then was.site_id
    else (site_named(required('site', site))).id end,
  coalesce(was.active, true),
  coalesce(was.password_hash, hash),
  coalesce(was.must_change_password, true));
begin
  if was.role = 'monitor' and coalesce(new_role, site) is not null then
    raise exception 'A monitor keeps that role, and has no site. Use limit_monitor for what they may read.';
  end if;
  if exists (select from users where email = saved.email and id <> saved.id) then
    raise exception 'There is already an account %.', saved.email;
  end if;
  insert into users select saved.* on conflict (id) do update set email = saved.email,
    display_name = saved.display_name, role = saved.role, site_id = saved.site_id;
  perform audit_row('user', was, saved, reason, note);
  return saved.email;
end $$;

-- A generated password is only ever in the result, which no log or history keeps.
create function console.create_account(
  email text, name text, role text, site text, password text = null
) returns text ${AS_OWNER} as $$
declare secret text := coalesce(password, new_password());
begin
  email := save_account(null, email, name, role, site, hash_of(password, secret), null);
  return case when password is null then secret else email end;
end $$;

create function console.change_account(
  account text, email text = null, name text = null, role text = null, site text = null,
  reason text = null
) returns text ${AS_OWNER} as $$
begin
  return save_account(account_named(account), email, name, role, site, null, reason);
end $$;

create function console_parts.lift_lock(account users, reason text) returns boolean
language plpgsql as $$
declare was_locked boolean;
begin
  -- A session's own count stands under the address, a space and its id.
  with lifted as (delete from lockouts where split_part(email, ' ', 1) = account.email returning *)
  select bool_or(locked_until > now()) into was_locked from lifted;
  if was_locked is not true then return false; end if;
  perform audit('user', account.id, 'update', 'locked', 'true', 'false', reason);
  return true;
end $$;

create function console.unlock_account(account text, reason text) returns text ${AS_OWNER} as $$
declare was users := account_named(account);
begin
  if lift_lock(was, reason) then return was.email; end if;
  raise exception '% is not locked.', was.email;
end $$;

-- The reason comes last and by name, so that a password is never taken for it.
create function console.reset_password(account text, password text = null, reason text = null)
returns text ${AS_OWNER} as $$
declare
  was users := account_named(account);
  secret text := coalesce(password, new_password());
  hash text := hash_of(password, secret);
begin
  if strpos(reason, secret) > 0 then
    raise exception 'The reason goes into the audit trail, so it cannot hold the password.';
  end if;
  -- The lock's row comes before the account's, as it does at sign-in.
  perform lift_lock(was, reason);
  update users set password_hash = hash, must_change_password = true where id = was.id;
  perform audit('user', was.id, 'update', 'password', null, null, reason);
  return case when password is null then secret else was.email end;
end $$;

create function console_parts.set_active(was users, wanted boolean, reason text) returns text
language plpgsql as $$
declare saved users;
begin
  update users set active = wanted where id = was.id returning * into saved;
  perform audit_row('user', was, saved, reason);
  return saved.email;
end $$;

create function console.deactivate_account(account text, reason text) returns text ${AS_OWNER} as $$
begin
  return set_active(account_named(account), false, reason);
end $$;

create function console.reactivate_account(account text, reason text) returns text ${AS_OWNER} as $$
begin
  return set_active(account_named(account), true, reason);
end $$;

create function console.end_sessions(account text, reason text) returns bigint ${AS_OWNER} as $$
declare
  was users := account_named(account);
  ended bigint;
begin
  update sessions set ended_at = clock_timestamp()
  where user_id = was.id and ended_at is null and expires_at > now();
  get diagnostics ended = row_count;
  perform audit('user', was.id, 'update', 'sessions', ended::text, '0', reason);
  return ended;
end $$;
`;
