import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { Animated } from 'react-native';

/** A sheet's entrance. Modal's own slide would drag the scrim up with the sheet. */
export function SlideUp({ children, fill }: { children: ReactNode; fill?: boolean }): ReactElement {
  const [translateY] = useState(() => new Animated.Value(240));
  useEffect(() => {
    const slide = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: true,
    });
    slide.start();
    return () => slide.stop();
  }, [translateY]);
  return (
    <Animated.View style={{ flexShrink: 1, flexGrow: fill ? 1 : 0, transform: [{ translateY }] }}>
      {children}
    </Animated.View>
  );
}
