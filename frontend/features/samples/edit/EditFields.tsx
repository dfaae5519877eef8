import { LONGEST_TEXT, type Sample } from '@csc/domain';
import { memo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components';
import { ReasonField } from '@/shared/forms/ReasonField';
import { TemperatureField } from '@/shared/forms/TemperatureField';
import { TimeField } from '@/shared/forms/TimeField';
import { VolumeField } from '@/shared/forms/VolumeField';
import type { EditValues } from './useEditForm';
import { VisitField } from './VisitField';

export const EditFields = memo(function EditFields({
  tube,
  control,
}: {
  tube: Sample;
  control: Control<EditValues>;
}): ReactElement {
  const { t } = useTranslation('samples');
  return (
    <>
      <VolumeField control={control} name="volumeMl" />
      <TimeField
        control={control}
        name="collectedAt"
        label={t(tube.parentSampleId ? 'field.preparedAt' : 'field.collectedAt')}
      />
      <VisitField tube={tube} control={control} />
      <TemperatureField control={control} name="storageTempC" hint={t('edit.optional')} />
      <FormTextField
        multiline
        control={control}
        name="comments"
        label={t('field.comments')}
        limit={LONGEST_TEXT}
      />
      <ReasonField
        control={control}
        name="reason"
        usual={Object.values(t('edit.usual', { returnObjects: true }))}
      />
    </>
  );
});
