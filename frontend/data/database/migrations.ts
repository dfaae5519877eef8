// The phone's schema. A released step is never changed; a new version appends one.

const forbid = (event: 'update' | 'delete', table: string): string => `
  create trigger ${table}_no_${event} before ${event} on ${table}
  begin select raise(abort, '${table} allows no ${event}'); end;`;

const field = (column: string, name: string): string =>
  `${column} text as (body ->> '${name}') stored`;

const recordTable = (name: string, columns: string): string => `
  create table ${name} (
    id text primary key,
    ${columns},
    set_aside integer not null default 0,
    -- Which server history last sent it; null while only this phone has it.
    generation integer,
    -- 1 while body, the record as shown, holds changes that the server has not sent back.
    proposed integer not null,
    server_body text,
    body text not null
  );
  create index ${name}_proposed on ${name} (proposed) where proposed;
  ${forbid('delete', name)}`;

const FILTERED = 'status, type_id, day, set_aside';

const FIRST = `
  ${recordTable(
    'subjects',
    `${field('subject_number', 'subjectNumber')} collate nocase, ${field('status', 'status')}`,
  )}
  create index subjects_by_number on subjects (subject_number, set_aside);

  -- Every code and number that a subject has had, in the form in which they are compared.
  create table subject_keys (key text, subject_id text, primary key (key, subject_id)) without rowid;

  ${recordTable(
    'samples',
    `code_key text as (replace(body ->> 'tubeQr', '-', '')) stored,
    ${field('subject_id', 'subjectId')},
    ${field('subject_number', 'subjectNumber')} collate nocase,
    subject_key text as (upper(replace(replace(body ->> 'subjectNumber', '-', ''), ' ', ''))) stored,
    ${field('parent_id', 'parentSampleId')},
    ${field('shipment_id', 'shipmentId')},
    ${field('type_id', 'sampleTypeId')},
    ${field('status', 'status')},
    day text as (substr(body ->> 'collectedAt', 1, 10)) stored,
    collected_at real as (unixepoch(body ->> 'collectedAt', 'subsec')) stored`,
  )}
  create index samples_by_subject on samples (subject_id);
  create index samples_by_parent on samples (parent_id) where parent_id is not null;
  create index samples_by_shipment
    on samples (shipment_id, set_aside, unixepoch(body ->> 'scannedAt', 'subsec'))
    where shipment_id is not null;
  -- Narrow, since codes arrive in no order and a long pull rewrites it again and again.
  create index samples_by_code on samples (code_key, set_aside);
  -- These hold all that the Samples list filters on, so that it reads no row.
  create index samples_by_time on samples (collected_at, code_key, subject_key, ${FILTERED});
  create index samples_by_number on samples (subject_key, collected_at, code_key, ${FILTERED});

  ${recordTable(
    'shipments',
    `code_key text as (replace(body ->> 'qrCode', '-', '')) stored, ${field('status', 'status')}`,
  )}
  create index shipments_by_code on shipments (code_key);

  -- The rowid is the server's order.
  create table server_entries (record_id text not null, id text not null, body text not null);
  create unique index server_entries_by_record on server_entries (record_id, id);
  ${forbid('update', 'server_entries')} ${forbid('delete', 'server_entries')}

  create table local_entries (
    record_id text not null, id text not null, operation_id text not null, body text not null
  );
  create index local_entries_by_record on local_entries (record_id);
  create index local_entries_by_operation on local_entries (operation_id);
  ${forbid('update', 'local_entries')} ${forbid('delete', 'local_entries')}

  create table outbox (
    seq integer primary key autoincrement,
    id text not null unique,
    name text not null,
    record_id text,
    state text not null,
    attempts integer not null default 0,
    last_error text,
    resolved_by text,
    correction text,
    author text not null,
    operation text not null
  );
  create index outbox_by_state on outbox (state);
  create index outbox_sessions on outbox (state) where name glob 'session.*';
  create trigger outbox_keeps_work before delete on outbox
  when old.state in ('pending', 'failed', 'waiting')
  begin select raise(abort, 'unsent work allows no delete'); end;

  -- Each record that an unsent or refused operation is about or changes.
  create view unsettled (record_id, state) as
    select e.record_id, o.state from outbox o join local_entries e on e.operation_id = o.id
    where o.state in ('pending', 'failed', 'waiting') and o.resolved_by is null
    union all
    select record_id, state from outbox
    where state = 'failed' and resolved_by is null and record_id is not null;

  create table meta (key text primary key, value text not null) without rowid;
`;

const packingIndex = (table: string): string => `
  create index ${table}_by_shipment on ${table} (body ->> '$.alsoSet.shipmentId')
  where instr(body, '"add_to_shipment"');`;

/** A received tube's stage is the site that has it. */
const WAITING_COLUMNS = {
  stage: `iif(status = 'Received', body ->> 'destinationSiteId', status)`,
  expected_id: `body ->> 'expectedTubeId'`,
  drawn_at: `unixepoch(body ->> 'drawnAt')`,
};
const IS_WAITING = `status in ('Collected', 'Prepared', 'InShipment', 'Received') and not set_aside
  and not instr(body, '"doNotTest":true') and not instr(body, '"disposedAt":"') and not instr(body, '"reportedAt":"')`;

