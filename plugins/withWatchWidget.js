const { AndroidConfig, IOSConfig, withAndroidManifest, withPlugins } = require('expo/config-plugins');

const RECEIVER = 'app.crewwatch.widget.WatchWidgetReceiver';

/** After each of these the countdown's base or the alarm for the next change is wrong or gone. */
const REDRAW_ON = [
  'android.appwidget.action.APPWIDGET_UPDATE',
  'android.intent.action.BOOT_COMPLETED',
  'android.intent.action.MY_PACKAGE_REPLACED',
  'android.intent.action.TIME_SET',
  'android.app.action.SCHEDULE_EXACT_ALARM_PERMISSION_STATE_CHANGED',
];

const withReceiver = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Permissions.ensurePermissions(mod.modResults, ['android.permission.RECEIVE_BOOT_COMPLETED']);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.receiver = [
      ...(application.receiver ?? []).filter(({ $ }) => $['android:name'] !== RECEIVER),
      {
        $: { 'android:name': RECEIVER, 'android:exported': 'false', 'android:label': '@string/watch_widget_name' },
        'intent-filter': [{ action: REDRAW_ON.map((name) => ({ $: { 'android:name': name } })) }],
        'meta-data': [
          { $: { 'android:name': 'android.appwidget.provider', 'android:resource': '@xml/watch_widget_info' } },
        ],
      },
    ];
    return mod;
  });

/** Each variant of the app has a group of its own. The Swift code derives the same name. */
function withAppGroup(config) {
  config.ios.entitlements = {
    ...config.ios.entitlements,
    'com.apple.security.application-groups': [`group.${config.ios.bundleIdentifier}`],
  };
  // Apple wants a reason for using UserDefaults. This one means "shared within an App Group".
  config.ios.privacyManifests = IOSConfig.PrivacyInfo.mergePrivacyInfo(config.ios.privacyManifests ?? {}, {
    NSPrivacyAccessedAPITypes: [
      {
        NSPrivacyAccessedAPIType: 'NSPrivacyAccessedAPICategoryUserDefaults',
        NSPrivacyAccessedAPITypeReasons: ['1C8F.1'],
      },
    ],
  });
  return config;
}

/** Wires modules/watch-widget and targets/widget into the native projects. */
module.exports = (config) => withPlugins(config, [withReceiver, withAppGroup, '@bacons/apple-targets']);
