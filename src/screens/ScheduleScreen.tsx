import { VoyagePage } from '../features/voyages/VoyagePage';

export function ScheduleScreen() {
  return <VoyagePage title="Schedule">{null}</VoyagePage>;
}
