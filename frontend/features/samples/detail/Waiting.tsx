import { instantOf, type Sample, type SampleStatus } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components';
import { showDuration } from '@/shared/schedule/timeLeft';
import { useNow } from '@/shared/useNow';

const STILL_HERE: readonly SampleStatus[] = ['Collected', 'Prepared', 'InShipment'];

/** How long a tube has waited to be processed or sent. */
export function Waiting({ tube }: { tube: Sample }): ReactElement | null {
  const { t } = useTranslation('samples');
  const now = useNow();
  if (!STILL_HERE.includes(tube.status) || tube.disposedAt) return null;
  const duration = showDuration(now - instantOf(tube.collectedAt));
  return (
    <View
      accessible
      className="flex-row items-center gap-2 rounded-control bg-accent-soft px-3 py-2"
    >
      <Icon name="time-outline" color="accent" size={20} />
      <Text variant="small" className="flex-1">
        <Text bold variant="small" color="accent">
          {t('detail.waiting', { duration })}
        </Text>{' '}
        {t(tube.parentSampleId ? 'detail.sincePrepared' : 'detail.sinceCollected')}
      </Text>
    </View>
  );
}
