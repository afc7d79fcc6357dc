import { createStore } from 'zustand/vanilla';

import { alertText } from '../i18n/alertWords';
import { t } from '../i18n/translate';
import { ALERT_PREFIX, wantedAlerts } from '../lib/alerts/wantedAlerts';
import { createSerial } from '../lib/async/serial';
import type { VoyageRecord } from '../lib/schedule/plan';
import { MINUTE_MS, SECOND_MS } from '../lib/time/spans';
import type { NotifierPermission } from '../services/notifications/types';
import type { Core } from './core';

export const TEST_DELAY_S = 5;

type AlertState = { permission: NotifierPermission | null; failed: boolean };

/** Keeps the system's pending watch alerts equal to those that the active voyage wants. */
export function createAlertStore({ services: { clock, crashes, notifier }, lifecycle, settings, voyages }: Core) {
  const state = createStore<AlertState>(() => ({ permission: null, failed: false }));
  const inTurn = createSerial();
  /** For this voyage and between these moments, nothing needs topping up. */
  let settled: { record: VoyageRecord | null; from: number; until: number } | undefined;
  // Android goes on listing alerts whose alarms a force-stop or a revoked permission has wiped.
  let distrustPending = false;

  async function makePendingMatch() {
    const record = voyages.active();
    if (record === undefined) return;
    const pending = (await notifier.pending()).filter(({ id }) => id.startsWith(ALERT_PREFIX));
    const now = clock.now();
    const pendingAt = new Map(pending.map(({ id, at }) => [id, at]));
    const wanted = record ? wantedAlerts(record, settings.state.getState(), pendingAt, now) : [];

    const unwanted = pending.filter(({ id }) => !wanted.some((alert) => alert.id === id));
    if (unwanted.length > 0) await notifier.cancel(unwanted.map(({ id }) => id));

    const { timeZone } = lifecycle.state.getState();
    let failure: unknown;
    for (const alert of wanted) {
      const { id, at, slot } = alert;
      const { title, body } = alertText(alert, record?.crew ?? [], timeZone);
      const old = pending.find((other) => other.id === id);
      if (!distrustPending && old?.at === at && old.title === title && old.body === body) continue;
      await notifier
        .schedule({ id, startAt: slot.startAt, title, body }, (slot.startAt - at) / MINUTE_MS)
        .catch((error: unknown) => (failure = error));
    }
    if (failure) throw failure;
    distrustPending = false;
    settled = { record, from: now, until: wanted[0]?.at ?? Infinity };
  }

  const sync = () =>
    inTurn(async () => {
      settled = undefined;
      const failed = await makePendingMatch().then(
        () => false,
        (error: unknown) => (crashes.report(error), true),
      );
      if (failed !== state.getState().failed) state.setState({ failed });
    });

  const isSettled = (now: number) =>
    settled && settled.record === voyages.active() && now >= settled.from && now < settled.until;

  async function adopt(permission: NotifierPermission) {
    const before = state.getState().permission;
    if (before?.notifications !== permission.notifications || before.exactAlarms !== permission.exactAlarms) {
      distrustPending = true;
      state.setState({ permission });
    }
    await sync();
  }

  const askPermission = async () => adopt(await notifier.requestPermission());

  voyages.onChange(sync);
  settings.state.subscribe((now, before) => {
    const changed = now.leadMin !== before.leadMin || now.alertsPause !== before.alertsPause;
    if (changed && lifecycle.state.getState().loaded) void sync();
  });
  lifecycle.state.subscribe((now, before) => now.timeZone !== before.timeZone && void sync());
  lifecycle.on('open', async () => adopt(await notifier.permission()));
  lifecycle.on('upkeep', () => isSettled(clock.now()) || sync());

  return {
    state,
    sync,
    askPermission,
    /** Sounds a real alert in a few seconds, so that the phone can be locked first. False without permission. */
    async test(): Promise<boolean> {
      await askPermission();
      if (state.getState().permission?.notifications !== 'granted') return false;
      const text = { title: t('watch.alert.testTitle'), body: t('watch.alert.testBody') };
      await notifier.schedule({ id: 'test-alert', startAt: clock.now() + TEST_DELAY_S * SECOND_MS, ...text }, 0);
      return true;
    },
  };
}
