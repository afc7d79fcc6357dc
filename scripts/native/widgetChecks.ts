import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { AndroidConfig, IOSConfig } from 'expo/config-plugins';

const RECEIVER = 'app.crewwatch.widget.WatchWidgetReceiver';
const EXTENSION = 'OnWatchExtension';
const ANDROID_SOURCES = 'modules/watch-widget/android/src/main';

const read = (...path: string[]) => readFileSync(join(...path), 'utf8');
const unquoted = (setting: unknown) => String(setting).replaceAll('"', '');

async function checkReceiver(project: string) {
  const manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(
    await AndroidConfig.Paths.getAndroidManifestAsync(project),
  );
  const { receiver = [] } = AndroidConfig.Manifest.getMainApplicationOrThrow(manifest);
  const ours = receiver.filter(({ $ }) => $['android:name'] === RECEIVER);
  assert.equal(ours.length, 1, `The manifest must declare ${RECEIVER} once`);
  assert.equal(ours[0]?.$['android:exported'], 'false', 'Other apps must not reach the widget receiver');

  const declaration = JSON.stringify(ours[0]);
  for (const needed of ['APPWIDGET_UPDATE', 'BOOT_COMPLETED', 'TIME_SET', '@xml/watch_widget_info']) {
    assert.ok(declaration.includes(needed), `The widget receiver lacks ${needed}`);
  }
  assert.ok(
    AndroidConfig.Permissions.getPermissions(manifest).includes('android.permission.RECEIVE_BOOT_COMPLETED'),
    'The widget cannot redraw after a reboot without RECEIVE_BOOT_COMPLETED',
  );
  for (const file of [`java/${RECEIVER.replaceAll('.', '/')}.kt`, 'res/xml/watch_widget_info.xml']) {
    assert.ok(existsSync(join(project, ANDROID_SOURCES, file)), `The manifest points at ${file}, which is missing`);
  }
}

function checkExtension(project: string) {
  const xcode = IOSConfig.XcodeUtils.getPbxproj(project);
  const [, app] = IOSConfig.Target.findFirstNativeTarget(xcode);
  const pbxproj = read(IOSConfig.Paths.getPBXProjectPath(project));
  assert.ok(pbxproj.includes(`${EXTENSION}.appex in Embed`), 'The app does not embed the widget extension');

  for (const buildConfiguration of ['Debug', 'Release']) {
    const settingsOf = (targetName: string) =>
      IOSConfig.Target.getXCBuildConfigurationFromPbxproj(xcode, { targetName, buildConfiguration })?.buildSettings;
    const appSettings = settingsOf(unquoted(app.name));
    const widgetSettings = settingsOf(EXTENSION);
    const appId = unquoted(appSettings?.PRODUCT_BUNDLE_IDENTIFIER);

    // The Swift code derives the App Group from these two ids.
    assert.equal(unquoted(widgetSettings?.PRODUCT_BUNDLE_IDENTIFIER), `${appId}.widget`);
    for (const settings of [appSettings, widgetSettings]) {
      const file = unquoted(settings?.CODE_SIGN_ENTITLEMENTS);
      assert.ok(read(project, 'ios', file).includes(`<string>group.${appId}</string>`), `${file} lacks the App Group`);
    }
    assert.match(read(project, 'ios', unquoted(widgetSettings?.INFOPLIST_FILE)), /com\.apple\.widgetkit-extension/);
  }
}

/** Throws unless `expo prebuild` has wired the widget into both native projects under this folder. */
export async function checkWidget(project: string): Promise<void> {
  await checkReceiver(project);
  checkExtension(project);
}
