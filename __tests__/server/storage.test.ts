import { createHash, randomUUID } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { archiveOf, bearer, clientOf, digest, openUpload, tally, upload, valueOf } from './support/calls';
import { DATABASES, removeEverything, startServer, type RunningServer } from './support/servers';

const MB = 1024 * 1024;

const filesUnder = (folder: string) =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' })
    .map((name) => path.join(folder, name))
    .filter((file) => statSync(file).isFile());

describe.each(DATABASES)('on %s', (name, fresh) => {
  let settings: Record<string, string>;
  let server: RunningServer;
  const me = randomUUID();
  const fetched = async (id: string) => digest(valueOf(await clientOf(server).getBackup(me, id)));

  beforeAll(async () => {
    settings = { ...(await fresh()), MAX_TOTAL_MB: '10' };
    server = await startServer(settings);
  });
  afterEach(async () => {
    for (const { id } of valueOf(await clientOf(server).listBackups(me))) await clientOf(server).deleteBackup(me, id);
  });
  afterAll(removeEverything);

  async function halfSent(id: string, archive: Uint8Array) {
    const slow = openUpload(`${server.url}/backups/${id}`, { ...bearer(me), 'content-length': archive.length });
    await slow.reading;
    slow.sending.write(archive.subarray(0, 100));
    return { ...slow, finish: () => slow.sending.end(archive.subarray(100)) };
  }

  test('every acknowledged upload survives kill -9, and one in flight leaves the old copy', async () => {
    const old = upload();
    await clientOf(server).putBackup(me, old);
    await halfSent(old.id, archiveOf());

    const acknowledged = [old];
    const burst = Array.from({ length: 60 }, () => upload(archiveOf(50_000)));
    await Promise.all(
      burst.map(async (sent) => {
        if ((await clientOf(server).putBackup(me, sent)).ok) acknowledged.push(sent);
        if (acknowledged.length >= 20) await server.stop('SIGKILL');
      }),
    );

    server = await startServer(settings);
    const listed = valueOf(await clientOf(server).listBackups(me)).map(({ id }) => id);
    expect(listed).toEqual(expect.arrayContaining(acknowledged.map(({ id }) => id)));
    for (const sent of [old, ...burst].filter(({ id }) => listed.includes(id))) {
      expect(await fetched(sent.id)).toBe(digest(sent.archive));
    }
  });

  test('an upload whose connection breaks leaves the old copy', async () => {
    const old = upload();
    await clientOf(server).putBackup(me, old);
    const broken = await halfSent(old.id, archiveOf());
    broken.sending.destroy();
    await broken.status;
    expect(await fetched(old.id)).toBe(digest(old.archive));
  });

  test('SIGTERM lets an upload finish and ends with 0', async () => {
    const sent = upload();
    const slow = await halfSent(sent.id, sent.archive);
    const stopped = server.stop();
    while ((await clientOf(server).listBackups(me)).ok);
    slow.finish();
    expect(await slow.status).toBe(200);
    expect(await stopped).toBe(0);

    server = await startServer(settings);
    expect(await fetched(sent.id)).toBe(digest(sent.archive));
  });

  test('the total holds across installs, and deleting or shrinking makes room', async () => {
    const client = clientOf(server);
    const large = upload(archiveOf(8 * MB));
    await client.putBackup(me, large);
    const small = upload(archiveOf(MB));
    const others = Array.from({ length: 6 }, () => randomUUID());
    expect(tally(await Promise.all(others.map((other) => client.putBackup(other, small))))).toEqual({
      ok: 2,
      serverFull: 4,
    });

    expect(await client.putBackup(me, upload())).toEqual({ ok: false, problem: 'serverFull' });
    expect(await client.putBackup(me, upload(archiveOf(7 * MB), large.id))).toMatchObject({ ok: true });
    await Promise.all(others.map((other) => client.deleteBackup(other, small.id)));
    expect(await client.putBackup(me, upload(archiveOf(3 * MB)))).toMatchObject({ ok: true });
  });

  if (name !== 'PGlite') return;

  test('a second server is kept out of the folder', async () => {
    await expect(startServer(settings)).rejects.toThrow(/exit 1: .* is in use by process \d+/);
  });

  test('the folder holds the hash of an install id, and not the id', async () => {
    await clientOf(server).putBackup(me, upload());
    const contents = filesUnder(settings.DATA_DIR!).map((file) => readFileSync(file));
    const holds = (needle: string | Buffer) => contents.some((content) => content.includes(needle));
    expect(holds(createHash('sha256').update(me).digest('hex'))).toBe(true);
    expect(holds(me) || holds(Buffer.from(me.replaceAll('-', ''), 'hex'))).toBe(false);
  });

  test('replacing one archive over and over does not fill the disk', async () => {
    const sizeMb = () => filesUnder(settings.DATA_DIR!).reduce((sum, file) => sum + statSync(file).size, 0) / MB;
    const sent = upload(archiveOf(8 * MB));
    const before = sizeMb();
    for (let i = 0; i < 15; i++) valueOf(await clientOf(server).putBackup(me, sent));
    // Kept for ever, 15 copies and their log would be 240 MB.
    expect(sizeMb() - before).toBeLessThan(120);
  });
});
