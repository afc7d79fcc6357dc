import { t } from '../../i18n/translate';
import { createSerial } from '../../lib/async/serial';
import type { LocationAccess, TrackingPurpose } from '../../services/location/types';
import type { Core } from '../core';

export type TaskStatus = { access: LocationAccess | null; task: 'off' | 'running' | 'failed' };

/** Keeps the one background task in line with what is wanted. */
export function createTaskControl(core: Core, report: (status: Partial<TaskStatus>) => void) {
  const { services, lifecycle, settings, vault } = core;
  const { locator } = services;
  const inTurn = createSerial();
  const wanted: Partial<Record<TrackingPurpose, boolean>> = {};
  /** Undefined until this process has started or stopped the task, which may have outlived the last one. */
  let applied: TrackingPurpose | null | undefined;

  /** Undefined while storage cannot tell what is wanted: a task that is running is then left alone. */
  function purpose(): TrackingPurpose | null | undefined {
    if (wanted.anchor) return 'anchor';
    if (applied === undefined && vault.state.getState().unreadable.some((key) => key.startsWith('anchor'))) return;
    if (wanted.log === undefined) return;
    return wanted.log && settings.state.getState().backgroundTracking ? 'log' : null;
  }

  async function align(restart: boolean) {
    const { inFront } = lifecycle.state.getState();
    if (inFront) report({ access: await locator.access() });
    const next = purpose();
    if (next === undefined || (next === applied && !(restart && next))) return;
    if (next === null) {
      await locator.stopTask();
      applied = null;
      return report({ task: 'off' });
    }
    if (!inFront && applied === undefined) return;
    const notice = { title: t(`logbook.notice.${next}Title`), body: t(`logbook.notice.${next}Body`) };
    // The status line and the anchor's checks name the cause, and the next upkeep in front tries again.
    applied = await locator.startTask({ purpose: next, notice }).then(
      () => next,
      () => undefined,
    );
    report({ task: applied ? 'running' : 'failed' });
  }

  return {
    wanted,
    /** A registered task may be dead after a force-quit, so `restart` starts it again whatever is believed. */
    reconcile: (restart = false) => inTurn(() => align(restart)).catch(services.crashes.report),
  };
}
