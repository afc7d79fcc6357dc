import type { Toaster } from './types';

export function createLocalToaster(): Toaster & { shown: string[] } {
  const shown: string[] = [];
  return { shown, show: (_tone, text) => void shown.push(text) };
}
