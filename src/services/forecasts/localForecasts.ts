import type { Position } from '../../lib/geo/position';
import type { ForecastReply, Forecasts } from './types';

export type LocalForecasts = Forecasts & {
  asked: Position[];
  /** The reply from now on. Until one is set, the service is unreachable. */
  answer(reply: ForecastReply): void;
};

export function createLocalForecasts(): LocalForecasts {
  const asked: Position[] = [];
  let current: ForecastReply = { ok: false, failure: 'unreachable' };
  return {
    asked,
    answer: (reply) => void (current = reply),
    async fetch(position) {
      asked.push(position);
      return current;
    },
  };
}
