import { showTime, showTimepoint, type Sample } from '@csc/domain';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowTheFold, ListRow, Text } from '@/components';
import type { Shown } from '@/data/database/read-records';
import { Flags, StatusBadge } from './badges';
import { openRecord } from './links';
import { useNames } from './names';

interface Props {
  tube: Shown<Sample>;
  /** A control at the end of the row, such as Remove. */
  action?: ReactNode;
  /** In place of its status. */
  badge?: ReactNode;
}

/** A tube as every list shows it. It opens the tube's detail. */
export const TubeRow = memo(function TubeRow({ tube, action, badge }: Props): ReactElement {
  const { t } = useTranslation('records');
  const names = useNames();
  const { record, sync } = tube;
  const facts = [
    t('subject', { number: record.subjectNumber }),
    names.type(record.sampleTypeId),
    t('volume', { volume: record.volumeMl }),
  ];
  return (
    <ListRow
      title={record.tubeQr}
      badge={badge ?? <StatusBadge status={record.status} />}
      onPress={() => openRecord('sample', record.id)}
      action={action}
    >
      <Text variant="small">{facts.join(' · ')}</Text>
      {record.visit !== null && <Text variant="small">{showTimepoint(record)}</Text>}
      <Text variant="small" color="quiet">
        {record.parentSampleId === null
          ? showTime(record.collectedAt)
          : t('preparedAndDrawn', {
              prepared: showTime(record.collectedAt),
              drawn: showTime(record.drawnAt),
            })}
      </Text>
      <Flags sync={sync} tube={record} />
    </ListRow>
  );
});

/** The first `inView` do not wait for the rest to be drawn. */
export function TubeRows({
  tubes,
  inView,
}: {
  tubes: readonly Shown<Sample>[];
  inView: number;
}): ReactElement {
  const rows = tubes.map((tube) => <TubeRow key={tube.record.id} tube={tube} />);
  return (
    <>
      {rows.slice(0, inView)}
      {rows.length > inView && <BelowTheFold>{rows.slice(inView)}</BelowTheFold>}
    </>
  );
}
