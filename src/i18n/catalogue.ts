import { anchorDe } from './de/anchor';
import { backupDe } from './de/backup';
import { commonDe } from './de/common';
import { crewDe } from './de/crew';
import { logbookDe } from './de/logbook';
import { mapDe } from './de/map';
import { printDe } from './de/print';
import { scheduleDe } from './de/schedule';
import { settingsDe } from './de/settings';
import { transferDe } from './de/transfer';
import { voyageDe } from './de/voyage';
import { watchDe } from './de/watch';
import { weatherDe } from './de/weather';
import { widgetDe } from './de/widget';
import { anchorEn } from './en/anchor';
import { backupEn } from './en/backup';
import { commonEn } from './en/common';
import { crewEn } from './en/crew';
import { logbookEn } from './en/logbook';
import { mapEn } from './en/map';
import { printEn } from './en/print';
import { scheduleEn } from './en/schedule';
import { settingsEn } from './en/settings';
import { transferEn } from './en/transfer';
import { voyageEn } from './en/voyage';
import { watchEn } from './en/watch';
import { weatherEn } from './en/weather';
import { widgetEn } from './en/widget';

const en = {
  anchor: anchorEn,
  backup: backupEn,
  common: commonEn,
  crew: crewEn,
  logbook: logbookEn,
  map: mapEn,
  print: printEn,
  schedule: scheduleEn,
  settings: settingsEn,
  transfer: transferEn,
  voyage: voyageEn,
  watch: watchEn,
  weather: weatherEn,
  widget: widgetEn,
};

const de: typeof en = {
  anchor: anchorDe,
  backup: backupDe,
  common: commonDe,
  crew: crewDe,
  logbook: logbookDe,
  map: mapDe,
  print: printDe,
  schedule: scheduleDe,
  settings: settingsDe,
  transfer: transferDe,
  voyage: voyageDe,
  watch: watchDe,
  weather: weatherDe,
  widget: widgetDe,
};

export const catalogue = { en, de };
export type Language = keyof typeof catalogue;

/** A text, or a pair chosen by `count`. */
type Entry = string | { one: string; other: string };
type Paths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Entry ? Key : `${Key}.${Paths<Tree[Key]>}`;
}[keyof Tree & string];

export type TextKey = Paths<typeof en>;
