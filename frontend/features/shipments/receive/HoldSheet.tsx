import { shipmentCodeOf, type Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Sheet, Text } from '@/components';
import { SignatureFields } from '@/shared/account/SignatureFields';

interface Props {
  /** Of one box. With none, nothing is shown. */
  tubes: readonly Sample[];
  onSigned: () => void;
  onClose: () => void;
}

/** One signature holds every tube that was marked for it. */
export function HoldSheet({ tubes, onSigned, onClose }: Props): ReactElement | null {
  const { t } = useTranslation('shipments');
  const [isSigning, setSigning] = useState(false);
  const [first, ...others] = tubes;
  if (!first) return null;
  const reason = t('check.holdReason', { code: shipmentCodeOf(first.shipmentId ?? '') });
  const payload = { sampleId: first.id, alsoIds: others.map(({ id }) => id), reason };
  return (
    <Sheet visible title={t('check.signTitle')} onClose={() => !isSigning && onClose()}>
      <Text>
        {t('check.signWhat', { codes: tubes.map(({ tubeQr }) => tubeQr).join(', '), reason })}
      </Text>
      <SignatureFields
        icon="hand-left"
        label={t('check.sign')}
        command={{ name: 'sample.hold', payload }}
        onBusy={setSigning}
        onSigned={onSigned}
      />
    </Sheet>
  );
}
