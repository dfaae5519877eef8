import { useLayoutEffect, useState } from 'react';
import { Platform } from 'react-native';

/** iOS ignores a modal that is presented while another is still being dismissed. */
const DISMISSAL_MS = Platform.OS === 'ios' ? 80 : 0;
let dismissedAt = -Infinity;

/** Whether a modal that is wanted can be shown yet: at once, unless it replaces another. */
export function usePresented(isWanted: boolean): boolean {
  const [isClear, setClear] = useState(DISMISSAL_MS === 0);
  useLayoutEffect(() => {
    if (!isWanted || DISMISSAL_MS === 0) return;
    const mustWait = Math.abs(performance.now() - dismissedAt) < DISMISSAL_MS;
    const timer = mustWait ? setTimeout(() => setClear(true), DISMISSAL_MS) : undefined;
    setClear(!mustWait);
    return () => {
      clearTimeout(timer);
      setClear(false);
      dismissedAt = performance.now();
    };
  }, [isWanted]);
  return isWanted && isClear;
}
