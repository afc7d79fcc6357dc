import { captureException, init } from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { anonymise } from './anonymise';

/** These catch what nobody caught, on a phone and in a browser. The others collect things. */
const INTEGRATIONS = ['ReactNativeErrorHandlers', 'GlobalHandlers', 'Dedupe'];

/** Returns the function that reports an error. */
export function startSentry(dsn: string): (error: unknown) => void {
  init({
    dsn,
    release: `crew-watch@${Constants.expoConfig?.version}`,
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    // The native SDKs send their own events past beforeSend, with an install id, and keep them while offline.
    enableNative: false,
    enableNativeNagger: false,
    integrations: (all) => all.filter(({ name }) => INTEGRATIONS.includes(name)),
    maxBreadcrumbs: 0,
    sendClientReports: false,
    transportOptions: { fetchOptions: { referrerPolicy: 'no-referrer' } },
    beforeSend: (event, hint) => anonymise(event, hint.originalException),
  });
  return captureException;
}
