import { VoyagePage } from '../features/voyages/VoyagePage';

export function LogbookScreen() {
  return <VoyagePage title="Logbook">{null}</VoyagePage>;
}
