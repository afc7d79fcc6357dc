import type { StoredBackup } from '../../lib/backup/api';
import { installLimitPassed, MAX_ARCHIVE_BYTES } from '../../lib/backup/limits';
import { looksLikeZip } from '../../lib/backup/looksLikeZip';
import { idSchema } from '../../lib/voyage/voyage';
import type { Clock } from '../clock/types';
import { CALL_TIMEOUT_MS, type Answer, type Backend, type BackendProblem } from './types';

export type LocalBackend = Backend & {
  /** `silent` lets each call run into its timeout, and `refusing` is a 403. */
  condition: 'up' | 'down' | 'silent' | 'refusing';
  /** Purchase tokens that no longer verify. */
  refunded: Set<string>;
};

type Shelf = Map<string, { listed: StoredBackup; archive: Uint8Array }>;

const yes = <Value>(value: Value): Answer<Value> => ({ ok: true, value });
const no = (problem: BackendProblem): Answer<never> => ({ ok: false, problem });

/** Answers like a server that was started with the development flag and has no store configured. */
export function createLocalBackend(clock: Clock): LocalBackend {
  const shelves = new Map<string, Shelf>();

  async function call<Value>(installId: string, answer: (shelf: Shelf) => Answer<Value>): Promise<Answer<Value>> {
    const { condition } = backend;
    if (condition === 'silent') await new Promise<void>((resolve) => clock.after(CALL_TIMEOUT_MS, resolve));
    if (condition === 'silent' || condition === 'down') return no('unreachable');
    if (condition === 'refusing' || !idSchema.safeParse(installId).success) return no('refused');
    const shelf: Shelf = shelves.get(installId.toLowerCase()) ?? new Map();
    shelves.set(installId.toLowerCase(), shelf);
    return answer(shelf);
  }

  const backend: LocalBackend = {
    isSetUp: true,
    condition: 'up',
    refunded: new Set(),
    putBackup: (installId, { id: anyCaseId, name, archive }) =>
      call(installId, (shelf) => {
        const id = anyCaseId.toLowerCase();
        if (archive.length > MAX_ARCHIVE_BYTES) return no('archiveTooLarge');
        if (!idSchema.safeParse(id).success || !looksLikeZip(archive)) return no('invalid');
        const others = [...shelf.values()].filter((held) => held.listed.id !== id);
        const bytes = others.reduce((sum, held) => sum + held.archive.length, 0);
        const passed = installLimitPassed({ count: others.length, bytes }, archive.length);
        if (passed) return no(passed);
        const listed = { id, name, sizeBytes: archive.length, updatedAt: clock.now() };
        shelf.set(id, { listed, archive });
        return yes(listed);
      }),
    listBackups: (installId) =>
      call(installId, (shelf) =>
        yes([...shelf.values()].map((held) => held.listed).sort((a, b) => b.updatedAt - a.updatedAt)),
      ),
    getBackup: (installId, id) =>
      call(installId, (shelf) => {
        const held = shelf.get(id.toLowerCase());
        return held ? yes(held.archive) : no('notFound');
      }),
    deleteBackup: (installId, id) =>
      call(installId, (shelf) => (shelf.delete(id.toLowerCase()) ? yes(null) : no('notFound'))),
    verifyPurchase: (installId, { platform, token }) =>
      call(installId, () =>
        platform === 'local' ? yes({ pro: !backend.refunded.has(token), verifiedAt: clock.now() }) : no('unreachable'),
      ),
  };
  return backend;
}
