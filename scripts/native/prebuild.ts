// Generates the Android and iOS projects in a scratch folder, and checks what they declare. It needs no SDK.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';

import { checkAndroid } from './androidChecks';
import { checkIos } from './iosChecks';
import { checkModules } from './moduleChecks';
import { checkWidget } from './widgetChecks';

const SOURCES = ['app.config.ts', 'package.json', 'index.ts', 'assets', 'modules', 'plugins', 'targets'];

async function prebuildAndCheck(folder: string) {
  for (const source of SOURCES) cpSync(source, join(folder, source), { recursive: true });
  symlinkSync(resolve('node_modules'), join(folder, 'node_modules'));
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_VARIANT: 'store',
    APPLE_TEAM_ID: 'TEAM000000',
  };
  execFileSync('npx', ['expo', 'prebuild', '--no-install'], { cwd: folder, env, stdio: 'inherit' });

  await checkAndroid(folder);
  checkIos(folder);
  await checkWidget(folder);
  checkModules(folder);
  console.log('Prebuild: the manifest, Info.plist, widget and modules are as they should be.');
}

const folder = mkdtempSync(join(tmpdir(), 'crew-watch-prebuild-'));
void prebuildAndCheck(folder).finally(() => rmSync(folder, { recursive: true }));
