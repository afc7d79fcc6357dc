import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { movedText } from '../../i18n/scheduleWords';
import { fileFaultText, newerText } from '../../i18n/transferWords';
import { t } from '../../i18n/translate';
import type { VoyageRecord } from '../../lib/schedule/plan';
import { replacing } from '../../lib/transfer/duplicates';
import type { Cargo } from '../../lib/transfer/format';
import type { FileReading } from '../../lib/transfer/readVoyageFile';
import type { Arrival } from '../../store/transfer/transferStore';
import { ask, askYesNo } from '../../ui/ask';
import { askWho } from './askWho';
import { useJoinNow } from './useJoinNow';

const tell = (title: string, text: string) => ask({ title, text }, [{ answer: true, label: t('common.done') }]);

/**
 * Takes the result of `readVoyageFile` through the refusal or the questions, with no Pro gate.
 * It resolves with the voyage's id, or with null if nothing was changed.
 */
export function useImport() {
  const { transfer, voyages, services } = useApp();
  const timeZone = usePhoneZone();
  const join = useJoinNow();

  function wouldStop(theirs: VoyageRecord): boolean {
    const active = voyages.active();
    return active?.voyage.id === theirs.voyage.id && replacing(active, theirs).voyage.status !== 'active';
  }

  async function store(cargo: Cargo): Promise<Arrival | undefined> {
    // Without the list, a copy on this phone would be overwritten unasked.
    if (!voyages.list.getState().known) return void (await tell(t('voyage.listUnreadable'), t('transfer.unchanged')));
    const twin = transfer.twinOf(cargo);
    if (!twin) return transfer.add(cargo);
    const { updatedAt } = cargo.record.voyage;
    const stops = wouldStop(cargo.record);
    const lines = [newerText(updatedAt, twin.updatedAt, timeZone), t('transfer.twin.hint')];
    if (stops) lines.unshift(t('transfer.twin.stops'));
    const risky = stops || updatedAt < twin.updatedAt;
    const way = await ask({ title: t('transfer.twin.title', { name: twin.name }), text: lines.join('\n\n') }, [
      { answer: transfer.replace, label: t('transfer.twin.replace'), look: risky ? 'danger' : 'primary' },
      { answer: transfer.add, label: t('transfer.twin.keepBoth'), look: 'secondary' },
    ]);
    return way?.(cargo);
  }

  async function settleIn({ voyage, crew }: VoyageRecord) {
    const me = voyage.meMemberId === null && (await askWho(crew));
    if (me) await voyages.markMe(voyage.id, me);
    if (voyage.status === 'active' && voyages.list.getState().activeId !== voyage.id) {
      const offer = { title: t('transfer.join.title'), text: t('transfer.join.hint') };
      if (await askYesNo({ ...offer, yes: t('transfer.join.now'), no: t('transfer.join.later') }))
        await join(voyage.id);
    }
  }

  return async (reading: FileReading): Promise<string | null> => {
    if (!reading.ok) {
      await tell(t('transfer.refused'), fileFaultText(reading.fault, timeZone));
      return null;
    }
    const arrival = await store(reading);
    if (!arrival) return null;
    const { record, before } = arrival;
    const { id, name, meMemberId } = record.voyage;
    const stillMe = before && meMemberId !== null;
    if (stillMe) {
      const moved = movedText(before, record, services.clock.now(), timeZone);
      await tell(t('transfer.replaced', { name }), moved ?? t('transfer.noneMoved'));
    }
    await settleIn(record);
    if (!stillMe) services.toaster.show('good', t('transfer.imported', { name }));
    return id;
  };
}
