export interface ScreenPrivacy {
  /** Hides or shows the app's content in the system app switcher. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
