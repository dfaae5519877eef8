import { Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { phone } from '@/data/device/phone';
import { keepStorage } from '@/data/device/updates';
import { SessionContext } from '@/data/hooks';
import { Session } from '@/data/session/session';
import { UnavailableScreen } from './UnavailableScreen';

const TICK_MS = 10_000;

/** Runs the session, and lets only a signed-in user reach the site's screens. */
export function SessionRoot(): ReactElement | null {
  const [session] = useState(() => new Session(phone));
  const state = useStore(session.state);

  useEffect(() => {
    void session.start();
    // A tick locks before it stores the time, and the next one stores it again.
    const tick = (): void => void session.tick().catch(() => undefined);
    const timer = setInterval(tick, TICK_MS);
    const appState = AppState.addEventListener('change', tick);
    return () => {
      clearInterval(timer);
      appState.remove();
    };
  }, [session]);

  const isSignedIn = 'site' in state;
  useEffect(() => {
    if (isSignedIn) keepStorage();
  }, [isSignedIn]);

  if (state.phase === 'starting') return null;
  if (state.phase === 'unavailable')
    return <UnavailableScreen cause={state.cause} session={session} />;
  return (
    <SessionContext value={session}>
      <Stack screenOptions={{ headerShown: false, animation: 'none' }}>
        <Stack.Protected guard={state.phase !== 'signedOut'}>
          <Stack.Screen name="(site)" />
        </Stack.Protected>
        <Stack.Protected guard={state.phase === 'signedOut'}>
          <Stack.Screen name="(auth)/sign-in" />
        </Stack.Protected>
      </Stack>
    </SessionContext>
  );
}
