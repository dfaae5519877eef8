import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStore } from './ports';

// A browser has no keychain, so the web build keeps its sign-in in the origin's own storage.
export const secrets: KeyValueStore = AsyncStorage;
