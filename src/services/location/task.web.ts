import type { DeliverFixes } from './types';
import { pageTask } from './pageTask';

export function defineLocationTask(deliver: DeliverFixes): void {
  pageTask.deliver = deliver;
}
