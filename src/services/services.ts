import type { Archiver } from './archiver/types';
import type { Backend } from './backend/types';
import type { Billing } from './billing/types';
import type { Clock } from './clock/types';
import type { Crashes } from './crashes/types';
import type { Device } from './device/types';
import type { Files } from './files/types';
import type { Forecasts } from './forecasts/types';
import type { KeyValue } from './keyValue/types';
import type { Locator } from './location/types';
import type { Network } from './network/types';
import type { Notifier } from './notifications/types';
import type { Power } from './power/types';
import type { Printer } from './printer/types';
import type { Siren } from './siren/types';
import type { Toaster } from './toaster/types';
import type { Widget } from './widget/types';

/** Everything that the stores need from the world outside. */
export type Services = {
  archiver: Archiver;
  backend: Backend;
  billing: Billing;
  clock: Clock;
  crashes: Crashes;
  device: Device;
  files: Files;
  forecasts: Forecasts;
  keyValue: KeyValue;
  locator: Locator;
  network: Network;
  notifier: Notifier;
  power: Power;
  printer: Printer;
  siren: Siren;
  toaster: Toaster;
  widget: Widget;
};
