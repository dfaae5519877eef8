import clsx from 'clsx';
import { BottomTabBarHeightCallbackContext, type BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const tabs = [
  { name: 'scan', icon: 'qr-code' },
  { name: 'samples', icon: 'flask' },
  { name: 'index', icon: 'home' },
  { name: 'collect', icon: 'add-circle' },
  { name: 'subjects', icon: 'people' },
] as const;

type TabProps = (typeof tabs)[number] &
  Pick<BottomTabBarProps, 'navigation'> & { target?: string; selected: boolean };

const Tab = memo(function Tab({
  name,
  icon,
  navigation,
  target,
  selected,
}: TabProps): ReactElement {
  const { t } = useTranslation();
  const open = (): void => {
    const press = navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    if (!selected && !press.defaultPrevented) navigation.navigate(name);
  };
  return (
    <Touchable
      key={name}
      role="tab"
      aria-selected={selected}
      aria-label={t(`tabs.${name}`)}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={t(`tabs.${name}`)}
      onPress={open}
      className="flex-1 items-center gap-0.5 py-2"
    >
      <View
        className={clsx(
          'h-8 w-14 items-center justify-center rounded-full',
          selected ? 'bg-inverse' : 'bg-primary',
        )}
      >
        <Icon name={icon} color={selected ? 'night' : 'inverse'} />
      </View>
      <Text variant="tab" color="inverse" bold={selected} numberOfLines={1}>
        {t(`tabs.${name}`)}
      </Text>
    </Touchable>
  );
});

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const reportHeight = use(BottomTabBarHeightCallbackContext);
  return (
    <View
      role="tablist"
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      className="flex-row bg-primary"
      style={{ paddingBottom: insets.bottom }}
    >
      {tabs.map((tab) => (
        <Tab
          key={tab.name}
          {...tab}
          navigation={navigation}
          target={state.routes.find(({ name }) => name === tab.name)?.key}
          selected={state.routes[state.index]?.name === tab.name}
        />
      ))}
    </View>
  );
}
