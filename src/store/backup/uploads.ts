import { afterFailure, retryAt, type BackupFailure } from '../../lib/backup/standing';
import type { VoyageSummary } from '../../lib/voyage/summary';
import type { Core } from '../core';
import type { TransferStore } from '../transfer/transferStore';
import { voyagePrefix } from '../voyages/voyageKeys';
import type { Standings } from './standings';

type UploadDeps = Core & { standings: Standings; transfer: TransferStore };
export type UploadProblem = 'kept' | 'unreachable' | BackupFailure;

export function createUploads({ services, vault, settings, standings, transfer }: UploadDeps) {
  const { archiver, backend, clock } = services;

  const countDamaged = async (id: string) => (await vault.keys(`aside/${voyagePrefix(id)}`))?.length;

  async function upload(installId: string, { id, name }: VoyageSummary): Promise<'saved' | UploadProblem> {
    const markSaved = standings.beginUpload(id);
    const archive = await transfer
      .textOf(id)
      .then(archiver.pack)
      .catch(() => null);
    // Storage carries on without a damaged record, so a voyage that reads as whole may still have lost a day.
    const damagedRecords = await countDamaged(id);
    const before = standings.of(id);
    if (before.savedAt !== null && (damagedRecords ?? 0) > before.damagedRecords) return 'kept';
    if (!archive || damagedRecords === undefined) return 'unreadable';

    const answer = await backend.putBackup(installId, { id, name, archive });
    if (!answer.ok) return answer.problem === 'notFound' ? 'unreachable' : answer.problem;
    await markSaved({ sizeBytes: archive.length, damagedRecords });
    await settings.patch({ lastBackupAt: clock.now() });
    return 'saved';
  }

  return {
    countDamaged,

    /** Sends the voyages one by one. `problem` is the first that arose, and `news` the first that is not a repeat. */
    async send(installId: string, due: VoyageSummary[], stillWanted: (id: string) => boolean) {
      const triesOf = ({ id }: VoyageSummary) => standings.of(id).tries;
      // The least tried go first, so that one which is too large for the line does not hold up the rest.
      const queue = [...due].sort((a, b) => triesOf(a) - triesOf(b));
      const triesSoFar = due.reduce((sum, voyage) => sum + triesOf(voyage), 0);
      let problem: UploadProblem | undefined;
      let news: UploadProblem | undefined;

      for (const [index, voyage] of queue.entries()) {
        if (!stillWanted(voyage.id)) continue;
        const { state } = standings.of(voyage.id);
        const rest = queue.slice(index).map(({ id }) => id);
        // Stored first, or a process that is ended in the background would start over with every batch of fixes.
        const dueAt = retryAt(triesSoFar, clock.now());
        await standings.update([voyage.id], (standing) => ({ ...standing, dueAt, tries: standing.tries + 1 }));

        const result = await upload(installId, voyage);
        if (result === 'saved') continue;
        problem ??= result;
        if (result === 'unreachable') {
          const later = retryAt(triesSoFar, clock.now());
          await standings.update(rest, (standing) => ({ ...standing, dueAt: later }));
          break;
        }
        if (state !== 'failed') news ??= result;
        await standings.update(result === 'refused' ? rest : [voyage.id], (standing) =>
          result === 'kept' ? { ...standing, state: 'kept' } : afterFailure(standing, result, clock.now()),
        );
        if (result === 'refused') break;
      }
      return { problem, news };
    },
  };
}
