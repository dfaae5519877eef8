import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components';

export type Presence = 'ok' | 'missing';

/** Marks all the tubes that were neither scanned nor marked. */
export function UncheckedButtons({
  count,
  onChoose,
}: {
  count: number;
  onChoose: (presence: Presence) => void;
}): ReactElement {
  const { t } = useTranslation('shipments');
  return (
    <View className="flex-row flex-wrap gap-3">
      {(['ok', 'missing'] as const).map((presence) => (
        <Button
          compact
          key={presence}
          className="min-h-button grow basis-32"
          variant="secondary"
          label={t(`check.rest.${presence}`, { count })}
          onPress={() => onChoose(presence)}
        />
      ))}
    </View>
  );
}
