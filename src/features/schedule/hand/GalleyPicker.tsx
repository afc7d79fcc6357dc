import { useNow } from '../../../hooks/useNow';
import { factsText } from '../../../i18n/listWords';
import { dateText } from '../../../i18n/timeWords';
import { t } from '../../../i18n/translate';
import type { DutyDay, VoyageRecord } from '../../../lib/schedule/plan';
import { daysToTrade } from '../../../lib/scheduleView/choices';
import { labelCrew } from '../../../lib/voyage/names';
import { Avatar } from '../../../ui/Avatar';
import { List } from '../../../ui/List';
import { MenuRow } from '../../../ui/MenuRow';
import { Sheet } from '../../../ui/Sheet';
import { Txt } from '../../../ui/Txt';
import { confirmEdit } from './EffectSheet';

export function GalleyPicker({ record, day, onDone }: { record: VoyageRecord; day: DutyDay; onDone: () => void }) {
  const now = useNow();
  const cookOn = ({ galleyMemberId }: DutyDay) => labelCrew(record.crew).get(galleyMemberId!)!;
  const pick = ({ date }: DutyDay) =>
    confirmEdit(record, { kind: 'tradeGalley', dates: [day.date, date] }, t('schedule.hand.tradeYes'), onDone);
  return (
    <Sheet
      title={t('schedule.hand.tradePick')}
      subtitle={factsText(cookOn(day).label, dateText(day.date))}
      scroll={false}
    >
      <List
        data={daysToTrade(record, day, now)}
        keyExtractor={({ date }) => date}
        ListEmptyComponent={<Txt>{t('schedule.hand.noOtherDay')}</Txt>}
        renderItem={({ item }) => (
          <MenuRow
            lead={<Avatar member={cookOn(item)} />}
            label={dateText(item.date)}
            hint={cookOn(item).label}
            onPress={() => pick(item)}
          />
        )}
      />
    </Sheet>
  );
}
