// Android pictures an app for its list of recent ones before JavaScript can cover the screen.
const { withMainActivity } = require('expo/config-plugins');

const CREATED = 'super.onCreate(null)';
const SECURE = '\n    window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)';

module.exports = (expoConfig) =>
  withMainActivity(expoConfig, (config) => {
    const { contents } = config.modResults;
    if (contents.includes(SECURE)) return config;
    if (!contents.includes(CREATED))
      throw new Error('MainActivity has changed: update plugins/withSecureWindow.js.');
    config.modResults.contents = contents.replace(CREATED, CREATED + SECURE);
    return config;
  });
