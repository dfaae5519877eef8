import { whyNotSign, type Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Notice, Sheet, Text } from '@/components';
import { SignatureFields } from '@/shared/account/SignatureFields';
import { explain } from '@/shared/forms/explain';
import { useAction } from '@/shared/forms/useAction';
import { useSite } from '@/shared/hooks';
import type { CodeFieldGuard } from '@/shared/scanner/useCodeField';
import { LostCallNotice } from '../notices';
import type { ShipmentView } from '../queries';
import { receiptOf, uncheckedIn, withMarks, type Check } from './check';

interface Props {
  view: ShipmentView;
  tubes: readonly Sample[];
  check: Check;
  codeField: CodeFieldGuard;
  onChange: (change: (check: Check) => Check) => void;
}

/** Holds are signed first, so that they stand even if the receipt has to wait for signal. */
export function ConfirmReceipt({ view, tubes, check, codeField, onChange }: Props): ReactElement {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const [toSign, setToSign] = useState<Sample[]>([]);
  const [isSigning, setSigning] = useState(false);
  const confirm = useAction(() =>
    site.call({ name: 'shipment.receive', payload: receiptOf(check, view.record.id, tubes) }),
  );
  const unchecked = uncheckedIn(check, tubes).map(({ id }) => id);
  const missing = tubes.filter(({ id }) => check.marks[id]?.condition === 'missing').length;

  if (unchecked.length > 0) {
    return (
      <View className="flex-row flex-wrap gap-3">
        {(['ok', 'missing'] as const).map((condition) => (
          <Button
            compact
            key={condition}
            className="grow"
            variant="secondary"
            label={t(`check.rest.${condition}`, { count: unchecked.length })}
            onPress={codeField.before(() =>
              onChange((last) => withMarks(last, unchecked, { condition })),
            )}
          />
        ))}
      </View>
    );
  }

  function begin(): void {
    const toHold = tubes.filter(
      (tube) => check.marks[tube.id]?.isToHold && !whyNotSign('hold', tube, site.actor.siteId),
    );
    if (toHold.length > 0) setToSign(toHold);
    else confirm.run();
  }
  const [sampleId, ...alsoIds] = toSign.map(({ id }) => id);
  const reason = t('check.holdReason', { code: view.record.qrCode });
  return (
    <>
      {!confirm.busy && <LostCallNotice view={view} />}
      {confirm.error ? <Notice small tone="error" message={explain(confirm.error)} /> : null}
      <Button
        label={t(missing > 0 ? 'confirmShort' : 'confirm', {
          count: tubes.length - missing,
          missing,
        })}
        busy={confirm.busy}
        disabled={view.lostCall === 'unanswered' && !confirm.busy}
        onPress={codeField.before(begin)}
      />
      {sampleId && (
        <Sheet visible title={t('check.signTitle')} onClose={() => !isSigning && setToSign([])}>
          <Text>
            {t('check.signWhat', { codes: toSign.map(({ tubeQr }) => tubeQr).join(', '), reason })}
          </Text>
          <SignatureFields
            icon="hand-left"
            label={t('check.sign')}
            command={{ name: 'sample.hold', payload: { sampleId, alsoIds, reason } }}
            onBusy={setSigning}
            onSigned={() => {
              setToSign([]);
              confirm.run();
            }}
          />
        </Sheet>
      )}
    </>
  );
}
