import { useSyncExternalStore, type ReactElement } from 'react';
import { AppState, Platform, View } from 'react-native';

function watch(notify: () => void): () => void {
  const subscription = AppState.addEventListener('change', notify);
  return () => subscription.remove();
}

const isAway = (): boolean => ['inactive', 'background'].includes(AppState.currentState);

/** Hides subjects' data from iOS's app switcher. A sheet lies above the app's, so it has its own. */
export function SwitcherCover(): ReactElement | null {
  if (!useSyncExternalStore(watch, isAway) || Platform.OS !== 'ios') return null;
  return <View testID="switcher-cover" className="absolute inset-0 bg-primary" />;
}
