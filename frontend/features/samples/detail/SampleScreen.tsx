import type { Sample } from '@csc/domain';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowTheFold, Notice } from '@/components';
import { History, useHistory } from '@/shared/audit/History';
import { StatusBadge, SyncBadge } from '@/shared/records/badges';
import { DetailHead, DetailScreen, MissingRecord } from '@/shared/records/DetailScreen';
import { useTubeRoute } from '@/shared/records/tubeRoute';
import { useWasJustEdited } from '../savedEdit';
import { useTube, type TubeFacts } from '@/shared/records/tube';
import { Actions } from './Actions';
import { Facts, Relations } from './Facts';
import { Lineage } from './Lineage';
import { SignedActions } from './SignedActions';
import { Timeline } from './Timeline';
import { Waiting } from './Waiting';
import { Warnings } from './Warnings';

/** Once it has, a hold is all that can still reach it, so that takes the place of Edit. */
const hasLeft = (tube: Sample): boolean => tube.destinationSiteId !== null;

const Details = memo(function Details({ tube }: { tube: TubeFacts }): ReactElement {
  const { t } = useTranslation('records');
  const { record, sync } = tube;
  return (
    <>
      <DetailHead
        code={record.tubeQr}
        title={record.tubeQr}
        subtitle={t('subject', { number: record.subjectNumber })}
      >
        <StatusBadge status={record.status} />
        <SyncBadge sync={sync} />
      </DetailHead>
      <Warnings tube={tube} />
      <Waiting tube={record} />
      <Facts tube={tube} />
      <BelowTheFold>
        {sync !== 'setAside' && (
          <SignedActions
            tube={record}
            among={hasLeft(record) ? ['dispose'] : ['hold', 'lift_hold', 'dispose']}
          />
        )}
        {sync !== 'setAside' && <Timeline tube={tube} />}
        <Relations tube={tube} />
        <Lineage tube={tube} />
        <History recordId={record.id} />
      </BelowTheFold>
    </>
  );
});

export function SampleScreen(): ReactElement {
  const { t } = useTranslation('samples');
  const { id } = useTubeRoute();
  // First, or it would wait for the tube to be drawn.
  useHistory(id);
  const query = useTube(id);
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
          {hasLeft(record) && <SignedActions tube={record} among={['hold', 'lift_hold']} />}
        </>
      }
    >
      <Details tube={tube} />
    </DetailScreen>
  );
}
