import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenBody, type ScreenBodyProps } from './ScreenBody';
import { Title } from './Title';

/** A tab's screen, or one that stands alone, such as Sign-in. */
export function Screen({
  title,
  children,
  pinned,
  ...body
}: ScreenBodyProps & { title?: string }): ReactElement {
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <ScreenBody
        {...body}
        pinned={
          pinned && (
            <>
              {title ? <Title>{title}</Title> : null}
              {pinned}
            </>
          )
        }
      >
        {title && !pinned ? (
          <Title className={body.scroll === false ? 'px-gutter pt-8' : 'pt-2'}>{title}</Title>
        ) : null}
        {children}
      </ScreenBody>
    </View>
  );
}
