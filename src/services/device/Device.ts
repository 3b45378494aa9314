/** `inactive` is iOS only: the app is visible behind a system panel or the app switcher. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface Device {
  /** Returns the unsubscribe function. */
  subscribeToAppStatus(listener: (status: AppStatus) => void): () => void;
  /** Android's Back. The newest listener runs first, and returns true to consume the press. */
  subscribeToBackPress(listener: () => boolean): () => void;
  setKeepAwake(isEnabled: boolean): void;
}
