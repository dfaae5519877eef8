// Keeps subjects' data out of iCloud. Expo has no setting for it, so the app marks the folder
// that expo-sqlite uses at each launch.
const { withAppDelegate } = require('expo/config-plugins');

const LAUNCH = 'return super.application(application, didFinishLaunchingWithOptions:';
const EXCLUDE = `var databases = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("SQLite", isDirectory: true)
    var noBackup = URLResourceValues()
    noBackup.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: databases, withIntermediateDirectories: true)
    try? databases.setResourceValues(noBackup)

    `;

module.exports = (expoConfig) =>
  withAppDelegate(expoConfig, (config) => {
    const { contents } = config.modResults;
    if (contents.includes(EXCLUDE)) return config;
    if (!contents.includes(LAUNCH)) {
      throw new Error('AppDelegate has changed: update plugins/withoutDatabaseBackup.js.');
    }
    config.modResults.contents = contents.replace(LAUNCH, EXCLUDE + LAUNCH);
    return config;
  });
