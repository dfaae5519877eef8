import Constants from 'expo-constants';

const configured = String(Constants.expoConfig?.extra?.apiUrl ?? '').replace(/\/+$/, '');

/** Empty when the build has no address that it may use: a release talks HTTPS only. */
export const apiUrl: string = __DEV__ || configured.startsWith('https://') ? configured : '';
