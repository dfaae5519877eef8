// The register of printed codes. The `labels` command proposes them, and this decides.
import { AS_OWNER } from './foundations';

export const labelFunctions = String.raw`
-- ISO 7064 MOD 37,36, which passes over hyphens.
create function console_parts.has_check_character(code text) returns boolean
language plpgsql immutable as $$
declare
  carried integer := 36;
  total integer;
  letter text;
begin
  foreach letter in array string_to_array(replace(code, '-', ''), null) loop
    total := (carried + strpos('0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ', letter) - 1) % 36;
    carried := coalesce(nullif(total, 0), 36) * 2 % 37;
  end loop;
  return total = 1;
end $$;

-- Returns those of the candidates that were neither issued before nor in use.
create function console.issue_labels(study text, kind text, candidates text[])
returns setof text ${AS_OWNER} as $$
declare
  chosen studies := study_named(study);
  chosen_kind text := one_of('kind', kind, 'subject', 'tube');
  prefix text := case chosen_kind when 'tube' then chosen.tube_qr_prefix
    else chosen.subject_qr_prefix end;
  this_run uuid := gen_random_uuid();
  issued text[];
  wrong text;
begin
  if exists (select from unnest(candidates) code
    where (starts_with(code, prefix) and code ~ '^[A-Z0-9-]{5,39}[A-Z0-9]$') is not true) then
    raise exception 'The % codes of study % start with %.', chosen_kind, chosen.code, prefix;
  end if;
  select code into wrong from unnest(candidates) code where not has_check_character(code) limit 1;
  if found then raise exception 'The check character of % is wrong.', wrong; end if;
  with added as (
    insert into labels (key, code, study_id, kind, run)
    select replace(code, '-', ''), code, chosen.id, chosen_kind, this_run
    from unnest(candidates) code
    where not exists (select from codes where key = replace(code, '-', ''))
    on conflict do nothing returning code
  )
  select array_agg(code) into issued from added;
  if issued is null then return; end if;
  perform audit('labels', this_run::text, 'create', null, null, json_build_object(
    'studyId', chosen.id, 'kind', chosen_kind, 'count', cardinality(issued))::text, null);
  return query select unnest(issued);
end $$;
`;
