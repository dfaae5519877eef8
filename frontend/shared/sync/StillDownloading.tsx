import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useSyncStatus } from '@/shared/hooks';

/** Shows until this phone has had all of the site's data. */
export function StillDownloading({
  affects,
}: {
  affects: 'labels' | 'history' | 'list';
}): ReactElement | null {
  const { t } = useTranslation('sync');
  if (useSyncStatus(({ lastSyncAt }) => lastSyncAt !== null)) return null;
  return <Notice small tone="warning" message={t(`downloading.${affects}`)} />;
}
