import { asIncomingShipment } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubScreen } from '@/components';
import { useSite } from '@/data/hooks';
import { Scanner } from '@/features/scanner/Scanner';
import type { Scan } from '@/features/scanner/useScanner';
import { Receipt } from './Receipt';
import { useArrivals } from './useArrivals';

export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation('shipments');
  const [box, setBox] = useState<{ shipmentId: string; scan: Scan } | null>(null);
  const { rules, notice } = useArrivals(asIncomingShipment(useSite().actor), ({ id }, scan) =>
    setBox({ shipmentId: id, scan }),
  );
  if (box) return <Receipt {...box} />;
  return (
    <SubScreen title={t('receiveTitle')}>
      <Scanner prompt={t('scanBox')} {...rules} />
      {notice}
    </SubScreen>
  );
}
