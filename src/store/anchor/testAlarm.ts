import { createStore } from 'zustand/vanilla';

import { t } from '../../i18n/translate';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/spans';
import type { Core } from '../core';

const ID = 'anchor-test';
/** Long enough to lock the phone and put it down. */
const DELAY_MS = 8 * SECOND_MS;

/** A test goes the way of a real alarm: the same notification, siren and screen. */
export function createTestAlarm({ services: { clock, notifier } }: Core) {
  const state = createStore(() => ({ dueAt: null as number | null, sounding: false }));

  function soundIfDue() {
    const { dueAt } = state.getState();
    if (dueAt === null || clock.now() < dueAt) return;
    // A suspended app gets here long after the notification has sounded, when a siren would only startle.
    state.setState({ dueAt: null, sounding: clock.now() - dueAt < MINUTE_MS });
  }

  return {
    state,
    soundIfDue,
    async begin() {
      if ((await notifier.permission('siren')).notifications === 'undetermined') await notifier.requestPermission();
      const at = clock.now() + DELAY_MS;
      state.setState({ dueAt: at });
      await notifier.post(
        { id: ID, at, title: t('anchor.alarm.test.title'), body: t('anchor.alarm.test.text') },
        'siren',
      );
    },
    async end() {
      state.setState({ dueAt: null, sounding: false });
      await notifier.withdraw([ID]);
    },
  };
}
