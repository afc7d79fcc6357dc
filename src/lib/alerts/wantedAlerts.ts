import type { VoyageRecord } from '../schedule/plan';
import type { Preferences } from '../settings/settings';
import { MINUTE_MS } from '../time/spans';
import { watchCalls, type WatchCall } from './calls';
import { pausedUntil } from './pause';

/** iOS keeps 64 notifications. The anchor watch has three of the rest, and the test alert one. */
const MOST_ALERTS = 60;
export const ALERT_PREFIX = 'watch-';

/** `last`: no alert follows unless the app runs again. */
export type WantedAlert = WatchCall & { id: string; at: number; last: boolean };

/** `pendingAt` holds the time of each alert that the system has not sounded yet, by id. */
export function wantedAlerts(
  record: VoyageRecord,
  { leadMin, alertsPause }: Pick<Preferences, 'leadMin' | 'alertsPause'>,
  pendingAt: ReadonlyMap<string, number>,
  now: number,
): WantedAlert[] {
  const alerts: WantedAlert[] = [];
  const quietUntil = pausedUntil(alertsPause, record.voyage.id, now) ?? -Infinity;
  for (const call of watchCalls(record, now)) {
    // A watch that starts as the pause ends is still announced.
    if (call.slot.startAt < quietUntil) continue;
    const id = `${ALERT_PREFIX}${call.slot.startAt}`;
    const due = call.slot.startAt - leadMin * MINUTE_MS;
    // One that is overdue but has not sounded stays: the system may be late, or the lead time was just raised.
    const at = due > now ? due : pendingAt.get(id);
    if (at !== undefined) alerts.push({ ...call, id, at, last: false });
    if (alerts.length === MOST_ALERTS) break;
  }
  const final = alerts.at(-1);
  if (final) final.last = alerts.length === MOST_ALERTS || record.voyage.endAt === null;
  return alerts;
}
