import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Reads each new `message` aloud. Android reads an `aria-live` view by itself, and iOS does not. */
export function useAnnouncement(message: string, isInLiveRegion = true): void {
  useEffect(() => {
    if (message !== '' && (Platform.OS === 'ios' || !isInLiveRegion))
      AccessibilityInfo.announceForAccessibility(message);
  }, [message, isInLiveRegion]);
}
