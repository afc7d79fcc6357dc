import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import type { Database } from './types';

const FOLDER = path.join(__dirname, '../migrations');
/** Any number will do, as long as servers that start together all use it. */
const MIGRATION_LOCK = 2_739_928;

/** Applies the files that the database has not seen, in the order of their numbers: all of them or none. */
export function migrate(database: Database): Promise<void> {
  const files = readdirSync(FOLDER)
    .filter((file) => /^\d+-.*\.sql$/.test(file))
    .map((file) => ({ file, number: parseInt(file, 10) }))
    .sort((a, b) => a.number - b.number);

  return database.transaction(async ({ query, script }) => {
    await query('SELECT pg_advisory_xact_lock($1)', [MIGRATION_LOCK]);
    await query('CREATE TABLE IF NOT EXISTS migrations (number integer PRIMARY KEY)');
    const applied = (await query<{ number: number }>('SELECT number FROM migrations')).map((row) => row.number);
    if (applied.some((number) => !files.some((known) => known.number === number))) {
      throw new Error('The database was set up by a newer version of Crew Watch.');
    }
    for (const { file, number } of files.filter((known) => !applied.includes(known.number))) {
      await script(readFileSync(path.join(FOLDER, file), 'utf8'));
      await query('INSERT INTO migrations VALUES ($1)', [number]);
    }
  });
}
