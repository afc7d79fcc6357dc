import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { LENGTH_UNITS, SPEED_UNITS, THEME_CHOICES } from '../../lib/settings/settings';
import { Card } from '../../ui/Card';
import { Choices } from '../../ui/Choices';
import { Section } from '../../ui/Section';

export function DisplaySettings() {
  const { state, patch } = useApp().settings;
  const chosen = useStore(state);
  return (
    <Section title={t('settings.display')}>
      <Card>
        <Choices
          label={t('settings.theme')}
          options={THEME_CHOICES}
          value={chosen.theme}
          nameOf={(theme) => t(`settings.themes.${theme}`)}
          onChange={(theme) => patch({ theme })}
        />
        <Choices
          label={t('settings.speed')}
          options={SPEED_UNITS}
          value={chosen.speedUnit}
          nameOf={(unit) => t(`settings.units.${unit}`)}
          onChange={(speedUnit) => patch({ speedUnit })}
        />
        <Choices
          label={t('settings.length')}
          options={LENGTH_UNITS}
          value={chosen.lengthUnit}
          nameOf={(unit) => t(`settings.units.${unit}`)}
          onChange={(lengthUnit) => patch({ lengthUnit })}
        />
      </Card>
    </Section>
  );
}
