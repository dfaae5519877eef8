// Replaces the functions and views whenever their source has changed, keeping who may use each.
import { hash } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../tables';
import { RESTRICTIONS, ROUTINES } from '.';

const INSTALLED = `
  select 'function' as kind, oid::regproc::text as name, oid::regprocedure::text as signature, proacl as acl
  from pg_proc
  where pronamespace in ('console'::regnamespace, 'console_parts'::regnamespace)
    or pronamespace = 'public'::regnamespace and proname ~ '^(append|head_of)_'
  union all
  select 'table', oid::regclass::text, oid::regclass::text, relacl from pg_class
  where relnamespace in ('console'::regnamespace, 'console_parts'::regnamespace) and relkind = 'v'`;

/** Without CASCADE, so that nothing of the owner's own that depends on one is dropped unnoticed. */
const TAKE_DOWN = `
  create temporary table were_installed on commit drop as ${INSTALLED};
  do $$
  declare kind_of text; signatures text;
  begin
    for kind_of, signatures in
      select kind, string_agg(signature, ', ') from were_installed group by kind order by kind desc
    loop
      execute format('drop %s %s', replace(kind_of, 'table', 'view'), signatures);
    end loop;
  end $$;`;

const RESTORE_GRANTS = `
  do $$
  declare item record; given record;
  begin
    for item in
      select distinct kind, new.signature, old.acl::text from were_installed old
      join (${INSTALLED}) new using (kind, name) where old.acl is not null
    loop
      execute format('revoke all on %s %s from public', item.kind, item.signature);
      for given in select * from aclexplode(item.acl::aclitem[]) loop
        execute format('grant %s on %s %s to %s %s', given.privilege_type, item.kind, item.signature,
          case given.grantee when 0 then 'public' else given.grantee::regrole::text end,
          case when given.is_grantable then 'with grant option' end);
      end loop;
    end loop;
  end $$;`;

export async function installRoutines(db: Database, source: string = ROUTINES): Promise<void> {
  const digest = hash('sha256', source + RESTRICTIONS);
  await db.transaction().execute(async (tx) => {
    // Servers may start together.
    await sql`select pg_advisory_xact_lock(hashtext('routines'))`.execute(tx);
    const { rows } = await sql<{ digest: string | null }>`
      select obj_description('console_parts'::regnamespace, 'pg_namespace') as digest`.execute(tx);
    if (rows[0]?.digest === digest) return;
    const note = `comment on schema console_parts is '${digest}'`;
    await sql.raw([TAKE_DOWN, source, RESTORE_GRANTS, RESTRICTIONS, note].join('\n')).execute(tx);
  });
}
