import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Has the screen reader speak `text` each time it changes after the first render. */
export function useAnnouncement(text: string | null): void {
  const previousTextRef = useRef(text);
  useEffect(() => {
    if (text !== null && text !== previousTextRef.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    previousTextRef.current = text;
  }, [text]);
}
