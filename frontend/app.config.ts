import type { ExpoConfig } from 'expo/config';

const appId = 'org.clinicalsamplecollection.app';

const config: ExpoConfig = {
  name: 'Clinical Sample Collection',
  slug: 'clinical-sample-collection',
  scheme: 'clinicalsamples',
  version: '0.2.0',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: appId,
    // HTTPS only, except to a demo on the local network.
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: appId,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: '#0F82FF' },
    blockedPermissions: [
      'android.permission.RECORD_AUDIO',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    'expo-router',
    'expo-sqlite',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-camera',
      {
        cameraPermission: 'The camera reads the QR codes of subjects, tubes and shipments.',
        microphonePermission: false,
        recordAudioAndroid: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/mark.png', imageWidth: 240, backgroundColor: '#0F82FF' },
    ],
    // Debug builds allow HTTP, to reach the demo. Builds with Xcode 27 need the scene life cycle.
    [
      'expo-build-properties',
      { android: { usesCleartextTraffic: false }, ios: { enableSceneSupport: true } },
    ],
    './plugins/withoutDatabaseBackup',
    './plugins/withoutScannerMetrics',
    './plugins/withSecureWindow',
  ],
  experiments: { typedRoutes: true },
  extra: { apiUrl: process.env.API_URL },
};

export default config;
