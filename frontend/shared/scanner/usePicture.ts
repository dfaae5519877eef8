// The camera decodes its whole frame, of which the pane shows only a part.
import type { BarcodeScanningResult } from 'expo-camera';
import { useEffect, useLayoutEffect, useRef, useState, type RefObject } from 'react';
import { Platform, type LayoutChangeEvent, type View } from 'react-native';
import { placeInPane } from './placeInPane';

const BLOCKED_FOR_MS = 1500;

interface Picture {
  readonly pane: RefObject<View | null>;
  readonly onLayout: (event: LayoutChangeEvent) => void;
  readonly onRead: (read: BarcodeScanningResult) => void;
  /** Android reports one code a frame, so one outside the pane can hide the one inside. */
  readonly isBlocked: boolean;
}

/** Passes on the codes whose middle the user can see. */
export function usePicture(onCode: ((raw: string) => void) | undefined): Picture {
  const pane = useRef<View>(null);
  const size = useRef({ width: 0, height: 0 });
  const unblock = useRef<ReturnType<typeof setTimeout>>(undefined);
  const [isBlocked, setBlocked] = useState(false);
  // On the web, the camera keeps its first callback and may finish a frame after it has stopped.
  const listener = useRef(onCode);
  useLayoutEffect(() => {
    listener.current = onCode;
    return () => void (listener.current = undefined);
  }, [onCode]);
  useEffect(() => () => clearTimeout(unblock.current), []);

  return {
    pane,
    isBlocked,
    onLayout: ({ nativeEvent }) => void (size.current = nativeEvent.layout),
    onRead({ data, bounds }) {
      const { x, y } = placeInPane(bounds, pane.current);
      if (x > 0 && y > 0 && x < size.current.width && y < size.current.height)
        return listener.current?.(data);
      if (Platform.OS !== 'android') return;
      setBlocked(true);
      clearTimeout(unblock.current);
      unblock.current = setTimeout(() => setBlocked(false), BLOCKED_FOR_MS);
    },
  };
}
