import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog, Notice } from '@/components';
import { useSite } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { useAction } from '@/shared/forms/useAction';

export function CancelButton({ shipmentId }: { shipmentId: string }): ReactElement {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const [isAsking, setAsking] = useState(false);
  const cancel = useAction(() => {
    setAsking(false);
    return site.save({ name: 'shipment.cancel', payload: { shipmentId } });
  });
  return (
    <>
      {cancel.error ? <Notice tone="error" message={explain(cancel.error)} /> : null}
      <Button compact variant="secondary" label={t('cancel')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        destructive
        visible={isAsking}
        title={t('cancelTitle')}
        message={t('cancelWhy')}
        confirmLabel={t('cancelYes')}
        cancelLabel={t('cancelNo')}
        onConfirm={cancel.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
