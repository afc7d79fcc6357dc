import { countOver } from '../schedule/lookup';
import type { VoyageRecord, WatchSlot } from '../schedule/plan';
import { membersOf } from '../voyage/names';

/** What the widget shows from `fromMs` until the next frame begins. The native side draws these texts as they are. */
export type WidgetFrame = {
  fromMs: number;
  heading: string;
  body: string;
  /** Stands beside a countdown to `countdownToMs`. Both are null in a frame without a countdown. */
  countdownLabel: string | null;
  countdownToMs: number | null;
};

export type WidgetTexts = Record<
  'app' | 'noVoyage' | 'onWatch' | 'changeIn' | 'nextWatch' | 'startsIn' | 'openApp',
  string
>;

/** Over 16 days of the shortest watches. Each run of the app or its location task renews them. */
const MOST_WATCHES = 200;

/** One frame for each watch from the one in progress, then a last one that lasts until the app runs again. */
export function widgetTimeline(active: VoyageRecord | null, now: number, texts: WidgetTexts): WidgetFrame[] {
  const notice = (fromMs: number, body: string): WidgetFrame => ({
    fromMs,
    heading: texts.app,
    body,
    countdownLabel: null,
    countdownToMs: null,
  });
  if (!active) return [notice(0, texts.noVoyage)];

  // A small widget has no room for more than two lines of one name each.
  const namesOn = ({ memberIds }: WatchSlot) =>
    membersOf(active.crew, memberIds)
      .map(({ emoji, label }) => `${emoji}\u00a0${label}`)
      .join(memberIds.length > 2 ? ', ' : '\n');

  const first = countOver(active.plan.slots, now);
  const frames: WidgetFrame[] = [];
  // No frame starts at `now`, so the timeline stays the same for the whole of a watch.
  let coveredTo = 0;
  for (const slot of active.plan.slots.slice(first, first + MOST_WATCHES)) {
    const body = namesOn(slot);
    if (slot.startAt > Math.max(coveredTo, now)) {
      const heading = texts.nextWatch;
      frames.push({ fromMs: coveredTo, heading, body, countdownLabel: texts.startsIn, countdownToMs: slot.startAt });
    }
    const heading = texts.onWatch;
    frames.push({ fromMs: slot.startAt, heading, body, countdownLabel: texts.changeIn, countdownToMs: slot.endAt });
    coveredTo = slot.endAt;
  }
  // A voyage stays active until someone ends it, so "No active voyage" would be untrue here.
  return [...frames, notice(coveredTo, texts.openApp)];
}
