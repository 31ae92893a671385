import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Announces `text` to screen readers whenever it changes to a non-null value. */
export function useAnnouncement(text: string | null): void {
  useEffect(() => {
    if (text !== null) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
}
