import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { sizes } from '@/constants/sizes';
import { listScroller } from './listScroller';
import { LoadingState } from './states';

interface Props<Item> {
  items: readonly Item[];
  keyOf: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Scrolls with the rows. */
  header?: ReactNode;
  empty?: ReactElement;
  /** True while a page is on its way, the first included. */
  loading?: boolean;
  /** Called near the end. Leave it out once there are no more pages. */
  onLoadMore?: () => void;
}

/** Draws only the rows near the screen. It belongs in a screen with `scroll={false}`. */
export function PagedList<Item>({
  items,
  keyOf,
  renderItem,
  header,
  empty,
  loading,
  onLoadMore,
}: Props<Item>): ReactElement {
  return (
    <FlatList
      tabIndex={0}
      data={items}
      keyExtractor={keyOf}
      renderItem={({ item }) => <View className="pb-2.5">{renderItem(item)}</View>}
      ListHeaderComponent={header ? <View className="gap-3 pb-4">{header}</View> : null}
      ListEmptyComponent={loading ? null : empty}
      ListFooterComponent={loading ? <LoadingState /> : null}
      onEndReached={() => {
        if (!loading) onLoadMore?.();
      }}
      onEndReachedThreshold={1}
      initialNumToRender={6}
      maxToRenderPerBatch={4}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={listScroller}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingVertical: 16 }}
    />
  );
}
