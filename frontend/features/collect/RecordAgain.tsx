import { router, useLocalSearchParams } from 'expo-router';
import { useCallback, useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, ErrorState, Sheet } from '@/components';
import { shownRecord } from '@/data/database/read-records';
import { useSite, useSiteQuery } from '@/data/hooks';
import { explain } from '@/features/forms/explain';
import { useCollection } from './collection';
import { isUnfinished } from './flow';

const forgetLink = (): void => router.setParams({ again: undefined });

/** Takes `/collect?again=<id>`: an Invalid tube whose contents get a new label. */
export function RecordAgain(): ReactElement | null {
  const { again } = useLocalSearchParams<{ again?: string }>();
  return again ? <Replacement key={again} sampleId={again} /> : null;
}

function Replacement({ sampleId }: { sampleId: string }): ReactElement | null {
  const { t } = useTranslation('collect');
  const { collection, flow } = useCollection();
  const { siteId } = useSite().actor;
  const { data, error, isPending } = useSiteQuery(['tube to replace', sampleId], (sql) =>
    shownRecord(sql, 'sample', sampleId),
  );
  const old = data?.record;
  const sample =
    old?.status === 'Invalid' && old.parentSampleId === null && old.siteId === siteId ? old : null;
  const wouldLoseTube = isUnfinished(flow) && flow.subject !== null;

  const begin = useCallback(() => {
    if (!sample) return;
    const comments = `${t('againComment', { code: sample.tubeQr })} ${sample.comments}`.trim();
    collection.note({ type: 'againAsked', sample, comments });
    forgetLink();
  }, [collection, sample, t]);
  useEffect(() => {
    if (!wouldLoseTube) begin();
  }, [wouldLoseTube, begin]);

  if (isPending) return null;
  if (!sample) {
    return (
      <Sheet visible title={t('title')} onClose={forgetLink}>
        <ErrorState message={error ? explain(error) : t('againRefused')} />
      </Sheet>
    );
  }
  const number = flow.subject?.subjectNumber ?? '';
  return (
    <ConfirmDialog
      destructive
      visible={wouldLoseTube}
      title={t('unfinished')}
      message={`${t('unfinishedWhy', { number })} ${t('againDiscards', { code: sample.tubeQr })}`}
      confirmLabel={t('discard')}
      onConfirm={begin}
      onCancel={forgetLink}
    />
  );
}
