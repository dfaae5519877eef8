import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components';
import { useLiveText } from '@/components/announce';
import type { Scan } from './scanning';

/** Large, so that it can be held against the label. */
export function AcceptedCode({
  scan,
  onRescan,
}: {
  scan: Scan;
  onRescan?: () => void;
}): ReactElement {
  const { t } = useTranslation('scanner');
  useLiveText(`${t('accepted')}. ${scan.code}`);
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 rounded-control bg-success-soft p-3">
      <View accessible role="status" className="max-w-full">
        <View className="flex-row items-center gap-1">
          <Icon name="checkmark-circle" color="success" size={20} />
          <Text bold color="success" className="shrink">
            {scan.typed ? `${t('accepted')} · ${t('typed')}` : t('accepted')}
          </Text>
        </View>
        <Text variant="heading">{scan.code}</Text>
      </View>
      {onRescan && (
        <Button compact variant="secondary" icon="refresh" label={t('rescan')} onPress={onRescan} />
      )}
    </View>
  );
}
