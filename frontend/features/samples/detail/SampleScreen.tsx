import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components';
import { History, useHistory } from '@/shared/audit/History';
import { StatusBadge, SyncBadge } from '@/shared/records/badges';
import { DetailHead, DetailScreen, MissingRecord } from '@/shared/records/DetailScreen';
import { useTubeRoute } from '@/shared/records/tubeRoute';
import { useWasJustEdited } from '../savedEdit';
import { useTube } from '@/shared/records/tube';
import { Actions } from './Actions';
import { Facts, Relations } from './Facts';
import { Lineage } from './Lineage';
import { SignedActions } from './SignedActions';
import { Timeline } from './Timeline';
import { Waiting } from './Waiting';
import { Warnings } from './Warnings';

export function SampleScreen(): ReactElement {
  const { t } = useTranslation(['samples', 'records']);
  const { id } = useTubeRoute();
  const query = useTube(id);
  useHistory(id);
  const wasJustEdited = useWasJustEdited(id);
  const tube = query.data;
  if (!tube) {
    return (
      <DetailScreen kind={t('detail.kind')}>
        <MissingRecord query={query} />
      </DetailScreen>
    );
  }
  const { record, sync } = tube;
  // Once it has left, a hold is all that can still reach it, so that takes the place of Edit.
  const hasLeft = record.destinationSiteId !== null;
  return (
    <DetailScreen
      // Starts again from the top, where the reason and the signature appear.
      key={record.status === 'Invalid' ? 'invalid' : undefined}
      kind={t('detail.kind')}
      footer={
        <>
          {wasJustEdited && sync !== 'attention' && (
            <Notice tone="success" message={t('edit.saved')} />
          )}
          <Actions tube={tube} />
          {hasLeft && <SignedActions tube={record} among={['hold', 'lift_hold']} />}
        </>
      }
    >
      <DetailHead
        code={record.tubeQr}
        title={record.tubeQr}
        subtitle={t('records:subject', { number: record.subjectNumber })}
      >
        <StatusBadge status={record.status} />
        <SyncBadge sync={sync} />
      </DetailHead>
      <Warnings tube={tube} />
      <Waiting tube={record} />
      <Facts tube={tube} />
      {sync !== 'setAside' && (
        <SignedActions
          tube={record}
          among={hasLeft ? ['dispose'] : ['hold', 'lift_hold', 'dispose']}
        />
      )}
      {sync !== 'setAside' && <Timeline tube={tube} />}
      <Relations tube={tube} />
      <Lineage tube={tube} />
      <History recordId={id} />
    </DetailScreen>
  );
}
