import type { Core } from '../core';

export function createBackupStore(_deps: Core & Record<'install' | 'logbook' | 'transfer', unknown>) {
  return {};
}
