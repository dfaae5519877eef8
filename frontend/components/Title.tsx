import type { ReactElement } from 'react';
import { Text } from './Text';

interface Props {
  children: string;
  variant?: 'title' | 'display';
  className?: string;
}

/** A screen's name, with its first word in blue. */
export function Title({ children, variant = 'title', className }: Props): ReactElement {
  const [first = ''] = children.split(' ');
  return (
    <Text role="heading" variant={variant} className={className}>
      <Text variant={variant} color="accent">
        {first}
      </Text>
      {children.slice(first.length)}
    </Text>
  );
}
