import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { createLocalBackend } from '../../src/services/backend/localBackend';
import type { Backend } from '../../src/services/backend/types';
import { systemClock } from '../../src/services/clock/systemClock';
import { archiveOf, clientOf, digest, tally, upload, valueOf } from './support/calls';
import { DATABASES, removeEverything, startServer } from './support/servers';

const MB = 1024 * 1024;
const SETTINGS = { DEV_ACCEPT_LOCAL_PURCHASES: '1', REQUESTS_PER_MINUTE: '5000' };
const no = (problem: string) => ({ ok: false, problem });

const backends: (readonly [string, () => Promise<Backend>])[] = [
  ['the stand-in', async () => createLocalBackend(systemClock)],
  ...DATABASES.map(
    ([name, fresh]) => [name, async () => clientOf(await startServer({ ...SETTINGS, ...(await fresh()) }))] as const,
  ),
];

describe.each(backends)('%s', (_name, start) => {
  let backend: Backend;
  let me: string;
  const list = async (installId = me) => valueOf(await backend.listBackups(installId));
  const fetched = async (id: string, installId = me) => digest(valueOf(await backend.getBackup(installId, id)));

  beforeAll(async () => void (backend = await start()));
  beforeEach(() => void (me = randomUUID()));
  afterAll(removeEverything);

  test('lists a backup and returns the same bytes', async () => {
    const sent = { ...upload(), name: `Åland ⛵ 100% '; DROP TABLE backups; --` };
    expect(await list()).toEqual([]);
    const stored = valueOf(await backend.putBackup(me, sent));
    expect(stored).toMatchObject({ id: sent.id, name: sent.name, sizeBytes: 300 });
    expect(Math.abs(stored.updatedAt - Date.now())).toBeLessThan(60_000);
    expect(await list()).toEqual([stored]);
    expect(await fetched(sent.id)).toBe(digest(sent.archive));
  });

  test('replaces a voyage, in whatever case the ids are written, and lists the newest first', async () => {
    const [first, second] = [upload(), upload()];
    const again = upload(archiveOf(400), first.id.toUpperCase());
    for (const sent of [first, second, again]) {
      valueOf(await backend.putBackup(sent === again ? me.toUpperCase() : me, sent));
      await sleep(3);
    }
    expect(await list()).toMatchObject([{ id: first.id, sizeBytes: 400 }, { id: second.id }]);
    expect(await fetched(first.id)).toBe(digest(again.archive));
  });

  test('deletes a backup', async () => {
    const sent = upload();
    await backend.putBackup(me, sent);
    expect(await backend.deleteBackup(me, sent.id)).toEqual({ ok: true, value: null });
    expect(await list()).toEqual([]);
    expect(await backend.getBackup(me, sent.id)).toEqual(no('notFound'));
    expect(await backend.deleteBackup(me, sent.id)).toEqual(no('notFound'));
  });

  test('keeps installs apart', async () => {
    const other = randomUUID();
    const mine = upload();
    await backend.putBackup(me, mine);
    expect(await list(other)).toEqual([]);
    expect(await backend.getBackup(other, mine.id)).toEqual(no('notFound'));
    expect(await backend.deleteBackup(other, mine.id)).toEqual(no('notFound'));

    const theirs = upload(archiveOf(), mine.id);
    await backend.putBackup(other, theirs);
    expect(await fetched(mine.id, other)).toBe(digest(theirs.archive));
    await backend.deleteBackup(other, mine.id);
    expect(await fetched(mine.id)).toBe(digest(mine.archive));
  });

  test.each(['', 'skipper'])('refuses the caller %j', async (caller) => {
    const sent = upload();
    const answers = await Promise.all([
      backend.putBackup(caller, sent),
      backend.listBackups(caller),
      backend.getBackup(caller, sent.id),
      backend.deleteBackup(caller, sent.id),
      backend.verifyPurchase(caller, { platform: 'local', token: 'paid' }),
    ]);
    expect(tally(answers)).toEqual({ refused: 5 });
  });

  test('turns down a voyage id that is not a UUID', async () => {
    expect(await backend.putBackup(me, upload(archiveOf(), 'biscay'))).toEqual(no('invalid'));
    expect(await backend.getBackup(me, 'biscay')).toEqual(no('notFound'));
  });

  test.each([
    ['nothing', new Uint8Array(0)],
    ['text', new Uint8Array(300).fill(65)],
    ['a zip that was cut short', archiveOf().slice(0, -1)],
  ])('keeps the old copy when sent %s', async (_what, broken) => {
    const good = upload();
    await backend.putBackup(me, good);
    expect(await backend.putBackup(me, upload(broken, good.id))).toEqual(no('invalid'));
    expect(await fetched(good.id)).toBe(digest(good.archive));
  });

  test('takes 500 archives and no more, even at once, and still replaces one', async () => {
    const kept = upload();
    await backend.putBackup(me, kept);
    for (let i = 1; i < 495; i++) valueOf(await backend.putBackup(me, upload()));
    const rush = await Promise.all(Array.from({ length: 12 }, () => backend.putBackup(me, upload())));
    expect(tally(rush)).toEqual({ ok: 5, tooManyArchives: 7 });
    expect(await list()).toHaveLength(500);

    expect(await backend.putBackup(me, kept)).toMatchObject({ ok: true });
    expect(await backend.putBackup(randomUUID(), upload())).toMatchObject({ ok: true });
    await backend.deleteBackup(me, kept.id);
    expect(await backend.putBackup(me, upload())).toMatchObject({ ok: true });
  });

  test('takes 10 MB an archive and 200 MB an install and no more, even at once', async () => {
    expect(await backend.putBackup(me, upload(archiveOf(10 * MB + 1)))).toEqual(no('archiveTooLarge'));
    const largest = archiveOf(10 * MB);
    const kept = upload(largest);
    await backend.putBackup(me, kept);
    expect(await fetched(kept.id)).toBe(digest(largest));

    for (let i = 1; i < 19; i++) valueOf(await backend.putBackup(me, upload(largest)));
    const rush = await Promise.all([1, 2, 3].map(() => backend.putBackup(me, upload(largest))));
    expect(tally(rush)).toEqual({ ok: 1, installFull: 2 });
    expect(await backend.putBackup(me, upload())).toEqual(no('installFull'));
    expect(await backend.putBackup(me, kept)).toMatchObject({ ok: true });
  });

  test('verifies a local purchase, and has no answer for a store that is not configured', async () => {
    const verdict = valueOf(await backend.verifyPurchase(me, { platform: 'local', token: 'paid' }));
    expect(verdict.pro).toBe(true);
    expect(Math.abs(verdict.verifiedAt - Date.now())).toBeLessThan(60_000);
    expect(await backend.verifyPurchase(me, { platform: 'ios', token: '1' })).toEqual(no('unreachable'));
    expect(await backend.verifyPurchase(me, { platform: 'android', token: 'a' })).toEqual(no('unreachable'));
  });
});
