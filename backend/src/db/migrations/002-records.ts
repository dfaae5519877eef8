// The study's data. A row is the keys that it is found by, and a body in the shape of the wire.
export const records = String.raw`
create table subjects (
  id uuid primary key,
  -- Deferrable means checked after the whole statement, so that two subjects can swap numbers.
  number_key text collate "C" not null unique deferrable,
  body json not null
);

create table samples (
  id uuid primary key,
  subject_id uuid not null,
  parent_sample_id uuid,
  shipment_id uuid,
  body json not null
);
create index on samples (subject_id);
create index on samples (parent_sample_id) where parent_sample_id is not null;
create index on samples (shipment_id) where shipment_id is not null;

create table shipments (
  id uuid primary key,
  body json not null
);

-- Every code that was ever assigned, without its hyphens.
create table codes (
  key text collate "C" primary key,
  entity text not null,
  record_id uuid not null
);

create table audit_entries (
  id uuid primary key,
  sequence bigint generated always as identity,
  -- Where the action took place; null when it belongs to no site.
  site_id text,
  entity text not null,
  record_id text collate "C" not null,
  body json not null
);
create index on audit_entries (record_id);

-- The verdict on every operation. The last four columns are for those that were refused.
create table operations (
  id uuid primary key,
  site_id text not null,
  fingerprint text not null,
  received_at timestamptz not null default now(),
  result json,
  -- As it came: JSON, but with escapes that PostgreSQL's JSON operators may refuse.
  operation text,
  context json,
  resolved_by uuid
);

create function refuse_change() returns trigger language plpgsql as $$
begin
  raise exception '% on % is not allowed: the study''s data and its trail are permanent.',
    tg_op, tg_table_name;
end $$;

create trigger permanent before update or delete or truncate on audit_entries
  execute function refuse_change();
create trigger permanent before update or delete or truncate on codes
  execute function refuse_change();
do $$
declare name text;
begin
  foreach name in array array['subjects', 'samples', 'shipments', 'operations', 'studies', 'sites',
    'sample_types', 'users', 'sessions']
  loop
    execute format('create trigger permanent before delete or truncate on %I
      execute function refuse_change()', name);
  end loop;
end $$;
`;
