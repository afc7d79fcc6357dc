import { type AnchorWatch, watchSchema } from '../../lib/anchor/watch';
import { SECOND_MS } from '../../lib/time/spans';
import type { Core } from '../core';

const KEY = 'anchor/watch';
const format = { version: 1, schema: watchSchema };

/** Below Android's five seconds between fixes, where the process may end after each one. */
const CALM_SAVE_MS = 4 * SECOND_MS;

/** Everything in a watch but the news that the boat is still inside. */
function essence({ evidence, seenAt, decidedAt, maxDriftM, ...rest }: AnchorWatch): string {
  const { streak, leap, run } = evidence;
  return JSON.stringify([rest, streak, leap, run]);
}

/** The watch in storage. Whatever bears on an alarm is written at once, and an iPhone's fix a second is not. */
export function createWatchRecord({ vault }: Core) {
  let saved = { essence: '', seenAt: 0 };
  return {
    read: () => vault.read(KEY, format),
    async save(watch: AnchorWatch) {
      const next = { essence: essence(watch), seenAt: watch.seenAt };
      if (next.essence === saved.essence && Math.abs(next.seenAt - saved.seenAt) < CALM_SAVE_MS) return;
      saved = next;
      await vault.write(KEY, format, watch);
    },
    erase: () => vault.remove(KEY),
  };
}
