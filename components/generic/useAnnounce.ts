import {useEffect, useState} from 'react';
import {AccessibilityInfo} from 'react-native';

/** Has a screen reader say each new text. iOS has no live regions. */
export const useAnnounce = (text?: string): void =>
  useEffect(() => {
    if (text) {
      AccessibilityInfo.announceForAccessibility(text);
    }
  }, [text]);

/** The same, but not for the text that the caller starts with. */
export const useAnnounceChange = (text: string): void => {
  const [first, setFirst] = useState<string | undefined>(text);
  if (first !== undefined && first !== text) {
    setFirst(undefined);
  }
  useAnnounce(first === undefined ? text : undefined);
};
