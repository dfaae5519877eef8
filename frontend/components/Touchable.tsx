import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of every control: large enough for a gloved thumb, and dimmed while pressed. */
export function Touchable({ className, ...rest }: PressableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={clsx('min-h-target min-w-target active:opacity-60', className)}
      {...rest}
    />
  );
}
