import { plainText } from '@csc/domain';
import type { ReactElement } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text, TextField, Touchable } from '@/components';
import type { FormFieldProps } from './fieldProps';

function withOtherSign(typed: string): string {
  const text = plainText(typed).trimStart();
  const digits = text.replace(/^[\s+-]+/, '');
  return text.startsWith('-') ? digits : `-${digits}`;
}

/**
 * Holds the text as typed. Its rule is `checkedBy(parseTemperature)`. Many number pads have no
 * minus, so the field brings its own.
 */
export function TemperatureField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  ...rest
}: FormFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation('forms');
  const { field, fieldState } = useController({ control, name });
  const { ref, onChange, onBlur } = field;
  const typed: string = field.value ?? '';
  return (
    <TextField
      {...rest}
      ref={ref}
      label={label ?? t('temperature')}
      keyboardType="number-pad"
      value={typed}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      right={
        <>
          <Text color="quiet" className="pr-2">
            {t('celsius')}
          </Text>
          <Touchable
            aria-label={t('changeSign')}
            onPress={() => onChange(withOtherSign(typed))}
            className="items-center justify-center self-stretch rounded-r-control border-l border-outline bg-accent-soft"
          >
            <Text variant="heading" color="accent">
              ±
            </Text>
          </Touchable>
        </>
      }
    />
  );
}
