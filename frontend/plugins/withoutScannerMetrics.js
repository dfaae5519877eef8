// expo-camera decodes with ML Kit on Android, which reports its use to Google and has no switch for
// that. These are the parts that find the upload's backend and schedule it.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const RUNTIME = 'com.google.android.datatransport.runtime';
const UPLOADERS = {
  service: [
    'backends.TransportBackendDiscovery',
    'scheduling.jobscheduling.JobInfoSchedulerService',
  ],
  receiver: ['scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver'],
};

module.exports = (expoConfig) =>
  withAndroidManifest(expoConfig, (config) => {
    const manifest = AndroidConfig.Manifest.ensureToolsAvailable(config.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
    for (const [kind, names] of Object.entries(UPLOADERS)) {
      const others = (application[kind] ?? []).filter(
        ({ $ }) => !$['android:name'].startsWith(RUNTIME),
      );
      const removals = names.map((name) => ({
        $: { 'android:name': `${RUNTIME}.${name}`, 'tools:node': 'remove' },
      }));
      application[kind] = [...others, ...removals];
    }
    return config;
  });
