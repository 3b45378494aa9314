import type { Device } from '../src/services/device/Device';

/** Makes the Escape key stand in for Android's Back button. */
export function mapEscapeToBack(device: Device): Device {
  const listeners = new Set<() => boolean>();
  window.addEventListener('keydown', ({ key }) => {
    if (key === 'Escape') [...listeners].reverse().some((listener) => listener());
  });
  return {
    ...device,
    subscribeToBackPress(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