const SECOND = `
  -- Filled in by the app, which alone can read every keyboard's digits.
  alter table subjects add search_key text;
  alter table subjects add sort_key text;
  drop index subjects_by_number;
  create index subjects_in_order on subjects (sort_key, search_key, set_aside);

  create index samples_left_in_shipment on samples (body ->> 'leftInShipmentId')
    where status = 'Invalid';
  ${packingIndex('server_entries')} ${packingIndex('local_entries')}

  create index samples_with_problem on samples (set_aside) where instr(body, '"problem":"');
  create index samples_not_to_test on samples (status) where instr(body, '"doNotTest":true');

  create index samples_waiting on samples (${Object.values(WAITING_COLUMNS)}) where ${IS_WAITING};
  create view waiting_tubes (place, ${Object.keys(WAITING_COLUMNS)}) as
    select rowid, ${Object.values(WAITING_COLUMNS)} from samples indexed by samples_waiting where ${IS_WAITING};
  create index samples_by_visit on samples (body ->> 'visit') where body ->> 'visit' is not null;
  create index subjects_by_last_dose on subjects (unixepoch(body ->> '$.doses[#-1].dosedAt'));

  -- Tubes that were scanned and not yet saved. record_id is their subject, or their parent.
  create table drafts (
    id text primary key, job text not null, record_id text not null, user_name text,
    codes text not null, body text not null
  );
  insert into drafts
  select key, 'collect', coalesce(value ->> '$.subject.id', value ->> '$.replaces.subjectId'),
    (select body ->> 'userName' from server_entries where record_id = substr(key, 15)),
    iif(value ->> 'tube' is null, '[]', json_array(value ->> '$.tube.code')),
    json_insert(json_remove(value, '$.subject'), '$.replaces.id',
      (select id from samples where code_key = replace(value ->> '$.replaces.tubeQr', '-', '')))
  from meta where key glob 'draft collect *' and value <> 'null';
  delete from meta where key glob 'draft *';

  drop trigger outbox_keeps_work;
  create trigger outbox_keeps_work before delete on outbox
  when old.state in ('pending', 'failed', 'waiting', 'confirmed')
  begin select raise(abort, 'saved work allows no delete'); end;

  -- What a restored server needs in order to take an item again: its verdict and its session, under seal.
  alter table outbox add verdict text;
  create table vouchers (session_id text primary key, voucher text not null) without rowid;

  -- Entries that the server once sent and no longer has, by their position in its former order.
  create table lost_entries (
    position integer primary key, record_id text not null, id text not null,
    operation_id text not null, is_awaited integer not null, body text not null
  );
  create index lost_entries_by_record on lost_entries (record_id);
  create index lost_entries_by_operation on lost_entries (operation_id);
  drop trigger server_entries_no_delete;
  create trigger server_entries_no_delete before delete on server_entries
  when not exists (select 1 from lost_entries where record_id = old.record_id and id = old.id)
  begin select raise(abort, 'server_entries allows no delete'); end;

  -- Only another phone can send these again.
  create view missing_entries as select * from lost_entries l
    where is_awaited and not exists (select 1 from outbox where id = l.operation_id);
  drop view unsettled;
  create view unsettled (record_id, state) as
    select e.record_id, o.state from outbox o join local_entries e on e.operation_id = o.id
    where o.state in ('pending', 'failed', 'waiting') and o.resolved_by is null
    union all
    select record_id, state from outbox
    where state = 'failed' and resolved_by is null and record_id is not null
    union all
    select record_id, 'missing' from missing_entries;

  -- What was dated after the clock had jumped, until the server shows whether it was right. The key is a
  -- tube's id, or for a dose its subject's id and its visit.
  create table unsure_times (
    key text primary key, time text not null, saved_at real not null,
    contact_at real not null, ahead_ms real not null, set_back_ms real not null, error_ms real
  ) without rowid;
  create index unsure_times_by_contact on unsure_times (contact_at);
  create index unsure_times_wrong on unsure_times (saved_at) where error_ms;
`;

const STILL_WAITING = `status in ('Collected', 'Prepared', 'InShipment', 'Received') and not set_aside
  and coalesce(body ->> 'disposedAt', body ->> 'reportedAt', nullif(body ->> 'doNotTest', 0)) is null`;

const THIRD = `
  -- Generation 0 marks a record that was fetched ahead of the feed.
  create index subjects_early on subjects (generation) where generation = 0;
  create index samples_early on samples (generation) where generation = 0;
  create index shipments_early on shipments (generation) where generation = 0;

  -- Without instr, which on these took half of the time that it takes to store a row.
  drop index samples_with_problem;
  create index samples_with_problem on samples (set_aside) where body ->> 'problem' is not null;
  drop index samples_not_to_test;
  create index samples_not_to_test on samples (status) where body ->> 'doNotTest';
  drop view waiting_tubes;
  drop index samples_waiting;
  create index samples_waiting on samples (${Object.values(WAITING_COLUMNS)}) where ${STILL_WAITING};
  create view waiting_tubes (place, ${Object.keys(WAITING_COLUMNS)}) as
    select rowid, ${Object.values(WAITING_COLUMNS)} from samples indexed by samples_waiting where ${STILL_WAITING};
  ${['server_entries', 'local_entries']
    .map(
      (table) => `drop index ${table}_by_shipment;
        create index ${table}_by_shipment on ${table} (body ->> '$.alsoSet.shipmentId')
        where body glob '*_to_shipment"*';`,
    )
    .join('')}
`;

export const MIGRATIONS: readonly string[] = [FIRST, SECOND, THIRD];
