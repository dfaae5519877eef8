import { showTime, whyNotReceiveLate, type Sample } from '@csc/domain';
import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, Notice, Text } from '@/components';
import { SignatureBlock } from '@/shared/audit/SignatureBlock';
import { showCause, showInvalidReason } from '@/shared/audit/values';
import { useSite } from '@/shared/hooks';
import { openRecord } from '@/shared/records/links';
import { useNames } from '@/shared/records/names';
import { AliquotsNotice } from '@/shared/records/AliquotsNotice';
import type { TubeFacts } from '@/shared/records/tube';

function OtherRecord({ title, tube }: { title: string; tube: Sample }): ReactElement {
  const { t } = useTranslation('records');
  const subtitle = t('subject', { number: tube.subjectNumber });
  return (
    <ListRow title={title} subtitle={subtitle} onPress={() => openRecord('sample', tube.id)} />
  );
}

/** What must be read before anything else about the tube. */
export function Warnings({ tube }: { tube: TubeFacts }): ReactElement {
  const { record, sync, replaces, replacedBy } = tube;
  const { t } = useTranslation(['samples', 'records']);
  const names = useNames();
  const receive = {
    label: t('detail.receive'),
    onPress: () => router.push('/shipment/receive' as Href),
  };
  const canReceive = whyNotReceiveLate(record, useSite().actor) === null;
  const { invalidReason, invalidText, parentInvalid, signature, receiptCondition, foundAtSiteId } =
    record;
  return (
    <>
      {invalidReason && (
        <View className="gap-2 rounded-control border border-error bg-error-soft p-3">
          <View accessible role="status" className="gap-0.5">
            <Text variant="label" color="error">
              {t('detail.invalid', { reason: showInvalidReason(invalidReason) })}
            </Text>
            {invalidText ? <Text>{invalidText}</Text> : null}
            <Text variant="small">{t('detail.codeTaken')}</Text>
          </View>
          {signature && <SignatureBlock signature={signature} />}
        </View>
      )}
      {record.doNotTest && (
        <Notice
          tone="error"
          icon="hand-left"
          title={t('detail.doNotTest')}
          message={record.causes.map((cause) => showCause(cause, names)).join('\n')}
        />
      )}
      {record.disposedAt && (
        <Notice message={t('detail.disposed', { time: showTime(record.disposedAt) })} />
      )}
      {receiptCondition && receiptCondition !== 'ok' && (
        <Notice
          tone="error"
          title={t(`records:condition.${receiptCondition}`)}
          message={[
            t(receiptCondition === 'missing' ? 'detail.missing' : 'detail.damaged'),
            record.receiptNote,
          ]
            .filter(Boolean)
            .join('\n')}
          action={canReceive ? receive : undefined}
        />
      )}
      {foundAtSiteId && !record.receivedAt && (
        <Notice tone="warning" message={t('detail.foundAt', { site: names.site(foundAtSiteId) })} />
      )}
      {record.subjectWithdrawn && !record.doNotTest && (
        <Notice tone="warning" title={t('records:withdrawn')} message={t('detail.withdrawnWhy')} />
      )}
      {replacedBy && (
        <OtherRecord
          title={t('detail.replacedBy', { code: replacedBy.tubeQr })}
          tube={replacedBy}
        />
      )}
      {replaces && (
        <OtherRecord title={t('detail.replaces', { code: replaces.tubeQr })} tube={replaces} />
      )}
      {replacedBy && <AliquotsNotice oldId={record.id} />}
      {replaces && <AliquotsNotice oldId={replaces.id} />}
      {record.parentReplaced && !replacedBy && (
        <Notice
          tone="error"
          title={t('detail.parentReplaced')}
          message={t('detail.parentReplacedWhy')}
        />
      )}
      {parentInvalid &&
        !record.parentReplaced &&
        !record.causes.some(({ kind }) => kind === 'identity') && (
          <Notice
            tone="error"
            title={t('records:parentInvalid')}
            message={t('detail.parentInvalidWhy')}
          />
        )}
      {sync === 'attention' && (
        <Notice
          tone="warning"
          message={t('detail.attention')}
          action={{ label: t('detail.resolve'), onPress: () => router.push('/attention' as Href) }}
        />
      )}
    </>
  );
}
