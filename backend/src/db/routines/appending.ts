// The one way into the trail, and the one way into a site's feed, for the server and the console alike.
import { ENTITIES } from '@csc/domain';

const ID_LISTS = [...ENTITIES, 'entry'].map((kind) => `${kind}_ids`);

export const appending = String.raw`
-- The site is where the action took place, or null if it belongs to none.
create function append_to_trail(site text, ids uuid[], entities text[], record_ids text[], bodies json[])
returns void language plpgsql as $$
begin
  insert into audit_entries (site_id, id, entity, record_id, body)
  select site, * from unnest(ids, entities, record_ids, bodies);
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
`;
