import { z } from 'zod';

import { NAME_HEADER, REJECTIONS, storedBackupSchema, verdictSchema, type Rejection } from '../../lib/backup/api';
import { MAX_ARCHIVE_BYTES } from '../../lib/backup/limits';
import { MINUTE_MS } from '../../lib/time/spans';
import { CALL_TIMEOUT_MS, type Answer, type Backend, type BackendProblem } from './types';

/** A backup that times out is retried, but a restore on a slow line has to finish in one go. */
const DOWNLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

/** The install id is a secret, so it never crosses a network in the clear. */
const SAFE_ADDRESS = /^(https:\/\/[^/\s]+|http:\/\/(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?)(\/\S*)?$/i;

const rejectionSchema = z.object({ error: z.enum(Object.keys(REJECTIONS) as Rejection[]) });

async function problemOf(response: Response): Promise<BackendProblem> {
  if (response.status === 401 || response.status === 403) return 'refused';
  // A proxy in front of the server has a size limit of its own, and answers with a page.
  const unexplained = response.status === 413 ? 'archiveTooLarge' : 'unreachable';
  return rejectionSchema.safeParse(await response.json().catch(() => null)).data?.error ?? unexplained;
}

type Call<Value> = Pick<RequestInit, 'method' | 'body'> & {
  headers?: Record<string, string>;
  timeoutMs?: number;
  read(response: Response): Promise<Value>;
};

const json =
  <Value>(schema: z.ZodType<Value>) =>
  async (response: Response) =>
    schema.parse(await response.json());

export function createBackend({ baseUrl = '' }: { baseUrl: string | undefined }): Backend {
  const root = baseUrl.trim().replace(/\/+$/, '');
  const isSetUp = SAFE_ADDRESS.test(root);

  async function call<Value>(installId: string, path: string, request: Call<Value>): Promise<Answer<Value>> {
    if (!isSetUp) return { ok: false, problem: 'unreachable' };
    const { read, headers, timeoutMs = CALL_TIMEOUT_MS, ...init } = request;
    const abort = new AbortController();
    const timer = setTimeout(() => abort.abort(), timeoutMs);
    try {
      const response = await fetch(root + path, {
        ...init,
        headers: { ...headers, authorization: `Bearer ${installId}` },
        // A redirect drops the Authorization header, and the 401 that follows would pass for a refusal.
        redirect: 'error',
        signal: abort.signal,
      });
      return response.ok
        ? { ok: true, value: await read(response) }
        : { ok: false, problem: await problemOf(response) };
    } catch {
      return { ok: false, problem: 'unreachable' };
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    isSetUp,
    async putBackup(installId, { id, name, archive }) {
      // The server hangs up on such an upload, which would look like a lost connection.
      if (archive.length > MAX_ARCHIVE_BYTES) return { ok: false, problem: 'archiveTooLarge' };
      return call(installId, `/backups/${id}`, {
        method: 'PUT',
        // Half an emoji, left by a name that was cut short, would make the encoder throw.
        headers: { 'content-type': 'application/zip', [NAME_HEADER]: encodeURIComponent(name.replace(/\p{Cs}/gu, '')) },
        body: archive,
        read: json(storedBackupSchema),
      });
    },
    listBackups: (installId) => call(installId, '/backups', { read: json(z.array(storedBackupSchema)) }),
    getBackup: (installId, id) =>
      call(installId, `/backups/${id}`, {
        timeoutMs: DOWNLOAD_TIMEOUT_MS,
        read: async (response) => new Uint8Array(await response.arrayBuffer()),
      }),
    deleteBackup: (installId, id) => call(installId, `/backups/${id}`, { method: 'DELETE', read: async () => null }),
    verifyPurchase: (installId, proof) =>
      call(installId, '/entitlement/verify', {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(proof),
        read: json(verdictSchema),
      }),
  };
}
