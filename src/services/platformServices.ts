import { Platform } from 'react-native';

import { variantNamed } from '../lib/settings/variant';
import { createArchiver } from './archiver/archiver';
import { createBackend } from './backend/backend';
import { createBilling } from './billing/billing';
import { systemClock } from './clock/systemClock';
import { createCrashes } from './crashes/crashes';
import { createDevice } from './device/device';
import { createFiles } from './files/files';
import { createForecasts } from './forecasts/forecasts';
import { createKeyValue } from './keyValue/keyValue';
import { createLocator } from './location/locator';
import { createNetwork } from './network/network';
import { createNotifier } from './notifications/notifier';
import { createPower } from './power/power';
import { createPrinter } from './printer/printer';
import type { Services } from './services';
import { createSiren } from './siren/siren';
import { createToaster } from './toaster/toaster';
import { createWidget } from './widget/widget';

/** The phone's services, or in a browser their `.web` twins. The bundler fills in the EXPO_PUBLIC_ settings. */
export function createPlatformServices(): Services {
  const inBrowser = Platform.OS === 'web';
  return {
    archiver: createArchiver(),
    backend: createBackend({ baseUrl: inBrowser ? window.location.origin : process.env.EXPO_PUBLIC_API_URL }),
    billing: createBilling(__DEV__ || inBrowser ? 'development' : variantNamed(process.env.EXPO_PUBLIC_VARIANT)),
    clock: systemClock,
    crashes: createCrashes({ dsn: process.env.EXPO_PUBLIC_SENTRY_DSN }),
    device: createDevice(),
    files: createFiles(),
    forecasts: createForecasts({
      baseUrl: process.env.EXPO_PUBLIC_WEATHER_URL,
      apiKey: process.env.EXPO_PUBLIC_WEATHER_KEY,
    }),
    keyValue: createKeyValue(),
    locator: createLocator(),
    network: createNetwork(),
    notifier: createNotifier(),
    power: createPower(),
    printer: createPrinter(),
    siren: createSiren(),
    toaster: createToaster(),
    widget: createWidget(),
  };
}
