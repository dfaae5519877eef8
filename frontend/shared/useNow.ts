import { useEffect, useReducer } from 'react';
import { useInFront } from '@/components';
import { useAccess } from './hooks';

/** The corrected present. The screen redraws with it every few seconds while it is in front. */
export function useNow(): number {
  const { clock } = useAccess();
  const inFront = useInFront();
  const [, redraw] = useReducer((count: number) => count + 1, 0);
  useEffect(() => {
    if (!inFront) return;
    const timer = setInterval(redraw, 5000);
    return () => clearInterval(timer);
  }, [inFront]);
  return clock.now();
}
