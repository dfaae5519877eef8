import { showTime } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ListRow, SectionHeading, SubScreen, Text } from '@/components';
import { usePagedQuery, useReference, useSite } from '@/shared/hooks';
import { Flags, StatusBadge } from '@/shared/records/badges';
import { openRecord } from '@/shared/records/links';
import { NothingHere } from '@/shared/records/NothingHere';
import { RecordList } from '@/shared/records/RecordList';
import { NewShipmentButton } from './NewShipmentButton';
import { listShipments, type ListedShipment } from './queries';
import { ReceiveButton } from './ReceiveButton';
import { ResultsButton } from './ResultsButton';
import { useRouteText } from './ShipmentFacts';

function ShipmentRow({ record, sync, tubeCount }: ListedShipment): ReactElement {
  const { t } = useTranslation('shipments');
  return (
    <ListRow
      title={record.qrCode}
      badge={<StatusBadge status={record.status} />}
      onPress={() => openRecord('shipment', record.id)}
    >
      <Text variant="small">{`${useRouteText(record)} · ${t('tubes', { count: tubeCount })}`}</Text>
      <Text variant="small" color="quiet">
        {showTime(record.receivedAt ?? record.sentAt ?? record.createdAt)}
      </Text>
      <Flags sync={sync} />
    </ListRow>
  );
}

export function ShipmentsScreen(): ReactElement {
  const { t } = useTranslation('shipments');
  const { role, siteId } = useSite().actor;
  const isLab = useReference().sites.some(({ id, kind }) => id === siteId && kind !== 'clinical');
  const shipments = usePagedQuery(['shipments'], (sql, limit, offset) =>
    listShipments(sql, siteId, limit, offset),
  );
  const opensGroup = (row: ListedShipment): boolean =>
    shipments.rows.find(({ group }) => group === row.group) === row;
  return (
    <SubScreen
      title={t('title')}
      scroll={false}
      footer={
        <>
          {isLab && role === 'lab_tech' && <ReceiveButton />}
          <NewShipmentButton />
        </>
      }
    >
      <RecordList
        paged={shipments}
        header={isLab && <ResultsButton />}
        renderItem={(row) => (
          <View className="gap-2">
            {opensGroup(row) && <SectionHeading>{t(`groups.${row.group}`)}</SectionHeading>}
            <ShipmentRow {...row} />
          </View>
        )}
        empty={<NothingHere icon="cube-outline" title={t('none')} message={t('noneWhy')} />}
      />
    </SubScreen>
  );
}
