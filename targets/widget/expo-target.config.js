/** @type {import('@bacons/apple-targets/app.plugin').ConfigFunction} */
module.exports = (config) => ({
  type: 'widget',
  // It must differ from the name of the pod in modules/watch-widget.
  name: 'OnWatchExtension',
  displayName: config.name,
  bundleIdentifier: '.widget',
  deploymentTarget: '16.4',
  colors: {
    $accent: { light: '#0073ad', dark: '#4dabf7' },
    $widgetBackground: { light: '#ffffff', dark: '#152536' },
  },
  entitlements: {
    'com.apple.security.application-groups': config.ios.entitlements['com.apple.security.application-groups'],
  },
});
