import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/TabBar';
import { useListWarmUp } from '@/features/samples/list/useListWarmUp';
import { holdsTabPress } from '@/features/collect/leaving';

export default function TabsLayout(): ReactElement {
  useListWarmUp();
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenListeners={({ route }) => ({
        tabPress: (press) => {
          if (holdsTabPress(route.name)) press.preventDefault();
        },
      })}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
