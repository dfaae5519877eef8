import { attempt, parseVolume, Refusal, volumeLeft } from '@csc/domain';
import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components';
import type { Preparation } from './usePreparation';

interface Props {
  control: Control<Preparation>;
  parentMl: number;
}

export function VolumeLeft({ control, parentMl }: Props): ReactElement {
  const { t } = useTranslation('prepare');
  const children = useWatch({ control, name: 'children' }).flatMap(({ volume }) => {
    const volumeMl = attempt(() => parseVolume(volume));
    return volumeMl instanceof Refusal ? [] : { volumeMl };
  });
  const left = volumeLeft(parentMl, children);
  return (
    <Text bold role="status" color={left < 0 ? 'error' : 'ink'} className="text-center">
      {t(left < 0 ? 'over' : 'left', { volume: Math.abs(left), parent: parentMl })}
    </Text>
  );
}
