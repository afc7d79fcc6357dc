import { useRoutes } from '../../hooks/routes';
import { t } from '../../i18n/translate';
import { Button } from '../../ui/Button';
import { useStartVoyage } from './useStartVoyage';

/** Stands under a draft's schedule too, which looks ready but wakes nobody. */
export function StartButton() {
  const routes = useRoutes();
  const start = useStartVoyage();
  const onPress = async () => (await start()) && routes.navigate('Dashboard');
  return <Button icon="sailing" label={t('voyage.start.button')} onPress={onPress} />;
}
