// Adds the accounts of a list. It changes none: an old list must not give anyone back an old role.
import { ACCOUNTS } from '../../import/layouts';
import { AS_OWNER } from './foundations';

export const importAccounts = String.raw`
create function console_parts.read_accounts(file_rows text)
returns table (file_row integer, cells jsonb, problems jsonb, is_active boolean) language plpgsql as $$
begin
  return query select r.file_row, r.cells, r.problems || jsonb_strip_nulls(jsonb_build_object('row', case
      when r.cells ? 'email' and r.file_row > min(r.file_row) over address
      then format('%s is already in row %s.', r.cells->>'email', min(r.file_row) over address)
      when account.id is not null and not to_jsonb(stored) @> (r.cells - 'email')
      then format('%s already exists as %s, %s at %s. Correct the row, or first use change_account in the console.',
        account.email, stored.name, stored.role, stored.site) end)),
    account.active
  from read_rows(file_rows, '{${ACCOUNTS.columns}}', ${ACCOUNTS.mostRows}) r
  left join users account on account.email = r.cells->>'email'
  left join lateral (
    select account.display_name as name, account.role, name as site from sites where id = account.site_id
  ) stored on true
  window address as (partition by r.cells->>'email') order by r.file_row;
end $$;

-- Answers as import_schedule does. A password is only ever in the result.
create function console.import_accounts(
  file_rows text, file_name text, reason text, dry_run boolean = false
) returns table (file_row integer, outcome text, item text, detail text, password text) ${AS_OWNER} as $$
declare cells jsonb; is_active boolean;
begin
  perform take_turn();
  reason := required('reason', reason, 500);
  file_name := required('file name', file_name, 255);
  return query select r.file_row, 'error', problem.key, problem.value, null
  from read_accounts(file_rows) r, jsonb_each_text(r.problems) problem;
  if found then return; end if;

  for file_row, cells, is_active in select r.file_row, r.cells, r.is_active from read_accounts(file_rows) r loop
    outcome := case when is_active is null then 'add' when is_active then 'keep' else 'skip' end;
    item := cells->>'email';
    detail := case outcome when 'skip' then 'deactivated, and stays so'
      else format('%s, %s at %s', cells->>'name', cells->>'role', cells->>'site') end;
    password := case when outcome = 'add' and not dry_run then new_password() end;
    if password is not null then
      perform save_account(null, item, cells->>'name', cells->>'role', cells->>'site',
        hash_of(null, password), reason, source_note(file_name, file_row));
    end if;
    return next;
  end loop;
end $$;
`;
