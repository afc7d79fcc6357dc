import { useMemo, useReducer, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../../hooks/useNow';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { useVoyage } from '../../hooks/useVoyage';
import { factsText, namesText } from '../../i18n/listWords';
import { clockText, momentText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import { countdownTarget } from '../../lib/alerts/countdown';
import { dayAt, firstSlotAfter, slotAt } from '../../lib/schedule/lookup';
import { MINUTE_MS } from '../../lib/time/spans';
import { dateIn } from '../../lib/time/zone';
import { space } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Txt } from '../../ui/Txt';
import { Countdown } from './Countdown';
import { WatchCard } from './WatchCard';

/** The countdown, what bears on it, who is on deck, who comes next, and the day's other duties. */
export function WatchNow({ notices }: { notices: ReactNode }) {
  const record = useVoyage();
  const timeZone = usePhoneZone();
  const [reached, onReached] = useReducer((count: number) => count + 1, 0);
  const occasion = useMemo(() => ({ record, reached }), [record, reached]);
  const now = useNow(MINUTE_MS, occasion);
  const { voyage, crew, plan } = record;

  const target = countdownTarget(record, now);
  const current = slotAt(plan.slots, now);
  const next = firstSlotAfter(plan.slots, now);
  const day = dayAt(plan.days, now);
  const duties = factsText(
    day?.galleyMemberId && t('watch.galleyToday', { name: namesText(crew, [day.galleyMemberId]) }),
    day?.bosunMemberId && t('watch.bosunToday', { name: namesText(crew, [day.bosunMemberId]) }),
  );
  const whenText = (at: number) =>
    (dateIn(timeZone, at) === dateIn(timeZone, now) ? clockText : momentText)(at, timeZone);

  return (
    <>
      {target && (
        <Card style={styles.countdown} testID="countdown">
          <Txt face="overline" color="accent" center>
            {t(`watch.until.${target.kind}`)}
          </Txt>
          <Countdown until={target.at} onReached={onReached} />
          <Txt face="strong" color="quiet" center>
            {factsText(
              target.kind.startsWith('my') && voyage.meMemberId && namesText(crew, [voyage.meMemberId]),
              whenText(target.at),
            )}
          </Txt>
        </Card>
      )}
      {notices}
      {current && <WatchCard slot={current} now={now} />}
      {next && <WatchCard slot={next} now={now} />}
      {duties ? (
        <Card>
          <Row gap="md">
            <Icon name="restaurant" color="quiet" />
            <Txt face="strong">{duties}</Txt>
          </Row>
        </Card>
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({ countdown: { gap: space.xs, paddingHorizontal: space.xs } });
