import type { mapEn } from '../en/map';

export const mapDe: typeof mapEn = {
  crash: {
    back: 'Zurück zur App',
    text: 'Alles Gespeicherte ist noch da. Erinnerungen, Logbuch und Ankerwache laufen weiter.',
    title: 'Diese Ansicht ist abgestürzt',
  },
  credit: '©\u00a0OpenStreetMap-Mitwirkende',
  failed: 'Die Karte lässt sich nicht anzeigen. Alles andere läuft weiter.',
  noCoast: 'Die Küstenlinie ließ sich nicht laden',
  notAChart: 'Keine Seekarte',
  showAll: 'Alles zeigen',
  tooClose: 'Keine Küstenlinie in diesem Maßstab',
};
