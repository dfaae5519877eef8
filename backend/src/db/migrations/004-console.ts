// The console's schemas and tables. Its functions and views are in `../routines`.
export const adminConsole = String.raw`
do $$ begin
  if current_setting('server_encoding') <> 'UTF8' then
    raise exception 'Its encoding is %. Create it with UTF8.', current_setting('server_encoding');
  end if;
end $$;

create extension if not exists pgcrypto;
revoke create on schema public from public;
create schema console;
create schema console_parts;

-- Set by the first "serve", so that no demo can move in before the first study does.
alter table installation add is_real boolean not null default false,
  add check (not (is_real and is_demo));

create table labels (
  key text collate "C" primary key,
  code text not null,
  study_id identifier not null references studies,
  kind text not null,
  -- The record id of the audit entry.
  run uuid not null,
  issued_by text not null default session_user,
  issued_at timestamptz not null default now()
);
create trigger permanent before update or delete or truncate on labels
  execute function refuse_change();
`;
