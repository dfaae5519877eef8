// The trail and the records exactly as they are stored, and the audit of those who read them out.
import { ENTITIES, KINDS } from '@csc/domain';
import { columnsOf } from '../write-batch';
import { NO_SITE } from './appending';
import { AS_OWNER } from './foundations';

const recordsWithEntries = ENTITIES.map((entity) => {
  const keys = Object.keys(columnsOf(entity)).filter((name) => name !== 'body');
  return `
    select '${entity}' as entity, id::text collate "C" as id, body::text as record,
      json_build_object(${keys.map((name) => `'${name}', ${name}`).join(', ')})::text as keys,
      (select string_agg(a.body::text, ',' order by sequence) from audit_entries a
        where a.record_id = r.id::text and a.entity = '${entity}') as entries
    from ${KINDS[entity].list} r
    union all
    select entity, record_id, null, null, null from audit_entries a where entity = '${entity}'
      and not exists (select from ${KINDS[entity].list} r where r.id::text = a.record_id)`;
});

export const evidence = String.raw`
create view console.chains as
select chain, number, id, entity, record_id, body::text as entry, encode(hash, 'hex') as hash,
  sequence, chain = coalesce(site_id, '${NO_SITE}') as is_at_its_site
from audit_entries;

create view console.chain_heads as
select chain, number, encode(hash, 'hex') as hash from public.chain_heads;

create view console.stored_records as ${recordsWithEntries.join(' union all ')};

create function console_parts.note_restore() returns void ${AS_OWNER} as $$
declare
  present text := concat_ws(' ', 'audit_entries'::regclass::oid, oid) from pg_database where datname = current_database();
  former text := storage_id from installation;
begin
  if former = present then return; end if;
  update installation set storage_id = present where storage_id is not distinct from former;
  if found and former is not null then
    perform audit('trail', 'restores', 'restore', null, null, 'The database was restored from a dump, or copied.', null);
  end if;
end $$;

create function console.audit_export(what text, study text, site text = null) returns void ${AS_OWNER} as $$
begin
  perform audit('trail', 'exports', 'export', required('export', what), null,
    concat_ws(', ', required('study', coalesce(study, 'every study')), left(tidy(site), 100)), null);
end $$;

create function console.audit_verification(passed boolean, finding text) returns void ${AS_OWNER} as $$
begin
  perform audit('trail', 'verifications', 'verify', case when passed then 'passed' else 'failed' end,
    null, left(finding, 1000), null);
end $$;
`;
