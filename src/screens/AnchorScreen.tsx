import { VoyagePage } from '../features/voyages/VoyagePage';

export function AnchorScreen() {
  return <VoyagePage title="Anchor">{null}</VoyagePage>;
}
