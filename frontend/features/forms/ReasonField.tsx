import { LONGEST_TEXT } from '@csc/domain';
import type { ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Choices, TextField } from '@/components';

interface Props<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  /** The usual reasons, each one tap. */
  usual: readonly string[];
}

export function ReasonField<Values extends FieldValues, Output>({
  control,
  name,
  usual,
}: Props<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const isUsual = usual.includes(field.value);
  return (
    <>
      <Choices
        compact
        label={t('reason')}
        options={usual.map((reason) => ({ value: reason, label: reason }))}
        value={field.value}
        onChange={field.onChange}
      />
      <TextField
        multiline
        ref={field.ref}
        label={t('ownReason')}
        limit={LONGEST_TEXT}
        value={isUsual ? '' : field.value}
        error={fieldState.error?.message}
        onChangeText={field.onChange}
      />
    </>
  );
}
