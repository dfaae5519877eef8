import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, ErrorState, LoadingState, SubScreen } from '@/components';
import { useSiteQuery } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { readRefused } from './queries';
import { WaysOut } from './WaysOut';

export function ResolveScreen(): ReactElement {
  const { t } = useTranslation('attention');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { data, error, refetch } = useSiteQuery(['attention', id], (sql) => readRefused(sql, id));
  if (data) return <WaysOut work={data} />;
  return (
    <SubScreen title={t('resolveTitle')}>
      {error ? (
        <ErrorState message={explain(error)} onRetry={() => void refetch()} />
      ) : data === null ? (
        <EmptyState icon="checkmark-done-outline" title={t('gone')} />
      ) : (
        <LoadingState />
      )}
    </SubScreen>
  );
}
