import type { FastifyInstance, FastifyRequest } from 'fastify';

import { NAME_HEADER, storedBackupSchema } from '../../src/lib/backup/api';
import { MAX_ARCHIVE_BYTES } from '../../src/lib/backup/limits';
import { looksLikeZip } from '../../src/lib/backup/looksLikeZip';
import { idSchema } from '../../src/lib/voyage/voyage';
import { ownerOf } from '../caller';
import { ApiError } from '../errors';
import type { BackupTable } from './backupTable';

const LONGEST_NAME = 200;

type ById = { Params: { id: string } };

function voyageIdOf({ params, method }: FastifyRequest<ById>): string {
  if (idSchema.safeParse(params.id).success) return params.id;
  throw method === 'PUT' ? new ApiError('invalid', 'The voyage id must be a UUID.') : new ApiError('notFound');
}

/** The name is only a label in the list, so a long one is cut and does not cost the backup. */
function nameOf({ headers }: FastifyRequest): string | null {
  const encoded = headers[NAME_HEADER];
  if (typeof encoded !== 'string') return null;
  try {
    return [...decodeURIComponent(encoded).replace(/\p{Cc}/gu, ' ')].slice(0, LONGEST_NAME).join('');
  } catch {
    throw new ApiError('invalid', `${NAME_HEADER} must be percent-encoded UTF-8.`);
  }
}

export async function backupRoutes(api: FastifyInstance, { table }: { table: BackupTable }): Promise<void> {
  api.removeAllContentTypeParsers();
  api.addContentTypeParser('application/zip', { parseAs: 'buffer' }, (_request, body, done) => done(null, body));

  api.put<ById & { Body?: Buffer }>('/backups/:id', { bodyLimit: MAX_ARCHIVE_BYTES }, async (request) => {
    const id = voyageIdOf(request);
    const archive = request.body;
    if (!archive || !looksLikeZip(archive)) throw new ApiError('invalid', 'The body is not a complete zip archive.');
    const stored = await table.put(ownerOf(request), id, nameOf(request), archive);
    if (typeof stored === 'string') throw new ApiError(stored);
    return storedBackupSchema.encode(stored);
  });

  api.get('/backups', async (request) =>
    (await table.list(ownerOf(request))).map((stored) => storedBackupSchema.encode(stored)),
  );

  api.get<ById>('/backups/:id', async (request, reply) => {
    const archive = await table.get(ownerOf(request), voyageIdOf(request));
    if (!archive) throw new ApiError('notFound');
    return reply.type('application/zip').send(archive);
  });

  api.delete<ById>('/backups/:id', async (request, reply) => {
    if (!(await table.delete(ownerOf(request), voyageIdOf(request)))) throw new ApiError('notFound');
    return reply.code(204).send();
  });
}
