// The one way into the trail and into a site's feed, for server and console alike, and their heads.
import { ENTITIES } from '@csc/domain';

export const NO_SITE = '(no site)';

const ID_LISTS = [...ENTITIES, 'entry'].map((kind) => `${kind}_ids`);

export const appending = String.raw`
-- The site is where the action took place, or null if it belongs to none.
create function append_to_trail(site text, ids uuid[], entities text[], record_ids text[], bodies json[])
returns void language plpgsql as $$
declare
  head chain_heads;
  first bigint;
  hashes bytea[];
begin
  -- The head's row is the chain's lock, and a rollback takes the numbers back with it.
  insert into chain_heads values (coalesce(site, '${NO_SITE}'), 0, '')
  on conflict (chain) do update set number = chain_heads.number returning * into head;
  first := head.number;
  for place in 1 .. cardinality(ids) loop
    head.hash := sha256(convert_to(concat_ws(chr(10), encode(head.hash, 'hex'), head.chain,
      first + place, ids[place], entities[place], record_ids[place], bodies[place]), 'UTF8'));
    hashes[place] := head.hash;
  end loop;
  insert into audit_entries (site_id, chain, id, entity, record_id, body, hash, number)
  select site, head.chain, id, entity, record_id, body, hash, first + place
  from unnest(ids, entities, record_ids, bodies, hashes)
    with ordinality given (id, entity, record_id, body, hash, place);
  update chain_heads set number = first + cardinality(ids), hash = head.hash where chain = head.chain;
end $$;

create function append_to_feed(site text, ${ID_LISTS.map((list) => `new_${list} uuid[]`).join(', ')})
returns void language plpgsql as $$
begin
  with head as (
    update feed_heads set token = random_token(),
      position = position + ${ID_LISTS.map((list) => `cardinality(new_${list})`).join(' + ')}
    where site_id = site returning position, token
  )
  insert into feed_slices (site_id, position, token, ${ID_LISTS.join(', ')})
  select site, position, token, ${ID_LISTS.map((list) => `new_${list}`).join(', ')} from head;
end $$;

create function head_of_chain(site text, witness bigint) returns jsonb language plpgsql stable as $$
begin
  return jsonb_build_object(
    'chainHead', (select jsonb_build_object('number', number, 'hash', encode(hash, 'hex'))
      from chain_heads where chain = site),
    'witnessedHash', (select encode(hash, 'hex') from audit_entries where chain = site and number = witness));
end $$;

-- Every phone asks this all day, and a function keeps its plan.
create function head_of_feed(hash_of_token text, moment timestamptz, witness bigint, version text)
returns jsonb language plpgsql as $$
declare asker sessions;
begin
  select * into asker from sessions
  where token_hash = hash_of_token and ended_at is null and expires_at > moment;
  if not found or asker.site_id is null then return null; end if;
  if (asker.last_contact_at > moment - interval '1 minute') is not true then
    update sessions set last_contact_at = moment, app_version = version
    where id = (select id from sessions where id = asker.id for no key update skip locked);
  end if;
  return head_of_chain(asker.site_id, witness) || jsonb_build_object(
    'siteId', site_id, 'position', position, 'token', token,
    'mustChangePassword', asker.must_change_password,
    'referenceVersion', (select reference_version from installation))
  from feed_heads where site_id = asker.site_id;
end $$;
`;
