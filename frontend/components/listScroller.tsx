import type { ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { sizes } from '@/constants/sizes';
import { KeyboardAwareScrollView } from './keyboard';

/** A FlatList's `renderScrollComponent`. It keeps a field in the header clear of the keyboard. */
export function listScroller(props: ScrollViewProps): ReactElement<ScrollViewProps> {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={2 * sizes.button}
      onScroll={(event) => {
        // A list that was just covered reports itself at the top, and would come back blank.
        if (event.nativeEvent.layoutMeasurement?.height !== 0) props.onScroll?.(event);
      }}
    />
  );
}
