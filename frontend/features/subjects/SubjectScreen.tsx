import { showTime, type Subject } from '@csc/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ErrorState, SectionHeading, Text, ValueRow } from '@/components';
import { usePagedQuery } from '@/shared/hooks';
import { History } from '@/shared/audit/History';
import { explain } from '@/shared/forms/explain';
import { AttentionNotice } from '@/shared/records/AttentionNotice';
import { StatusBadge, SyncBadge } from '@/shared/records/badges';
import { DetailHead, DetailScreen, MissingRecord } from '@/shared/records/DetailScreen';
import { useNames } from '@/shared/records/names';
import { ShowQrButton } from '@/shared/records/ShowQrButton';
import { TubeRow } from '@/shared/records/TubeRow';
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

function Tubes({ subjectId }: { subjectId: string }): ReactElement {
  const { t } = useTranslation('subjects');
  const { rows, loading, error, retry, loadMore } = usePagedQuery(
    ['tubes of subject', subjectId],
    (sql, limit, offset) => tubesOfSubject(sql, subjectId, limit, offset),
    TUBES_A_PAGE,
  );
  return (
    <View className="gap-2.5">
      <SectionHeading>{t('samples')}</SectionHeading>
      {rows.map((tube) => (
        <TubeRow key={tube.record.id} tube={tube} />
      ))}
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
  if (!query.data) {
    return (
      <DetailScreen kind={t('detailTitle')}>
        <MissingRecord query={query} />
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
      {sync !== 'setAside' && <Visits subject={subject} />}
      <Tubes subjectId={subject.id} />
      <History recordId={subject.id} />
    </DetailScreen>
  );
}
