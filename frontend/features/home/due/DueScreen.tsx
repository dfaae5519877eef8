import { instantOf, reportsResults, showTimeOfDay, showTimepoint, type TubeJob } from '@csc/domain';
import { router, useLocalSearchParams, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge, Button, ErrorState, ListRow, PagedList, SubScreen, Text } from '@/components';
import { explain } from '@/shared/forms/explain';
import { useAccess, usePagedQuery, useSite, useSiteQuery } from '@/shared/hooks';
import { NothingHere } from '@/shared/records/NothingHere';
import { openRecord } from '@/shared/records/links';
import { useNames } from '@/shared/records/names';
import { RecordList } from '@/shared/records/RecordList';
import { TubeRow } from '@/shared/records/TubeRow';
import { showDuration, TimeLeft } from '@/shared/schedule/timeLeft';
import { useNow } from '@/shared/useNow';
import { dueDraws, waitingTubes } from './queries';

const TUBE_JOBS: readonly TubeJob[] = ['prepare', 'ship', 'handle', 'report'];

function NothingDue(): ReactElement {
  const { t } = useTranslation('home');
  return <NothingHere icon="checkmark-done-outline" title={t('due.none')} />;
}

function Draws(): ReactElement {
  const { t } = useTranslation(['home', 'records', 'schedule']);
  const { clock } = useAccess();
  const site = useSite();
  const names = useNames();
  const now = useNow();
  const {
    data = [],
    isPending,
    error,
    refetch,
  } = useSiteQuery(['due', 'draw'], (sql) => dueDraws(sql, site.reference, clock.now()));
  return (
    <SubScreen
      title={t('due.draw.title')}
      scroll={false}
      footer={
        <Button
          icon="add"
          label={t('collect')}
          onPress={() => router.dismissTo('/collect' as Href)}
        />
      }
    >
      <PagedList
        items={data}
        loading={isPending}
        keyOf={({ subject, row }) => `${subject.id} ${row.id}`}
        empty={
          error ? (
            <ErrorState message={explain(error)} onRetry={() => void refetch()} />
          ) : (
            <NothingDue />
          )
        }
        renderItem={({ subject, row, dueAt }) => (
          <ListRow
            title={t('records:subject', { number: subject.subjectNumber })}
            badge={<TimeLeft dueAt={dueAt} windowMinutes={row.windowMinutes} now={now} />}
            onPress={() => openRecord('subject', subject.id)}
          >
            <Text variant="small">
              {[
                showTimepoint(row),
                names.type(row.sampleTypeId),
                t('schedule:dueAt', { time: showTimeOfDay(clock.time(dueAt)) }),
              ].join(' · ')}
            </Text>
          </ListRow>
        )}
      />
    </SubScreen>
  );
}

function Tubes({ job }: { job: TubeJob }): ReactElement {
  const { t } = useTranslation('home');
  const { actor, reference } = useSite();
  const now = useNow();
  const tubes = usePagedQuery(['due', job], (sql, limit, offset) =>
    waitingTubes(sql, { reference, siteId: actor.siteId }, job, limit, offset),
  );
  const mayPrepare = actor.role === 'lab_tech' && (job === 'prepare' || job === 'handle');
  const ways = [
    mayPrepare && ('prepare' as const),
    job === 'report'
      ? reportsResults(actor, reference) && ('results' as const)
      : !(mayPrepare && job === 'prepare') && ('shipments' as const),
  ].flatMap((way) => way || []);
  return (
    <SubScreen
      title={t(`due.${job}.title`)}
      scroll={false}
      footer={
        ways.length > 0 &&
        ways.map((way) => (
          <Button key={way} label={t(way)} onPress={() => router.push(`/${way}` as Href)} />
        ))
      }
    >
      <RecordList
        paged={tubes}
        empty={<NothingDue />}
        renderItem={(tube) => (
          <TubeRow
            tube={tube}
            badge={
              tube.dueAt === null ? (
                <Badge
                  label={t('due.drawnAgo', {
                    duration: showDuration(now - instantOf(tube.record.drawnAt)),
                  })}
                />
              ) : (
                <TimeLeft dueAt={tube.dueAt} now={now} />
              )
            }
          />
        )}
      />
    </SubScreen>
  );
}

export function DueScreen(): ReactElement {
  const params = useLocalSearchParams<{ job?: string }>();
  const job = TUBE_JOBS.find((one) => one === params.job);
  return job ? <Tubes job={job} /> : <Draws />;
}
