/** A failed API call, described without any personal text. */
export interface ApiFailure {
  method: string;
  /** The path with `:id` in place of each parameter. */
  route: string;
  /** Undefined when no response arrived. */
  status?: number;
  /** The server's error code, or else the HTTP client's. */
  code?: string;
  /** Identifies the call in the server's logs. */
  requestId?: string;
}

export interface CrashReporter {
  /** Starts to report unhandled errors and native crashes. */
  startReporting: () => void;
  setUserId: (userId: string | undefined) => void;
  /** For an error that an error boundary has caught. */
  reportError: (error: unknown) => void;
  reportApiFailure: (failure: ApiFailure) => void;
}
