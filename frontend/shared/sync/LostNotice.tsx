import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useSyncStatus } from '@/shared/hooks';

export function LostNotice(): ReactElement | null {
  const { t } = useTranslation('sync');
  const count = useSyncStatus(({ missing }) => missing);
  if (count === 0) return null;
  return (
    <Notice
      tone="error"
      title={t('lost', { count })}
      message={t('lostWhy')}
      action={{ label: t('showLost'), onPress: () => router.push('/attention/lost' as Href) }}
    />
  );
}
