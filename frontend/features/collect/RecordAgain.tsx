import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Sheet } from '@/components';
import { shownRecord } from '@/data/database/read-records';
import { useSite, useSiteQuery } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { useCollection } from './collection';

const forgetLink = (): void => router.setParams({ again: undefined });

/** Takes `/collect?again=<id>`: an Invalid tube whose contents get a new label. */
export function RecordAgain(): ReactElement | null {
  const { again } = useLocalSearchParams<{ again?: string }>();
  return again ? <Replacement key={again} sampleId={again} /> : null;
}

function Replacement({ sampleId }: { sampleId: string }): ReactElement | null {
  const { t } = useTranslation('collect');
  const { collection } = useCollection();
  const { siteId } = useSite().actor;
  const { data, error, isPending } = useSiteQuery(['tube to replace', sampleId], (sql) =>
    shownRecord(sql, 'sample', sampleId),
  );
  const old = data?.record;
  const isDraw = old?.parentSampleId === null && old.siteId === siteId;
  const sample = isDraw && old.status === 'Invalid' && !old.replacedBySampleId ? old : null;

  useEffect(() => {
    if (!sample) return;
    collection.note({ type: 'againAsked', sample });
    forgetLink();
  }, [collection, sample]);

  if (isPending || sample) return null;
  return (
    <Sheet visible title={t('title')} onClose={forgetLink}>
      <ErrorState message={error ? explain(error) : t('againRefused')} />
    </Sheet>
  );
}
