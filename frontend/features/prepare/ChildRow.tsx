import { memo, type ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, IconButton, Text } from '@/components';
import { TemperatureField } from '@/shared/forms/TemperatureField';
import { VolumeField } from '@/shared/forms/VolumeField';
import type { Preparation } from './usePreparation';

interface Props {
  control: Control<Preparation>;
  index: number;
  code: string;
  onRemove: (index: number) => void;
  onVolumeChange: () => void;
}

export const ChildRow = memo(function ChildRow({
  control,
  index,
  code,
  onRemove,
  onVolumeChange,
}: Props): ReactElement {
  const { t } = useTranslation(['prepare', 'common']);
  return (
    <Card role="group" aria-label={code}>
      <View className="-my-2 -mr-2 flex-row items-center">
        <Text variant="label" color="accent" className="flex-1">
          {code}
        </Text>
        <IconButton
          icon="trash-outline"
          color="error"
          label={t('common:remove', { label: code })}
          onPress={() => onRemove(index)}
        />
      </View>
      <View className="flex-row flex-wrap gap-3">
        <VolumeField
          control={control}
          name={`children.${index}.volume`}
          className="grow basis-28"
          onChangeText={onVolumeChange}
        />
        <TemperatureField
          control={control}
          name={`children.${index}.temperature`}
          label={t('temperature')}
          className="grow basis-40"
        />
      </View>
    </Card>
  );
});
