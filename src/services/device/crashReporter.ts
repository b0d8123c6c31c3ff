import * as Sentry from '@sentry/react-native';

import { useConnectivityStore } from '@/stores/connectivity';

import type { CrashReporter } from '../types';

/** Starts Sentry. Without a DSN it stays off, and its calls do nothing. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Breadcrumbs hold URLs with search text, and labels with guests' names.
      maxBreadcrumbs: 0,
      enableAutoSessionTracking: false,
      beforeSend: (event) => (useConnectivityStore.getState().hasNetwork ? event : null),
    });
  }
  return {
    setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
    reportError: (error) => Sentry.captureException(error),
  };
}
