import { useCallback } from 'react';

import { useApp } from '../../../hooks/useApp';
import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { listText } from '../../../i18n/listWords';
import { hoursText, refusalText, warningText, watchText } from '../../../i18n/scheduleWords';
import { dateText } from '../../../i18n/timeWords';
import { t } from '../../../i18n/translate';
import { daysText, restText } from '../../../i18n/turnWords';
import type { Edit } from '../../../lib/schedule/edit';
import type { VoyageRecord } from '../../../lib/schedule/plan';
import { previewHandEdit, type MemberPreview } from '../../../lib/scheduleView/passes';
import { labelCrew } from '../../../lib/voyage/names';
import { Banner } from '../../../ui/Banner';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/Layout';
import { Sheet } from '../../../ui/Sheet';
import { presentSheet } from '../../../ui/sheets';
import { Waiting } from '../../../ui/Waiting';
import { MemberLine } from '../../crew/MemberLine';
import { BeforeAfter } from '../BeforeAfter';
import { RestBanner } from '../fairness/RestBanner';
import { useAfterPaint } from '../useAfterPaint';
import { useScheduleEdit } from '../useScheduleEdit';

/** Shows what a change by hand would do, and makes it if the user agrees. */
export async function confirmEdit(record: VoyageRecord, edit: Edit, label: string, onDone: () => void) {
  const made = await presentSheet<true>((close) => (
    <EffectSheet record={record} edit={edit} label={label} onMade={() => close(true)} />
  ));
  if (made) onDone();
}

type Props = { record: VoyageRecord; edit: Edit; label: string; onMade: () => void };

function EffectSheet({ record, edit, label, onMade }: Props) {
  const { clock } = useApp().services;
  const timeZone = usePhoneZone();
  const change = useScheduleEdit();
  const preview = useAfterPaint(useCallback(() => previewHandEdit(record, edit, clock.now()), [record, edit, clock]));
  const make = async () => (await change(record.voyage.id, edit)) && onMade();

  return (
    <Sheet title={t('schedule.hand.check')} footer={<Button label={label} disabled={!preview?.ok} onPress={make} />}>
      {!preview && <Waiting />}
      {preview?.ok === false && <Banner tone="danger" text={refusalText(preview.refusal, record, timeZone)} />}
      {preview?.ok && (
        <Column>
          {preview.doubles.length > 0 && (
            <Banner
              tone="caution"
              title={t('schedule.headline.doubleWatch')}
              text={preview.doubles
                .map((double) => warningText({ code: 'doubleWatch', ...double }, record, timeZone))
                .join('\n')}
            />
          )}
          {preview.members.map((member) => (
            <MemberCard key={member.memberId} record={record} effect={member} galley={edit.kind === 'tradeGalley'} />
          ))}
          <RestBanner advice={preview.advice} crew={record.crew} />
        </Column>
      )}
    </Sheet>
  );
}

function MemberCard({ record, effect, galley }: { record: VoyageRecord; effect: MemberPreview; galley: boolean }) {
  const timeZone = usePhoneZone();
  const taken = [
    ...effect.watches.map((span) => watchText(span, timeZone)),
    ...effect.galleyDates.map((date) => dateText(date)),
  ];
  const note = taken.length > 0 ? t('schedule.hand.takes', { time: listText(taken) }) : t('schedule.hand.freed');
  return (
    <Card fill="page">
      <MemberLine member={labelCrew(record.crew).get(effect.memberId)!} note={note} />
      <Column gap="xs">
        {galley && <BeforeAfter label={t('schedule.fairness.galley')} values={effect.galleyDays} textOf={daysText} />}
        <BeforeAfter label={t('schedule.fairness.deck')} values={effect.deckMs} textOf={hoursText} />
        {!galley && <BeforeAfter label={t('schedule.fairness.night')} values={effect.nightMs} textOf={hoursText} />}
        <BeforeAfter label={t('schedule.fairness.rest')} values={effect.shortestRestMs} textOf={restText} />
      </Column>
    </Card>
  );
}
