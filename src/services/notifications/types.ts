/** The ship's bell calls the next watch. The siren is the anchor alarm. Each has its own channel on Android. */
export type Sound = 'bell' | 'siren';

export type Notice = { id: string; title: string; body: string };
export type TimedNotice = Notice & { at: number };

export type NotifierPermission = {
  /** Blocked or silenced counts as denied. Undetermined means that asking will show the system's question. */
  notifications: 'granted' | 'denied' | 'undetermined';
  exactAlarms: boolean;
};

/** Scheduling an id again replaces the pending one, and a time that has passed fires at once. */
export type Notifier = {
  /** Rings the bell `leadMin` minutes before the slot starts. */
  schedule(slot: Notice & { startAt: number }, leadMin: number): Promise<void>;
  post(notice: TimedNotice, sound: Sound): Promise<void>;
  /** Sounds the siren after `everyMs` (a minute or more) and at that interval until cancelled, with no app running. */
  repeat(notice: Notice, everyMs: number): Promise<void>;
  cancel(ids: string[]): Promise<void>;
  /** Cancels, and also takes those already shown off the screen, which ends their sound. */
  withdraw(ids: string[]): Promise<void>;
  /** Soonest first. */
  pending(): Promise<TimedNotice[]>;
  permission(sound?: Sound): Promise<NotifierPermission>;
  requestPermission(): Promise<NotifierPermission>;
  openSettings(page: 'notifications' | 'exactAlarms'): Promise<void>;
};
