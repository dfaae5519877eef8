import { NavigationContext } from 'expo-router/react-navigation';
import { createContext, use, useMemo, useSyncExternalStore } from 'react';

/** True beneath the lock screen. Sheets, dialogs and the camera put themselves away. */
export const Concealed = createContext(false);

interface Presence {
  readonly isInFront: () => boolean;
  /** Returns the way to stop. */
  readonly watch: (onChange: () => void) => () => void;
}

/** For what need not be drawn again as its screen leaves the front. */
export function usePresence(): Presence {
  const concealed = use(Concealed);
  // Read directly, since useIsFocused throws outside a navigator.
  const navigation = use(NavigationContext);
  return useMemo(
    () => ({
      isInFront: () => !concealed && (navigation?.isFocused() ?? true),
      watch(onChange) {
        const stops = [
          navigation?.addListener('focus', onChange),
          navigation?.addListener('blur', onChange),
        ];
        return () => stops.forEach((stop) => stop?.());
      },
    }),
    [concealed, navigation],
  );
}

/** Whether the user can see this part of the app: not locked, and not under another screen. */
export function useInFront(): boolean {
  const { watch, isInFront } = usePresence();
  return useSyncExternalStore(watch, isInFront);
}
