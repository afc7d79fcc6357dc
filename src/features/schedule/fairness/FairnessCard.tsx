import { StyleSheet } from 'react-native';

import { usePhoneZone } from '../../../hooks/usePhoneZone';
import { factsText } from '../../../i18n/listWords';
import { hoursText } from '../../../i18n/scheduleWords';
import { durationText } from '../../../i18n/timeWords';
import { t } from '../../../i18n/translate';
import { adviceText, daysText, restText } from '../../../i18n/turnWords';
import type { FairnessRow } from '../../../lib/schedule/fairness';
import type { VoyageRecord } from '../../../lib/schedule/plan';
import type { RestAdvice } from '../../../lib/schedule/restAdvice';
import type { BarScale } from '../../../lib/scheduleView/bars';
import { labelCrew } from '../../../lib/voyage/names';
import { space } from '../../../theme/metrics';
import { Avatar } from '../../../ui/Avatar';
import { Bar } from '../../../ui/Bar';
import { Caption } from '../../../ui/Caption';
import { Card } from '../../../ui/Card';
import { Column, Row } from '../../../ui/Layout';
import { Pill } from '../../../ui/Pill';
import { Txt } from '../../../ui/Txt';
import { useIsCramped } from '../../../ui/useIsCramped';
import { Note } from '../Note';

type Props = { record: VoyageRecord; row: FairnessRow; most: BarScale; advice?: RestAdvice };

const shareOf = (value: number, most: number) => (most === 0 ? 0 : value / most);

export function FairnessCard({ record, row, most, advice }: Props) {
  const timeZone = usePhoneZone();
  const cramped = useIsCramped();
  const member = labelCrew(record.crew).get(row.memberId)!;
  const { stoodMs, plannedMs, nightMs, galleyDays, bosunDays, shortestRestMs } = row;
  const figures = [
    { key: 'night', text: hoursText(nightMs), share: shareOf(nightMs, most.nightMs) },
    { key: 'galley', text: daysText(galleyDays), share: shareOf(galleyDays, most.galleyDays) },
    { key: 'bosun', text: daysText(bosunDays), share: shareOf(bosunDays, most.bosunDays) },
    {
      key: 'rest',
      text: restText(shortestRestMs),
      share: shareOf(shortestRestMs ?? 0, most.restMs),
    },
  ] as const;
  const shown = figures.filter(({ key }) => key !== 'bosun' || most.bosunDays > 0);

  return (
    <Card testID="fairness-row" style={styles.card}>
      <Row style={cramped && styles.stacked}>
        {!cramped && <Avatar member={member} />}
        <Column gap="none" grow={!cramped}>
          <Row wrap style={styles.name}>
            <Txt face="button">{member.label}</Txt>
            {member.id === record.voyage.meMemberId && <Pill label={t('watch.you')} tone="info" icon="star" />}
            {member.leftAt !== null && <Pill label={t('schedule.fairness.left')} />}
          </Row>
          <Caption>
            {factsText(
              t('schedule.fairness.stood', { hours: hoursText(stoodMs) }),
              plannedMs > 0 && t('schedule.fairness.planned', { hours: hoursText(plannedMs) }),
            )}
          </Caption>
        </Column>
        <Txt face="heading">{hoursText(stoodMs + plannedMs)}</Txt>
      </Row>
      <Bar
        parts={[
          { share: shareOf(stoodMs, most.deckMs), color: 'text' },
          { share: shareOf(plannedMs, most.deckMs), color: 'accent' },
        ]}
      />
      <Row wrap>
        {shown.map(({ key, text, share }) => (
          <Column key={key} gap="none" style={styles.figure}>
            <Caption>{t(`schedule.fairness.${key}`)}</Caption>
            <Txt face="figures">{text}</Txt>
            <Bar parts={[{ share, color: 'quiet' }]} />
          </Column>
        ))}
      </Row>
      {row.availableMs > 0 && row.availableMs < most.availableMs && (
        <Note
          icon="timelapse"
          text={t('schedule.fairness.share', { time: durationText(row.availableMs), share: hoursText(row.shareMs) })}
        />
      )}
      {advice && <Note icon="hotel" text={adviceText(advice, record.crew, timeZone)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: space.md, gap: space.sm, marginBottom: space.sm },
  stacked: { flexDirection: 'column', alignItems: 'stretch', gap: 0 },
  name: { rowGap: 0 },
  figure: { flexGrow: 1, minWidth: 52, maxWidth: '100%' },
});
