import type { ComponentProps } from 'react';

import { useRoutes } from '../../hooks/routes';
import { useVoyage } from '../../hooks/useVoyage';
import { t } from '../../i18n/translate';
import { Page } from '../../ui/Page';

/** The page of one of a voyage's tabs. It leads back to the list of voyages. */
export function VoyagePage(props: Omit<ComponentProps<typeof Page>, 'onBack' | 'backLabel'>) {
  const routes = useRoutes();
  const { voyage } = useVoyage();
  return <Page subtitle={voyage.name} backLabel={t('voyage.all')} onBack={() => routes.popTo('Voyages')} {...props} />;
}
