import type { printEn } from '../en/print';

export const printDe: typeof printEn = {
  button: 'PDF exportieren',
  nothing: 'Erstelle zuerst den Wachplan. Dann lässt er sich drucken.',
  failed: 'Das PDF ließ sich nicht erstellen. Prüfe den freien Speicher und versuch es noch einmal.',
  printed: 'Gedruckt am %{time}',
  zone: 'Bordzeit: %{zone}',
  zoneChange: '%{before}, dann %{after}',
  crew: 'Crew und Verteilung',
  week: 'Woche %{number} von %{total}',
  galley: 'Backschaft: %{name}',
  bosun: 'Bootsmann 8–20 Uhr: %{name}',
  galleyDays: 'Tage Backschaft',
  bosunDays: 'Tage Bootsmann',
};
