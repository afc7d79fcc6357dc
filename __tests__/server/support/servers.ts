import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { Client } from 'pg';

type Settings = Record<string, string>;
export type RunningServer = Awaited<ReturnType<typeof startServer>>;

const COMMAND = path.join(__dirname, '../../../bin/crew-watch.mjs');
const POSTGRES_URL = process.env.TEST_DATABASE_URL;
const undo: (() => unknown)[] = [];

export async function removeEverything() {
  for (const step of undo.splice(0).reverse()) await step();
}

export function freshFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'crew-watch-'));
  undo.push(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function askPostgres(connectionString: string | undefined, sql: string) {
  const client = new Client({ connectionString });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
}

export async function freshPostgres() {
  const name = `crew_watch_${randomUUID().replaceAll('-', '')}`;
  await askPostgres(POSTGRES_URL, `CREATE DATABASE ${name}`);
  undo.push(() => askPostgres(POSTGRES_URL, `DROP DATABASE ${name} WITH (FORCE)`));
  return { DATABASE_URL: Object.assign(new URL(POSTGRES_URL!), { pathname: name }).href };
}

export const hasPostgres = Boolean(POSTGRES_URL);

/** Each makes an empty database and returns the setting that points a server at it. */
export const DATABASES: [string, () => Promise<Settings>][] = [['PGlite', async () => ({ DATA_DIR: freshFolder() })]];
if (hasPostgres) DATABASES.push(['PostgreSQL', freshPostgres]);

/** Rejects with the command's output if it ends before it listens. */
export async function startServer(settings: Settings, cwd = freshFolder()) {
  const child = spawn(process.execPath, [COMMAND], { cwd, env: { NODE_ENV: 'production', PORT: '0', ...settings } });
  // A run that crashes never reaches its clean-up.
  const kill = () => child.kill('SIGKILL');
  process.once('exit', kill);
  const ended = once(child, 'close').finally(() => process.off('exit', kill));
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> => {
    child.kill(signal);
    return (await ended)[0];
  };
  undo.push(() => stop('SIGKILL'));

  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    const read = (chunk: Buffer) => {
      output += chunk;
      const address = /is at (\S+)\n/.exec(output)?.[1];
      if (address) resolve(address);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    void ended.then(([code]) => reject(new Error(`exit ${code}: ${output}`)));
  });
  return { url, stop, output: () => output };
}
