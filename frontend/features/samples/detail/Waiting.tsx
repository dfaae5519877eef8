import { instantOf, MINUTE_MS, type Sample, type SampleStatus } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Text } from '@/components';
import { useNow } from '@/shared/useNow';

const STILL_HERE: readonly SampleStatus[] = ['Collected', 'Prepared', 'InShipment'];

/** How long a tube has waited to be processed or sent. */
export function Waiting({ tube }: { tube: Sample }): ReactElement | null {
  const { t } = useTranslation('samples');
  const now = useNow();
  if (!STILL_HERE.includes(tube.status) || tube.disposedAt) return null;
  const total = Math.max(0, Math.floor((now - instantOf(tube.collectedAt)) / MINUTE_MS));
  const parts = {
    days: Math.floor(total / (24 * 60)),
    hours: Math.floor(total / 60) % 24,
    minutes: total % 60,
  };
  const unit = parts.days > 0 ? 'days' : parts.hours > 0 ? 'hours' : 'minutes';
  return (
    <View
      accessible
      className="flex-row items-center gap-2 rounded-control bg-accent-soft px-3 py-2"
    >
      <Icon name="time-outline" color="accent" size={20} />
      <Text variant="small" className="flex-1">
        <Text bold variant="small" color="accent">
          {t('detail.waiting', { duration: t(`detail.${unit}`, parts) })}
        </Text>{' '}
        {t(tube.parentSampleId ? 'detail.sincePrepared' : 'detail.sinceCollected')}
      </Text>
    </View>
  );
}
