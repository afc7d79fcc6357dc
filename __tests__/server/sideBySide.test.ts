import { randomUUID } from 'node:crypto';

import { archiveOf, bearer, clientOf, digest, tally, upload, valueOf } from './support/calls';
import { askPostgres, freshPostgres, hasPostgres, startServer, type RunningServer } from './support/servers';

const MB = 1024 * 1024;

(hasPostgres ? describe : describe.skip)('two servers that start together on one PostgreSQL', () => {
  let databaseUrl: string;
  let servers: RunningServer[];
  let me: string;
  const sql = (text: string) => askPostgres(databaseUrl, text);
  const via = (i: number) => clientOf(servers[i % 2]!);
  const atOnce = <Result>(count: number, call: (i: number) => Promise<Result>) =>
    Promise.all(Array.from({ length: count }, (_, i) => call(i)));
  /** Rows that count towards the limits without taking the room. */
  const fill = (rows: number, sizeBytes: number, owner = me) =>
    sql(`INSERT INTO backups SELECT encode(sha256('${owner}'), 'hex'), gen_random_uuid(), NULL, ${sizeBytes}, now(), ''
      FROM generate_series(1, ${rows})`);

  beforeAll(async () => {
    const database = await freshPostgres();
    databaseUrl = database.DATABASE_URL;
    const settings = { ...database, MAX_TOTAL_MB: '300', REQUESTS_PER_MINUTE: '50', TRUSTED_PROXIES: 'loopback' };
    servers = await atOnce(2, () => startServer(settings));
  });
  beforeEach(async () => {
    me = randomUUID();
    await sql('DELETE FROM backups; DELETE FROM request_counts');
  });

  test('keep one whole copy when both are sent the same voyage', async () => {
    const id = randomUUID();
    const archives = Array.from({ length: 10 }, (_, i) => archiveOf(100_000 + i));
    expect(tally(await atOnce(10, (i) => via(i).putBackup(me, upload(archives[i], id))))).toEqual({ ok: 10 });
    const kept = valueOf(await via(0).getBackup(me, id));
    expect(archives.map(digest)).toContain(digest(kept));
    expect(valueOf(await via(1).listBackups(me))).toMatchObject([{ id, sizeBytes: kept.length }]);
    expect(await sql('SELECT bytes::integer FROM stored_total')).toEqual([{ bytes: kept.length }]);
  });

  test.each([
    ['tooManyArchives', () => fill(497, 1)],
    ['installFull', () => fill(197, MB)],
    ['serverFull', () => fill(297, MB, 'someone else')],
  ])('share the limit behind %s', async (problem, leaveRoomForThree) => {
    await leaveRoomForThree();
    const archive = archiveOf(MB);
    expect(tally(await atOnce(16, (i) => via(i).putBackup(me, upload(archive))))).toEqual({ ok: 3, [problem]: 13 });
  });

  test('share the request limit of each address behind a proxy, and lift it after the minute', async () => {
    const status = async (i: number, address = '192.0.2.1') =>
      (await fetch(`${servers[i % 2]!.url}/backups`, { headers: { ...bearer(me), 'x-forwarded-for': address } }))
        .status;
    expect((await atOnce(60, status)).sort()).toEqual([...Array(50).fill(200), ...Array(10).fill(429)]);
    expect(await status(0, '192.0.2.2')).toBe(200);
    await sql(`UPDATE request_counts SET resets_at = resets_at - interval '1 minute'`);
    expect(await status(0)).toBe(200);
  });

  test('answer 503 while the database is away, and recover', async () => {
    const name = new URL(databaseUrl).pathname.slice(1);
    const administer = (text: string) => askPostgres(process.env.TEST_DATABASE_URL, text);
    await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS false`);
    await administer(`SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = '${name}'`);
    expect((await fetch(`${servers[0]!.url}/health`)).status).toBe(503);
    expect((await fetch(`${servers[0]!.url}/backups`, { headers: bearer(me) })).status).toBe(503);
    await administer(`ALTER DATABASE ${name} ALLOW_CONNECTIONS true`);
    expect(tally(await atOnce(2, (i) => via(i).putBackup(me, upload())))).toEqual({ ok: 2 });
    expect(servers[0]!.output()).not.toContain(me);
  });

  test('an older server refuses a newer database', async () => {
    await sql('INSERT INTO migrations VALUES (999)');
    await expect(startServer({ DATABASE_URL: databaseUrl })).rejects.toThrow(/newer version/);
  });
});
