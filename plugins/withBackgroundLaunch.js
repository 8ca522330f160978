const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

const FACTORY_ASSIGNMENT = /^\s*reactNativeFactory = factory$/;

const START_HOST_SOURCE = `    // A background launch connects no scene, so the scene delegate never starts React Native.
    // applicationState is .background during every launch, and a host that starts before the scene
    // loses the launch URL, hence the delay. A scene that connects later reuses this host.
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard application.connectedScenes.isEmpty else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: factory.devMenuConfiguration ?? RCTDevMenuConfiguration.default())
      // React Native reads the colour scheme from the key window once, and ignores trait changes in
      // the background. Without this, a host that started with no window stays in light mode.
      _ = NotificationCenter.default.addObserver(
        forName: UIApplication.didBecomeActiveNotification, object: nil, queue: .main
      ) { _ in
        MainActor.assumeIsolated {
          guard let traitCollection = self.window?.traitCollection else { return }
          NotificationCenter.default.post(
            name: Notification.Name("RCTUserInterfaceStyleDidChangeNotification"),
            object: nil,
            userInfo: ["traitCollection": traitCollection])
        }
      }
    }`;

/** Loads the JavaScript bundle, without a view, when iOS launches the app in the background. */
module.exports = function withBackgroundLaunch(config) {
  return withAppDelegate(config, (modConfig) => {
    // `mergeContents` throws if the template no longer has the anchor.
    modConfig.modResults.contents = CodeGenerator.mergeContents({
      src: modConfig.modResults.contents,
      newSrc: START_HOST_SOURCE,
      tag: 'fairtime-background-launch',
      anchor: FACTORY_ASSIGNMENT,
      offset: 1,
      comment: '//',
    }).contents;
    return modConfig;
  });
};
