import { Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { phone } from '@/data/device/phone';
import { keepStorage } from '@/data/device/updates';
import { AccessContext } from '@/shared/hooks';
import { Access } from '@/data/session/access';
import { UnavailableScreen } from './UnavailableScreen';

const TICK_MS = 10_000;

/** Keeps `Access` running, and lets only a signed-in user reach the site's screens. */
export function AccessRoot(): ReactElement | null {
  const [access] = useState(() => new Access(phone));
  const state = useStore(access.state);

  useEffect(() => {
    void access.start();
    // A tick locks before it stores the time, and the next one stores it again.
    const tick = (): void => void access.tick().catch(() => undefined);
    const timer = setInterval(tick, TICK_MS);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [access]);

  const isSignedIn = 'site' in state;
  useEffect(() => {
    if (isSignedIn) keepStorage();
  }, [isSignedIn]);

  if (state.phase === 'starting') return null;
  if (state.phase === 'unavailable')
    return <UnavailableScreen cause={state.cause} access={access} />;
  return (
    <AccessContext value={access}>
      <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Protected guard={state.phase !== 'signedOut'}>
          <Stack.Screen name="(site)" />
        </Stack.Protected>
        <Stack.Protected guard={state.phase === 'signedOut'}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
    </AccessContext>
  );
}
