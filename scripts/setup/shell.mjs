import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

Object.assign(process.env, {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  SENTRYCLI_SKIP_DOWNLOAD: '1',
  PATH: [join(root, 'node_modules/.bin'), process.env.PATH].join(delimiter),
});

export function succeeds(command, args, env = {}) {
  const options = { cwd: root, stdio: 'inherit', env: { ...process.env, ...env }, shell: process.platform === 'win32' };
  return spawnSync(command, args, options).status === 0;
}

/** Ends this process if the command fails. */
export function run(command, args, env) {
  if (succeeds(command, args, env)) return;
  console.error(`Failed: ${command} ${args.join(' ')}`);
  process.exit(1);
}

function addToHash(hash, path) {
  if (!existsSync(path)) return;
  if (!statSync(path).isDirectory()) hash.update(path.slice(root.length)).update(readFileSync(path));
  else for (const name of readdirSync(path).sort()) addToHash(hash, join(path, name));
}

/** Does the work unless the stamp says that it was done with the same files and settings. */
export function unlessDone({ stamp, inputs, settings = [] }, work) {
  const hash = createHash('sha256').update(JSON.stringify(settings));
  for (const input of inputs) addToHash(hash, join(root, input));
  const digest = hash.digest('hex');
  const stampPath = join(root, stamp);
  if (existsSync(stampPath) && readFileSync(stampPath, 'utf8') === digest) return;
  work();
  writeFileSync(stampPath, digest);
}
