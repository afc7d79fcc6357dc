import { useRoutes } from '../../hooks/routes';
import { useApp } from '../../hooks/useApp';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { usePro } from '../paywall/usePro';
import { useImport } from './useImport';

export function ImportButton() {
  const { transfer } = useApp();
  const routes = useRoutes();
  const { pro, unlock } = usePro();
  const takeIn = useImport();

  async function pick() {
    const reading = (await unlock()) && (await transfer.pick());
    const voyageId = reading && (await takeIn(reading));
    if (voyageId) routes.navigate('Voyage', { voyageId });
  }

  return <Button look="secondary" grow icon={pro ? 'file-open' : 'lock'} label={t('transfer.import')} onPress={pick} />;
}
