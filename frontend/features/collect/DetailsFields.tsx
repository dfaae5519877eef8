import { expectedTube, LONGEST_TEXT, type SampleType, type Subject } from '@csc/domain';
import { memo, type ReactElement } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FormTextField, Text } from '@/components';
import { useAccess, useReference } from '@/shared/hooks';
import { TemperatureField } from '@/shared/forms/TemperatureField';
import { TimeField, type TimeShortcut } from '@/shared/forms/TimeField';
import { VolumeField } from '@/shared/forms/VolumeField';
import { AcceptedCode } from '@/shared/scanner/AcceptedCode';
import type { Scan } from '@/shared/scanner/scanning';
import { useCollection } from './collection';
import type { Details } from './flow';
import { TypePicker } from './TypePicker';
import { useHasSchedule, useTubeName } from './useTubeName';
import { useTubesToday } from './useTubesToday';

interface Props {
  subject: Subject;
  tube: Scan;
  form: UseFormReturn<Details>;
}

export const DetailsFields = memo(function DetailsFields({
  subject,
  tube,
  form,
}: Props): ReactElement {
  const { t } = useTranslation('collect');
  const { clock } = useAccess();
  const what = useTubeName();
  const hasSchedule = useHasSchedule(subject.studyId);
  const { collection, flow } = useCollection();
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

  return (
    <>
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
    </>
  );
});
