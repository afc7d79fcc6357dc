// Installs the last commit into empty folders, from `npm pack` and from a git URL, and tries the `crew-watch` command.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, readdirSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { zipSync } from 'fflate';

const scratch = mkdtempSync(join(tmpdir(), 'crew-watch-install-'));
// `npm run` passes on this project's settings and tools, which someone who installs the package does not have.
const env = { ...process.env, npm_config_local_prefix: undefined, SENTRYCLI_SKIP_DOWNLOAD: '1' };
env.PATH = env.PATH.replace(/[^:]*node_modules\/\.bin:/g, '');

const npm = (cwd, ...args) =>
  execFileSync('npm', [...args, '--loglevel=error'], { cwd, env, encoding: 'utf8', stdio: ['ignore', 'pipe', 2] });

async function checkServer(address, webFiles) {
  async function get(path, status, options) {
    const response = await fetch(`${address}/${path}`, options);
    assert.equal(response.status, status, path);
    return Buffer.from(await response.arrayBuffer());
  }
  assert.match(String(await get('', 200)), /<title>Crew Watch<\/title>/);
  for (const file of webFiles) await get(file, 206, { headers: { range: 'bytes=0-9' } });

  await get('health', 200);
  const backup = `backups/${randomUUID()}`;
  const headers = { authorization: `Bearer ${randomUUID()}`, 'content-type': 'application/zip' };
  const body = Buffer.from(zipSync({ 'voyage.json': Buffer.from('{}') }));
  await get(backup, 200, { method: 'PUT', headers, body });
  assert.deepEqual(await get(backup, 200, { headers }), body);
}

async function installAndCheck(name, source, webFiles) {
  const folder = join(scratch, name);
  mkdirSync(folder);
  writeFileSync(join(folder, 'package.json'), '{}');
  npm(folder, 'install', source);

  const options = { cwd: folder, env: { PATH: env.PATH, PORT: env.PORT ?? '0' }, stdio: ['ignore', 'pipe', 2] };
  const server = spawn(join(folder, 'node_modules/.bin/crew-watch'), options);
  const ended = once(server, 'exit');
  try {
    const [greeting] = await Promise.race([once(server.stdout, 'data'), ended]);
    const address = /http\S+/.exec(String(greeting))?.[0];
    assert.ok(address, 'The command did not start');
    await checkServer(address, webFiles);
  } finally {
    server.kill();
  }
  assert.deepEqual(await ended, [0, null]);
  console.log(`From ${name}: the command serves the page, its ${webFiles.length} files and the API.`);
}

try {
  const clone = join(scratch, 'clone');
  execFileSync('git', ['clone', '--quiet', '.', clone]);
  const tarball = join(clone, npm(clone, 'pack').trim().split('\n').at(-1));
  const web = join(clone, 'dist/web');
  const webFiles = readdirSync(web, { recursive: true }).filter(
    (file) => !file.startsWith('.') && statSync(join(web, file)).isFile(),
  );

  await installAndCheck('pack', tarball, webFiles);
  await installAndCheck('git', `git+${pathToFileURL(clone)}`, webFiles);
} finally {
  rmSync(scratch, { recursive: true });
}
