import {useEffect} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say each new text. iOS has no live regions. */
export const useAnnounce = (text?: string): void =>
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);
