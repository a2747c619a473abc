import { fetch as fetchNetworkState } from '@react-native-community/netinfo';
import * as Sentry from '@sentry/react-native';

import type { CrashReporter } from './types/crashReporter';

/** An error's message can quote a name or a URL, so only its type and stack trace are kept. */
function removePersonalText(event: Sentry.ErrorEvent): Sentry.ErrorEvent {
  const { user, contexts, exception } = event;
  return {
    ...event,
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    user: user && { id: user.id },
    contexts: { ...contexts, device: { ...contexts?.device, name: undefined } },
    exception: exception && {
      values: exception.values?.map((error) => ({ ...error, value: undefined })),
    },
  };
}

/** Drops the event while offline; the native SDK would otherwise store it on the device. */
async function prepareEvent(event: Sentry.ErrorEvent): Promise<Sentry.ErrorEvent | null> {
  const { isConnected } = await fetchNetworkState();
  return isConnected === false ? null : removePersonalText(event);
}

/** Without `EXPO_PUBLIC_SENTRY_DSN` the SDK stays uninitialized, and its calls do nothing. */
export const sentryCrashReporter: CrashReporter = {
  startReporting() {
    const dsn = process.env.EXPO_PUBLIC_SENTRY_DSN;
    if (!dsn) return;
    Sentry.init({
      dsn,
      sendDefaultPii: false,
      // Native crashes bypass `beforeSend`, and native breadcrumbs record request URLs.
      maxBreadcrumbs: 0,
      beforeSend: prepareEvent,
    });
  },
  setUserId(userId) {
    Sentry.setUser(userId ? { id: userId } : null);
  },
  reportError(error) {
    Sentry.captureException(error);
  },
  reportApiFailure(failure) {
    const { method, route, status, code } = failure;
    const message = `${method} ${route} failed with code=${code}`;
    Sentry.captureMessage(message, {
      level: status && status >= 500 ? 'error' : 'warning',
      tags: { ...failure },
      // All API failures have the same stack trace, which Sentry would group them by.
      fingerprint: [message],
    });
  },
};
