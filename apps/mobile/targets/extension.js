/**
 * One Screen Time extension. apple-targets would otherwise ask for iOS 18 and leave out the App Group.
 * The suffix must stay a single part of the bundle id: AppGroup.swift drops it to find the group.
 */
module.exports = (config, { suffix, ...target }) => ({
  ...target,
  displayName: config.name,
  bundleIdentifier: `.${suffix}`,
  deploymentTarget: config.ios.deploymentTarget,
  entitlements: {
    'com.apple.developer.family-controls': true,
    'com.apple.security.application-groups': config.ios.entitlements['com.apple.security.application-groups'],
  },
});
