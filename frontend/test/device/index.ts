// What a test can do to the phone. Calls that reach a rendered screen belong inside `act`.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AccessibilityInfo, AppState } from 'react-native';
import { camera } from './camera';
import { vibrations } from './haptics';
import { network } from './netinfo';
import { secrets } from './secureStore';
import { databases } from './sqlite';

export { camera, databases, network, secrets, vibrations };

/** What a screen reader was told to say, oldest first. */
export const announcements = [];

const appStateListeners = new Set();

export function setAppState(state) {
  AppState.currentState = state;
  [...appStateListeners].forEach((listener) => listener(state));
}

/** Kills the app: connections and open transactions end, and what was stored stays. */
export function restartDevice() {
  databases.disconnect();
  network.forgetListeners();
  appStateListeners.clear();
  AppState.currentState = 'active';
}

export async function resetDevice() {
  restartDevice();
  databases.wipe();
  secrets.clear();
  camera.reset();
  network.setOnline(true);
  vibrations.length = 0;
  announcements.length = 0;
  AccessibilityInfo.announceForAccessibilityWithOptions = (text) => announcements.push(text);
  AppState.addEventListener = (event, listener) => {
    if (event === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  await AsyncStorage.clear();
}
