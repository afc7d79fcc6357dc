import fc from 'fast-check';

import type { VoyageRecord } from '../../src/lib/schedule/plan';
import { MINUTE_MS } from '../../src/lib/time/spans';
import { voyageSetupSchema } from '../../src/lib/voyage/voyage';
import { createLocalPhone } from '../../src/store/localPhone';
import { runs } from '../lib/schedule/arbitraries';
import { assertOutcome, assertSound, editFor, happenings, voyageAtSea } from '../lib/schedule/model';
import { assertFrozen } from '../lib/schedule/rules';
import { id } from '../lib/schedule/ship';

const LEAD_MS = 10 * MINUTE_MS;

/** Before every change of watch, or with someone marked before each start and end of their duty. */
function dueAlerts({ voyage: { meMemberId }, plan: { slots } }: VoyageRecord, now: number): number[] {
  const onDuty = (index: number) => slots[index]?.memberIds.includes(meMemberId!) ?? false;
  return slots
    .filter((slot, index) => slot.startAt - LEAD_MS > now && (!meMemberId || onDuty(index) !== onDuty(index - 1)))
    .map((slot) => slot.startAt - LEAD_MS)
    .slice(0, 60);
}

test('cover, the frozen past, rest and pending alerts hold through life on board, with restarts', async () => {
  const property = fc.asyncProperty(voyageAtSea, happenings, fc.boolean(), async ({ voyage, crew }, events, marked) => {
    const phone = createLocalPhone(voyage.startAt);
    const { clock, notifier } = phone.services;
    const active = () => phone.app.voyages.active()!;
    await phone.open();
    const voyageId = await phone.app.voyages.create(voyageSetupSchema.parse(voyage), crew);
    if (marked) await phone.app.voyages.markMe(voyageId, id('B'));
    await phone.app.voyages.edit(voyageId, { kind: 'start', departNow: false });

    for (const event of events) {
      const [earlier, then] = [active(), clock.now()];
      await phone.lock();
      await clock.advanceTo(then + event.waitMs);
      await phone.open();
      const [record, now] = [active(), clock.now()];
      assertFrozen(earlier, record, then);
      assertSound(record, now);

      const edit = editFor(event, record, now);
      if (edit) assertOutcome(record, edit, await phone.app.voyages.edit(voyageId, edit), now);
      if (!edit || event.b % 4 === 0) {
        const saved = active();
        await phone.restart();
        await phone.open();
        expect(active()).toEqual(saved);
      }
      const pending = await notifier.pending();
      expect(pending.map(({ at }) => at)).toEqual(dueAlerts(active(), now));
    }
  });
  await fc.assert(property, runs(20));
});
