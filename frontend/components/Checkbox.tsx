import type { ReactElement } from 'react';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  label: string;
  checked: boolean;
  onChange: (checked: boolean) => void;
}

export function Checkbox({ label, checked, onChange }: Props): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-checked={checked}
      aria-label={label}
      onPress={() => onChange(!checked)}
      className="flex-row items-center gap-3 py-1"
    >
      <Icon
        name={checked ? 'checkbox' : 'square-outline'}
        color={checked ? 'accent' : 'outline'}
        size={30}
      />
      <Text className="flex-1">{label}</Text>
    </Touchable>
  );
}
