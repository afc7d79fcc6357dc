import { t } from '../../i18n/translate';
import { createSerial } from '../../lib/async/serial';
import { isDueAt, isWaiting, NEVER_SENT, SETTLE_MS, type Standing } from '../../lib/backup/standing';
import { MAX_FILE_BYTES } from '../../lib/transfer/format';
import type { Unpacked } from '../../services/archiver/types';
import type { Answer } from '../../services/backend/types';
import type { Core } from '../core';
import type { InstallStore } from '../install/installStore';
import type { LogbookStore } from '../logbook/logbookStore';
import type { TransferStore } from '../transfer/transferStore';
import { createStandings } from './standings';
import { createUploads, type UploadProblem } from './uploads';

type Deps = Core & { install: InstallStore; logbook: LogbookStore; transfer: TransferStore };

/**
 * Uploads go under this phone's own install id only. Another phone's id, entered as a recovery code, is used to read and
 * to delete and is not kept, so a new phone cannot overwrite the backups that it restores from.
 */
export function createBackupStore(deps: Deps) {
  const { lifecycle, settings, voyages, install } = deps;
  const { archiver, backend, clock, network, toaster } = deps.services;
  const standings = createStandings(deps);
  const uploads = createUploads({ ...deps, standings });
  const inTurn = createSerial();

  const listed = () => voyages.list.getState().summaries;
  const isOn = () => backend.isSetUp && settings.state.getState().backupEnabled;
  const having = (wanted: (standing: Standing) => boolean) => listed().filter(({ id }) => wanted(standings.of(id)));
  const stillWanted = (id: string) => isOn() && isWaiting(standings.of(id)) && listed().some((one) => one.id === id);
  const tell = (problem: UploadProblem) =>
    toaster.show(problem === 'unreachable' ? 'caution' : 'danger', t(`backup.problem.${problem}`));

  function sendDue(aheadMs = 0) {
    const due = () =>
      isOn() && standings.isLoaded() ? having((standing) => isDueAt(standing, clock.now() + aheadMs)) : [];
    const send = async () => {
      const installId = due().length > 0 && (await network.isOnline()) && (await install.id());
      const { news } = installId ? await uploads.send(installId, due(), stillWanted) : {};
      if (news) tell(news);
    };
    if (due().length > 0) lifecycle.spawn(inTurn(send));
  }

  async function sendEverything(): Promise<UploadProblem | undefined> {
    const installId = await install.id();
    if (!installId || !standings.isLoaded()) return 'unreadable';
    if (!(await network.isOnline())) return 'unreachable';
    const { problem } = await uploads.send(installId, having(isWaiting), stillWanted);
    if (problem) return problem;
    // What this phone takes to be backed up may since have been deleted on the server.
    const stored = await backend.listBackups(installId);
    if (!stored.ok) return stored.problem === 'refused' ? 'refused' : 'unreachable';
    const missing = listed().filter(({ id }) => !stored.value.some((backup) => backup.id === id));
    await standings.update(
      missing.map(({ id }) => id),
      () => NEVER_SENT,
    );
    const rest = await uploads.send(installId, missing, stillWanted);
    return rest.problem ?? (having(({ state }) => state === 'kept').length > 0 ? 'kept' : undefined);
  }

  async function ifOwn(installId: string, id: string, change: (standing: Standing) => Standing) {
    if (installId === (await install.id())) await standings.update([id], change);
  }

  lifecycle.on('upkeep', sendDue);
  // The app may not run again for days, so an edit that is still settling goes now.
  lifecycle.on('close', () => sendDue(SETTLE_MS));
  network.onChange((online) => {
    if (!online) return;
    // A new link is worth a try, however often the old one failed.
    const stalled = having(({ state, tries }) => state === 'pending' && tries > 0).map(({ id }) => id);
    void standings.update(stalled, (standing) => ({ ...standing, dueAt: 0 }));
    sendDue();
  });

  return {
    standings: standings.state,

    async turn(backupEnabled: boolean) {
      await settings.patch({ backupEnabled });
      sendDue();
    },

    /** Says how it went in a toast. */
    async backUpNow() {
      const problem = await inTurn(sendEverything);
      if (problem) tell(problem);
      else if (isOn()) toaster.show('good', t('backup.allSaved'));
    },

    /** The text of the voyage's file, for the import. */
    async download(installId: string, id: string): Promise<Unpacked | Extract<Answer<never>, { ok: false }>> {
      const answer = await backend.getBackup(installId, id);
      return answer.ok ? archiver.unpack(answer.value, MAX_FILE_BYTES) : answer;
    },

    /** Once a backup has been merged into its voyage, the voyage may replace it again. */
    async noteRestored(installId: string, id: string) {
      const damagedRecords = (await uploads.countDamaged(id)) ?? 0;
      await ifOwn(installId, id, (standing) => ({ ...standing, state: 'pending', dueAt: 0, damagedRecords }));
    },

    /** In turn with the uploads, or one that is under way would bring the backup back. */
    remove: (installId: string, id: string) =>
      inTurn(async (): Promise<Answer<null>> => {
        const answer = await backend.deleteBackup(installId, id);
        if (!answer.ok && answer.problem !== 'notFound') return answer;
        await ifOwn(installId, id, () => ({ ...NEVER_SENT, state: 'removed' }));
        return { ok: true, value: null };
      }),
  };
}
