import clsx from 'clsx';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useLiveText } from './announce';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface Props {
  tone?: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  /** For where the camera needs the room. */
  small?: boolean;
}

/** A banner that a screen reader speaks when it appears or changes. */
export function Notice({
  tone = 'info',
  title,
  message,
  icon,
  action,
  small,
}: Props): ReactElement {
  const look = tones[tone];
  useLiveText(title ? `${title}. ${message}` : message);
  return (
    <View className={clsx('rounded-control', small ? 'gap-2 p-2' : 'gap-3 p-3', look.background)}>
      <View accessible role={tone === 'error' ? 'alert' : 'status'} className="flex-row gap-2">
        <Icon name={icon ?? look.icon} color={look.color} size={22} />
        <View className="flex-1 gap-0.5">
          {title ? (
            <Text bold color={look.color}>
              {title}
            </Text>
          ) : null}
          <Text variant={small ? 'small' : 'body'}>{message}</Text>
        </View>
      </View>
      {action && <Button compact variant="secondary" {...action} />}
    </View>
  );
}
