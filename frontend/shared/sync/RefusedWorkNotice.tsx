import { router, type Href } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { useSite, useSiteQuery, useSyncStatus } from '@/shared/hooks';
import { explainRefusal } from '@/shared/forms/explain';
import { vibrateRefused } from '@/shared/scanner/feedback';
import { listRefused, titleOf } from './refused';

function Refusals({ recordIds }: { recordIds: readonly string[] }): ReactElement {
  const { t } = useTranslation('sync');
  const { rows = [], labels = {} } = useSiteQuery(['attention'], listRefused).data ?? {};
  const refused = rows.filter(({ item, dependents }) =>
    [item, ...dependents].some(({ recordId }) => recordIds.includes(recordId ?? '')),
  );
  return (
    <>
      {refused.map(({ item }) => (
        <Notice
          key={item.id}
          tone="error"
          title={t('notAccepted', { what: titleOf(item, labels) })}
          message={explainRefusal(item.lastError ?? {})}
          action={{
            label: t('resolveIt'),
            onPress: () => router.push(`/attention/${item.id}` as Href),
          }}
        />
      ))}
    </>
  );
}

/** What the server said against work on these records, with its way out. Usually nothing. */
export function RefusedWorkNotice({
  recordIds,
}: {
  recordIds: readonly string[];
}): ReactElement | null {
  const { sync } = useSite();
  const isWatching = recordIds.length > 0;
  useEffect(() => {
    if (!isWatching) return;
    return sync.status.subscribe(
      (now, before) => now.attention > before.attention && vibrateRefused(),
    );
  }, [sync, isWatching]);
  const isAnyRefused = useSyncStatus(({ attention }) => attention > 0);
  return isWatching && isAnyRefused ? <Refusals recordIds={recordIds} /> : null;
}
