import { createContext, use, useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/** iOS ignores a modal that is presented while another is still being dismissed. */
const DISMISSAL_MS = 80;

/** When a modal last closed, anywhere in the app. */
export const LastDismissal = createContext<{ current: number } | null>(null);

/** Whether a modal that is wanted can be shown yet: at once, unless it replaces another. */
export function usePresented(isWanted: boolean): boolean {
  const lastDismissal = Platform.OS === 'ios' ? use(LastDismissal) : null;
  const [isClear, setClear] = useState(lastDismissal === null);
  useLayoutEffect(() => {
    if (!isWanted || !lastDismissal) return;
    const mustWait = performance.now() - lastDismissal.current < DISMISSAL_MS;
    const timer = mustWait ? setTimeout(() => setClear(true), DISMISSAL_MS) : undefined;
    setClear(!mustWait);
    return () => {
      clearTimeout(timer);
      setClear(false);
      lastDismissal.current = performance.now();
    };
  }, [isWanted, lastDismissal]);
  return isWanted && isClear;
}
