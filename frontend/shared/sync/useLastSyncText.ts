import { showTime } from '@csc/domain';
import { useTranslation } from 'react-i18next';
import { useAccess, useSyncStatus } from '@/shared/hooks';

export function useLastSyncText(): string {
  const { t } = useTranslation('sync');
  const { clock } = useAccess();
  const lastSyncAt = useSyncStatus((status) => status.lastSyncAt);
  return lastSyncAt === null
    ? t('neverSynced')
    : t('lastSync', { time: showTime(clock.time(lastSyncAt)) });
}
