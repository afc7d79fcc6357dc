import { useRoutes } from '../../hooks/routes';
import { useVoyage } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { Empty } from '../../ui/Empty';
import { useScheduleEdit } from './useScheduleEdit';
import { useWarnings } from './warnings/useWarnings';
import { WarningBanner } from './warnings/WarningBanner';

export function NoSchedule() {
  const record = useVoyage();
  const routes = useRoutes();
  const change = useScheduleEdit();
  const warnings = useWarnings(record);
  if (record.voyage.status === 'finished') {
    return <Empty icon="event-busy" title={t('schedule.noWatches')} text={t('schedule.noWatchesHint')} />;
  }
  return (
    <>
      <Empty
        icon="event-note"
        title={t('schedule.empty')}
        text={t('schedule.emptyHint')}
        action={{ label: t('schedule.generate'), onPress: () => change(record.voyage.id, { kind: 'generate' }) }}
      />
      {warnings.map((warning) =>
        warning.code === 'needsTwo' ? (
          <Button
            key={warning.code}
            look="secondary"
            icon="group"
            label={t('voyage.toCrew')}
            onPress={() => routes.navigate('Crew')}
          />
        ) : (
          <WarningBanner key={warning.code} record={record} warning={warning} />
        ),
      )}
    </>
  );
}
