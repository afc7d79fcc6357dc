import type { watchEn } from '../en/watch';

export const watchDe: typeof watchEn = {
  onWatch: 'Auf Wache',
  next: 'Nächste Wache',
  you: 'Du',
  galleyToday: 'Backschaft heute: %{name}',
  bosunToday: 'Bootsmann: %{name}',
  keepScreenOn: 'Bildschirm anlassen',
  until: {
    myWatch: 'Deine Wache in',
    myRest: 'Deine Freiwache in',
    change: 'Nächster Wechsel in',
    firstWatch: 'Erste Wache in',
    end: 'Letzte Wache endet in',
  },
  alert: {
    change: '%{names} um %{time} auf Wache',
    myWatch: 'Deine Wache beginnt um %{time}',
    myRest: 'Deine Wache endet um %{time}',
    on: 'An Deck %{span}: %{names}.',
    off: 'Abgelöst: %{names}.',
    openApp: 'Das ist der letzte Weckruf. Öffne die App, um die nächsten zu bekommen.',
    testTitle: 'Probeweckruf',
    testBody: 'So klingt ein Weckruf zur Wache.',
  },
  pause: {
    title: 'Weckrufe pausieren',
    hint: 'Für eine Nacht vor Anker oder im Hafen',
    text: 'Dieses Telefon weckt zu keiner Wache, die vorher beginnt. Wachplan, Logbuch und Ankeralarm laufen weiter.',
    until: 'Bis %{time}',
    paused: 'Weckrufe pausiert bis %{time}',
    resume: 'Jetzt fortsetzen',
  },
  banner: {
    off: 'Weckrufe sind aus',
    offHint: 'Mitteilungen sind nicht erlaubt, also wird niemand geweckt.',
    allow: 'Mitteilungen erlauben',
    late: 'Weckrufe können eine Stunde zu spät kommen',
    lateHint: 'Erlaube „Wecker und Erinnerungen“ für Crew Watch.',
    failed: 'Einige Weckrufe ließen sich nicht stellen',
    failedHint: 'Stell dir einen Wecker, bis diese Meldung verschwindet.',
  },
};
