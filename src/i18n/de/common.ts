import type { commonEn } from '../en/common';

export const commonDe: typeof commonEn = {
  and: '%{first} und %{last}',
  back: 'Zurück',
  cancel: 'Abbrechen',
  close: 'Schließen',
  days: '%{days}\u00a0Tg.',
  delete: 'Löschen',
  discard: 'Verwerfen',
  discardTitle: 'Eingaben verwerfen?',
  done: 'Fertig',
  hours: '%{hours}\u00a0h',
  keepEditing: 'Weiter bearbeiten',
  loading: 'Lädt…',
  minutes: '%{minutes}\u00a0min',
  nm: 'sm',
  openSettings: 'Einstellungen öffnen',
  pro: 'Pro',
  retry: 'Erneut versuchen',
  save: 'Speichern',
};
