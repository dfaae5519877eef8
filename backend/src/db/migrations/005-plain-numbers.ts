// Subject numbers are compared in plain digits. Twins that were stored before that both stay.
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0x1810,
];
const series = (first: string, last: string): string =>
  `(select string_agg(chr(code), '' order by code) from generate_series(${first}, ${last}) code)`;
const FROM = [...ZEROS.map((zero) => series(`${zero}`, `${zero + 9}`)), series('65281', '65374')];

export const plainNumbers = String.raw`
-- Zero for all but a twin, so that a number is still taken only once from now on.
alter table subjects add twin integer not null default 0, drop constraint subjects_number_key_key;

-- A record is sent with the listing of its last write, and this write lists nothing.
alter table subjects disable trigger note_transaction;
update subjects set number_key = plain.key, twin = plain.twin
from (
  select id, key, row_number() over (partition by key order by key <> number_key, id) - 1 as twin
  from subjects, translate(number_key, ${FROM.join(' || ')} || chr(1643),
    repeat('0123456789', ${ZEROS.length}) || ${series('33', '126')} || '.') key
) plain
where subjects.id = plain.id and (plain.key <> number_key or plain.twin > 0);
alter table subjects enable trigger note_transaction;

alter table subjects add unique (number_key, twin) deferrable;

create function end_twinship() returns trigger language plpgsql as $$
begin
  new.twin = 0;
  return new;
end $$;
create trigger end_twinship before update on subjects for each row
  when (old.number_key <> new.number_key) execute function end_twinship();
`;
