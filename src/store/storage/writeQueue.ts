import { createSerial } from '../../lib/async/serial';
import { MINUTE_MS, SECOND_MS } from '../../lib/time/spans';
import type { Clock } from '../../services/clock/types';

type Job = () => Promise<void>;

const FIRST_RETRY_MS = 2 * SECOND_MS;

/**
 * The one queue that all storage goes through. Jobs wait in lanes, usually one for each key. A job that fails stays at
 * the head of its lane and is tried again, so a lane keeps its order and never holds up another.
 */
export function createWriteQueue(clock: Clock, onStalled: (lanes: string[]) => void) {
  const inTurn = createSerial();
  const lanes = new Map<string, Job[]>();
  const stalled = new Set<string>();
  let retryMs = FIRST_RETRY_MS;
  let cancelRetry: (() => void) | undefined;

  function mark(lane: string, isStalled: boolean) {
    if (isStalled !== stalled.has(lane)) {
      if (isStalled) stalled.add(lane);
      else stalled.delete(lane);
      onStalled([...stalled]);
    }
    if (stalled.size === 0) retryMs = FIRST_RETRY_MS;
    else cancelRetry ??= clock.after(retryMs, retry);
  }

  async function drain(lane: string): Promise<boolean> {
    for (let job = lanes.get(lane)?.[0]; job; job = lanes.get(lane)?.[0]) {
      try {
        await job();
      } catch {
        mark(lane, true);
        return false;
      }
      if (lanes.get(lane)?.[0] === job) lanes.get(lane)?.shift();
    }
    lanes.delete(lane);
    mark(lane, false);
    return true;
  }

  async function retry(): Promise<void> {
    cancelRetry?.();
    cancelRetry = undefined;
    retryMs = stalled.size === 0 ? FIRST_RETRY_MS : Math.min(2 * retryMs, MINUTE_MS);
    await Promise.all([...stalled].map((lane) => inTurn(() => drain(lane))));
  }

  return {
    /** Runs after everything queued so far, so a read sees the writes before it. */
    inTurn,
    retry,
    /** Resolves false if the job has to be retried. With `replace`, it takes the place of those still waiting. */
    add(lane: string, job: Job, replace = false): Promise<boolean> {
      lanes.set(lane, replace ? [job] : [...(lanes.get(lane) ?? []), job]);
      return inTurn(() => drain(lane));
    },
    dropLanes(prefix: string) {
      for (const lane of lanes.keys()) {
        if (!lane.startsWith(prefix)) continue;
        lanes.delete(lane);
        mark(lane, false);
      }
    },
  };
}
