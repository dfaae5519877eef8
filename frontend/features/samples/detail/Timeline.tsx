import { instantOf, showTime, whyNotReport, type Sample } from '@csc/domain';
import clsx from 'clsx';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, Icon, SectionHeading, Text } from '@/components';
import { ReasonSheet } from '@/shared/forms/ReasonSheet';
import { useSite, useSiteQuery } from '@/shared/hooks';
import { useNames } from '@/shared/records/names';
import type { TubeFacts } from '@/shared/records/tube';
import { showDuration } from '@/shared/schedule/timeLeft';
import { milestonesOf, type Milestone } from './milestones';

function Step({ kind, time, tube, isLast }: Milestone & { isLast: boolean }): ReactElement {
  const { t } = useTranslation('samples');
  const names = useNames();
  const title =
    kind === 'sent' && tube.destinationSiteId
      ? t('timeline.sentTo', { site: names.site(tube.destinationSiteId) })
      : t(`timeline.${kind}`, { code: tube.tubeQr });
  function when(): string {
    if (time === null) return t('timeline.notYet');
    if (kind === 'drawn') return showTime(time);
    return t('timeline.after', {
      time: showTime(time),
      duration: showDuration(instantOf(time) - instantOf(tube.drawnAt)),
    });
  }
  return (
    <View accessible className="flex-row gap-3">
      <View className="items-center">
        <Icon
          name={time ? 'checkmark-circle' : 'ellipse-outline'}
          color={time ? 'success' : 'outline'}
          size={22}
        />
        {!isLast && <View className="w-0.5 grow bg-line" />}
      </View>
      <View className={clsx('flex-1', !isLast && 'pb-3')}>
        <Text bold color={time ? 'ink' : 'quiet'}>
          {title}
        </Text>
        <Text variant="small" color="quiet">
          {when()}
        </Text>
      </View>
    </View>
  );
}

function TakeBackButton({ tube }: { tube: Sample }): ReactElement | null {
  const { t } = useTranslation('samples');
  const site = useSite();
  const [isAsking, setAsking] = useState(false);
  if (!tube.reportedAt || whyNotReport(tube, site.actor, site.reference, true)) return null;
  return (
    <>
      <Button
        compact
        variant="plain"
        label={t('timeline.takeBack')}
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <ReasonSheet
          title={t('timeline.takeBackTitle')}
          message={t('timeline.takeBackWhy', { code: tube.tubeQr })}
          usual={Object.values(t('timeline.usual', { returnObjects: true }))}
          confirmLabel={t('timeline.takeBackNow')}
          onConfirm={(reason) =>
            site.save({
              name: 'sample.report',
              payload: { sampleId: tube.id, reportedAt: null, reason },
            })
          }
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

export function Timeline({ tube }: { tube: TubeFacts }): ReactElement | null {
  const { t } = useTranslation('samples');
  const names = useNames();
  const { record, family } = tube;
  const versions = family.map(({ version }) => version);
  const { data } = useSiteQuery(
    ['milestones', record.id, versions],
    (sql) => milestonesOf(sql, tube),
    { keepPrevious: true },
  );
  if (!data) return null;
  const goesOnElsewhere =
    record.status === 'Processed' &&
    !family.some(({ parentSampleId }) => parentSampleId === record.id);
  return (
    <View className="gap-2.5">
      <SectionHeading>{t('timeline.title')}</SectionHeading>
      <Card>
        <View>
          {data.map((milestone, index) => (
            <Step key={index} {...milestone} isLast={index === data.length - 1} />
          ))}
        </View>
        {goesOnElsewhere && record.destinationSiteId && (
          <Text variant="small" color="quiet">
            {t('timeline.elsewhere', { site: names.site(record.destinationSiteId) })}
          </Text>
        )}
        <TakeBackButton tube={record} />
      </Card>
    </View>
  );
}
