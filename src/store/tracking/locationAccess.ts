import type { LocationAccess, Locator } from '../../services/location/types';

export type LocationNeed = 'foreground' | 'always' | 'precise';

const meets = (access: LocationAccess, need: LocationNeed) =>
  need === 'foreground' ? access.foreground === 'granted' : access[need];

/** Takes the next step towards a permission: the system's question while it still asks, else its settings. */
export async function mendAccess(locator: Locator, need: LocationNeed): Promise<void> {
  const before = await locator.access();
  if (!before.switchedOn) return locator.openSettings('switch');
  if (before.foreground === 'refused') return locator.openSettings('app');
  if (before.foreground === 'askable') return locator.ask('foreground');
  if (meets(before, need)) return;
  await locator.ask(need === 'always' ? 'always' : 'foreground');
  // Both systems ask for more only once, and do not say whether they did.
  if (!meets(await locator.access(), need)) await locator.openSettings('app');
}
