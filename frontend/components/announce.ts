import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useInFront } from './useInFront';

/** Has a screen reader say `text`, after whatever it is saying. */
export function announce(text: string): void {
  AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
}

/** Speaks the text of an alert or status, which a phone does not do from the role alone. */
export function useLiveText(text: string | undefined): void {
  const inFront = useInFront();
  useEffect(() => {
    if (text && inFront) announce(text);
  }, [text, inFront]);
}
