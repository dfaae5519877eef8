import { NavigationContext } from 'expo-router/react-navigation';
import { createContext, use, useCallback, useSyncExternalStore } from 'react';

/** True beneath the lock screen. Sheets, dialogs and the camera put themselves away. */
export const Concealed = createContext(false);

/** Whether the user can see this part of the app: not locked, and not under another screen. */
export function useInFront(): boolean {
  const concealed = use(Concealed);
  // Read directly, since useIsFocused throws outside a navigator.
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (notify: () => void) => {
      const stops = [
        navigation?.addListener('focus', notify),
        navigation?.addListener('blur', notify),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true) && !concealed;
}
