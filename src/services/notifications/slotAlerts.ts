import { MINUTE_MS } from '../../lib/time/spans';
import type { Notifier } from './types';

/** Every version of the notifier turns a slot into a notice the same way. */
export function withSlotAlerts<Rest extends Omit<Notifier, 'schedule'>>(rest: Rest): Rest & Notifier {
  const schedule: Notifier['schedule'] = ({ id, title, body, startAt }, leadMin) =>
    rest.post({ id, title, body, at: startAt - leadMin * MINUTE_MS }, 'bell');
  return { ...rest, schedule };
}
