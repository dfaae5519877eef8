import { useEffect, type ReactNode } from 'react';
// Routes load when first opened, which for a scanning screen may be after the connection has gone.
import '@/shared/scanner/prepareDecoder';

/** Only this keeps the keyboard and "find in page" out too. */
export const BEHIND_LOCK = { display: 'none' } as const;

const EVENTS = ['pointerdown', 'keydown', 'wheel'];

/** Listens on the document, since sheets are drawn outside the app's own element. */
export function ActivityWatch({
  onActivity,
  children,
}: {
  onActivity: () => void;
  children: ReactNode;
}): ReactNode {
  useEffect(() => {
    const options = { capture: true, passive: true };
    for (const name of EVENTS) document.addEventListener(name, onActivity, options);
    return () => EVENTS.forEach((name) => document.removeEventListener(name, onActivity, options));
  }, [onActivity]);
  return children;
}

/** SQLite's worker does not recover from a failed start. */
export function retryStart(): void {
  window.location.reload();
}
