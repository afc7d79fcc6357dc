import { useRoutes } from '../hooks/routes';
import { Page } from '../ui/Page';

export function WeatherScreen() {
  const routes = useRoutes();
  return <Page title="Weather" onBack={routes.goBack}>{null}</Page>;
}
