const { expo } = require('../app.json');

// The dev entry point runs in Expo Go or a browser, so the native build settings don't apply.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  version: expo.version,
  orientation: expo.orientation,
  userInterfaceStyle: expo.userInterfaceStyle,
  icon: `../${expo.icon}`,
  platforms: ['ios', 'android', 'web'],
  ios: { supportsTablet: expo.ios.supportsTablet },
  web: { favicon: `../${expo.icon}` },
};
