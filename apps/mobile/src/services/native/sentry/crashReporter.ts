import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from '../../types';
import { redactBreadcrumb, redactEvent } from './redaction';

/** Starts Sentry, which also captures unhandled errors. Without `dsn`, nothing is reported. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (dsn) {
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      beforeBreadcrumb: redactBreadcrumb,
      beforeSend: redactEvent,
      // A native crash report bypasses both callbacks, so the iOS SDK must not record request URLs.
      enableNetworkBreadcrumbs: false,
    });
  }

  return {
    reportError(error) {
      Sentry.captureException(error);
    },
  };
}
