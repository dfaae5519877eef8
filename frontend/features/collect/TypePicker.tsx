import type { SampleType } from '@csc/domain';
import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, Notice, Text, Touchable } from '@/components';
import { useReference } from '@/shared/hooks';

interface Props {
  chosenId: string | null;
  onChoose: (sampleType: SampleType) => void;
  /** Lower, for a step on which the type is only checked. */
  compact?: boolean;
}

/** Tiles that share a row, so that they fit beneath the camera. */
export function TypePicker({ chosenId, onChoose, compact }: Props): ReactElement {
  const { t } = useTranslation(['collect', 'records']);
  const types = useReference().sampleTypes.filter(
    ({ id, category, retired }) => category === 'collection' && (!retired || id === chosenId),
  );
  if (types.length === 0) return <Notice tone="warning" message={t('noTypes')} />;
  return (
    <View role="radiogroup" aria-label={t('type')} className="flex-row flex-wrap gap-2">
      {types.map((sampleType) => {
        const isChosen = sampleType.id === chosenId;
        return (
          <Touchable
            key={sampleType.id}
            role="radio"
            aria-checked={isChosen}
            aria-label={sampleType.name}
            onPress={() => onChoose(sampleType)}
            className={clsx(
              'max-w-full grow items-center justify-center rounded-control border px-2',
              compact ? 'py-2' : 'py-3',
              isChosen ? 'border-primary bg-primary' : 'border-outline bg-card',
            )}
          >
            <Text bold color={isChosen ? 'inverse' : 'ink'} className="min-w-24 text-center">
              {sampleType.name}
            </Text>
            {!compact && (
              <View className="flex-row items-center gap-1">
                {isChosen && <Icon name="checkmark-circle" color="inverse" size={16} />}
                <Text variant="small" color={isChosen ? 'inverse' : 'quiet'}>
                  {t('records:volume', { volume: sampleType.defaultVolumeMl })}
                </Text>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}
