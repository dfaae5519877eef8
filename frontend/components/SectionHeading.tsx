import type { ReactElement } from 'react';
import { Text } from './Text';

export function SectionHeading({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" aria-level={2} variant="label" className="pt-2">
      {children}
    </Text>
  );
}
