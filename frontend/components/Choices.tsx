import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field, type FieldProps } from './Field';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> extends FieldProps {
  options: readonly { value: Value; label: string; detail?: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Lets short options share a row. */
  compact?: boolean;
}

/** Large buttons of which one is chosen. */
export function Choices<Value extends string | number>({
  options,
  value,
  onChange,
  compact,
  ...field
}: Props<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        role="radiogroup"
        aria-label={field.label}
        className={clsx('gap-2', compact && 'flex-row flex-wrap')}
      >
        {options.map((option) => {
          const chosen = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-checked={chosen}
              aria-label={option.label}
              accessibilityHint={option.detail}
              onPress={() => onChange(option.value)}
              className={clsx(
                'max-w-full flex-row items-center gap-2 rounded-control border px-3',
                compact ? 'grow py-2' : 'py-4',
                chosen ? 'border-accent bg-accent-soft' : 'border-outline bg-card',
              )}
            >
              <Icon
                name={chosen ? 'radio-button-on' : 'radio-button-off'}
                color={chosen ? 'accent' : 'outline'}
              />
              <View className="shrink grow flex-row flex-wrap items-center justify-between gap-x-3">
                <Text bold color={chosen ? 'accent' : 'ink'}>
                  {option.label}
                </Text>
                {option.detail ? (
                  <Text variant="small" color="quiet">
                    {option.detail}
                  </Text>
                ) : null}
              </View>
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}
