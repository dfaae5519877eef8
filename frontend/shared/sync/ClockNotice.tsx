import { CLOCK_TOLERANCE_MINUTES, MINUTE_MS } from '@csc/domain';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useSyncStatus } from '@/shared/hooks';

export function ClockNotice(): ReactElement | null {
  const { t } = useTranslation('sync');
  const errorMs = useSyncStatus((status) => status.clockErrorMs);
  if (Math.abs(errorMs) <= CLOCK_TOLERANCE_MINUTES * MINUTE_MS) return null;
  const error = formatDistanceStrict(0, errorMs);
  return (
    <Notice
      tone="warning"
      title={t('clock')}
      message={t(errorMs < 0 ? 'clockAhead' : 'clockBehind', { error })}
    />
  );
}
