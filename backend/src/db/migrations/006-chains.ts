// Chains the trail by hashes, and makes a password its user's own.
export const chains = String.raw`
alter table installation add secret text not null default encode(gen_random_bytes(32), 'hex');

alter table users add must_change_password boolean not null default true;
alter table sessions add must_change_password boolean not null default false,
  add is_of_first_release boolean not null default true;
alter table sessions alter is_of_first_release set default false;

-- One chain for each site, so that no site waits for another, and one for what belongs to none.
create table chain_heads (
  chain text collate "C" primary key,
  number bigint not null,
  hash bytea not null
) with (fillfactor = 20);
create trigger permanent before delete or truncate on chain_heads execute function refuse_change();

alter table audit_entries add chain text collate "C", add number bigint, add hash bytea;

create function pg_temp.link(previous bytea, rest text) returns bytea language sql immutable
  return sha256(convert_to(encode(previous, 'hex') || chr(10) || rest, 'UTF8'));
create aggregate pg_temp.chained(text) (sfunc = pg_temp.link, stype = bytea, initcond = '');

alter table audit_entries disable trigger permanent;
update audit_entries entry set chain = linked.chain, number = linked.number, hash = linked.hash
from (
  select id, chain, number,
    pg_temp.chained(concat_ws(chr(10), chain, number, id, entity, record_id, body))
      over (partition by chain order by number) as hash
  from (
    select id, entity, record_id, body, coalesce(site_id, '(no site)') as chain,
      row_number() over (partition by site_id order by sequence) as number
    from audit_entries
  ) numbered
) linked where entry.id = linked.id;
alter table audit_entries enable trigger permanent;
drop function pg_temp.link cascade;

alter table audit_entries alter chain set not null, alter number set not null,
  alter hash set not null, add unique (chain, number);
insert into chain_heads
select distinct on (chain) chain, number, hash from audit_entries order by chain, number desc;

drop function feed_head_for;
`;
