import { showTime, type Sample, type Subject } from '@csc/domain';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  BelowTheFold,
  Button,
  Card,
  ErrorState,
  LoadingState,
  SectionHeading,
  Text,
  ValueRow,
} from '@/components';
import type { Shown } from '@/data/database/read-records';
import { usePagedQuery, type Paged } from '@/shared/hooks';
import { History } from '@/shared/audit/History';
import { explain } from '@/shared/forms/explain';
import { AttentionNotice } from '@/shared/records/AttentionNotice';
import { StatusBadge, SyncBadge } from '@/shared/records/badges';
import { DetailHead, DetailScreen, MissingRecord } from '@/shared/records/DetailScreen';
import { useNames } from '@/shared/records/names';
import { ShowQrButton } from '@/shared/records/ShowQrButton';
import { TubeRows } from '@/shared/records/TubeRow';
import { StillDownloading } from '@/shared/sync/StillDownloading';
import { tubesOfSubject } from './queries';
import { useSubject } from './useSubject';
import { Visits } from './Visits';
import { WithdrawButton } from './WithdrawButton';

const TUBES_A_PAGE = 10;

function Facts({ subject }: { subject: Subject }): ReactElement {
  const { t } = useTranslation('subjects');
  const names = useNames();
  return (
    <Card>
      <ValueRow label={t('study')}>{names.study(subject.studyId)}</ValueRow>
      <ValueRow label={t('site')}>{names.site(subject.siteId)}</ValueRow>
      <ValueRow label={t('year')}>{subject.yearOfBirth ?? t('notRecorded')}</ValueRow>
      <ValueRow label={t('registered')}>{showTime(subject.createdAt)}</ValueRow>
      {subject.withdrawnAt !== null && (
        <ValueRow label={t('withdrawnAt')}>{showTime(subject.withdrawnAt)}</ValueRow>
      )}
      {subject.useRevokedAt !== null && (
        <ValueRow label={t('useRevokedAt')}>{showTime(subject.useRevokedAt)}</ValueRow>
      )}
      {subject.formerCodes.length > 0 && (
        <ValueRow label={t('formerCodes')}>{subject.formerCodes.join(', ')}</ValueRow>
      )}
    </Card>
  );
}

function useTubes(subjectId: string): Paged<Shown<Sample>> {
  return usePagedQuery(
    ['tubes of subject', subjectId],
    (sql, limit, offset) => tubesOfSubject(sql, subjectId, limit, offset),
    TUBES_A_PAGE,
  );
}

function Tubes({ rows, loading, error, retry, loadMore }: Paged<Shown<Sample>>): ReactElement {
  const { t } = useTranslation('subjects');
  return (
    <View className="gap-2.5">
      <SectionHeading>{t('samples')}</SectionHeading>
      <TubeRows tubes={rows} inView={2} />
      {error && <ErrorState message={explain(error)} onRetry={retry} />}
      {rows.length === 0 && !loading && !error && <Text color="quiet">{t('noSamples')}</Text>}
      {loadMore && (
        <Button
          compact
          variant="secondary"
          label={t('olderSamples')}
          busy={loading}
          onPress={loadMore}
        />
      )}
    </View>
  );
}

export function SubjectScreen(): ReactElement {
  const { t } = useTranslation('subjects');
  const query = useSubject();
  const tubes = useTubes(useLocalSearchParams<{ id: string }>().id);
  // Both are read before either is drawn, since drawing holds up a read.
  if (!query.data || (tubes.loading && tubes.rows.length === 0)) {
    return (
      <DetailScreen kind={t('detailTitle')}>
        {query.data ? <LoadingState /> : <MissingRecord query={query} />}
      </DetailScreen>
    );
  }
  const { record: subject, sync } = query.data;
  const actions = (
    <View className="flex-row flex-wrap gap-3">
      <Button
        compact
        className="grow"
        icon="create-outline"
        label={t('edit')}
        onPress={() => router.push(`/subject/${subject.id}/edit` as Href)}
      />
      {!subject.useRevokedAt && <WithdrawButton subject={subject} />}
    </View>
  );
  return (
    <DetailScreen kind={t('detailTitle')} footer={sync === 'setAside' ? null : actions}>
      {sync === 'attention' && <AttentionNotice />}
      <DetailHead code={subject.qrCode} title={subject.subjectNumber} subtitle={subject.qrCode}>
        <StatusBadge status={subject.status} />
        <SyncBadge sync={sync} />
      </DetailHead>
      <ShowQrButton code={subject.qrCode} title={subject.subjectNumber} />
      <Facts subject={subject} />
      <StillDownloading affects="list" />
      {sync !== 'setAside' && <Visits subject={subject} />}
      <Tubes {...tubes} />
      <BelowTheFold>
        <History recordId={subject.id} />
      </BelowTheFold>
    </DetailScreen>
  );
}
