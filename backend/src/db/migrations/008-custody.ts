// Lists the subjects whose tubes `catchUpOldRecords` has to look at.
export const custody = String.raw`
create table subjects_to_catch_up (id uuid primary key);
insert into subjects_to_catch_up
select id from subjects where body ->> 'status' = 'Withdrawn'
union select subject_id from samples
where parent_sample_id is not null or body ->> 'lateInvalidation' is not null;
`;
