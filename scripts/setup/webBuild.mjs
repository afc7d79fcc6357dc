import { run, unlessDone } from './shell.mjs';

const inputs = [
  'src',
  'assets',
  'index.ts',
  'app.config.ts',
  'metro.config.js',
  'package-lock.json',
  '.env',
  '.env.local',
];

export function ensureWebBuild() {
  const settings = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  unlessDone({ stamp: 'dist/web/.built', inputs, settings }, () => {
    console.log('Building for the browser…');
    // Without a team the widget's plugin warns about iOS builds, also in this one.
    run('expo', ['export', '--platform', 'web', '--output-dir', 'dist/web'], { APPLE_TEAM_ID: 'none' });
  });
}
