import type { Fix } from '../lib/geo/position';
import { drainPromises } from '../services/clock/localClock';
import { createLocalServices } from '../services/localServices';
import { createApp } from './app';

/** The real app on a phone in memory, for replay, tests and benchmarks. It starts locked, with nothing loaded. */
export function createLocalPhone(startAt: number, services = createLocalServices(startAt)) {
  const phone = {
    services,
    app: createApp(services),

    async open() {
      await phone.app.lifecycle.open();
      await drainPromises();
    },
    async lock() {
      await phone.app.lifecycle.close();
      await drainPromises();
    },
    /** Hands fixes over where the background location task does. */
    deliver: (fixes: Fix[]) => phone.app.tracking.deliver(fixes),

    /** The process dies and a new one starts, locked. Storage and what the system holds survive. */
    async restart() {
      await drainPromises();
      services.clock.dropTimers();
      services.network.dropListeners();
      await services.siren.stop();
      phone.app = createApp(services);
    },
  };
  return phone;
}

export type LocalPhone = ReturnType<typeof createLocalPhone>;
