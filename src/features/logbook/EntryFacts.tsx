import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { usePreference } from '../../hooks/usePreference';
import { entryPositionText, forecastWindText, handOverText, legText } from '../../i18n/logbookWords';
import { t } from '../../i18n/translate';
import type { LogLine } from '../../lib/log/days';
import { MINUTE_MS } from '../../lib/time/spans';
import { Column } from '../../ui/Layout';
import { Txt } from '../../ui/Txt';

function NoPosition({ at }: { at: number }) {
  const { tracking, services } = useApp();
  const coming = useStore(tracking.state, ({ locating }) => locating > 0 && services.clock.now() - at < MINUTE_MS);
  return <Txt color="quiet">{t(coming ? 'logbook.entry.locating' : 'logbook.entry.noPosition')}</Txt>;
}

/** What the app recorded for an entry: where, who, and the way since the last one. */
export function EntryFacts({ entry, leg }: LogLine) {
  const speedUnit = usePreference('speedUnit');
  const lengthUnit = usePreference('lengthUnit');
  const handOver = handOverText(entry);
  const details = [leg && legText(leg, speedUnit), entry.wind && forecastWindText(entry.wind, speedUnit)];
  return (
    <Column gap="none">
      {entry.position ? (
        <Txt face="strong" style={styles.figures}>
          {entryPositionText(entry.position, lengthUnit)}
        </Txt>
      ) : (
        <NoPosition at={entry.at} />
      )}
      {handOver ? <Txt>{handOver}</Txt> : null}
      {details.filter(Boolean).map((text) => (
        <Txt key={text} face="caption" color="quiet">
          {text}
        </Txt>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ figures: { fontVariant: ['tabular-nums'] } });
