import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Title } from './Title';

/** A tab's screen, or one that stands alone, such as Sign-in. */
export function Screen({
  title,
  children,
  ...body
}: ScreenBodyProps & { title?: string }): ReactElement {
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <ScreenBody {...body}>
        {title ? (
          <Title className={body.scroll === false ? 'px-gutter pt-8' : 'pt-2'}>{title}</Title>
        ) : null}
        {children}
      </ScreenBody>
    </View>
  );
}
