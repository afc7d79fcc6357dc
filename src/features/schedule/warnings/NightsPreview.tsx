import { StyleSheet } from 'react-native';

import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { namesText } from '../../../i18n/listWords';
import { hoursText, refusalText } from '../../../i18n/scheduleWords';
import { t } from '../../../i18n/translate';
import type { VoyageRecord } from '../../../lib/schedule/plan';
import { corner, space } from '../../../theme/metrics';
import { Card } from '../../../ui/Card';
import { Txt } from '../../../ui/Txt';
import { Waiting } from '../../../ui/Waiting';
import { BeforeAfter } from '../BeforeAfter';
import { useNightsPreview } from './useNightsPreview';

/** Of a large crew, so many with the most night hours and so many with the fewest. */
const AT_EACH_END = 3;

export function NightsPreview({ record }: { record: VoyageRecord }) {
  const timeZone = usePhoneZone();
  const preview = useNightsPreview(record);
  if (!preview) return <Waiting text={t('schedule.mend.working')} />;
  if (!preview.ok) return <Txt>{refusalText(preview.refusal, record, timeZone)}</Txt>;

  const { members, spreadMs } = preview;
  const shown = members.filter((_, index) => index < AT_EACH_END || index >= members.length - AT_EACH_END);
  return (
    <Card testID="nights-preview" style={styles.card}>
      <Txt face="overline" color="quiet">
        {t('schedule.mend.nightHours')}
      </Txt>
      <BeforeAfter label={t('schedule.mend.spread')} values={spreadMs} textOf={hoursText} />
      {shown.map(({ memberId, nightMs }) => (
        <BeforeAfter key={memberId} label={namesText(record.crew, [memberId])} values={nightMs} textOf={hoursText} />
      ))}
      {shown.length < members.length && (
        <Txt face="caption" color="quiet">
          {t('schedule.mend.between', { count: members.length - shown.length })}
        </Txt>
      )}
      {spreadMs.after >= spreadMs.before && <Txt>{t('schedule.mend.noBetter')}</Txt>}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs, padding: space.md, borderRadius: corner.control } });
