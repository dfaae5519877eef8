// Only blocks near the screen are mounted, and each reads its own rows. So memory stays flat however
// far the user scrolls, and a save or sync reads again only what is in view.
import type { Sample } from '@csc/domain';
import { memo, useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import { ErrorState } from '@/components';
import { listScroller } from '@/components/listScroller';
import { sizes } from '@/constants/sizes';
import type { Shown } from '@/data/database/read-records';
import { useSiteQuery } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { TubeRows } from '@/shared/records/TubeRow';
import { tubesAt } from './queries';
import { BLOCK_SIZE, type Matches } from './useMatches';

const USUAL_ROW_HEIGHT = 106;

const Rows = memo(function Rows({
  tubes,
  inView = BLOCK_SIZE,
}: {
  tubes: readonly Shown<Sample>[];
  inView?: number;
}): ReactElement {
  return (
    <View className="gap-2.5 pb-2.5">
      <TubeRows tubes={tubes} inView={inView} />
    </View>
  );
});

interface BlockProps {
  index: number;
  rowids: readonly number[];
  /** A block that returns keeps its old height while it loads, so that the list does not jump. */
  heights: Map<number, number>;
}

function Block({ index, rowids, heights }: BlockProps): ReactElement {
  const own = rowids.slice(index * BLOCK_SIZE, (index + 1) * BLOCK_SIZE);
  const { data, error, refetch } = useSiteQuery(
    ['samples', 'rows', own],
    (sql) => tubesAt(sql, own),
    { keepPrevious: true },
  );
  if (error) return <ErrorState message={explain(error)} onRetry={() => void refetch()} />;
  if (!data)
    return <View style={{ height: heights.get(index) || own.length * USUAL_ROW_HEIGHT }} />;
  return (
    <View
      onLayout={({ nativeEvent: { layout } }) =>
        layout.height > 0 && heights.set(index, layout.height)
      }
    >
      <Rows tubes={data} />
    </View>
  );
}

export function TubeList({
  matches,
  header,
}: {
  matches: Matches;
  header: ReactElement;
}): ReactElement {
  const { first = [], rowids } = matches;
  const [heights] = useState(() => new Map<number, number>());
  const length = Math.max(1, Math.ceil(rowids.length / BLOCK_SIZE));
  const blocks = useMemo(() => Array.from({ length }, (_, index) => index), [length]);
  return (
    <FlatList
      tabIndex={0}
      testID="samples-list"
      data={blocks}
      keyExtractor={String}
      renderItem={({ item }) =>
        item === 0 ? (
          <Rows tubes={first} inView={4} />
        ) : (
          <Block index={item} rowids={rowids} heights={heights} />
        )
      }
      ListHeaderComponent={header}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      renderScrollComponent={listScroller}
      contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingVertical: 16 }}
    />
  );
}
