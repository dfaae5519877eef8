import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '@/components';
import type { FormFieldProps } from './fieldProps';

/** Holds the text as typed. Its rule is `checkedBy(parseVolume)`. */
export function VolumeField<Values extends FieldValues, Output>({
  label,
  ...field
}: FormFieldProps<Values, Output> & { onChangeText?: (typed: string) => void }): ReactElement {
  const { t } = useTranslation('forms');
  return (
    <FormTextField
      {...field}
      selectTextOnFocus
      label={label ?? t('volume')}
      keyboardType="decimal-pad"
      right={t('millilitres')}
    />
  );
}
