import { randomUUID } from 'node:crypto';
import { existsSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { archiveOf, bearer, openUpload } from './support/calls';
import { freshFolder, startServer, type RunningServer } from './support/servers';

const HASHED = 'world.0123456789abcdef0123456789abcdef.pmtiles';
const me = randomUUID();
let home: string;
let server: RunningServer;

const call = (route: string, init?: RequestInit) => fetch(server.url + route, init);
const verify = (body: string) =>
  call('/entitlement/verify', { method: 'POST', body, headers: { ...bearer(me), 'content-type': 'application/json' } });

beforeAll(async () => {
  const web = freshFolder();
  writeFileSync(path.join(web, 'index.html'), '<title>Crew Watch</title>');
  writeFileSync(path.join(web, HASHED), '0123456789');
  home = freshFolder();
  writeFileSync(path.join(home, 'tsconfig.json'), '{ "extends": "./missing.json" }');
  server = await startServer({ WEB_DIR: web, HOST: '' }, home);
});

test('listens on loopback, keeps its data in the working directory and is healthy', async () => {
  expect(new URL(server.url).hostname).toBe('127.0.0.1');
  expect(existsSync(path.join(home, 'data/pglite'))).toBe(true);
  expect(await (await call('/health')).json()).toEqual({ ok: true });
});

test('names a setting that is wrong', async () => {
  await expect(startServer({ PORT: 'eighty' })).rejects.toThrow(/exit 1: .*PORT/);
});

test('serves the page fresh, and hashed files for good and in ranges', async () => {
  const page = await call('/');
  expect([await page.text(), page.headers.get('cache-control')]).toEqual(['<title>Crew Watch</title>', 'no-cache']);
  const part = await call(`/${HASHED}`, { headers: { range: 'bytes=2-4' } });
  expect([part.status, await part.text()]).toEqual([206, '234']);
  expect(part.headers.get('cache-control')).toContain('immutable');
  expect((await call('/missing.js')).status).toBe(404);
});

test('asks for the install id, and lets no cache keep an answer', async () => {
  const anonymous = await call('/backups');
  expect([anonymous.status, anonymous.headers.get('www-authenticate')]).toEqual([401, 'Bearer']);
  expect((await call('/backups', { headers: bearer(me) })).headers.get('cache-control')).toBe('no-store');
});

test('takes and returns application/zip only', async () => {
  const route = `/backups/${randomUUID()}`;
  const put = (headers: Record<string, string>) =>
    call(route, { method: 'PUT', body: archiveOf(), headers: { ...bearer(me), ...headers } });
  expect((await put({ 'content-type': 'application/json' })).status).toBe(415);
  expect((await put({ 'content-type': 'application/zip', 'x-voyage-name': '100%' })).status).toBe(400);
  expect(await (await put({ 'content-type': 'application/zip' })).json()).toMatchObject({ name: null });
  expect((await call(route, { headers: bearer(me) })).headers.get('content-type')).toBe('application/zip');
});

test.each([
  [413, { ...bearer(me), 'content-length': 10 * 1024 * 1024 + 1 }],
  [401, { 'content-length': 1000 }],
])('answers %i without waiting for the body', async (status, headers) => {
  const unsent = openUpload(`${server.url}/backups/${randomUUID()}`, headers);
  expect(await unsent.status).toBe(status);
  unsent.sending.destroy();
});

test('stops an upload of undeclared length at the limit', async () => {
  const chunked = openUpload(`${server.url}/backups/${randomUUID()}`, bearer(me));
  chunked.sending.write(archiveOf(10 * 1024 * 1024 + 1));
  expect(await chunked.status).toBe(413);
  chunked.sending.destroy();
});

test('a local purchase counts as not configured without the development flag', async () => {
  const reply = await verify('{"platform":"local","token":"paid"}');
  expect([reply.status, (await reply.json()).message]).toEqual([503, 'Purchases on "local" are not configured.']);
});

test.each(['{', '{"platform":"web","token":"a"}', '{"platform":"ios"}'])('%s is a bad request', async (body) => {
  expect((await verify(body)).status).toBe(400);
});

test('allows an address 600 API requests a minute, whatever it claims to be, and leaves pages alone', async () => {
  const ask = (i: number) =>
    call('/backups', { headers: { ...bearer(randomUUID()), 'x-forwarded-for': `192.0.2.${i}` } });
  const first = await ask(0);
  expect(first.headers.get('x-ratelimit-limit')).toBe('600');
  for (let left = Number(first.headers.get('x-ratelimit-remaining')); left > 0; left--) {
    const allowed = await ask(left % 250);
    expect([allowed.status, await allowed.json()]).toEqual([200, []]);
  }

  const refused = await ask(251);
  expect([refused.status, (await refused.json()).error]).toEqual([429, 'tooManyRequests']);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await verify('{}')).status).toBe(429);
  expect([(await call('/')).status, (await call('/health')).status]).toEqual([200, 200]);
  expect(server.output()).not.toContain(me);
});
