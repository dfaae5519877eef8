import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

export function Card({ className, ...rest }: ViewProps): ReactElement {
  return (
    <View
      className={clsx('gap-2 rounded-control border border-line bg-card p-4', className)}
      {...rest}
    />
  );
}
