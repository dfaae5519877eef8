import { expectedTube, LONGEST_TEXT, type SampleType } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormTextField, Notice, Text } from '@/components';
import { useAccess, useReference } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { ReasonSheet } from '@/shared/forms/ReasonSheet';
import { TemperatureField } from '@/shared/forms/TemperatureField';
import { TimeField, type TimeShortcut } from '@/shared/forms/TimeField';
import { VolumeField } from '@/shared/forms/VolumeField';
import { ClockNotice } from '@/shared/sync/ClockNotice';
import { AcceptedCode } from '@/shared/scanner/AcceptedCode';
import type { Scan } from '@/shared/scanner/scanning';
import { useCollection } from './collection';
import { StepIndicator } from './StepIndicator';
import { SubjectFrame, type SubjectProps } from './SubjectFrame';
import { TypePicker } from './TypePicker';
import { useDetailsForm } from './useDetailsForm';
import { useHasSchedule, useTubeName } from './useTubeName';
import { useTubesToday } from './useTubesToday';

interface Props extends SubjectProps {
  tube: Scan;
  isDraftLost: boolean;
}

export function DetailsStep({ subject, tube, isDraftLost, onStop }: Props): ReactElement {
  const { t } = useTranslation('collect');
  const { clock } = useAccess();
  const what = useTubeName();
  const hasSchedule = useHasSchedule(subject.studyId);
  const { collection, flow } = useCollection();
  const { form, save, timeQuestion, deviation } = useDetailsForm();
  const { control } = form;

  const today = useTubesToday(subject.id).data;
  const previous = flow.lastSaved ?? today?.[0]?.record;
  const row = expectedTube(useReference(), flow.expectedTubeId ?? null);
  const shortcuts: TimeShortcut[] = [];
  if (
    previous &&
    !flow.replaces &&
    (previous.timepoint === null || previous.timepoint === row?.timepoint)
  )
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
        {hasSchedule ? (
          <View className="flex-row items-center justify-between gap-2">
            <Text variant="label" className="shrink">
              {flow.expectedTubeId ? what : t('unscheduledAs', { what })}
            </Text>
            <Button
              compact
              variant="plain"
              label={t('changeRow')}
              onPress={() => collection.act({ type: 'wentBack' })}
            />
          </View>
        ) : (
          <TypePicker compact chosenId={flow.typeId} onChoose={changeType} />
        )}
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
