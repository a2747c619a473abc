import type { CrashReporter } from './types/crashReporter';

// STUB
export const sentryCrashReporter: CrashReporter = {};
