import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { Position } from '../../lib/geo/position';
import type { ForecastWind } from '../../lib/log/entry';
import { MINUTE_MS } from '../../lib/time/spans';
import { forecastSchema } from '../../lib/weather/forecast';
import { isFresh, recentFix } from '../../lib/weather/freshness';
import { hourNear, hoursFrom } from '../../lib/weather/outlook';
import type { ForecastFailure } from '../../services/forecasts/types';
import type { Core } from '../core';
import { createStoredState } from '../storage/storedState';
import type { TrackingStore } from '../tracking/trackingStore';

export type WeatherProblem = ForecastFailure | 'noPosition';
type Status = { busy: boolean; online: boolean; problem: WeatherProblem | null };

const format = { version: 1, schema: z.object({ forecast: forecastSchema.nullable() }) };
const RETRY_MS = 5 * MINUTE_MS;

export function createWeatherStore(deps: Core & { tracking: TrackingStore }) {
  const { tracking } = deps;
  const { clock, forecasts, network } = deps.services;
  const cache = createStoredState(deps, 'weather', format, { forecast: null });
  const state = createStore<Status>(() => ({ busy: false, online: true, problem: null }));
  let running: Promise<void> | undefined;
  let triedAt = -Infinity;

  const knownPosition = () => recentFix(tracking.state.getState().lastFix, clock.now());

  async function update(always: boolean): Promise<WeatherProblem | null> {
    state.setState({ online: await network.isOnline() });
    // The position is wanted offline too, to say how far away the cached forecast was taken.
    if (!knownPosition()) await tracking.locate();
    const boat = knownPosition();
    if (!boat) return 'noPosition';
    const { forecast } = cache.state.getState();
    if (!state.getState().online || (!always && isFresh(forecast, boat, clock.now()))) return null;

    const reply = await forecasts.fetch(boat);
    if (!reply.ok) return reply.failure;
    const fetched = { lat: boat.lat, lon: boat.lon, fetchedAt: clock.now(), hourly: reply.hourly };
    if (!hoursFrom(fetched, clock.now(), 24).some(({ windKn }) => windKn !== null)) return 'garbled';
    await cache.patch({ forecast: fetched });
    return null;
  }

  function run(always: boolean): Promise<void> {
    triedAt = clock.now();
    state.setState({ busy: true });
    return (running ??= update(always)
      .then((problem) => state.setState({ problem }))
      .finally(() => {
        running = undefined;
        state.setState({ busy: false });
      }));
  }

  network.onChange((online) => {
    triedAt = -Infinity;
    state.setState({ online });
  });
  tracking.state.subscribe((now, before) => {
    if (now.lastFix !== before.lastFix && state.getState().problem === 'noPosition') triedAt = -Infinity;
  });

  return {
    state,
    cache: cache.state,
    refresh: () => run(true),

    /** For a screen that shows the weather. It may call as often as it likes. Nothing is fetched in the background. */
    async keepFresh() {
      if (Math.abs(clock.now() - triedAt) >= RETRY_MS) await run(false);
    },

    /** From the cache alone. */
    windAt(at: number, position: Position | null): ForecastWind | null {
      const hour = hourNear(cache.state.getState().forecast, at, position);
      return hour && hour.windKn !== null ? { windKn: hour.windKn, dirDeg: hour.dirDeg } : null;
    },
  };
}
