import { captureException, init } from '@sentry/react-native';

export function startSentry(dsn: string): (error: unknown) => void {
  init({ dsn, enableNative: false, maxBreadcrumbs: 0, beforeSend: () => null });
  return captureException;
}
