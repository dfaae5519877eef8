import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ErrorState, SectionHeading } from '@/components';
import { historyOf, type HistoryEntry } from '@/data/history';
import { usePagedQuery, type Paged } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { useNames } from '@/shared/records/names';
import { StillDownloading } from '@/shared/sync/StillDownloading';
import { EventCard } from './EventCard';
import { eventsOf } from './events';

const PAGE_SIZE = 15;

/** A screen can call this before it has its record, so that the two are read together. */
export function useHistory(
  recordId: string,
  read: typeof historyOf = historyOf,
): Paged<HistoryEntry> {
  return usePagedQuery(
    ['history', recordId],
    (sql, limit, offset) => read(sql, recordId, limit, offset),
    PAGE_SIZE,
  );
}

/** Any record's audit history, with its heading: read-only, and newest first. */
export const History = memo(function History({
  recordId,
  read,
}: {
  recordId: string;
  read?: typeof historyOf;
}): ReactElement {
  const { t } = useTranslation('audit');
  const { rows, loading, error, retry, loadMore } = useHistory(recordId, read);
  const events = eventsOf(rows, useNames(), recordId);
  // A page may end inside an action, and half an action would mislead.
  const whole = loadMore ? events.slice(0, -1) : events;
  return (
    <View className="gap-2.5">
      <SectionHeading>{t('title')}</SectionHeading>
      <StillDownloading affects="history" />
      {whole.length > 0 && (
        <View role="list" aria-label={t('title')} className="gap-2.5">
          {whole.map((event) => (
            <EventCard key={event.entry.id} event={event} />
          ))}
        </View>
      )}
      {error && <ErrorState message={explain(error)} onRetry={retry} />}
      {loadMore && (
        <Button compact variant="secondary" label={t('older')} busy={loading} onPress={loadMore} />
      )}
    </View>
  );
});
