import { awaitsNewLabel } from '@csc/domain';
import { router, type Href } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Icon, Text } from '@/components';
import { openTube, useTubeRoute } from '@/shared/records/tubeRoute';
import type { TubeFacts } from '@/shared/records/tube';
import { useObstacle } from '../useObstacle';

/** Edit and Invalidate are allowed in the same statuses, so one sentence says why neither is. */
export const Actions = memo(function Actions({ tube }: { tube: TubeFacts }): ReactElement {
  const { t } = useTranslation('samples');
  const route = useTubeRoute();
  const obstacle = useObstacle('edit', tube);
  const { record, sync } = tube;
  const { id, status, parentSampleId, replacedBySampleId } = record;
  const isDrawToReplace = status === 'Invalid' && parentSampleId === null && !replacedBySampleId;
  // A lab has not got the draw, and so cannot know its new record.
  const isAliquotToReplace =
    awaitsNewLabel(record) &&
    tube.family.some((one) => one.parentSampleId === null && one.destinationSiteId === null);
  const again = sync !== 'attention' &&
    sync !== 'setAside' &&
    (isDrawToReplace || isAliquotToReplace) && (
      <Button
        compact
        icon="refresh"
        label={t('detail.again')}
        onPress={() =>
          isDrawToReplace
            ? router.dismissTo(`/collect?again=${id}` as Href)
            : openTube(route, '/aliquots')
        }
        className="min-h-button"
      />
    );
  if (obstacle === null) {
    return (
      <>
        {again}
        <View className="flex-row flex-wrap gap-3">
          <Button
            compact
            variant="destructive"
            icon="ban"
            label={t('detail.invalidate')}
            onPress={() => openTube(route, '/invalidate')}
            className="min-h-button grow"
          />
          <Button
            compact
            icon="create-outline"
            label={t('detail.edit')}
            onPress={() => openTube(route, '/edit')}
            className="min-h-button grow basis-32"
          />
        </View>
      </>
    );
  }
  return (
    <>
      <View className="flex-row gap-2">
        <Icon name="lock-closed-outline" color="quiet" size={20} />
        <Text variant="small" color="quiet" className="flex-1">
          {obstacle}
        </Text>
      </View>
      {again}
    </>
  );
});
