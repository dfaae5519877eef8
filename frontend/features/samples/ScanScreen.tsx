import { asAnyRecord } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen, useInFront } from '@/components';
import { openRecord } from '@/shared/records/links';
import { Scanner } from '@/shared/scanner/Scanner';
import { openScannedTube } from '@/shared/records/tubeRoute';

/** Opens whichever record a code belongs to. */
export function ScanScreen(): ReactElement {
  const { t } = useTranslation('samples');
  const inFront = useInFront();
  // A label still in view when its detail closes must not open it again.
  const [opened, setOpened] = useState<string[]>([]);
  const scanner = inFront && (
    <Scanner
      tall
      looksAgain
      prompt={t('scan.prompt')}
      rule={asAnyRecord}
      carried={opened}
      onAccept={({ entity, record }, scan) => {
        setOpened([scan.code]);
        if (entity === 'sample') openScannedTube(record.id, scan);
        else openRecord(entity, record.id);
      }}
    />
  );
  return <Screen title={t('scan.title')} pinned={scanner} />;
}
