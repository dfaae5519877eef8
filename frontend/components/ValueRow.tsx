import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

/** A bold label and its value, which drops to the next line when it is long. */
export function ValueRow({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  const isText = typeof children === 'string' || typeof children === 'number';
  return (
    <View accessible={isText} className="flex-row flex-wrap items-center justify-between gap-x-4">
      <Text bold>{label}</Text>
      {isText ? <Text>{children}</Text> : children}
    </View>
  );
}
