export interface SystemAdapter {
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  /** Opens the share sheet with `message`. */
  shareText: (message: string) => Promise<void>;
}
