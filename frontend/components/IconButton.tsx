import clsx from 'clsx';
import type { ReactElement } from 'react';
import type { ColorName } from '@/constants/colors';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  className?: string;
}

export function IconButton({ icon, label, onPress, color, className }: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      className={clsx('items-center justify-center', className)}
    >
      <Icon name={icon} color={color} size={26} />
    </Touchable>
  );
}
