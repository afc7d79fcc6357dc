import { createStore } from 'zustand/vanilla';

import { alarmNotice } from '../../i18n/anchorWords';
import { lostAt } from '../../lib/anchor/decide';
import { ALARM_KINDS, type AlarmKind, type AnchorWatch, soundingAlarms } from '../../lib/anchor/watch';
import { createSerial } from '../../lib/async/serial';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/spans';
import type { Core } from '../core';

/** Only the GPS-lost one and the repeating one ever wait in the system's list. */
const idOf = (kind: AlarmKind) => `anchor-${kind}`;
const REPEAT_ID = 'anchor-repeat';

/** The siren's sound file lasts just under this. */
const SOUND_MS = 30 * SECOND_MS;
/** The deadline is rounded up to this, so that an iPhone's fix every second does not move it every second. */
const DEADLINE_STEP_MS = 5 * SECOND_MS;

/** Makes the siren and the notifications agree with the watch. Each call that fails is made again the next time. */
export function createSignals({ services, settings, lifecycle }: Core) {
  const { clock, crashes, notifier, siren } = services;
  const state = createStore(() => ({ failing: false }));
  const inTurn = createSerial();
  /** When each alarm's notification was last shown. */
  const shownAt = new Map<AlarmKind, number>();
  /** What the system was last told to keep waiting, by notification id. */
  const waiting = new Map<string, number | string>();
  let clearing = false;

  const words = (kind: AlarmKind, watch: AnchorWatch) =>
    alarmNotice(kind, watch, settings.state.getState().lengthUnit, lifecycle.state.getState().timeZone);

  async function keepWaiting(id: string, version: number | string, send: () => Promise<void>) {
    if (waiting.get(id) === version) return;
    await send();
    waiting.set(id, version);
  }

  async function withdraw(kinds: readonly AlarmKind[]) {
    const ids = [...kinds.map(idOf), REPEAT_ID];
    await notifier.withdraw(ids);
    for (const kind of kinds) shownAt.delete(kind);
    for (const id of ids) waiting.delete(id);
  }

  async function clear() {
    await withdraw(ALARM_KINDS);
    clearing = false;
  }

  /** Android's reliable sound is the notification's, so the most urgent alarm is shown afresh as its sound runs out. */
  async function show(kind: AlarmKind, watch: AnchorWatch, again: boolean) {
    const [now, last] = [clock.now(), shownAt.get(kind)];
    if (last !== undefined && !(again && Math.abs(now - last) >= SOUND_MS)) return;
    await notifier.post({ id: idOf(kind), at: now, ...words(kind, watch) }, 'siren');
    shownAt.set(kind, now);
    waiting.delete(idOf(kind));
  }

  function notificationSteps(watch: AnchorWatch): (() => Promise<void>)[] {
    const sounding = soundingAlarms(watch);
    const [urgent] = sounding;
    const over = [...shownAt.keys()].filter((kind) => !sounding.includes(kind));
    const steps = sounding.map((kind) => () => show(kind, watch, kind === urgent));
    if (over.length > 0) steps.unshift(() => withdraw(over));

    // These two outlive the process. While it lives, each fresh fix pushes them back.
    const deadline = Math.ceil(lostAt(watch) / DEADLINE_STEP_MS) * DEADLINE_STEP_MS;
    if (!sounding.includes('gpsLost')) {
      const id = idOf('gpsLost');
      steps.push(() =>
        keepWaiting(id, deadline, () => notifier.post({ id, at: deadline, ...words('gpsLost', watch) }, 'siren')),
      );
    }
    const everyMs = urgent ? MINUTE_MS : Math.max(MINUTE_MS, deadline - clock.now() + SOUND_MS);
    steps.push(() =>
      keepWaiting(REPEAT_ID, urgent ?? deadline, () =>
        notifier.repeat({ id: REPEAT_ID, ...words(urgent ?? 'gpsLost', watch) }, everyMs),
      ),
    );
    return steps;
  }

  async function errorsOf(steps: (() => Promise<void>)[]): Promise<unknown[]> {
    const errors: unknown[] = [];
    for (const step of steps) await step().catch((error: unknown) => errors.push(error));
    return errors;
  }

  return {
    state,
    /** Neither the siren nor the notifications wait for the other. Never rejects. */
    async match(watch: AnchorWatch | null, testing: boolean) {
      const loud = testing || (watch !== null && soundingAlarms(watch).length > 0);
      const errors = await Promise.all([
        errorsOf([loud ? siren.start : siren.stop]),
        inTurn(() => errorsOf(watch ? notificationSteps(watch) : clearing ? [clear] : [])),
      ]).then((lists) => lists.flat());
      const failing = errors.length > 0;
      if (failing === state.getState().failing) return;
      if (failing) crashes.report(errors[0]);
      state.setState({ failing });
    },
    /** Takes over the notifications of an earlier process, so that dismissing the alarm ends them too. */
    adopt(watch: AnchorWatch) {
      for (const kind of soundingAlarms(watch)) shownAt.set(kind, -Infinity);
    },
    /** Without this, having no watch leaves the notifications alone: the watch may only be unreadable. */
    release: () => void (clearing = true),
    /** Whether the system still holds the notifications of a watch. */
    areSet: () => inTurn(async () => (await notifier.pending()).some(({ id }) => id === REPEAT_ID)),
  };
}
