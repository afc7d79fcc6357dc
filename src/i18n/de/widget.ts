import type { widgetEn } from '../en/widget';

export const widgetDe: typeof widgetEn = {
  app: 'Crew Watch',
  changeIn: 'Wachwechsel in',
  nextWatch: 'Nächste Wache',
  noVoyage: 'Kein aktiver Törn',
  onWatch: 'Auf Wache',
  openApp: 'Öffne die App für die nächsten Wachen',
  startsIn: 'Beginnt in',
};
