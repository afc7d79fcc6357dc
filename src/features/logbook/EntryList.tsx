import { useCallback, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useApp } from '../../hooks/useApp';
import { usePhoneZone } from '../../hooks/usePhoneZone';
import { useActiveVoyageId, useVoyage } from '../../hooks/useVoyage';
import { sailedIn } from '../../i18n/logbookWords';
import { dateText } from '../../i18n/timeWords';
import { t } from '../../i18n/translate';
import type { LogDay, LogLine } from '../../lib/log/days';
import { space } from '../../theme/metrics';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { Column, Row } from '../../ui/Layout';
import { List } from '../../ui/List';
import { Section } from '../../ui/Section';
import { Txt } from '../../ui/Txt';
import { Waiting } from '../../ui/Waiting';
import { EntryCard } from './EntryCard';
import { LoggingStatus } from './LoggingStatus';
import { LogTotals } from './LogTotals';
import { LogUnreadable } from './LogUnreadable';
import { useLogReading } from './useLogReading';

const ENTRIES_A_PAGE = 20;

type Props = {
  /** Starts the list at this moment, and not at the newest entry. */
  until?: number;
  selectedId?: string;
  onOpen: (line: LogLine) => unknown;
  onShowNewest: () => void;
};

function DayHeading({ date, runM }: LogDay) {
  return (
    <Row wrap style={styles.day}>
      <Section title={dateText(date)} />
      <Txt color="quiet">{t('logbook.dayRun', { distance: sailedIn(runM).text })}</Txt>
    </Row>
  );
}

/** Newest first. Older days are read as the list nears them. */
export function EntryList({ until = Infinity, selectedId, onOpen, onShowNewest }: Props) {
  const { logbook } = useApp();
  const { id, status } = useVoyage().voyage;
  const logged = useActiveVoyageId() === id;
  const timeZone = usePhoneZone();
  const [count, setCount] = useState(ENTRIES_A_PAGE);
  const read = useCallback(() => logbook.page(id, timeZone, count, until), [logbook, id, timeZone, count, until]);
  const { value: page, retry } = useLogReading(read);
  const rows = useMemo(
    () => (page?.days ?? []).flatMap((day) => [...day.lines.filter(({ entry }) => entry.at <= until), day]).reverse(),
    [page, until],
  );

  const header =
    until < Infinity ? (
      <Button look="secondary" icon="arrow-upward" label={t('logbook.newest')} onPress={onShowNewest} />
    ) : (
      <Column>
        {logged && <LoggingStatus />}
        {status !== 'draft' && <LogTotals voyageId={id} />}
      </Column>
    );
  const empty = <Empty icon="menu-book" title={t('logbook.empty.title')} text={t(`logbook.empty.${status}`)} />;

  return (
    <List
      data={rows}
      extraData={selectedId}
      keyExtractor={(row) => ('date' in row ? row.date : row.entry.id)}
      renderItem={({ item }) =>
        'date' in item ? (
          <DayHeading {...item} />
        ) : (
          <EntryCard line={item} selected={item.entry.id === selectedId} onPress={() => onOpen(item)} />
        )
      }
      ListHeaderComponent={header}
      ListEmptyComponent={page ? empty : page === null ? <LogUnreadable onRetry={retry} /> : <Waiting />}
      ListFooterComponent={page?.more ? <Waiting /> : undefined}
      onEndReached={() => page?.more && setCount(rows.length + ENTRIES_A_PAGE)}
      initialNumToRender={6}
      tabIndex={0}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: space.sm, paddingBottom: space.lg },
  day: { justifyContent: 'space-between', paddingTop: space.md },
});
