import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Has the screen reader speak `message` whenever it changes. */
export function useAnnouncement(message: string | null | undefined): void {
  useEffect(() => {
    if (!message) return;
    if (Platform.OS === 'ios') {
      // By default, VoiceOver abandons its current message, such as a warning, for the next one.
      AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
    } else {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);
}
