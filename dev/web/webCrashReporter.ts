import type { CrashReporter } from '@/adapters/types/crashReporter';

// STUB
export const webCrashReporter: CrashReporter = {};
