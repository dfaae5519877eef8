import { asIncomingShipment } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SubScreen } from '@/components';
import { useSite } from '@/data/hooks';
import { Scanner } from '@/features/scanner/Scanner';
import type { Scan } from '@/features/scanner/scanning';
import { Receipt } from './Receipt';

export function ReceiveScreen(): ReactElement {
  const { t } = useTranslation('shipments');
  const [box, setBox] = useState<{ shipmentId: string; scan: Scan } | null>(null);
  const judge = asIncomingShipment(useSite().actor);
  if (box) return <Receipt {...box} />;
  const scanner = (
    <Scanner
      tall
      looksAgain
      prompt={t('scanBox')}
      judge={judge}
      onAccept={({ id }, scan) => setBox({ shipmentId: id, scan })}
    />
  );
  return <SubScreen title={t('receiveTitle')} pinned={scanner} />;
}
