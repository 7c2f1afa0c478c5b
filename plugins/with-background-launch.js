const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    reactNativeFactory = factory\n';

// In a debug build, expo-dev-client decides which bundle to load.
const START_RUNTIME_CODE = `
#if !DEBUG
    // No scene connects in a background launch. This has no effect once a scene has started the
    // runtime.
    DispatchQueue.main.asyncAfter(deadline: .now() + 2) {
      factory.rootViewFactory.initializeReactHost(
        launchOptions: nil,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }
#endif
`;

/**
 * Expo starts JavaScript on iOS only when a scene connects, so a background task could not run
 * after the system has terminated the app. Remove this plugin when Expo starts it without a scene.
 */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, (modConfig) => {
    const { contents } = modConfig.modResults;
    if (!contents.includes(ANCHOR)) {
      throw new Error(`AppDelegate.swift has no line "${ANCHOR.trim()}"`);
    }
    if (!contents.includes(START_RUNTIME_CODE)) {
      modConfig.modResults.contents = contents.replace(ANCHOR, ANCHOR + START_RUNTIME_CODE);
    }
    return modConfig;
  });
};
