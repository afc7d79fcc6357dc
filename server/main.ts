import { SECOND_MS } from '../src/lib/time/spans';
import { readConfig } from './config';
import { createServer } from './createServer';
import { openEmbedded } from './database/embedded';
import { migrate } from './database/migrate';
import { openPostgres } from './database/postgres';
import { describeError } from './log';
import { createPurchaseChecks } from './purchases/purchaseChecks';

/** How long requests under way may take to finish after a signal. */
const GRACE_MS = 5 * SECOND_MS;

async function serve(): Promise<void> {
  const config = readConfig(process.env);
  const checks = await createPurchaseChecks(config);
  const database = config.DATABASE_URL ? openPostgres(config.DATABASE_URL) : await openEmbedded(config.DATA_DIR);
  try {
    // npm passes on a Ctrl-C that the terminal has already sent, so the handlers stay for the second one.
    const signalled = new Promise((resolve) => process.on('SIGINT', resolve).on('SIGTERM', resolve));
    await migrate(database);
    const server = await createServer(config, database, checks);
    console.log(`Crew Watch is at ${await server.listen({ host: config.HOST, port: config.PORT })}`);
    if (checks.local) console.warn('DEV_ACCEPT_LOCAL_PURCHASES is set: anyone can unlock Pro without paying.');

    await signalled;
    setTimeout(() => server.server.closeAllConnections(), GRACE_MS);
    await server.close();
  } finally {
    await database.close();
  }
}

serve().then(
  () => process.exit(0),
  (error) => {
    console.error(`Crew Watch cannot run: ${describeError(error)}`);
    process.exit(1);
  },
);
