import { useRoutes } from '../hooks/routes';
import { Page } from '../ui/Page';

export function AnchorWatchScreen() {
  const routes = useRoutes();
  return <Page title="AnchorWatch" onBack={routes.goBack}>{null}</Page>;
}
