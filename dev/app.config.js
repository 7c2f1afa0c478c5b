const { expo } = require('../app.json');

// The preview is its own Expo project, so that the app's configuration has no web platform.
module.exports = {
  name: expo.name,
  slug: expo.slug,
  scheme: expo.scheme,
  version: expo.version,
  userInterfaceStyle: expo.userInterfaceStyle,
  platforms: ['web'],
  web: { output: 'single', favicon: '../assets/icon.png' },
};
