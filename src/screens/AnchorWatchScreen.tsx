import { AnchorPage } from '../features/anchor/AnchorPage';
import { useRoutes } from '../hooks/routes';
import { Page } from '../ui/Page';

export function AnchorWatchScreen() {
  return <AnchorPage frame={Page} onBack={useRoutes().goBack} />;
}
