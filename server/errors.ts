import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { REJECTIONS } from '../src/lib/backup/api';
import { MAX_ARCHIVE_BYTES, MAX_ARCHIVES, MAX_INSTALL_BYTES, MB } from '../src/lib/backup/limits';
import { logProblem } from './log';

const STATUS = { ...REJECTIONS, unauthorised: 401, wrongType: 415, tooManyRequests: 429, unavailable: 503 };

const MESSAGES: Record<keyof typeof STATUS, string> = {
  invalid: 'The request is not valid.',
  unauthorised: 'Send the install id, a UUID, as "Authorization: Bearer <install id>".',
  notFound: 'There is no such backup.',
  tooManyArchives: `An install may hold at most ${MAX_ARCHIVES} archives. Delete one first.`,
  archiveTooLarge: `An archive may be at most ${MAX_ARCHIVE_BYTES / MB} MB.`,
  installFull: `An install may hold at most ${MAX_INSTALL_BYTES / MB} MB. Delete an archive first.`,
  wrongType: 'Send an archive as application/zip, and a purchase as application/json.',
  tooManyRequests: 'Too many requests from this address. Try again in a minute.',
  unavailable: 'The server cannot answer now. Try again later.',
  serverFull: 'The server has no room for more backups.',
};

export class ApiError extends Error {
  constructor(
    readonly reason: keyof typeof STATUS,
    message = MESSAGES[reason],
  ) {
    super(message);
  }
}

function asApiError(error: FastifyError, { method, routeOptions }: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413 && method === 'PUT') return new ApiError('archiveTooLarge');
  if (error.statusCode === 415) return new ApiError('wrongType');
  if (error.statusCode && error.statusCode < 500) return new ApiError('invalid', error.message);
  logProblem(`${method} ${routeOptions.url}`, error);
  return new ApiError('unavailable');
}

/** A failure on our side is a 503, so that the app keeps what it has and tries again. */
export function answerError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { reason, message } = asApiError(error, request);
  if (reason === 'unauthorised') reply.header('www-authenticate', 'Bearer');
  reply.code(STATUS[reason]).send({ error: reason, message });
}
