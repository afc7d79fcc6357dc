import type { Printer, Printout } from './types';

export type LocalPrinter = Printer & { printed: Printout[] };

export function createLocalPrinter(): LocalPrinter {
  const printed: Printout[] = [];
  return { printed, print: async (printout) => void printed.push(printout) };
}
