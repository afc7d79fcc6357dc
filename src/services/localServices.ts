import { createLocalArchiver } from './archiver/localArchiver';
import { createLocalBackend } from './backend/localBackend';
import { createLocalBilling } from './billing/localBilling';
import { createLocalClock } from './clock/localClock';
import { createLocalCrashes } from './crashes/localCrashes';
import { createLocalDevice } from './device/localDevice';
import { createLocalFiles } from './files/localFiles';
import { createLocalForecasts } from './forecasts/localForecasts';
import { createLocalKeyValue } from './keyValue/localKeyValue';
import { createLocalLocator } from './location/localLocator';
import { createLocalNetwork } from './network/localNetwork';
import { createLocalNotifier } from './notifications/localNotifier';
import { createLocalPower } from './power/localPower';
import { createLocalPrinter } from './printer/localPrinter';
import type { Services } from './services';
import { createLocalSiren } from './siren/localSiren';
import { createLocalToaster } from './toaster/localToaster';
import { createLocalWidget } from './widget/localWidget';

/** A whole phone in memory, for replay and tests. */
export function createLocalServices(startAt: number) {
  const clock = createLocalClock(startAt);
  return {
    archiver: createLocalArchiver(),
    backend: createLocalBackend(clock),
    billing: createLocalBilling(),
    clock,
    crashes: createLocalCrashes(),
    device: createLocalDevice(),
    files: createLocalFiles(),
    forecasts: createLocalForecasts(),
    keyValue: createLocalKeyValue(),
    locator: createLocalLocator(clock),
    network: createLocalNetwork(),
    notifier: createLocalNotifier(clock),
    power: createLocalPower(),
    printer: createLocalPrinter(),
    siren: createLocalSiren(),
    toaster: createLocalToaster(),
    widget: createLocalWidget(),
  } satisfies Services;
}
