import { whyNotReceive } from '@csc/domain';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite, useSiteQuery } from '@/shared/hooks';
import { StatusBadge, SyncBadge } from '@/shared/records/badges';
import { DetailHead, DetailScreen, MissingRecord } from '@/shared/records/DetailScreen';
import { Builder } from './Builder';
import { CourierButton } from './CourierButton';
import { ManifestButton } from './ManifestButton';
import { LostCallNotice, RefusedNotice } from './notices';
import { viewShipment, type ShipmentView } from './queries';
import { ReceiveButton } from './ReceiveButton';
import { ResultsButton } from './ResultsButton';
import { ShipmentFacts, useRouteText } from './ShipmentFacts';
import { ShipmentLinks } from './ShipmentLinks';
import { TubeList } from './TubeList';

function Summary({ view }: { view: ShipmentView }): ReactElement {
  const { record } = view;
  const { actor } = useSite();
  return (
    <>
      <RefusedNotice view={view} />
      <LostCallNotice view={view} />
      <DetailHead code={record.qrCode} title={record.qrCode} subtitle={useRouteText(record)}>
        <StatusBadge status={record.status} />
        <SyncBadge sync={view.sync} />
      </DetailHead>
      {record.status === 'Received' && record.toSiteId === actor.siteId && (
        <ResultsButton shipmentId={record.id} />
      )}
      {record.sentAt && <ManifestButton shipment={record} />}
      <ShipmentLinks shipment={record} />
      <ShipmentFacts shipment={record} />
      {record.sentAt && record.fromSiteId === actor.siteId && <CourierButton shipment={record} />}
    </>
  );
}

export function ShipmentScreen(): ReactElement {
  const { t } = useTranslation('shipments');
  const { actor } = useSite();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useSiteQuery(['shipment', id], (sql) => viewShipment(sql, id));
  const view = query.data;
  if (view?.record.status === 'Open' && view.sync !== 'setAside') return <Builder view={view} />;
  const canReceive = view && whyNotReceive(view.record, actor) === null;
  return (
    <DetailScreen kind={t('detailTitle')} scroll={!view} footer={canReceive && <ReceiveButton />}>
      {view ? (
        <TubeList view={view}>
          <Summary view={view} />
        </TubeList>
      ) : (
        <MissingRecord query={query} />
      )}
    </DetailScreen>
  );
}
