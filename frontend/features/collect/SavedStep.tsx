import { showTime, type Sample } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ErrorState, Icon, SectionHeading, Text } from '@/components';
import { useLiveText } from '@/components/announce';
import { shownRecord } from '@/data/database/read-records';
import { useSiteQuery } from '@/data/hooks';
import { explain } from '@/features/forms/explain';
import { SyncBadge } from '@/features/records/badges';
import { useNames } from '@/features/records/names';
import { TubeRow } from '@/features/records/TubeRow';
import { useCollection } from './collection';
import { SubjectFrame, type Visit } from './SubjectFrame';
import { useTubesToday } from './useTubesToday';

export function SavedStep({ subject, sample, onStop }: Visit & { sample: Sample }): ReactElement {
  const { t } = useTranslation('collect');
  const names = useNames();
  const { collection } = useCollection();
  // The confirmation waits for neither query.
  const shown = useSiteQuery(['saved tube', sample.id], (sql) =>
    shownRecord(sql, 'sample', sample.id),
  ).data;
  const today = useTubesToday(subject.id);
  const tube = shown?.record ?? sample;
  const facts = t('savedFacts', {
    type: names.type(tube.sampleTypeId),
    volume: tube.volumeMl,
    number: subject.subjectNumber,
  });
  useLiveText(`${t('saved')}. ${tube.tubeQr}. ${facts}`);

  const footer = (
    <>
      <Button compact variant="secondary" label={t('nextSubject')} onPress={onStop} />
      <Button label={t('another')} onPress={() => collection.act({ type: 'wentOn' })} />
    </>
  );
  return (
    <SubjectFrame subject={subject} onStop={onStop} footer={footer}>
      <Card accessible role="status" className="items-center">
        <View className="max-w-full flex-row items-center gap-2">
          <Icon name="checkmark-circle" color="success" size={36} />
          <Text variant="heading" color="success" className="shrink">
            {t('saved')}
          </Text>
        </View>
        <Text variant="heading" className="text-center">
          {tube.tubeQr}
        </Text>
        <View className="max-w-full">
          <Text className="text-center">{facts}</Text>
          <Text color="quiet" className="text-center">
            {showTime(tube.collectedAt)}
          </Text>
        </View>
        <View className="max-w-full">
          <SyncBadge sync={shown?.sync ?? 'pending'} />
        </View>
      </Card>
      {today.error && <ErrorState message={explain(today.error)} onRetry={today.refetch} />}
      {today.data && (
        <View className="gap-2">
          <SectionHeading>{t('today', { count: today.data.length })}</SectionHeading>
          {today.data.map((row) => (
            <TubeRow key={row.record.id} tube={row} />
          ))}
        </View>
      )}
    </SubjectFrame>
  );
}
