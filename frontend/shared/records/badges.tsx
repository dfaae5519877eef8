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
  const isMarked = tube?.parentInvalid || tube?.lateInvalidation || tube?.replacedBySampleId;
  if (sync === 'synced' && !isMarked) return null;
  return (
    <View className="flex-row flex-wrap gap-1">
      {sync !== 'synced' && <SyncBadge sync={sync} />}
      {tube?.parentInvalid && !tube.parentReplaced && (
        <Badge tone="error" label={t('parentInvalid')} />
      )}
      {tube?.parentReplaced && <Badge tone="error" label={t('parentReplaced')} />}
      {tube?.lateInvalidation ? <Badge tone="error" label={t('doNotTest')} /> : null}
      {tube?.replacedBySampleId ? <Badge label={t('replaced')} /> : null}
    </View>
  );
}
