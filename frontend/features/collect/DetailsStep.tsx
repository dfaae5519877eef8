import { LONGEST_TEXT, type SampleType } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormTextField, Notice } from '@/components';
import { useAccess } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { TemperatureField } from '@/shared/forms/TemperatureField';
import { TimeField, type TimeShortcut } from '@/shared/forms/TimeField';
import { VolumeField } from '@/shared/forms/VolumeField';
import { ClockNotice } from '@/shared/sync/ClockNotice';
import { useNames } from '@/shared/records/names';
import { AcceptedCode } from '@/shared/scanner/AcceptedCode';
import type { Scan } from '@/shared/scanner/scanning';
import { useCollection } from './collection';
import { StepIndicator } from './StepIndicator';
import { SubjectFrame, type SubjectProps } from './SubjectFrame';
import { TypePicker } from './TypePicker';
import { useDetailsForm } from './useDetailsForm';
import { useTubesToday } from './useTubesToday';

interface Props extends SubjectProps {
  tube: Scan;
  isDraftLost: boolean;
}

export function DetailsStep({ subject, tube, isDraftLost, onStop }: Props): ReactElement {
  const { t } = useTranslation('collect');
  const { clock } = useAccess();
  const names = useNames();
  const { collection, flow } = useCollection();
  const { form, save, timeQuestion } = useDetailsForm();
  const { control } = form;

  const today = useTubesToday(subject.id).data;
  const previous = flow.lastSaved ?? today?.[0]?.record;
  const shortcuts: TimeShortcut[] = [];
  if (previous && !flow.replaces)
    shortcuts.push({ label: t('sameTime'), time: () => previous.collectedAt });
  if (flow.mustConfirmTime && !flow.replaces)
    shortcuts.push({ label: t('now'), time: () => clock.time() });

  function changeType(sampleType: SampleType): void {
    if (!collection.act({ type: 'typeChosen', sampleType })) return;
    const { volumeMl } = collection.state.getState().details;
    form.setValue('volumeMl', volumeMl, { shouldValidate: true });
  }

  const footer = (
    <>
      {save.error ? (
        <Notice tone="error" title={t('notSaved')} message={explain(save.error)} />
      ) : null}
      <Button
        label={t('save', { type: names.type(flow.typeId ?? ''), number: subject.subjectNumber })}
        busy={save.busy}
        onPress={save.run}
      />
    </>
  );
  return (
    <SubjectFrame subject={subject} onStop={onStop} footer={footer}>
      <StepIndicator step="details" />
      <ClockNotice />
      {flow.isResumed && (
        <Notice
          small
          tone="warning"
          message={t('resumed')}
          action={{ label: t('otherTube'), onPress: () => collection.act({ type: 'tubeKept' }) }}
        />
      )}
      {isDraftLost && <Notice tone="warning" message={t('draftFailed')} />}
      <View className="gap-2">
        <AcceptedCode scan={tube} onRescan={() => collection.act({ type: 'tubeDropped' })} />
        <TypePicker compact chosenId={flow.typeId} onChoose={changeType} />
      </View>
      <TimeField control={control} name="collectedAt" shortcuts={shortcuts} />
      <View className="flex-row flex-wrap gap-4">
        <VolumeField
          control={control}
          name="volumeMl"
          className="grow basis-32"
          onChangeText={() => collection.act({ type: 'volumeTyped' })}
        />
        <TemperatureField
          control={control}
          name="storageTempC"
          label={t('temperature')}
          className="grow basis-48"
        />
      </View>
      <FormTextField
        multiline
        control={control}
        name="comments"
        label={t('comments')}
        limit={LONGEST_TEXT}
      />
      {timeQuestion}
    </SubjectFrame>
  );
}
