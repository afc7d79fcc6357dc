import type { Refusal } from '../lib/schedule/edit';
import type { VoyageRecord } from '../lib/schedule/plan';

export function refusalText(refusal: Refusal, _record: VoyageRecord, _timeZone: string): string {
  return refusal.code;
}

export function warningText(warning: { code: string }, _record: VoyageRecord, _timeZone: string): string {
  return warning.code;
}
