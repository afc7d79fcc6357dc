import { zipSync } from 'fflate';
import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { request } from 'node:http';

import { createBackend } from '../../../src/services/backend/backend';
import type { Answer } from '../../../src/services/backend/types';

const zipOf = (content: Uint8Array) => new Uint8Array(zipSync({ v: content }, { level: 0 }));
const WRAPPING_BYTES = zipOf(new Uint8Array(0)).length;

/** A real zip of exactly this size, different each time. */
export const archiveOf = (bytes = 300) => zipOf(new Uint8Array(randomBytes(bytes - WRAPPING_BYTES)));
export const upload = (archive = archiveOf(), id: string = randomUUID()) => ({ id, name: 'Biscay', archive });

export const clientOf = ({ url }: { url: string }) => createBackend({ baseUrl: url });
export const bearer = (installId: string) => ({ authorization: `Bearer ${installId}` });

export function valueOf<Value>(answer: Answer<Value>): Value {
  if (!answer.ok) throw new Error(answer.problem);
  return answer.value;
}

/** Comparing megabytes one element at a time takes Jest seconds. */
export const digest = (bytes: Uint8Array) => createHash('sha256').update(bytes).digest('hex');

export function tally(answers: Answer<unknown>[]) {
  const counts: Record<string, number> = {};
  for (const outcome of answers.map((answer) => (answer.ok ? 'ok' : answer.problem))) {
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

/** An upload whose body the test sends bit by bit. `reading` resolves once the server has taken up the request. */
export function openUpload(url: string, headers: Record<string, string | number>) {
  const sending = request(url, {
    method: 'PUT',
    agent: false,
    headers: { 'content-type': 'application/zip', expect: '100-continue', ...headers },
  });
  const reading = new Promise((resolve) => sending.on('continue', resolve));
  const status = new Promise((resolve) => {
    sending.on('response', (response) => resolve(response.resume().statusCode)).on('error', () => resolve('hung up'));
  });
  return { sending, reading, status };
}
