import { useApp } from '../../hooks/useApp';
import { usePreference } from '../../hooks/usePreference';
import { t } from '../../i18n/translate';
import { Card } from '../../ui/Card';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';

export function TrackingSetting() {
  const { settings } = useApp();
  const on = usePreference('backgroundTracking');
  return (
    <Section title={t('logbook.title')}>
      <Card>
        <SwitchRow
          label={t('logbook.setting.label')}
          hint={t(on ? 'logbook.setting.on' : 'logbook.setting.off')}
          value={on}
          onChange={(backgroundTracking) => settings.patch({ backgroundTracking })}
        />
      </Card>
    </Section>
  );
}
