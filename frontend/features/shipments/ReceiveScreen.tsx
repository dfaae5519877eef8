import { asIncomingShipment } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubScreen } from '@/components';
import { useSite } from '@/shared/hooks';
import { Scanner } from '@/shared/scanner/Scanner';
import type { Scan } from '@/shared/scanner/scanning';
import { ReceiveForm } from './ReceiveForm';

export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation('shipments');
  const [arrival, setArrival] = useState<{ shipmentId: string; scan: Scan } | null>(null);
  const rule = asIncomingShipment(useSite().actor);
  if (arrival) return <ReceiveForm {...arrival} />;
  const scanner = (
    <Scanner
      tall
      looksAgain
      prompt={t('scanShipment')}
      rule={rule}
      onAccept={({ id }, scan) => setArrival({ shipmentId: id, scan })}
    />
  );
  return <SubScreen title={t('receiveTitle')} pinned={scanner} />;
}
