import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { Stack } from 'expo-router';
import { useCallback, useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState, View } from 'react-native';
import { useStore } from 'zustand';
import { Concealed } from '@/components';
import { watchNetwork } from '@/data/device/phone';
import { SignedInContext, useAccess } from '@/shared/hooks';
import type { SiteData } from '@/data/site';
import { keepSynced } from '@/data/sync/schedule';
import { isDetailRoute } from '@/shared/records/links';
import { LockScreen } from './LockScreen';
import { ActivityWatch, BEHIND_LOCK } from './platform';

// Queries read SQLite, so the network means nothing to them and only a write makes them stale.
const queries = { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 } as const;

function LiveSite({ site, children }: { site: SiteData; children: ReactNode }): ReactElement {
  const [client] = useState(() => new QueryClient({ defaultOptions: { queries } }));
  useEffect(() => {
    const { sync } = site;
    const appState = AppState.addEventListener(
      'change',
      (state) => state === 'active' && void sync.run(),
    );
    const stops = [
      keepSynced(sync),
      watchNetwork(() => void sync.run()),
      () => appState.remove(),
      sync.status.subscribe(({ revision }, before) => {
        // A first read that is still under way would otherwise finish, and count as fresh.
        if (revision !== before.revision)
          void client.cancelQueries().then(() => client.invalidateQueries());
      }),
    ];
    return () => stops.forEach((stop) => stop());
  }, [site, client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

/** The signed-in part of the app. Behind the lock it is hidden but keeps what was typed. */
export function SiteLayout(): ReactElement | null {
  const access = useAccess();
  const state = useStore(access.state);
  const touch = useCallback(() => access.touch(), [access]);
  if (!('site' in state)) return null;

  const isLocked = state.phase === 'locked';
  return (
    <SignedInContext value={state}>
      <LiveSite key={state.expiresAt} site={state.site}>
        <ActivityWatch onActivity={touch}>
          <Concealed value={isLocked}>
            <View
              aria-hidden={isLocked}
              collapsable={false}
              style={[{ flex: 1 }, isLocked && BEHIND_LOCK]}
            >
              <Stack
                screenOptions={({ route }) => ({
                  headerShown: false,
                  animation: isDetailRoute(route.name) ? 'fade' : 'default',
                })}
              >
                <Stack.Screen name="(tabs)" />
              </Stack>
            </View>
          </Concealed>
          {isLocked && (
            <View className="absolute inset-0">
              <LockScreen />
            </View>
          )}
        </ActivityWatch>
      </LiveSite>
    </SignedInContext>
  );
}
