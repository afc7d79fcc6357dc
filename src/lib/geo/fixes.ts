import { MINUTE_MS, SECOND_MS } from '../time/spans';

/** How often a fix is needed for each purpose. */
export const FIX_INTERVAL_MS = { log: 2 * MINUTE_MS, anchor: 5 * SECOND_MS };
