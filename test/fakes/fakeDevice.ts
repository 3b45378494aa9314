import type { AppStatus, Device } from '../../src/services/device/Device';

export class FakeDevice implements Device {
  isKeptAwake = false;
  private listeners = new Set<(status: AppStatus) => void>();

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
