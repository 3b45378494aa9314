import type { AppStatus, Device } from '../../src/services/device/Device';

export class FakeDevice implements Device {
  isKeptAwake = false;
  private backListeners = new Set<() => boolean>();
  private listeners = new Set<(status: AppStatus) => void>();

  subscribeToBackPress(listener: () => boolean) {
    this.backListeners.add(listener);
    return () => this.backListeners.delete(listener);
  }

  /** Returns whether the app consumed the press. */
  pressBack(): boolean {
    return [...this.backListeners].reverse().some((listener) => listener());
  }

  subscribeToAppStatus(listener: (status: AppStatus) => void) {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setKeepAwake(isEnabled: boolean) {
    this.isKeptAwake = isEnabled;
  }

  emitAppStatus(status: AppStatus) {
    this.listeners.forEach((listener) => listener(status));
  }
}
