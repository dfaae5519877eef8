import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components';
import { explain } from '@/shared/forms/explain';
import { ReasonSheet } from '@/shared/forms/ReasonSheet';
import { ClockNotice } from '@/shared/sync/ClockNotice';
import { StillDownloading } from '@/shared/sync/StillDownloading';
import type { Scan } from '@/shared/scanner/scanning';
import { useCollection } from './collection';
import { DetailsFields } from './DetailsFields';
import { StepIndicator } from './StepIndicator';
import { SubjectFrame, type SubjectProps } from './SubjectFrame';
import { useDetailsForm } from './useDetailsForm';
import { useTubeName } from './useTubeName';

interface Props extends SubjectProps {
  tube: Scan;
  isDraftLost: boolean;
}

export function DetailsStep({ subject, tube, isDraftLost, onStop }: Props): ReactElement {
  const { t } = useTranslation('collect');
  const what = useTubeName();
  const { collection, flow } = useCollection();
  const { form, save, timeQuestion, deviation } = useDetailsForm();

  const footer = (
    <>
      {save.error ? (
        <Notice tone="error" title={t('notSaved')} message={explain(save.error)} />
      ) : null}
      <Button
        label={t('save', { what, number: subject.subjectNumber })}
        busy={save.busy}
        onPress={save.run}
      />
    </>
  );
  return (
    <SubjectFrame subject={subject} onStop={onStop} footer={footer}>
      <StepIndicator step="details" />
      <ClockNotice />
      <StillDownloading affects="labels" />
      {flow.isResumed && (
        <Notice
          small
          tone="warning"
          message={t('resumed')}
          action={{ label: t('otherTube'), onPress: () => collection.act({ type: 'tubeKept' }) }}
        />
      )}
      {isDraftLost && <Notice tone="warning" message={t('draftFailed')} />}
      <DetailsFields subject={subject} tube={tube} form={form} />
      {timeQuestion}
      {deviation && (
        <ReasonSheet
          title={t(
            deviation.refusal.code === 'extra_tube' ? 'deviation.extra' : 'deviation.outOfWindow',
          )}
          message={explain(deviation.refusal)}
          usual={Object.values(
            t(deviation.refusal.code === 'extra_tube' ? 'deviation.whyExtra' : 'deviation.whyOut', {
              returnObjects: true,
            }),
          )}
          confirmLabel={t('deviation.save')}
          onConfirm={deviation.save}
          onClose={deviation.close}
        />
      )}
    </SubjectFrame>
  );
}
