import { StyleSheet } from 'react-native';

import { usePhoneZone } from '../../hooks/usePhoneZone';
import { clockText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import type { LogLine } from '../../lib/log/days';
import { space } from '../../theme/metrics';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Row } from '../../ui/Layout';
import { Pill } from '../../ui/Pill';
import { Txt } from '../../ui/Txt';
import { EntryFacts } from './EntryFacts';

const badges = {
  watchChange: { tone: 'quiet', icon: 'sync-alt' },
  manual: { tone: 'info', icon: 'edit' },
  anchorAlarm: { tone: 'danger', icon: 'anchor' },
} as const;

type Props = { line: LogLine; selected: boolean; onPress: () => unknown };

export function EntryCard({ line, selected, onPress }: Props) {
  const timeZone = usePhoneZone();
  const { at, kind, note } = line.entry;
  return (
    <Card testID="log-entry" edge={selected ? 'accent' : 'outline'} onPress={onPress} style={styles.card}>
      <Row wrap style={styles.top}>
        <Txt face="heading">{clockText(at, timeZone)}</Txt>
        <Pill label={t(`logbook.kind.${kind}`)} {...badges[kind]} />
      </Row>
      <EntryFacts {...line} />
      {note ? (
        <Row style={styles.note}>
          <Icon name="notes" color="accent" size={20} />
          <Txt style={styles.noteText}>{note}</Txt>
        </Row>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs, paddingVertical: space.md },
  top: { justifyContent: 'space-between' },
  note: { alignItems: 'flex-start', paddingTop: space.xs },
  noteText: { flex: 1 },
});
