import { useMemo } from 'react';

import { useNow } from '../../../hooks/useNow';
import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { namesText } from '../../../i18n/listWords';
import { spanText } from '../../../i18n/timeWords';
import { t } from '../../../i18n/translate';
import { dayTitleText, galleyText, standingText } from '../../../i18n/turnWords';
import { dayAt } from '../../../lib/schedule/lookup';
import type { VoyageRecord, WatchSlot } from '../../../lib/schedule/plan';
import { whyMe } from '../../../lib/schedule/whyMe';
import { galleyDuring } from '../../../lib/scheduleView/timeline';
import { dateIn } from '../../../lib/time/zone';
import { labelCrew, membersOf } from '../../../lib/voyage/names';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { Column } from '../../../ui/Layout';
import { MenuRow } from '../../../ui/MenuRow';
import { Section } from '../../../ui/Section';
import { Sheet } from '../../../ui/Sheet';
import { presentSheet } from '../../../ui/sheets';
import { Txt } from '../../../ui/Txt';
import { MemberLine } from '../../crew/MemberLine';
import { Note } from '../Note';
import { GalleyPicker } from './GalleyPicker';
import { StandInPicker } from './StandInPicker';
import { SwapPicker } from './SwapPicker';

/** Answers "why me?", and leads to the changes by hand. */
export const openWatch = (record: VoyageRecord, slot: WatchSlot) =>
  presentSheet((close) => <WatchSheet record={record} slot={slot} close={close} />);

function WatchSheet({ record, slot, close }: { record: VoyageRecord; slot: WatchSlot; close: () => void }) {
  const { voyage, crew, plan } = record;
  const timeZone = usePhoneZone();
  const now = useNow();
  const answers = useMemo(() => whyMe(record, slot.startAt), [record, slot]);
  const members = membersOf(crew, slot.memberIds);
  const day = dayAt(plan.days, slot.startAt);
  const open = voyage.status !== 'finished';
  const coming = open && slot.startAt > now;

  const goOn: typeof presentSheet = (render) => {
    close();
    return presentSheet(render);
  };
  const swap = () => goOn((done) => <SwapPicker record={record} slot={slot} onDone={done} />);

  return (
    <Sheet
      title={spanText(slot, timeZone)}
      subtitle={dayTitleText(dateIn(timeZone, slot.startAt), dateIn(timeZone, now))}
      footer={coming && <Button icon="swap-vert" label={t('schedule.hand.swap')} onPress={swap} />}
    >
      <Section
        title={t(members.some(({ id }) => id === voyage.meMemberId) ? 'schedule.why.mine' : 'schedule.why.title')}
      >
        {answers.map((answer) => (
          <Card key={answer.memberId} fill="page">
            <MemberLine member={labelCrew(crew).get(answer.memberId)!} note={standingText(answer)} />
            <Txt face="strong">{t(`schedule.why.${answer.reason}`)}</Txt>
            {answer.levelled && <Note icon="info-outline" text={t('schedule.why.levelled')} />}
          </Card>
        ))}
        <Note icon="restaurant" text={galleyText(galleyDuring(slot, plan.days), crew)} />
        {!coming && (
          <Note icon="lock" text={t(open && slot.endAt > now ? 'schedule.why.frozen' : 'schedule.why.over')} />
        )}
      </Section>
      <Column gap="none">
        {coming &&
          members.map((out) => (
            <MenuRow
              key={out.id}
              icon="person-add-alt"
              label={t(members.length > 1 ? 'schedule.hand.assignFor' : 'schedule.hand.assign', { name: out.label })}
              onPress={() => goOn((done) => <StandInPicker record={record} slot={slot} out={out} onDone={done} />)}
            />
          ))}
        {open && day?.galleyMemberId && day.endAt > now && (
          <MenuRow
            icon="restaurant"
            label={t('schedule.hand.trade', { name: namesText(crew, [day.galleyMemberId]) })}
            onPress={() => goOn((done) => <GalleyPicker record={record} day={day} onDone={done} />)}
          />
        )}
      </Column>
    </Sheet>
  );
}
