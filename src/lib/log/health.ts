import { FIX_WINDOW_MS } from './bestFix';

export type LoggingFacts = {
  access: { foreground: string; always: boolean; precise: boolean; switchedOn: boolean };
  backgroundTracking: boolean;
  taskFailed: boolean;
  worksLocked: boolean;
  /** Since the last fix, or since the voyage started if that is later. */
  silentMs: number;
};

/** The gravest thing that stands between a locked phone and a complete log. */
export function loggingHealth({ access, backgroundTracking, taskFailed, worksLocked, silentMs }: LoggingFacts) {
  if (!access.switchedOn) return 'switchedOff';
  if (access.foreground !== 'granted') return 'notAllowed';
  if (!access.precise) return 'approximate';
  if (!backgroundTracking) return 'foregroundOnly';
  if (taskFailed) return 'failed';
  // A task can be registered and dead, so only fixes prove that it works.
  if (silentMs > FIX_WINDOW_MS) return 'silent';
  if (!worksLocked) return 'browser';
  return access.always ? 'working' : 'whileInUse';
}
