import { showTime, showTimepoint, type Sample } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ErrorState, Icon, SectionHeading, Text } from '@/components';
import { useLiveText } from '@/components/announce';
import { shownRecord } from '@/data/database/read-records';
import { useSiteQuery } from '@/shared/hooks';
import { RefusedWorkNotice } from '@/shared/sync/RefusedWorkNotice';
import { explain } from '@/shared/forms/explain';
import { SyncBadge } from '@/shared/records/badges';
import { useNames } from '@/shared/records/names';
import { TubeRow } from '@/shared/records/TubeRow';
import { AliquotsNotice } from '@/shared/records/AliquotsNotice';
import { useCollection } from './collection';
import { SubjectFrame, type SubjectProps } from './SubjectFrame';
import { useHasSchedule } from './useTubeName';
import { useTubesToday } from './useTubesToday';
import { VisitPlan } from './VisitPlan';

/** Green only while nothing stands against the record. */
const LOOKS = {
  saved: { title: 'saved', icon: 'checkmark-circle', color: 'success' },
  attention: { title: 'savedRefused', icon: 'alert-circle', color: 'error' },
  setAside: { title: 'savedSetAside', icon: 'remove-circle', color: 'quiet' },
  Invalid: { title: 'savedInvalid', icon: 'ban', color: 'error' },
} as const;

export function SavedStep({
  subject,
  sample,
  onStop,
}: SubjectProps & { sample: Sample }): ReactElement {
  const { t } = useTranslation('collect');
  const names = useNames();
  const { collection, flow } = useCollection();
  // The confirmation waits for no query.
  const shown = useSiteQuery(['saved tube', sample.id], (sql) =>
    shownRecord(sql, 'sample', sample.id),
  ).data;
  const oldId = sample.replacesSampleId;
  const old = useSiteQuery(['saved tube', oldId], async (sql) =>
    oldId ? shownRecord(sql, 'sample', oldId) : null,
  ).data;
  const today = useTubesToday(subject.id);
  const hasSchedule = useHasSchedule(subject.studyId);
  const tube = shown?.record ?? sample;
  const facts = t('savedFacts', {
    type: [showTimepoint(tube), names.type(tube.sampleTypeId)].filter(Boolean).join(' · '),
    volume: tube.volumeMl,
    number: subject.subjectNumber,
  });
  const standing =
    shown?.sync === 'attention' || shown?.sync === 'setAside' ? shown.sync : tube.status;
  const { title, icon, color } = LOOKS[standing as keyof typeof LOOKS] ?? LOOKS.saved;
  useLiveText(`${t(title)}. ${tube.tubeQr}. ${facts}`);

  const footer = (
    <>
      <Button compact variant="secondary" label={t('nextSubject')} onPress={onStop} />
      <Button label={t('another')} onPress={() => collection.act({ type: 'wentOn' })} />
    </>
  );
  return (
    <SubjectFrame subject={subject} onStop={onStop} footer={footer}>
      <RefusedWorkNotice recordIds={flow.savedIds} />
      {tube.replacesSampleId ? <AliquotsNotice oldId={tube.replacesSampleId} /> : null}
      <Card accessible role="status" className="items-center">
        <View className="max-w-full flex-row items-center gap-2">
          <Icon name={icon} color={color} size={36} />
          <Text variant="heading" color={color} className="shrink">
            {t(title)}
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
          {tube.replacesSampleId ? (
            <Text color="quiet" className="text-center">
              {t('savedAgain', { code: old?.record.tubeQr ?? '' })}
            </Text>
          ) : null}
        </View>
        <View className="max-w-full">
          <SyncBadge sync={shown?.sync ?? 'pending'} />
        </View>
      </Card>
      {hasSchedule && <VisitPlan subject={subject} />}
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
