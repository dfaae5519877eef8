import { asIncomingShipment, attempt, Refusal, type ScanJudge, type Shipment } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SubScreen } from '@/components';
import { useSite } from '@/data/hooks';
import type { SiteData } from '@/data/site';
import { Scanner } from '@/features/scanner/Scanner';
import type { Scan } from '@/features/scanner/useScanner';
import { Receipt } from './Receipt';

/** Null for a shipment that may have been sent since this phone last synced. */
function asArrival({ actor }: SiteData): ScanJudge<Shipment | null> {
  return (view, raw) => {
    const found = attempt(() => asIncomingShipment(actor)(view, raw));
    if (!(found instanceof Refusal)) return found;
    if (found.code === 'shipment_unknown') return null;
    throw found;
  };
}

async function findAfterSync(site: SiteData, code: string): Promise<Shipment> {
  const found = await site.sync.afterSync(() => site.scan(code, asIncomingShipment(site.actor)));
  if (found instanceof Refusal) throw found;
  return found;
}

export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const [box, setBox] = useState<{ shipmentId: string; scan: Scan } | null>(null);
  const [isAsking, setAsking] = useState(false);
  if (box) return <Receipt {...box} />;
  return (
    <SubScreen title={t('receiveTitle')}>
      <Scanner
        prompt={t('scanBox')}
        judge={asArrival(site)}
        onAccept={async (known, scan) => {
          setAsking(!known);
          const { id } =
            known ?? (await findAfterSync(site, scan.code).finally(() => setAsking(false)));
          setBox({ shipmentId: id, scan });
        }}
      />
      {isAsking && <Notice message={t('asking')} />}
    </SubScreen>
  );
}
