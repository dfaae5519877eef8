import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Field, SearchField } from '@/components';
import { useSiteQuery } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { useNames } from '@/shared/records/names';
import { subjectsWithTubes, type SubjectOfTube } from './queries';
import { Toggles } from './Toggles';

const MOST_OFFERED = 6;

interface Props {
  value: SubjectOfTube | undefined;
  onChange: (subject: SubjectOfTube | undefined) => void;
}

/** A site may have thousands of subjects, so a few are offered and typing narrows them. */
export function SubjectFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('samples');
  const names = useNames();
  const [typed, setTyped] = useState('');
  const { data: found, error } = useSiteQuery(
    ['samples', 'subjects', typed],
    (sql) => subjectsWithTubes(sql, typed, MOST_OFFERED + 1),
    { keepPrevious: true },
  );
  const offered = found?.slice(0, MOST_OFFERED) ?? [];
  if (value && !offered.some(({ subjectId }) => subjectId === value.subjectId))
    offered.unshift(value);
  const hasOneStudy = new Set(offered.map(({ studyId }) => studyId)).size === 1;
  const hint = found?.length === 0 ? t('filters.noSubject') : t('filters.moreSubjects');
  const isWhole = !found || (found.length <= MOST_OFFERED && (found.length > 0 || typed === ''));
  return (
    <Field
      label={t('filters.subject')}
      hint={isWhole ? undefined : hint}
      error={error ? explain(error) : undefined}
    >
      <SearchField
        label={t('filters.findSubject')}
        placeholder={t('filters.subjectNumber')}
        value={typed}
        onChangeText={setTyped}
      />
      <Toggles
        options={offered.map(({ subjectId, subjectNumber, studyId }) => ({
          value: subjectId,
          label: hasOneStudy ? subjectNumber : `${subjectNumber} (${names.study(studyId)})`,
        }))}
        value={value?.subjectId}
        onChange={(id) => onChange(offered.find(({ subjectId }) => subjectId === id))}
      />
    </Field>
  );
}
