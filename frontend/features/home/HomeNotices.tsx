import { HOUR_MS, showTimeOfDay } from '@csc/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Notice } from '@/components';
import { updates } from '@/data/device/updates';
import { useAccess, useSignedIn, useSyncStatus } from '@/shared/hooks';
import { useKeptDrafts } from '@/shared/drafts/useKeptDrafts';
import { explain, explainRefusal } from '@/shared/forms/explain';
import { ClockNotice } from '@/shared/sync/ClockNotice';
import { LostNotice } from '@/shared/sync/LostNotice';
import { UnsentNotices } from '@/shared/sync/UnsentNotices';
import { useWrongTimes } from '@/shared/sync/useWrongTimes';
import { useNow } from '@/shared/useNow';

function UnsavedNotices(): ReactElement {
  const { t } = useTranslation('drafts');
  const { role } = useSignedIn().user;
  return (
    <>
      {useKeptDrafts().map(({ id, job, subjectNumber: number }) => (
        <Notice
          key={id}
          tone="warning"
          title={t(`title.${job}`)}
          message={t(`unsaved.${job}`, { number })}
          action={
            job === 'prepare' && role !== 'lab_tech'
              ? undefined
              : { label: t('finish'), onPress: () => router.navigate(`/${job}` as Href) }
          }
        />
      ))}
    </>
  );
}

export function HomeNotices(): ReactElement {
  const { t } = useTranslation('home');
  const { clock } = useAccess();
  const { expiresAt, site } = useSignedIn();
  const online = useSyncStatus((status) => status.online);
  const problem = useSyncStatus((status) => status.problem);
  const attention = useSyncStatus((status) => status.attention);
  const hasPastChanged = useSyncStatus((status) => status.hasPastChanged);
  const misdated = useWrongTimes()?.length ?? 0;
  const now = useNow();
  // Offered only here, where no form is open.
  const { install } = useStore(updates);
  return (
    <>
      {attention > 0 && (
        <Notice
          tone="error"
          title={t('attention', { count: attention })}
          message={t('attentionWhy')}
          action={{ label: t('review'), onPress: () => router.push('/attention' as Href) }}
        />
      )}
      <UnsavedNotices />
      {!online && (
        <Notice
          tone="warning"
          icon="cloud-offline-outline"
          title={t('offline')}
          message={t('offlineWhy')}
        />
      )}
      {online && problem && (
        <Notice
          tone="warning"
          title={t('syncFailed')}
          message={
            problem === 'storage_failed' ? explain(problem) : explainRefusal({ code: problem })
          }
        />
      )}
      {hasPastChanged && (
        <Notice
          tone="error"
          title={t('pastChanged')}
          message={t('pastChangedWhy')}
          action={{
            label: t('noted'),
            onPress: () => void site.sync.dismissChangedPast().catch(() => undefined),
          }}
        />
      )}
      <LostNotice />
      {misdated > 0 && (
        <Notice
          tone="error"
          title={t('misdated', { count: misdated })}
          message={t('misdatedWhy')}
          action={{
            label: t('checkTimes'),
            onPress: () => router.push('/attention/times' as Href),
          }}
        />
      )}
      <UnsentNotices exceptSiteId={site.actor.siteId} />
      {expiresAt - now < HOUR_MS && (
        <Notice
          tone="warning"
          title={t('ending', { time: showTimeOfDay(clock.time(expiresAt)) })}
          message={t('endingWhy')}
        />
      )}
      <ClockNotice />
      {install && (
        <Notice
          title={t('update')}
          message={t('updateWhy')}
          action={{ label: t('updateNow'), onPress: install }}
        />
      )}
    </>
  );
}
