import { AnchorPage } from '../features/anchor/AnchorPage';
import { VoyagePage } from '../features/voyages/VoyagePage';

export function AnchorScreen() {
  return <AnchorPage frame={VoyagePage} />;
}
