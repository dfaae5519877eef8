// Monitors, who belong to no site, and the copies that let their pages answer without parsing JSON.
export const monitors = String.raw`
alter table users drop constraint users_role_check, alter site_id drop not null,
  add check (role in ('site_staff', 'lab_tech', 'admin', 'monitor')),
  add check ((role = 'monitor') = (site_id is null));
alter table sessions alter site_id drop not null;

create table monitors (
  user_id identifier primary key references users,
  study_ids text[] not null,
  -- Null for every site.
  site_ids text[]
);
create trigger permanent before delete or truncate on monitors execute function refuse_change();

create index on operations (received_at) where result is not null;

-- The next three tables hold nothing of their own: see "routines/facts.ts". No push writes to them.
create table copied_chains (chain text collate "C" primary key, number bigint not null);

create table copied_tubes (
  id uuid primary key,
  subject_id uuid not null,
  parent_sample_id uuid,
  shipment_id uuid,
  drawn_at timestamptz,
  received_at timestamptz,
  to_preparation interval,
  to_sending interval,
  to_receipt interval,
  to_result interval,
  week date,
  out_of_window boolean,
  do_not_test boolean,
  is_finished boolean,
  study_id text collate "C",
  status text collate "C",
  clinic_id text collate "C",
  site_id text collate "C",
  destination_id text collate "C",
  present_site_id text collate "C",
  sample_type_id text collate "C",
  expected_tube_id text collate "C",
  receipt_condition text collate "C",
  visit text,
  timepoint text,
  subject_number text,
  tube_code text,
  drawn_at_local text
);
create index on copied_tubes (shipment_id) where shipment_id is not null;
create index on copied_tubes (subject_id) where parent_sample_id is null and visit is not null;
create index on copied_tubes (study_id) where receipt_condition <> 'ok';
create index on copied_tubes (study_id) where out_of_window;
create index on copied_tubes (status) where status = 'Shipped' or not is_finished;

create table copied_entries (
  sequence bigint primary key,
  id uuid not null,
  record_id uuid,
  server_time timestamptz,
  is_edit boolean,
  is_typed boolean,
  entity text collate "C",
  action text collate "C",
  user_id text collate "C",
  site_id text collate "C",
  study_id text collate "C",
  clinic_id text collate "C"
);
create index on copied_entries (study_id, site_id);
create index on copied_entries (action);
create index on copied_entries (user_id);
create index on copied_entries (server_time);
create index on copied_entries (sequence) where is_edit;
create index on copied_entries (sequence) where is_typed;
`;
