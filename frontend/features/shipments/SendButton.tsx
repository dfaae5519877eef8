import { TRANSPORTS } from '@csc/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Choices, Notice, Sheet, Text } from '@/components';
import { explain } from '@/shared/forms/explain';
import { useLeaveGuard } from '@/shared/forms/useLeaveGuard';
import { useNames } from '@/shared/records/names';
import { CourierField } from './CourierField';
import { WarningsNotice } from './notices';
import type { ShipmentView } from './queries';
import type { Sending } from './useSending';

export function SendButton({
  view,
  sending,
  onClose,
}: {
  view: ShipmentView;
  sending: Sending;
  onClose: () => void;
}): ReactElement {
  const { t } = useTranslation('shipments');
  const { control, manifest, close, send, reopen } = sending;
  const guard = useLeaveGuard(sending.isTyped && view.lostCall !== 'unanswered');
  const site = useNames().site(view.record.toSiteId);
  const error = send.error ?? close.error;
  const problem = error ? <Notice tone="error" message={explain(error)} /> : null;
  return (
    <>
      {!manifest && problem}
      <Button
        icon="paper-plane-outline"
        label={t('close')}
        disabled={
          view.lostCall === 'unanswered' || view.leftIn.length > 0 || Boolean(view.notToShip)
        }
        onPress={onClose}
      />
      {manifest && (
        <Sheet
          visible
          title={t('close')}
          onClose={reopen}
          footer={
            <>
              {problem}
              <Button label={t('send')} busy={send.busy} onPress={send.run} />
            </>
          }
        >
          <Text>{t('sendWhat', { count: manifest.tubes.length, site })}</Text>
          <WarningsNotice manifest={manifest} />
          <CourierField control={control} name="courierRef" />
          <Choices
            compact
            label={t('transport')}
            options={TRANSPORTS.map((value) => ({ value, label: t(`transports.${value}`) }))}
            hint={
              sending.needed
                ? t('needed', { how: t(`transports.${sending.needed}`).toLowerCase() })
                : undefined
            }
            value={sending.transport}
            onChange={sending.setTransport}
          />
          <Card>
            <Text variant="heading">{view.record.qrCode}</Text>
            <Text variant="small" color="quiet">
              {t('writeCode')}
            </Text>
          </Card>
          {sending.question}
        </Sheet>
      )}
      {guard.question}
    </>
  );
}
