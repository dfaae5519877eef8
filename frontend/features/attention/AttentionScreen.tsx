import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, EmptyState, ErrorState, ListRow, PagedList, SubScreen, Text } from '@/components';
import { useSiteQuery, useSyncStatus } from '@/shared/hooks';
import { explain, explainRefusal } from '@/shared/forms/explain';
import { LostNotice } from '@/shared/sync/LostNotice';
import { listRefused, titleOf } from '@/shared/sync/refused';
import { bylineOf } from './describe';

export function AttentionScreen(): ReactElement {
  const { t } = useTranslation('attention');
  const { data, error, isPending, refetch } = useSiteQuery(['attention'], listRefused);
  const isAnyLost = useSyncStatus(({ missing }) => missing > 0);
  const { rows = [], labels = {} } = data ?? {};
  return (
    <SubScreen title={t('title')} scroll={false}>
      <PagedList
        items={rows}
        loading={isPending}
        keyOf={({ item }) => item.id}
        header={
          <>
            <LostNotice />
            {rows.length > 0 && <Text color="quiet">{t('intro')}</Text>}
          </>
        }
        empty={
          error ? (
            <ErrorState message={explain(error)} onRetry={() => void refetch()} />
          ) : isAnyLost ? undefined : (
            <EmptyState icon="checkmark-done-outline" title={t('none')} message={t('noneWhy')} />
          )
        }
        renderItem={({ item, dependents }) => (
          <ListRow
            title={titleOf(item, labels)}
            subtitle={bylineOf(item)}
            onPress={() => router.push(`/attention/${item.id}` as Href)}
          >
            <Text color="error">{explainRefusal(item.lastError ?? {})}</Text>
            {dependents.length > 0 && (
              <Badge tone="warning" label={t('waiting', { count: dependents.length })} />
            )}
          </ListRow>
        )}
      />
    </SubScreen>
  );
}
