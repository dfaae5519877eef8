import { showTime, showTimepoint } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, ListRow, ValueRow } from '@/components';
import { showValue } from '@/shared/audit/values';
import { StatusBadge } from '@/shared/records/badges';
import { openRecord } from '@/shared/records/links';
import { useNames } from '@/shared/records/names';
import type { TubeFacts } from '@/shared/records/tube';

export function Facts({ tube: { record, recordedBy } }: { tube: TubeFacts }): ReactElement {
  const { t } = useTranslation(['samples', 'records']);
  const names = useNames();
  const { storageTempC: celsius, parentSampleId, destinationSiteId } = record;
  const deviations = (['outOfWindow', 'extra'] as const)
    .filter((mark) => record[mark])
    .map((mark) => t(`records:${mark}`));
  return (
    <Card>
      <ValueRow label={t('field.type')}>{names.type(record.sampleTypeId)}</ValueRow>
      {record.visit !== null && (
        <ValueRow label={t('field.expectedTubeId')}>{showTimepoint(record)}</ValueRow>
      )}
      {deviations.length > 0 && (
        <ValueRow label={t('detail.deviation')}>
          {`${deviations.join(', ')}${parentSampleId ? '' : `: ${record.deviationReason ?? t('detail.noReason')}`}`}
        </ValueRow>
      )}
      <ValueRow label={t('field.volumeMl')}>
        {t('records:volume', { volume: record.volumeMl })}
      </ValueRow>
      <ValueRow label={t(parentSampleId ? 'detail.prepared' : 'detail.collected')}>
        {showTime(record.collectedAt)}
      </ValueRow>
      {parentSampleId !== null && (
        <ValueRow label={t('detail.drawn')}>{showTime(record.drawnAt)}</ValueRow>
      )}
      {record.origin && (
        <ValueRow label={t('detail.origin')}>
          {showValue('origin', record.origin, { names, labels: {} })}
        </ValueRow>
      )}
      <ValueRow label={t('field.storageTempC')}>
        {celsius === null ? t('detail.notRecorded') : t('records:temperature', { celsius })}
      </ValueRow>
      <ValueRow label={t('field.comments')}>{record.comments || t('detail.noComments')}</ValueRow>
      <View className="my-1 border-t border-line" />
      <ValueRow label={t('detail.study')}>{names.study(record.studyId)}</ValueRow>
      <ValueRow label={t('detail.site')}>{names.site(record.siteId)}</ValueRow>
      {destinationSiteId !== null && (
        <ValueRow label={t('detail.sentTo')}>{names.site(destinationSiteId)}</ValueRow>
      )}
      {record.receivedAt && (
        <ValueRow label={t('detail.received')}>{showTime(record.receivedAt)}</ValueRow>
      )}
      {record.receiptNote && (
        <ValueRow label={t('detail.receiptNote')}>{record.receiptNote}</ValueRow>
      )}
      {recordedBy !== null && <ValueRow label={t('detail.recordedBy')}>{recordedBy}</ValueRow>}
      <ValueRow label={t('detail.recorded')}>{showTime(record.createdAt)}</ValueRow>
      {record.version > 1 && (
        <ValueRow label={t('detail.changed')}>{showTime(record.updatedAt)}</ValueRow>
      )}
    </Card>
  );
}

/** The tube's subject and shipment, where this site has them. */
export function Relations({ tube: { subject, shipment } }: { tube: TubeFacts }): ReactElement {
  const { t } = useTranslation(['samples', 'records']);
  return (
    <>
      {subject && (
        <ListRow
          title={t('records:subject', { number: subject.subjectNumber })}
          badge={<StatusBadge status={subject.status} />}
          onPress={() => openRecord('subject', subject.id)}
        />
      )}
      {shipment && (
        <ListRow
          title={t('detail.shipment')}
          subtitle={shipment.qrCode}
          badge={<StatusBadge status={shipment.status} />}
          onPress={() => openRecord('shipment', shipment.id)}
        />
      )}
    </>
  );
}
