import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import plist from '@expo/plist';

export function checkIos(project: string) {
  const read = (path: string) => readFileSync(join(project, 'ios', path), 'utf8');
  const info = plist.parse(read('CrewWatch/Info.plist'));
  assert.deepEqual(info.UIBackgroundModes.sort(), ['audio', 'location']);
  assert.deepEqual(
    Object.keys(info).filter((key) => key.endsWith('UsageDescription')),
    ['NSLocationAlwaysAndWhenInUseUsageDescription', 'NSLocationWhenInUseUsageDescription'],
  );
  assert.deepEqual(info.CFBundleLocalizations, ['en', 'de']);
  assert.equal(info.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);

  assert.deepEqual(Object.keys(plist.parse(read('CrewWatch/CrewWatch.entitlements'))), [
    'com.apple.developer.usernotifications.time-sensitive',
    'com.apple.security.application-groups',
  ]);
  const xcodeProject = read('CrewWatch.xcodeproj/project.pbxproj');
  for (const sound of readdirSync('assets/sounds')) assert.ok(xcodeProject.includes(`${sound} in Resources`), sound);
}
