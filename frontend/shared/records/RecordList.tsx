import type { ReactElement, ReactNode } from 'react';
import { ErrorState, PagedList } from '@/components';
import type { Paged } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';

interface Props<Row> {
  paged: Paged<Row>;
  renderItem: (row: Row) => ReactElement;
  header?: ReactNode;
  empty?: ReactElement;
}

/** A paged query's records, with its loading and failed states. */
export function RecordList<Row extends { record: { id: string } }>({
  paged: { rows, loading, error, retry, loadMore },
  renderItem,
  header,
  empty,
}: Props<Row>): ReactElement {
  return (
    <PagedList
      items={rows}
      keyOf={({ record }) => record.id}
      renderItem={renderItem}
      header={
        (header || error) && (
          <>
            {header}
            {error && <ErrorState message={explain(error)} onRetry={retry} />}
          </>
        )
      }
      empty={error ? undefined : empty}
      loading={loading}
      onLoadMore={loadMore}
    />
  );
}
