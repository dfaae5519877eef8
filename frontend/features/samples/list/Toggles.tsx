import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components';

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
}

/** Pills of which at most one is on. Pressing that one turns it off. */
export function Toggles<Value extends string>({
  options,
  value,
  onChange,
}: Props<Value>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map((option) => {
        const isOn = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="checkbox"
            aria-checked={isOn}
            aria-label={option.label}
            onPress={() => onChange(isOn ? undefined : option.value)}
            className={clsx(
              'max-w-full flex-row items-center gap-1 rounded-sheet border px-4 py-1',
              isOn ? 'border-primary bg-primary' : 'border-outline bg-card',
            )}
          >
            {isOn && <Icon name="checkmark" color="inverse" size={18} />}
            <Text bold variant="small" color={isOn ? 'inverse' : 'ink'} className="shrink">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
