// STUB
export type CrashReporter = object;
