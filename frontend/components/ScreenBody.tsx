import clsx from 'clsx';
import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { use, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '@/constants/sizes';
import { KeyboardAwareScrollView, KeyboardStickyView } from './keyboard';
import { Pinned } from './Pinned';

export interface ScreenBodyProps {
  children?: ReactNode;
  /** Stays in view above the content, as a scanner must. */
  pinned?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False for a child that scrolls and sets its margins by itself, as PagedList does. */
  scroll?: boolean;
}

export function ScreenBody({
  children,
  pinned,
  footer,
  scroll = true,
}: ScreenBodyProps): ReactElement {
  const insets = useSafeAreaInsets();
  const tabBarHeight = use(BottomTabBarHeightContext);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View
      className="flex-1"
      style={{ paddingBottom: tabBarHeight === undefined ? insets.bottom : 0 }}
    >
      <View className="flex-1">
        {pinned ? <Pinned>{pinned}</Pinned> : null}
        {scroll ? (
          <KeyboardAwareScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            // The extra room keeps the field's error in view too.
            bottomOffset={(footer ? footerHeight : 0) + sizes.button}
            contentContainerStyle={{ flexGrow: 1 }}
          >
            <View className={clsx('grow gap-4 p-gutter', pinned && 'pt-1')}>{children}</View>
          </KeyboardAwareScrollView>
        ) : (
          children
        )}
      </View>
      {footer ? (
        <KeyboardStickyView offset={{ opened: tabBarHeight ?? insets.bottom }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            className="gap-3 border-t border-line bg-page px-gutter py-3"
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}
