import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

export function announceMessage(message) {
  AccessibilityInfo.announceForAccessibility(message);
}

/** Speaks `message` to a screen reader whenever it changes. iOS has no live regions. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) announceMessage(message);
  }, [message]);
}
