import type { Sample } from '@csc/domain';
import { memo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton, SectionHeading, Text } from '@/components';
import type { Shown } from '@/data/database/read-records';
import { usePagedQuery } from '@/shared/hooks';
import { RecordList } from '@/shared/records/RecordList';
import { TubeRow } from '@/shared/records/TubeRow';
import { tubesIn, type ShipmentView } from './queries';

interface RowProps {
  tube: Shown<Sample>;
  onRemove?: (tube: Sample) => void;
}

// Each scan shifts every row to a new place and object, so rows are compared by what they show.
const PackedTube = memo(
  function PackedTube({ tube, onRemove }: RowProps): ReactElement {
    const { t } = useTranslation();
    const remove = onRemove && (
      <IconButton
        icon="trash-outline"
        color="error"
        label={t('remove', { label: tube.record.tubeQr })}
        onPress={() => onRemove(tube.record)}
      />
    );
    return <TubeRow tube={tube} action={remove} />;
  },
  (last, next) =>
    last.onRemove === next.onRemove && JSON.stringify(last.tube) === JSON.stringify(next.tube),
);

interface Props extends Pick<RowProps, 'onRemove'> {
  view: ShipmentView;
  /** A new value drops all pages but the first, which would each be read again after a scan. */
  scans?: number;
  /** Follows the count of tubes. */
  summary?: string;
  /** Stands above the tubes and scrolls with them. */
  children: ReactNode;
}

export function TubeList({ view, scans, onRemove, summary, children }: Props): ReactElement {
  const { t } = useTranslation('shipments');
  const { id } = view.record;
  const tubes = usePagedQuery(['tubes in shipment', id, scans], (sql, limit, offset) =>
    tubesIn(sql, id, limit, offset),
  );
  return (
    <RecordList
      paged={tubes}
      renderItem={(tube) => <PackedTube tube={tube} onRemove={onRemove} />}
      header={
        <>
          {children}
          <View className="flex-row flex-wrap items-end justify-between gap-x-3">
            <SectionHeading>{t('tubes', { count: view.tubeCount })}</SectionHeading>
            {summary ? (
              <Text bold color="accent">
                {summary}
              </Text>
            ) : null}
          </View>
        </>
      }
    />
  );
}
