import { MINUTE_MS } from '@csc/domain';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { LockedOut } from '@/data/session/password-guard';
import { explain } from '@/shared/forms/explain';

/** What to say of a failed password check. A lockout counts down, and then says nothing. */
export function usePasswordError(error: unknown): string | undefined {
  const { t } = useTranslation('account');
  const [waited, setWaited] = useState({ error, ms: 0 });
  useEffect(() => {
    if (!(error instanceof LockedOut)) return;
    const start = performance.now();
    const timer = setInterval(() => setWaited({ error, ms: performance.now() - start }), 5000);
    return () => clearInterval(timer);
  }, [error]);

  if (!(error instanceof LockedOut)) return error ? explain(error) : undefined;
  // The slack keeps network delay from turning 15 minutes into 16.
  const leftMs = error.leftMs - (waited.error === error ? waited.ms : 0);
  const count = Math.max(1, Math.ceil((leftMs - 3000) / MINUTE_MS));
  return leftMs > 0 ? t('lockedOut', { left: t('minutes', { count }) }) : undefined;
}
