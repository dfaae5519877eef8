import clsx from 'clsx';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, Text, Touchable } from '@/components';

interface ToggleProps {
  label: string;
  isOn: boolean;
  onPress: () => void;
}

export function Toggle({ label, isOn, onPress }: ToggleProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isOn}
      aria-label={label}
      onPress={onPress}
      className={clsx(
        'max-w-full flex-row items-center gap-1 rounded-sheet border px-4 py-1',
        isOn ? 'border-primary bg-primary' : 'border-outline bg-card',
      )}
    >
      {isOn && <Icon name="checkmark" color="inverse" size={18} />}
      <Text bold variant="small" color={isOn ? 'inverse' : 'ink'} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

interface Props<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value | undefined) => void;
  /** Toggles of their own that share the row. */
  children?: ReactNode;
}

/** Pills of which at most one is on. Pressing that one turns it off. */
export function Toggles<Value extends string>({
  options,
  value,
  onChange,
  children,
}: Props<Value>): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {options.map((option) => (
        <Toggle
          key={option.value}
          label={option.label}
          isOn={option.value === value}
          onPress={() => onChange(option.value === value ? undefined : option.value)}
        />
      ))}
      {children}
    </View>
  );
}
