import { StyleSheet } from 'react-native';

import { factsText } from '../../../i18n/listWords';
import { t } from '../../../i18n/translate';
import type { VoyageRecord } from '../../../lib/schedule/plan';
import type { PlanWarning } from '../../../lib/schedule/warnings';
import { corner, space } from '../../../theme/metrics';
import { tones } from '../../../theme/palettes';
import { Card } from '../../../ui/Card';
import { Icon } from '../../../ui/Icon';
import { Column } from '../../../ui/Layout';
import { Sheet } from '../../../ui/Sheet';
import { presentSheet } from '../../../ui/sheets';
import { Txt } from '../../../ui/Txt';
import { mendFor } from './mends';
import { WarningBanner } from './WarningBanner';

/** However many warnings there are, one row names the most urgent and opens them all. */
export function WarningStrip({ record, warnings }: { record: VoyageRecord; warnings: PlanWarning[] }) {
  const [first, ...others] = warnings;
  if (!first) return null;
  const loud = first.code === 'alone';
  const { ink, fill } = tones[loud ? 'danger' : 'caution'];
  const detail = factsText(
    mendFor(first)?.label,
    others.length > 0 && t('schedule.mend.others', { count: others.length }),
  );

  const showAll = () =>
    presentSheet((close) => (
      <Sheet title={t('schedule.mend.title')}>
        {warnings.map((warning, index) => (
          <WarningBanner key={index} record={record} warning={warning} onMended={close} />
        ))}
      </Sheet>
    ));

  return (
    <Card edge={ink} fill={fill} onPress={showAll} style={styles.strip} testID="warning-strip">
      <Icon name={loud ? 'error' : 'warning'} color={ink} size={22} />
      <Column gap="none" grow>
        <Txt face="bar" color={ink}>
          {t(`schedule.headline.${first.code}`)}
        </Txt>
        {detail ? <Txt face="barCaption">{detail}</Txt> : null}
      </Column>
      <Icon name="chevron-right" color={ink} />
    </Card>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingLeft: space.md,
    paddingRight: space.sm,
    borderRadius: corner.control,
  },
});
