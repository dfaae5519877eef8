import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

const { sliding } = StyleSheet.create({
  sliding: {
    flexShrink: 1,
    animationKeyframes: [{ from: { transform: 'translateY(240px)' } }],
    animationDuration: '160ms',
  } as ViewStyle,
});

/** By CSS, since in a browser Animated takes the thread that the sheet's first reads are waiting for. */
export function SlideUp({ children, fill }: { children: ReactNode; fill?: boolean }): ReactElement {
  return <View style={[sliding, { flexGrow: fill ? 1 : 0 }]}>{children}</View>;
}
