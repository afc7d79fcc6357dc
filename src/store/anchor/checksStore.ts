import { createStore, type StoreApi } from 'zustand/vanilla';

import type { LocationAccess } from '../../services/location/types';
import type { NotifierPermission } from '../../services/notifications/types';
import type { Battery } from '../../services/power/types';
import type { Core } from '../core';
import type { TrackingStore } from '../tracking/trackingStore';

/** Something that could keep the alarm from waking the crew, the gravest first. */
export type Gap =
  | 'location'
  | 'precise'
  | 'signals'
  | 'notifications'
  | 'browser'
  | 'always'
  | 'task'
  | 'exactAlarms'
  | 'restricted'
  | 'charger';

type Facts = { permission: NotifierPermission | null; restricted: boolean; battery: Battery | null };
type Deps = Core & { tracking: TrackingStore; signals: { state: StoreApi<{ failing: boolean }> } };

/** The two gaps that forbid arming. Approximate location would alarm all night, or never. */
export function locationRefusal(access: LocationAccess): 'location' | 'precise' | null {
  if (access.foreground !== 'granted' || !access.switchedOn) return 'location';
  return access.precise ? null : 'precise';
}

/** Everything that the alarm depends on, looked at again on each return to the app, with the means to mend it. */
export function createChecksStore({ services, lifecycle, tracking, signals }: Deps) {
  const { locator, notifier, power } = services;
  const state = createStore(() => ({ gaps: null as Gap[] | null, battery: null as Battery | null }));
  const facts: Facts = { permission: null, restricted: false, battery: null };

  function publish() {
    const { access, task } = tracking.state.getState();
    const { permission, restricted, battery } = facts;
    if (!access || !permission) return;
    const refusal = locationRefusal(access);
    const located = refusal !== 'location';
    const found: Record<Gap, boolean> = {
      location: !located,
      precise: refusal === 'precise',
      signals: signals.state.getState().failing,
      notifications: permission.notifications !== 'granted',
      browser: !locator.worksLocked,
      always: locator.worksLocked && located && !access.always,
      task: locator.worksLocked && located && task === 'failed',
      exactAlarms: !permission.exactAlarms,
      restricted,
      charger: battery !== null && battery.percent !== null && !battery.charging,
    };
    const gaps = (Object.keys(found) as Gap[]).filter((gap) => found[gap]);
    if (gaps.join() !== state.getState().gaps?.join()) state.setState({ gaps });
  }

  async function readBattery(): Promise<Battery | null> {
    const battery = await power.battery().catch(() => null);
    facts.battery = battery;
    state.setState({ battery });
    publish();
    return battery;
  }

  async function refresh() {
    [facts.permission, facts.restricted] = await Promise.all([
      notifier.permission('siren'),
      power.isRestricted(),
      readBattery(),
    ]);
    publish();
  }

  const mends: Record<Gap, () => Promise<unknown>> = {
    location: () => tracking.allow('foreground'),
    precise: () => tracking.allow('precise'),
    always: () => tracking.allow('always'),
    task: tracking.restart,
    notifications: () =>
      facts.permission?.notifications === 'undetermined'
        ? notifier.requestPermission()
        : notifier.openSettings('notifications'),
    exactAlarms: () => notifier.openSettings('exactAlarms'),
    restricted: () => power.openSettings(),
    signals: lifecycle.upkeep,
    charger: lifecycle.upkeep,
    browser: async () => undefined,
  };

  tracking.state.subscribe((now, before) => (now.access !== before.access || now.task !== before.task) && publish());
  signals.state.subscribe(publish);
  lifecycle.on('open', refresh);

  return {
    state,
    refresh,
    readBattery,
    async mend(gap: Gap) {
      await mends[gap]();
      await refresh();
    },
  };
}
