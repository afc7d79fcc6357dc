import type { Fix } from '../../lib/geo/position';

export type LocationAccess = {
  /** `askable`: the system will show its question. `refused`: only its settings can change the answer. */
  foreground: 'granted' | 'askable' | 'refused';
  always: boolean;
  /** Approximate location counts as granted, and is kilometres off. */
  precise: boolean;
  /** The phone's own location switch. */
  switchedOn: boolean;
};

export type TrackingPurpose = 'log' | 'anchor';

/** The notice is the notification that Android shows for as long as the task runs. */
export type TrackingPlan = { purpose: TrackingPurpose; notice: { title: string; body: string } };

export type DeliverFixes = (fixes: Fix[]) => Promise<void>;

export type Locator = {
  /** False in a browser, which gives fixes only while its page is open. */
  worksLocked: boolean;
  access(): Promise<LocationAccess>;
  /** Shows the system's question, where it still will. */
  ask(scope: 'foreground' | 'always'): Promise<void>;
  /** Opens the system's page for this app's permissions, or for the phone's location switch. */
  openSettings(page: 'app' | 'switch'): Promise<void>;
  /** Null on any failure. The system may answer from its cache, so check the fix's time. */
  position(timeoutMs: number): Promise<Fix | null>;
  /** Starts the one background task, or changes its options. Android refuses this from the background. */
  startTask(plan: TrackingPlan): Promise<void>;
  stopTask(): Promise<void>;
};
