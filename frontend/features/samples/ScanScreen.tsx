import { asAnyRecord } from '@csc/domain';
import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, useInFront } from '@/components';
import { openRecord } from '@/features/records/links';
import { Scanner } from '@/features/scanner/Scanner';
import { useArrivals } from '@/features/shipments/useArrivals';
import { openScannedTube } from './route';

/** Opens whichever record a code belongs to. */
export function ScanScreen(): ReactElement {
  const { t } = useTranslation('samples');
  const inFront = useInFront();
  const navigation = useNavigation();
  // A label still in view when its detail closes must not open it again.
  const [opened, setOpened] = useState<string[]>([]);
  const { rules, notice } = useArrivals(asAnyRecord, ({ entity, record }, scan) => {
    setOpened([scan.code]);
    // The user may have moved on while the server was asked.
    if (!navigation.isFocused()) return;
    if (entity === 'sample') openScannedTube(record.id, scan);
    else openRecord(entity, record.id);
  });
  return (
    <Screen title={t('scan.title')}>
      {inFront && <Scanner tall prompt={t('scan.prompt')} carried={opened} {...rules} />}
      {notice}
    </Screen>
  );
}
