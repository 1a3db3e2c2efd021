export interface Links {
  /** Rejects when no installed app handles `url`. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings, where permissions are granted. */
  openSystemSettings(): Promise<void>;
}
