import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { usePreference } from '../../hooks/usePreference';
import { forecastWindText, handOverTexts, legText, provenanceText } from '../../i18n/logbookWords';
import { t } from '../../i18n/translate';
import { formatPosition } from '../../lib/geo/coordinates';
import type { LogLine } from '../../lib/log/days';
import { MINUTE_MS } from '../../lib/time/spans';
import { space } from '../../theme/metrics';
import { Caption } from '../../ui/Caption';
import { Column, Row } from '../../ui/Layout';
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
  const provenance = entry.position && provenanceText(entry.position, lengthUnit);
  const details = [leg && legText(leg, speedUnit), entry.wind && forecastWindText(entry.wind, speedUnit)];
  return (
    <Column gap="none">
      {entry.position ? (
        <Row wrap gap="none">
          <Txt face="figures" style={styles.spaced}>
            {formatPosition(entry.position)}
          </Txt>
          <Caption>{provenance}</Caption>
        </Row>
      ) : (
        <NoPosition at={entry.at} />
      )}
      <Row wrap gap="none">
        {handOverTexts(entry).map((text) => (
          <Txt key={text} style={styles.spaced}>
            {text}
          </Txt>
        ))}
      </Row>
      {details.filter(Boolean).map((text) => (
        <Caption key={text}>{text}</Caption>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ spaced: { paddingRight: space.md } });
