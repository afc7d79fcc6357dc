import type { Clock } from '../clock/types';
import { withSlotAlerts } from './slotAlerts';
import type { Notifier, NotifierPermission, Sound, TimedNotice } from './types';

type Sounded = TimedNotice & { sound: Sound };

export type LocalNotifier = Notifier & {
  /** Everything that has sounded up to the clock's time, in order. */
  fired(): Sounded[];
  /** The ids that have sounded and are still on the screen. */
  shown(): string[];
  setPermission(change: Partial<NotifierPermission>): void;
  settingsOpened: string[];
};

/** Stands in for the system, which outlives the app: it keeps no timer, and works out from the clock what has fired. */
export function createLocalNotifier(clock: Clock): LocalNotifier {
  const waiting = new Map<string, Sounded & { everyMs?: number }>();
  const fired: Sounded[] = [];
  const shown = new Set<string>();
  const settingsOpened: string[] = [];
  let allowed: NotifierPermission = { notifications: 'granted', exactAlarms: true };

  function catchUp() {
    const due: Sounded[] = [];
    for (const item of waiting.values()) {
      while (item.at <= clock.now() && waiting.has(item.id)) {
        const { everyMs, ...notice } = item;
        if (allowed.notifications === 'granted') due.push(notice);
        if (everyMs) item.at += everyMs;
        else waiting.delete(item.id);
      }
    }
    for (const notice of due.sort((a, b) => a.at - b.at)) {
      fired.push(notice);
      shown.add(notice.id);
    }
  }

  async function cancel(ids: string[]) {
    catchUp();
    for (const id of ids) waiting.delete(id);
  }

  return withSlotAlerts<Omit<LocalNotifier, 'schedule'>>({
    async post(notice, sound) {
      catchUp();
      waiting.set(notice.id, { ...notice, sound, at: Math.max(notice.at, clock.now()) });
    },
    async repeat(notice, everyMs) {
      catchUp();
      waiting.set(notice.id, { ...notice, sound: 'siren', at: clock.now() + everyMs, everyMs });
    },
    cancel,
    async withdraw(ids) {
      await cancel(ids);
      for (const id of ids) shown.delete(id);
    },
    async pending() {
      catchUp();
      return [...waiting.values()]
        .map(({ id, at, title, body }) => ({ id, at, title, body }))
        .sort((a, b) => a.at - b.at);
    },
    permission: async () => allowed,
    async requestPermission() {
      if (allowed.notifications === 'undetermined') allowed = { ...allowed, notifications: 'granted' };
      return allowed;
    },
    openSettings: async (page) => void settingsOpened.push(page),
    settingsOpened,
    fired() {
      catchUp();
      return [...fired];
    },
    shown() {
      catchUp();
      return [...shown];
    },
    setPermission(change) {
      catchUp();
      allowed = { ...allowed, ...change };
    },
  });
}
