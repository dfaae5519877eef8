import type { ReactElement, ReactNode } from 'react';
import { ErrorState, PagedList } from '@/components';
import { useHasAllRecords, type Paged } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { StillDownloading } from '@/shared/sync/StillDownloading';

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
  const mayLackRows = !useHasAllRecords() && rows.length > 0;
  return (
    <PagedList
      items={rows}
      keyOf={({ record }) => record.id}
      renderItem={renderItem}
      header={
        (header || error || mayLackRows) && (
          <>
            {header}
            {mayLackRows && <StillDownloading affects="list" />}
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
