import type { mapEn } from '../en/map';

export const mapDe: typeof mapEn = {
  credit: '©\u00a0OpenStreetMap-Mitwirkende',
  failed: 'Die Karte lässt sich nicht anzeigen. Alles andere läuft weiter.',
  noCoast: 'Die Küstenlinie ließ sich nicht laden',
  notAChart: 'Keine Seekarte',
  showAll: 'Alles zeigen',
  tooClose: 'Keine Küstenlinie in diesem Maßstab',
};
