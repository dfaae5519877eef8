import clsx from 'clsx';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { tones, type Tone } from './tones';

/** A status as a word and a colour. */
export const Badge = memo(function Badge({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}): ReactElement {
  const { background, color } = tones[tone];
  return (
    <View className={clsx('max-w-full self-start rounded-xl px-2.5 py-0.5', background)}>
      <Text bold variant="small" color={color}>
        {label}
      </Text>
    </View>
  );
});
