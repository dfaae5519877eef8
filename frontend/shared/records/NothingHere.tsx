import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components';
import { useSite, useHasAllRecords } from '@/shared/hooks';

/** An empty list says that there is nothing only once this phone has had all of the site's data. */
export function NothingHere(empty: ComponentProps<typeof EmptyState>): ReactElement {
  const { t } = useTranslation('records');
  const { sync } = useSite();
  if (useHasAllRecords()) return <EmptyState {...empty} />;
  return (
    <EmptyState
      icon="cloud-download-outline"
      title={t('notArrived')}
      message={t('notArrivedHint')}
      action={{ label: t('syncNow'), icon: 'sync', onPress: () => void sync.run() }}
    />
  );
}
