// What the administrator has set up, without a hash, a token or a key.
export const setupViews = String.raw`
create view console.studies as
select code, name, subject_qr_prefix as subject_prefix, tube_qr_prefix as tube_prefix, id
from public.studies order by code;

create view console.sites as select name, kind, id from public.sites order by name;

create view console.sample_types as
select name, category, default_volume_ml, id, retired from public.sample_types order by list_order;

create view console.schedule as
select study.code as study, visit, timepoint, kind.name as sample_type, count, minutes_after_dose,
  window_minutes, prepare_within_minutes, ship_within_hours, e.id, sample_type_id
from expected_tubes e join public.studies study on study.id = e.study_id
join public.sample_types kind on kind.id = e.sample_type_id
where e.list_order is not null order by study.code, e.list_order;

create view console.accounts as
select u.email, u.display_name as name, u.role, site.name as site, u.active,
  case when locked_until > now() then locked_until end as locked_until,
  (select max(started_at) from sessions where user_id = u.id) as last_sign_in,
  (select count(*) from sessions
    where user_id = u.id and ended_at is null and expires_at > now()) as open_sessions,
  u.must_change_password,  u.id
from users u left join public.sites site on site.id = u.site_id left join lockouts using (email)
order by u.email;

-- What a lost device saved after its last contact is not on the server.
create view console.devices as
select distinct on (device_id, s.site_id) device_id, site.name as site, display_name as last_user,
  coalesce(last_contact_at, started_at) as last_contact, app_version,
  ended_at is null and expires_at > now() as is_signed_in, s.site_id
from sessions s join public.sites site on site.id = s.site_id
order by device_id, s.site_id, last_contact desc;

create view console.administrators as
select pg_get_userbyid(grantee) as name from pg_namespace, aclexplode(nspacl)
where nspname = 'console' and privilege_type = 'USAGE' and grantee <> nspowner;

create view console.issued_labels as
select l.code, study.code as study, l.kind, exists (select from codes where key = l.key) as in_use,
  l.issued_by, l.issued_at, l.run
from labels l join public.studies study on study.id = l.study_id;
`;
