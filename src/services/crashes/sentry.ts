import {
  browserGlobalHandlersIntegration,
  captureException,
  dedupeIntegration,
  init,
  reactNativeErrorHandlersIntegration,
} from '@sentry/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { anonymise } from './anonymise';

/** Returns the function that reports an error. */
export function startSentry(dsn: string): (error: unknown) => void {
  const catchUncaught = Platform.OS === 'web' ? browserGlobalHandlersIntegration : reactNativeErrorHandlersIntegration;
  init({
    dsn,
    release: `crew-watch@${Constants.expoConfig?.version}`,
    initialScope: { contexts: { os: { name: Platform.OS, version: String(Platform.Version) } } },
    // The native SDKs send their own events past beforeSend, with an install id, and keep them while offline.
    enableNative: false,
    enableNativeNagger: false,
    defaultIntegrations: [catchUncaught(), dedupeIntegration()],
    maxBreadcrumbs: 0,
    sendClientReports: false,
    transportOptions: { fetchOptions: { referrerPolicy: 'no-referrer' } },
    beforeSend: (event, hint) => anonymise(event, hint.originalException),
  });
  return (error) => void captureException(error);
}
