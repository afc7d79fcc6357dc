import fastifyRateLimit, { type FastifyRateLimitStore } from '@fastify/rate-limit';
import type { FastifyInstance } from 'fastify';

import { MINUTE_MS } from '../src/lib/time/spans';
import type { Database } from './database/types';
import { ApiError } from './errors';
import { logProblem } from './log';

const COUNT_REQUEST = `
  INSERT INTO request_counts AS held VALUES ($1, 1, now() + interval '1 minute')
  ON CONFLICT (address) DO UPDATE SET
    requests = CASE WHEN held.resets_at > now() THEN held.requests + 1 ELSE 1 END,
    resets_at = CASE WHEN held.resets_at > now() THEN held.resets_at ELSE excluded.resets_at END
  RETURNING requests AS current, (extract(epoch FROM resets_at - now()) * 1000)::integer AS ttl`;

/** The counts are in the database, so that servers side by side allow no more than one alone. */
export async function limitRate(api: FastifyInstance, database: Database, perMinute: number): Promise<void> {
  class SharedCounts implements FastifyRateLimitStore {
    incr(address: string, done: Parameters<FastifyRateLimitStore['incr']>[1]) {
      database.query<{ current: number; ttl: number }>(COUNT_REQUEST, [address]).then(([row]) => done(null, row), done);
    }
    child = () => this;
  }

  await api.register(fastifyRateLimit, {
    global: false,
    max: perMinute,
    timeWindow: MINUTE_MS,
    store: SharedCounts,
    errorResponseBuilder: () => new ApiError('tooManyRequests'),
  });
  api.addHook('onRequest', api.rateLimit());

  const forgetAddresses = setInterval(() => {
    database
      .query('DELETE FROM request_counts WHERE resets_at <= now()')
      .catch((error) => logProblem('database', error));
  }, MINUTE_MS).unref();
  api.addHook('onClose', async () => clearInterval(forgetAddresses));
}
