import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { raised } from '@/constants/sizes';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props {
  title: string;
  subtitle?: string;
  /** Stands beside the title, or under it when there is no room. */
  badge?: ReactNode;
  children?: ReactNode;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** A control of its own at the end, such as Remove. */
  action?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  badge,
  children,
  onPress,
  action,
}: Props): ReactElement {
  const layout = 'flex-1 flex-row items-center gap-1 py-3 pl-4 pr-2';
  const content = (
    <View className="flex-1 gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant="label">{title}</Text>
        {badge}
      </View>
      {subtitle ? (
        <Text variant="small" color="quiet">
          {subtitle}
        </Text>
      ) : null}
      {children}
    </View>
  );
  return (
    <View style={raised} className="flex-row items-center rounded-control bg-card">
      {onPress ? (
        <Touchable onPress={onPress} className={layout}>
          {content}
          <Icon name="chevron-forward" color="quiet" />
        </Touchable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {action}
    </View>
  );
}
