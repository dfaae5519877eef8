import { useRef, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

/** Stays above what scrolls. Where even that has no room, as with large text, its end stays in view. */
export function Pinned({ children }: { children: ReactNode }): ReactElement {
  const scroller = useRef<ScrollView>(null);
  return (
    <ScrollView
      ref={scroller}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scroller.current?.scrollToEnd({ animated: false })}
      style={{ flexGrow: 0, flexShrink: 0, maxHeight: '85%' }}
    >
      <View className="gap-2 px-gutter pb-2 pt-3">{children}</View>
    </ScrollView>
  );
}
