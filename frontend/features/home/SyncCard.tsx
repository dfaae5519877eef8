import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Icon, IconButton, Text } from '@/components';
import { useSite, useSyncStatus } from '@/shared/hooks';
import { useLastSyncText } from '@/shared/sync/useLastSyncText';

export function SyncCard(): ReactElement {
  const { t } = useTranslation('home');
  const { sync } = useSite();
  const pending = useSyncStatus((status) => status.pending);
  const progress = useSyncStatus((status) => status.progress);
  const lastSync = useLastSyncText();
  const [isAsked, setAsked] = useState(false);
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <Icon
          name={pending > 0 ? 'cloud-upload-outline' : 'cloud-done-outline'}
          color={pending > 0 ? 'warning' : 'success'}
        />
        <View className="flex-1">
          <Text bold>{t('pending', { count: pending })}</Text>
          <Text variant="small" color="quiet">
            {progress === null
              ? lastSync
              : t('downloading', { percent: Math.floor(progress * 100) })}
          </Text>
        </View>
        <IconButton
          icon={isAsked ? 'hourglass-outline' : 'sync'}
          color="accent"
          label={t('syncNow')}
          onPress={() => {
            setAsked(true);
            void sync.run().then(() => setAsked(false));
          }}
        />
      </View>
    </Card>
  );
}
