import type { Position } from '../../lib/geo/position';
import type { ForecastHour } from '../../lib/weather/forecast';

export type ForecastFailure = 'unreachable' | 'slow' | 'refused' | 'garbled';

export type ForecastReply = { ok: true; hourly: ForecastHour[] } | { ok: false; failure: ForecastFailure };

export type Forecasts = {
  /** Never rejects. */
  fetch(position: Position): Promise<ForecastReply>;
};
