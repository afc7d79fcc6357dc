import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

const LINKED = {
  android: ['app.crewwatch.widget.WatchWidgetModule', 'alarm-notices'],
  apple: ['WatchWidgetModule'],
};

const NOTIFICATIONS = 'node_modules/expo-notifications/android/src/main';
const SERVICE = 'java/expo/modules/notifications/service';

/** What modules/alarm-notices relies on. Nothing compiles it here, so an upgrade that changes these must be noticed. */
const EXTENDED: Record<string, string[]> = {
  'AndroidManifest.xml': ['android:priority="-1"', 'expo.modules.notifications.NOTIFICATION_EVENT'],
  [`${SERVICE}/NotificationsService.kt`]: [
    'open class NotificationsService : BroadcastReceiver()',
    'open fun getPresentationDelegate(context: Context): PresentationDelegate',
    'queryBroadcastReceivers(searchIntent, 0).firstOrNull()',
  ],
  [`${SERVICE}/delegates/ExpoPresentationDelegate.kt`]: [
    'open class ExpoPresentationDelegate(\n  protected val context: Context,',
    'open suspend fun createNotification(notification: Notification, notificationBehavior: NotificationBehaviorRecord?)',
  ],
};

/** Throws unless the app's own native modules are linked, and still fit the library that one of them extends. */
export function checkModules(project: string): void {
  for (const [platform, names] of Object.entries(LINKED)) {
    const args = ['expo-modules-autolinking', 'resolve', '--platform', platform, '--json'];
    const linked = execFileSync('npx', args, { cwd: project, encoding: 'utf8' });
    for (const name of names) assert.ok(linked.includes(`"${name}"`), `Autolinking for ${platform} misses ${name}`);
  }
  for (const [file, lines] of Object.entries(EXTENDED)) {
    const source = readFileSync(join(NOTIFICATIONS, file), 'utf8');
    for (const line of lines) assert.ok(source.includes(line), `expo-notifications' ${file} no longer has: ${line}`);
  }
}
