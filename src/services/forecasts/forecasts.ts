import { SECOND_MS } from '../../lib/time/spans';
import { forecastQuery, readForecast } from '../../lib/weather/openMeteo';
import type { Forecasts } from './types';

const FREE_URL = 'https://api.open-meteo.com';
const PAID_URL = 'https://customer-api.open-meteo.com';
const TIMEOUT_MS = 20 * SECOND_MS;

export type ForecastsConfig = { baseUrl?: string; apiKey?: string };

export function createForecasts({ baseUrl, apiKey }: ForecastsConfig): Forecasts {
  const endpoint = `${(baseUrl || (apiKey ? PAID_URL : FREE_URL)).replace(/\/+$/, '')}/v1/forecast`;
  const key = apiKey ? `&apikey=${encodeURIComponent(apiKey)}` : '';
  return {
    async fetch(position) {
      const request = new AbortController();
      const timer = setTimeout(() => request.abort(), TIMEOUT_MS);
      try {
        const response = await fetch(`${endpoint}?${forecastQuery(position)}${key}`, { signal: request.signal });
        if (!response.ok) return { ok: false, failure: 'refused' };
        const hourly = readForecast(await response.text());
        return hourly ? { ok: true, hourly } : { ok: false, failure: 'garbled' };
      } catch {
        return { ok: false, failure: request.signal.aborted ? 'slow' : 'unreachable' };
      } finally {
        clearTimeout(timer);
      }
    },
  };
}
