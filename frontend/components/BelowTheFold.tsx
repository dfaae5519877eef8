import { useDeferredValue, type ReactNode } from 'react';

/** Drawn just after what is in view, so that this does not wait for it. */
export function BelowTheFold({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
