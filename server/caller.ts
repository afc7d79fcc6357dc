import type { FastifyRequest } from 'fastify';
import { createHash } from 'node:crypto';

import { idSchema } from '../src/lib/voyage/voyage';
import { ApiError } from './errors';

/** The hash of the caller's install id. The id has 122 random bits, so the hash needs neither salt nor stretching. */
export function ownerOf(request: FastifyRequest): string {
  const installId = idSchema.safeParse(/^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1]);
  if (!installId.success) throw new ApiError('unauthorised');
  return createHash('sha256').update(installId.data.toLowerCase()).digest('hex');
}
