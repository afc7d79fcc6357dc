import { Pool, type PoolClient } from 'pg';

import { SECOND_MS } from '../../src/lib/time/spans';
import { logProblem } from '../log';
import type { Database, Session } from './types';

const sessionOn = (client: Pool | PoolClient): Session => ({
  query: async (sql, values) => (await client.query(sql, values)).rows,
});

export function openPostgres(connectionString: string): Database {
  const pool = new Pool({
    connectionString,
    connectionTimeoutMillis: 10 * SECOND_MS,
    query_timeout: 30 * SECOND_MS,
    // A server that vanishes in mid-upload must not keep the others waiting for its lock.
    idle_in_transaction_session_timeout: 30 * SECOND_MS,
  });
  // A lost connection is emitted as an error, which ends the process unless someone listens.
  pool.on('connect', (client) => client.on('error', (error) => logProblem('database', error)));
  pool.on('error', () => undefined);

  return {
    ...sessionOn(pool),
    async transaction(work) {
      const client = await pool.connect();
      try {
        await client.query('BEGIN');
        const result = await work({ ...sessionOn(client), script: (sql) => client.query(sql) });
        await client.query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Dropping the connection rolls back, and works on a broken one too.
        client.release(true);
        throw error;
      }
    },
    close: () => pool.end(),
  };
}
