import { showTime, type Shipment } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, ValueRow } from '@/components';
import { useSite } from '@/shared/hooks';
import { useNames } from '@/shared/records/names';

/** Names the site at the other end. */
export function useRouteText({ fromSiteId, toSiteId }: Shipment): string {
  const { t } = useTranslation('shipments');
  const names = useNames();
  return useSite().actor.siteId === fromSiteId
    ? t('toSite', { site: names.site(toSiteId) })
    : t('fromSite', { site: names.site(fromSiteId) });
}

export function ShipmentFacts({ shipment }: { shipment: Shipment }): ReactElement {
  const { t } = useTranslation('shipments');
  const names = useNames();
  const facts = [
    ['from', names.site(shipment.fromSiteId)],
    ['to', names.site(shipment.toSiteId)],
    ['courier', shipment.courierRef],
    ['transport', shipment.transport && t(`transports.${shipment.transport}`)],
    ['sentAt', shipment.sentAt && showTime(shipment.sentAt)],
    ['receivedAt', shipment.receivedAt && showTime(shipment.receivedAt)],
    ['receiptNote', shipment.receiptNote],
    ['unexpected', shipment.unexpectedCodes.join(', ')],
  ] as const;
  return (
    <Card>
      {facts.map(([name, value]) =>
        value ? (
          <ValueRow key={name} label={t(name)}>
            {value}
          </ValueRow>
        ) : null,
      )}
    </Card>
  );
}
