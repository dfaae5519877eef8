// The real device, through Expo.
import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo from '@react-native-community/netinfo';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { AppState, Platform } from 'react-native';
import { apiUrl } from './api-url';
import type { Device } from './ports';
import { hashCost } from './hash-cost';
import { openMonitorPages } from './monitor-pages';
import { secrets } from './secrets';
import { connect } from './sqlite';
import { systemZone } from './zone';

export const phone: Device = {
  apiUrl,
  appVersion: Constants.expoConfig?.version ?? '',
  fetch: (url, init) => fetch(url, init),
  openDatabase: connect,
  secrets,
  hashCost,
  settings: AsyncStorage,
  randomUuid: randomUUID,
  now: () => Date.now(),
  uptime: () => performance.now(),
  // A laptop can sleep with the page in view.
  isInFront: () => Platform.OS !== 'web' && AppState.currentState === 'active',
  zone: systemZone,
  openMonitorPages,
};

/** Calls back whenever the network comes, goes or changes. Returns the way to stop. */
export function watchNetwork(onChange: () => void): () => void {
  // Sync itself shows whether the server answers; the library's default probe calls Google.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(onChange);
}
