// What each site may see, in the order in which it was committed.
export const feeds = String.raw`
-- A site's row here is its lock. Timestamps and sequences would both skip a slow transaction.
create table feed_heads (
  site_id text collate "C" primary key,
  position bigint not null default 0,
  token text not null default ''
) with (fillfactor = 20);

create function open_feed() returns trigger language plpgsql as $$
begin
  insert into feed_heads (site_id) values (new.id);
  return null;
end $$;
create trigger open_feed after insert on sites for each row execute function open_feed();

-- A slice's position is the count of the site's ids up to its end.
create table feed_slices (
  site_id text collate "C" not null,
  position bigint not null,
  token text not null,
  subject_ids uuid[] not null,
  sample_ids uuid[] not null,
  shipment_ids uuid[] not null,
  entry_ids uuid[] not null,
  written_in xid8 not null default pg_current_xact_id(),
  primary key (site_id, position)
);
-- Random ids do not compress.
alter table feed_slices alter subject_ids set storage external, alter sample_ids set storage external,
  alter shipment_ids set storage external, alter entry_ids set storage external;
create trigger permanent before update or delete or truncate on feed_slices
  execute function refuse_change();

-- Each change lists a record again. This tells its last listing, the only one that a pull sends.
create function note_transaction() returns trigger language plpgsql as $$
begin
  new.written_in = pg_current_xact_id();
  return new;
end $$;
do $$
declare name text;
begin
  foreach name in array array['subjects', 'samples', 'shipments'] loop
    execute format('alter table %1$I add written_in xid8 not null default pg_current_xact_id();
      create trigger note_transaction before update on %1$I
      for each row execute function note_transaction()', name);
  end loop;
end $$;

create function append_to_feed(
  site text, subjects uuid[], samples uuid[], shipments uuid[], entries uuid[]
) returns void language plpgsql as $$
begin
  with head as (
    update feed_heads set token = random_token(),
      position = position + cardinality(subjects || samples || shipments || entries)
    where site_id = site returning position, token
  )
  insert into feed_slices
  select site, position, token, subjects, samples, shipments, entries from head;
end $$;

-- For SQL functions: stores an audit entry, and shows it to the site unless that is null.
create function append_audit_entry(site text, entry json) returns void language plpgsql as $$
begin
  insert into audit_entries (id, site_id, entity, record_id, body)
  values ((entry->>'id')::uuid, site, entry->>'entity', entry->>'recordId', entry);
  perform append_to_feed(site, '{}', '{}', '{}', array[(entry->>'id')::uuid]);
end $$;

-- Every phone asks this all day, and a function keeps its plan.
create function feed_head_for(hash text, moment timestamptz)
returns table (site_id text, "position" bigint, token text, reference_version text)
language plpgsql stable as $$
begin
  return query
  select head.site_id, head.position, head.token, (select i.reference_version from installation i)
  from sessions join feed_heads head on head.site_id = sessions.site_id
  where token_hash = hash and ended_at is null and expires_at > moment;
end $$;
`;
