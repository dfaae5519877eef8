import clsx from 'clsx';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLiveText } from './announce';
import { Text } from './Text';

/** Where the user is in a flow. `current` counts from 0. */
export function Steps({
  names,
  current,
  aside,
}: {
  names: readonly string[];
  current: number;
  /** Stands at the right of the step's name. */
  aside?: string;
}): ReactElement {
  const { t } = useTranslation();
  const place = t('step', { number: current + 1, total: names.length, name: names[current] ?? '' });
  useLiveText(place);
  return (
    <View role="status" className="gap-2">
      <View className="flex-row gap-1.5">
        {names.map((name, index) => (
          <View
            key={name}
            className={clsx(
              'h-1.5 flex-1 rounded-full',
              index <= current ? 'bg-accent' : 'bg-line',
            )}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text bold variant="small" color="quiet">
          {place}
        </Text>
        {aside ? (
          <Text variant="small" color="quiet">
            {aside}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
