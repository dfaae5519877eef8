import { usePathname } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

const holds = new Set<(event: PopStateEvent) => void>();

// Listeners on the window run in the order added, so the root layout loads this before the router's.
window.addEventListener('popstate', (event) => holds.forEach((hold) => hold(event)));

/** The browser's Back resets the navigator without asking it, so while held it is undone here. */
export function useBrowserBack(isHeld: boolean, onBack: () => void): void {
  const path = usePathname();
  const report = useEffectEvent(onBack);
  useEffect(() => {
    if (!isHeld) return;
    let isReturning = false;
    const hold = (event: PopStateEvent): void => {
      const hasLeft = location.pathname !== path;
      if (hasLeft || isReturning) event.stopImmediatePropagation();
      isReturning = hasLeft;
      if (!hasLeft) return;
      history.forward();
      report();
    };
    holds.add(hold);
    return () => void holds.delete(hold);
  }, [isHeld, path]);
}
