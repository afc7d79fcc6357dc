import { useState } from 'react';

import { useApp } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { newestChangeText } from '../../i18n/historyWords';
import { namesText } from '../../i18n/listWords';
import { t } from '../../i18n/translate';
import { slotAt } from '../../lib/schedule/lookup';
import type { VoyageRecord } from '../../lib/schedule/plan';
import { HOUR_MS } from '../../lib/time/spans';
import type { NamedMember } from '../../lib/voyage/names';
import { Button } from '../../ui/Button';
import { Column, Row } from '../../ui/Layout';
import { Sheet } from '../../ui/Sheet';
import { SwitchRow } from '../../ui/SwitchRow';
import { useScheduleEdit } from './useScheduleEdit';

const HOUR_PAIRS = [
  [3, 6],
  [12, 24],
];

type Props = { record: VoyageRecord; member: NamedMember; onDone: () => void };

export function StandDownSheet({ record, member, onDone }: Props) {
  const { clock } = useApp().services;
  const change = useScheduleEdit();
  const [relieve, setRelieve] = useState(true);
  const deckIds = slotAt(record.plan.slots, useNow())?.memberIds ?? [];
  const onDeck = deckIds.includes(member.id);
  const relieveNow = onDeck && relieve;

  // No alert can come ahead of a relief that begins now, so somebody has to go and wake them.
  function doneText(after: VoyageRecord, timeZone: string): string {
    const called = slotAt(after.plan.slots, clock.now())?.memberIds.filter((id) => !deckIds.includes(id)) ?? [];
    const wake = called.length > 0 && t('schedule.standDown.takesOver', { names: namesText(after.crew, called) });
    return [newestChangeText(after, timeZone), wake].filter(Boolean).join('\n');
  }

  async function standDown(hours: number | null) {
    const until = hours === null ? null : clock.now() + hours * HOUR_MS;
    if (await change(record.voyage.id, { kind: 'standDown', id: member.id, until, relieveNow }, doneText)) onDone();
  }

  return (
    <Sheet title={t('schedule.standDown.named', { name: member.label })} subtitle={t('schedule.standDown.sheetHint')}>
      {onDeck && (
        <SwitchRow
          label={t('schedule.standDown.relieve', { name: member.label })}
          hint={t(relieve ? 'schedule.standDown.relieveHint' : 'schedule.standDown.finishes')}
          value={relieve}
          onChange={setRelieve}
        />
      )}
      <Column gap="sm">
        {HOUR_PAIRS.map((pair) => (
          <Row key={pair[0]}>
            {pair.map((hours) => (
              <Column key={hours} grow>
                <Button
                  look="secondary"
                  label={t('schedule.standDown.forHours', { hours })}
                  onPress={() => standDown(hours)}
                />
              </Column>
            ))}
          </Row>
        ))}
        <Button label={t('schedule.standDown.open')} onPress={() => standDown(null)} />
      </Column>
    </Sheet>
  );
}
