import type { CrashReporter } from '@/adapters/types/crashReporter';

/** Reports nothing: the browser's console already lists errors and failed requests. */
export const webCrashReporter: CrashReporter = {
  startReporting: () => undefined,
  setUserId: () => undefined,
  reportError: () => undefined,
  reportApiFailure: () => undefined,
};
