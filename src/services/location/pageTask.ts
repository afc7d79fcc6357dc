import type { DeliverFixes } from './types';

/** A browser has no task manager, so the task's entry waits here for the locator. */
export const pageTask: { deliver?: DeliverFixes } = {};
