import clsx from 'clsx';
import type { ReactElement } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import { isSecondTap } from './secondTap';

interface Props extends Omit<PressableProps, 'onPress'> {
  onPress: () => void;
}

/** The base of every control: large enough for a gloved thumb, and deaf to its second tap. */
export function Touchable({ className, onPress, ...rest }: Props): ReactElement {
  return (
    <Pressable
      role="button"
      className={clsx('min-h-target min-w-target active:opacity-60', className)}
      onPress={(event) => isSecondTap(event) || onPress()}
      {...rest}
    />
  );
}
