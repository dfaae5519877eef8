import type { Entity, Records, Sample } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, type Tone } from '@/components';
import type { SyncState } from '@/data/database/read-records';

type Status = Records[Entity]['status'];

const statusTones: Record<Status, Tone> = {
  Active: 'success',
  Withdrawn: 'error',
  Collected: 'success',
  Prepared: 'success',
  Processed: 'neutral',
  InShipment: 'info',
  Shipped: 'info',
  Received: 'neutral',
  Invalid: 'error',
  Open: 'success',
  Sent: 'info',
  Cancelled: 'neutral',
};
const syncTones: Record<SyncState, Tone> = {
  synced: 'success',
  pending: 'warning',
  attention: 'error',
  setAside: 'neutral',
};

export function StatusBadge({ status }: { status: Status }): ReactElement {
  const { t } = useTranslation('records');
  return <Badge label={t(`status.${status}`)} tone={statusTones[status]} />;
}

export function SyncBadge({ sync }: { sync: SyncState }): ReactElement {
  const { t } = useTranslation('records');
  return <Badge label={t(`sync.${sync}`)} tone={syncTones[sync]} />;
}

/** Whatever is out of the ordinary about a listed record; usually nothing. */
export function Flags({ sync, tube }: { sync: SyncState; tube?: Sample }): ReactElement | null {
  const { t } = useTranslation('records');
  const condition = tube?.receiptCondition;
  const flags = [
    tube?.doNotTest && <Badge key="test" tone="error" label={t('doNotTest')} />,
    tube?.parentReplaced && <Badge key="again" tone="error" label={t('parentReplaced')} />,
    tube?.parentInvalid && !tube.parentReplaced && (
      <Badge key="parent" tone="error" label={t('parentInvalid')} />
    ),
    condition && condition !== 'ok' && (
      <Badge key="condition" tone="error" label={t(`condition.${condition}`)} />
    ),
    tube?.subjectWithdrawn && <Badge key="withdrawn" tone="warning" label={t('withdrawn')} />,
    tube?.outOfWindow && <Badge key="window" tone="warning" label={t('outOfWindow')} />,
    tube?.extra && <Badge key="extra" tone="warning" label={t('extra')} />,
    tube?.reportedAt && <Badge key="reported" tone="success" label={t('reported')} />,
    tube?.disposedAt && <Badge key="disposed" label={t('disposed')} />,
    tube?.replacedBySampleId && <Badge key="replaced" label={t('replaced')} />,
    sync !== 'synced' && <SyncBadge key="sync" sync={sync} />,
  ].filter(Boolean);
  return flags.length > 0 ? <View className="flex-row flex-wrap gap-1">{flags}</View> : null;
}
