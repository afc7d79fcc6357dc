import { useCallback } from 'react';

import { useNow } from '../../../hooks/useNow';
import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { factsText, namesText } from '../../../i18n/listWords';
import { watchText } from '../../../i18n/scheduleWords';
import { t } from '../../../i18n/translate';
import { countBegun, countOver } from '../../../lib/schedule/lookup';
import type { VoyageRecord, WatchSlot } from '../../../lib/schedule/plan';
import { samePeople } from '../../../lib/scheduleView/choices';
import { DAY_MS } from '../../../lib/time/spans';
import { Sheet } from '../../../ui/Sheet';
import { WatchList } from '../list/WatchList';
import { confirmEdit } from './EffectSheet';

type Props = { record: VoyageRecord; slot: WatchSlot; onDone: () => void };

export function SwapPicker({ record, slot, onDone }: Props) {
  const { slots } = record.plan;
  const timeZone = usePhoneZone();
  const now = useNow();
  const pick = useCallback(
    (other: WatchSlot) =>
      confirmEdit(record, { kind: 'swap', slots: [slot.startAt, other.startAt] }, t('schedule.hand.swapYes'), onDone),
    [record, slot, onDone],
  );
  return (
    <Sheet
      title={t('schedule.hand.swapPick')}
      subtitle={factsText(namesText(record.crew, slot.memberIds), watchText(slot, timeZone))}
      scroll={false}
    >
      <WatchList
        record={record}
        now={now}
        opensAt={countOver(slots, slot.startAt - DAY_MS / 2)}
        floor={countBegun(slots, now)}
        onPress={pick}
        isDisabled={(other) => samePeople(slot, other)}
        rowTestID="swap-row"
      />
    </Sheet>
  );
}
