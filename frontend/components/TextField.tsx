import clsx from 'clsx';
import { useId, useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import { typeScale } from '@/constants/sizes';
import { Field, fieldFrame, type FieldProps } from './Field';
import { Text } from './Text';
import { usePalette } from './usePalette';

export interface TextFieldProps extends FieldProps, TextInputProps {
  /** Shows how many characters are left. Longer text is kept, for the form's rules to refuse. */
  limit?: number;
  /** A unit such as "mL", or an IconButton. */
  right?: ReactNode;
  /** For a value that is read from a distance, such as a time. */
  large?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  className,
  limit,
  right,
  large,
  ...input
}: TextFieldProps): ReactElement {
  const noteId = useId();
  const [focused, setFocused] = useState(false);
  return (
    <Field label={label} hint={hint} error={error} className={className} noteId={noteId}>
      <View className={fieldFrame(error, focused)}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          accessibilityHint={error ?? hint}
          placeholderTextColor={usePalette().quiet}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          className={clsx(
            'min-w-0 flex-1 rounded-control px-4 text-ink web:outline-none',
            large ? 'py-2 font-strong text-title' : 'py-3 font-regular text-label',
            input.multiline ? 'min-h-24' : 'min-h-field',
          )}
          maxFontSizeMultiplier={typeScale[large ? 'title' : 'label'].maxScale}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
        />
        {typeof right === 'string' ? (
          <Text color="quiet" className="px-3">
            {right}
          </Text>
        ) : (
          right
        )}
      </View>
      {limit !== undefined && <CharactersLeft count={limit - [...(input.value ?? '')].length} />}
    </Field>
  );
}

function CharactersLeft({ count }: { count: number }): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="small" color={count < 0 ? 'error' : 'quiet'} className="text-right">
      {t(count < 0 ? 'charactersOver' : 'charactersLeft', { count: Math.abs(count) })}
    </Text>
  );
}
