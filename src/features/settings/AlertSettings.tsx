import { useApp } from '../../hooks/useApp';
import { usePreference } from '../../hooks/usePreference';
import { t } from '../../i18n/translate';
import { LEAD_MINUTES } from '../../lib/settings/settings';
import { TEST_DELAY_S } from '../../store/alertStore';
import { Button } from '../../ui/Button';
import { Caption } from '../../ui/Caption';
import { Card } from '../../ui/Card';
import { Choices } from '../../ui/Choices';
import { Section } from '../../ui/Section';
import { AlertBanner } from '../status/AlertBanner';

export function AlertSettings() {
  const { settings, alerts, services } = useApp();

  async function test() {
    if (await alerts.test()) services.toaster.show('info', t('settings.testComing', { seconds: TEST_DELAY_S }));
    else services.toaster.show('danger', t('watch.banner.off'));
  }

  return (
    <Section title={t('settings.alerts')}>
      <AlertBanner />
      <Card>
        <Choices
          label={t('settings.lead')}
          options={LEAD_MINUTES}
          value={usePreference('leadMin')}
          nameOf={(minutes) => t('common.minutes', { minutes })}
          onChange={(leadMin) => settings.patch({ leadMin })}
        />
        <Button label={t('settings.test')} icon="notifications-active" look="secondary" onPress={test} />
        <Caption>{t('settings.mutedHint')}</Caption>
      </Card>
    </Section>
  );
}
