import { systemClock } from '../clock/systemClock';
import { createPageSound } from '../siren/pageSound';
import { withSlotAlerts } from './slotAlerts';
import type { Notifier, NotifierPermission, Sound, TimedNotice } from './types';

/** The pending list is mirrored under this key of sessionStorage, where it can be inspected. */
const MIRROR_KEY = 'crew-watch/pending-notifications';

/** Safari on an iPhone has no Notification API outside the home screen. */
const hasApi = () => typeof Notification !== 'undefined';

async function permission(): Promise<NotifierPermission> {
  const answer = hasApi() ? Notification.permission : 'denied';
  return { notifications: answer === 'default' ? 'undetermined' : answer, exactAlarms: true };
}

/** Works only while the page is open. */
export function createNotifier(): Notifier {
  const waiting = new Map<string, { notice: TimedNotice; stop: () => void }>();
  const shown = new Map<string, () => void>();
  const sounds = { bell: createPageSound('bell'), siren: createPageSound('siren') };

  const list = () => [...waiting.values()].map(({ notice }) => notice).sort((a, b) => a.at - b.at);
  const mirror = () => sessionStorage.setItem(MIRROR_KEY, JSON.stringify(list()));

  function show({ id, title, body }: TimedNotice, sound: Sound) {
    sounds[sound].play();
    shown.set(id, sounds[sound].stop);
    if (!hasApi() || Notification.permission !== 'granted') return;
    try {
      const banner = new Notification(title, { body, tag: id, requireInteraction: true });
      shown.set(id, () => {
        sounds[sound].stop();
        banner.close();
      });
    } catch {
      // Chrome on Android lets only a service worker show one. The sound has to do.
    }
  }

  function wait(notice: TimedNotice, sound: Sound, everyMs?: number) {
    // The network may be gone by the time it is due.
    sounds[sound].load();
    waiting.get(notice.id)?.stop();
    const stop = systemClock.after(notice.at - Date.now(), () => {
      // A timer cannot reach further than 24 days.
      if (Date.now() < notice.at) return wait(notice, sound, everyMs);
      waiting.delete(notice.id);
      show(notice, sound);
      if (everyMs) wait({ ...notice, at: Date.now() + everyMs }, sound, everyMs);
      else mirror();
    });
    waiting.set(notice.id, { notice, stop });
    mirror();
  }

  async function cancel(ids: string[]) {
    for (const id of ids) {
      waiting.get(id)?.stop();
      waiting.delete(id);
    }
    mirror();
  }

  mirror();
  return withSlotAlerts({
    post: async (notice, sound) => wait(notice, sound),
    repeat: async (notice, everyMs) => wait({ ...notice, at: Date.now() + everyMs }, 'siren', everyMs),
    cancel,
    async withdraw(ids) {
      for (const id of ids) {
        shown.get(id)?.();
        shown.delete(id);
      }
      await cancel(ids);
    },
    pending: async () => list(),
    permission,
    async requestPermission() {
      if (hasApi()) await Notification.requestPermission();
      return permission();
    },
    // A page cannot open the browser's settings.
    openSettings: async () => undefined,
  });
}
