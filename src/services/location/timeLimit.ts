import type { Fix } from '../../lib/geo/position';
import type { Clock } from '../clock/types';

export function fixWithin(clock: Clock, timeoutMs: number, request: Promise<Fix | null>): Promise<Fix | null> {
  return new Promise((resolve) => {
    const cancel = clock.after(timeoutMs, () => resolve(null));
    request.then(resolve, () => resolve(null)).finally(cancel);
  });
}
