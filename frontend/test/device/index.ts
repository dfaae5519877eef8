// What a test can do to the phone. Calls that reach a rendered screen belong inside `act`.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AccessibilityInfo, AppState, BackHandler } from 'react-native';
import { camera } from './camera';
import { system } from './localization';
import { network } from './netinfo';
import { printer } from './print';
import { secrets } from './secureStore';
import { databases } from './sqlite';
import { resetVibration, vibrations } from './vibration';

export { camera, databases, network, printer, secrets, system, vibrations };

/** What a screen reader was told to say, oldest first. */
export const announcements = [];

const appStateListeners = new Set();

const backListeners = [];

/** Android's Back: the latest listener hears it first, and may keep it from the others. */
export const pressBack = () => backListeners.findLast((listener) => listener());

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

/** Removes the app's files. iOS keeps its keychain. */
export async function uninstall() {
  restartDevice();
  databases.wipe();
  await AsyncStorage.clear();
}

export async function resetDevice() {
  await uninstall();
  secrets.clear();
  camera.reset();
  printer.reset();
  network.setOnline(true);
  resetVibration();
  system.timeZone = 'UTC';
  announcements.length = 0;
  AccessibilityInfo.announceForAccessibilityWithOptions = (text) => announcements.push(text);
  AppState.addEventListener = (event, listener) => {
    if (event === 'change') appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  };
  BackHandler.addEventListener = (_, listener) => {
    backListeners.push(listener);
    return { remove: () => void backListeners.splice(backListeners.indexOf(listener) >>> 0, 1) };
  };
}
