/** `inactive` means visible without focus: the app switcher or a system dialog is in front. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppState {
  getState(): AppStatus;
  /** Calls `listener` on each change. Returns the function that unsubscribes. */
  subscribe(listener: (state: AppStatus) => void): () => void;
}
