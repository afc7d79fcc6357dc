import Fastify from 'fastify';

import { readConfig } from './config';
import { serveWeb } from './web';

async function main() {
  const config = readConfig(process.env);
  const server = Fastify();
  server.get('/health', () => ({ ok: true }));
  await serveWeb(server, config.WEB_DIR);
  console.log(`Crew Watch is at ${await server.listen({ host: config.HOST, port: config.PORT })}`);
}
void main();
