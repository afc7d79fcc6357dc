import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useApp } from '../../hooks/useApp';
import { useNow } from '../../hooks/useNow';
import { MINUTE_MS } from '../../lib/time/spans';
import { recentFix } from '../../lib/weather/freshness';
import { hoursFrom, stormOutlook } from '../../lib/weather/outlook';

const HOURS_SHOWN = 48;

/** The cached forecast as it stands by the clock. It is kept fresh while the screen is in view. */
export function useWeather() {
  const { weather, tracking, lifecycle } = useApp();
  const status = useStore(weather.state);
  const forecast = useStore(weather.cache, (cache) => cache.forecast);
  const lastFix = useStore(tracking.state, (state) => state.lastFix);
  const inFront = useStore(lifecycle.state, (state) => state.inFront);
  const inView = useIsFocused() && inFront;
  const now = useNow(MINUTE_MS, forecast);
  const boat = recentFix(lastFix, now);
  const located = boat !== null;

  useEffect(() => {
    if (inView) lifecycle.spawn(weather.keepFresh());
  }, [weather, lifecycle, inView, now, located, status.online]);

  const hours = hoursFrom(forecast, now, HOURS_SHOWN);
  const current = hours.find(({ time }) => time <= now);
  const problem = status.online ? status.problem : ('offline' as const);
  return { now, forecast, boat, hours, current, outlook: stormOutlook(forecast, now), busy: status.busy, problem };
}

export type Weather = ReturnType<typeof useWeather>;
