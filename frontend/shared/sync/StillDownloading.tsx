import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useHasAllRecords } from '@/shared/hooks';

/** Shows until this phone has had all of the site's data. */
export function StillDownloading({
  affects,
}: {
  affects: 'labels' | 'history' | 'list' | 'visit';
}): ReactElement | null {
  const { t } = useTranslation('sync');
  if (useHasAllRecords()) return null;
  return <Notice small tone="warning" message={t(`downloading.${affects}`)} />;
}
