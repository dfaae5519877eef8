// What subjects' records say of their visits.
import { plainValue } from './plain-values';

/** The trail stores a subject's whole list of doses or missed draws. This shows the items that differ. */
export const readableValue = (value: string, other: string): string => String.raw`
  case when a.entity = 'subject' and e.field in ('doses', 'missedDraws') then (
    select string_agg(concat_ws(' · ', item->>'visit', item->>'timepoint', kind.name)
      || ': ' || coalesce(item->>'dosedAt', item->>'reason'), '; ')
    from jsonb_array_elements(${value}::jsonb) item
    left join public.sample_types kind on kind.id = item->>'sampleTypeId'
    where ${value} = ${other} or (${other}::jsonb @> jsonb_build_array(item)) is not true
  ) else ${plainValue('e.field', value)} end`;

export const visitViews = String.raw`
create view console_parts.subjects_named as
select study.code as study, site.name as site, s.body->>'subjectNumber' as subject_number, s.id, s.body
from subjects s
left join public.studies study on study.id = s.body->>'studyId'
left join public.sites site on site.id = s.body->>'siteId';

create view console_parts.doses as
select study, site, subject_number, dose.visit, dose."dosedAt" as dosed_at, s.id as subject_id
from console_parts.subjects_named s, json_to_recordset(s.body->'doses') dose (visit text, "dosedAt" text);

select console_parts.publish_with_real_times('doses');

create view console.missed_draws as
select study, site, subject_number, missed.visit, missed.timepoint, kind.name as sample_type,
  missed.reason, s.id as subject_id, missed."sampleTypeId" as sample_type_id
from console_parts.subjects_named s
cross join json_to_recordset(s.body->'missedDraws') missed
  (visit text, timepoint text, "sampleTypeId" text, reason text)
left join public.sample_types kind on kind.id = missed."sampleTypeId";
`;
