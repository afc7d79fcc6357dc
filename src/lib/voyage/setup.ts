import { DAY_MS } from '../time/spans';
import { nextFullHour } from '../time/zone';
import { tidyName } from './names';
import { MAX_PLANNED_DAYS, MAX_TITLE_LENGTH, voyageSetupSchema, type Voyage, type VoyageSetup } from './voyage';

/** A new voyage leaves at the next full hour. The next leg keeps the boat and the way of keeping watch. */
export function newSetup(timeZone: string, now: number, lastLeg?: Voyage): VoyageSetup {
  const habits = lastLeg
    ? voyageSetupSchema.parse(lastLeg)
    : ({
        vessel: null,
        system: 'rotation',
        watchHours: 3,
        watchSize: 1,
        bosunMode: false,
        skipperMode: false,
        shareNights: false,
      } as const);
  return { ...habits, name: '', startAt: nextFullHour(timeZone, now), endAt: null, timeZone };
}

export function tidySetup(setup: VoyageSetup): VoyageSetup {
  return { ...setup, name: tidyName(setup.name), vessel: tidyName(setup.vessel ?? '') || null };
}

export type SetupFaults = {
  name?: 'nameMissing' | 'titleTooLong';
  vessel?: 'titleTooLong';
  endAt?: 'endBeforeStart' | 'tooLong';
};

export function setupFaults({ name, vessel, startAt, endAt }: VoyageSetup): SetupFaults {
  const tooLong = (text: string | null) => [...(text ?? '')].length > MAX_TITLE_LENGTH;
  const faults: SetupFaults = {};
  if (name === '') faults.name = 'nameMissing';
  if (tooLong(name)) faults.name = 'titleTooLong';
  if (tooLong(vessel)) faults.vessel = 'titleTooLong';
  if (endAt !== null && endAt <= startAt) faults.endAt = 'endBeforeStart';
  if (endAt !== null && endAt - startAt > MAX_PLANNED_DAYS * DAY_MS) faults.endAt = 'tooLong';
  return faults;
}

/** The fields in which `after` differs. */
export function changesBetween<Value extends object>(before: Value, after: Value): Partial<Value> {
  const changed = Object.entries(after).filter(([key, value]) => before[key as keyof Value] !== value);
  return Object.fromEntries(changed) as Partial<Value>;
}
