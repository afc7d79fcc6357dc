import Fastify, { type FastifyInstance } from 'fastify';

import { MB } from '../src/lib/backup/limits';
import { MINUTE_MS } from '../src/lib/time/spans';
import { backupRoutes } from './backups/backupRoutes';
import { createBackupTable } from './backups/backupTable';
import { ownerOf } from './caller';
import type { Config } from './config';
import type { Database } from './database/types';
import { answerError } from './errors';
import type { PurchaseChecks } from './purchases/purchaseChecks';
import { purchaseRoutes } from './purchases/purchaseRoutes';
import { limitRate } from './rateLimit';
import { serveWeb } from './web';

export async function createServer(
  config: Config,
  database: Database,
  checks: PurchaseChecks,
): Promise<FastifyInstance> {
  const server = Fastify({ trustProxy: config.TRUSTED_PROXIES ?? false, requestTimeout: 2 * MINUTE_MS });

  server.get('/health', { errorHandler: answerError }, async () => {
    await database.query('SELECT 1');
    return { ok: true };
  });

  await server.register(async (api) => {
    api.setErrorHandler(answerError);
    await limitRate(api, database, config.REQUESTS_PER_MINUTE);
    // This runs before a body is read, so a stranger's upload is turned away at once.
    api.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      ownerOf(request);
    });
    await api.register(backupRoutes, { table: createBackupTable(database, config.MAX_TOTAL_MB * MB) });
    await api.register(purchaseRoutes, { checks });
  });

  await serveWeb(server, config.WEB_DIR);
  return server;
}
