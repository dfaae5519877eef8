import { destinationsFor } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Choices, Sheet } from '@/components';
import { useReference, useAccess, useSite } from '@/shared/hooks';
import { explain } from '@/shared/forms/explain';
import { useAction } from '@/shared/forms/useAction';
import { openRecord } from '@/shared/records/links';

export function NewShipmentButton(): ReactElement {
  const { t } = useTranslation('shipments');
  const { newId } = useAccess();
  const site = useSite();
  const labs = destinationsFor(site.actor.siteId, useReference());
  const [isOpen, setOpen] = useState(false);
  const [toSiteId, setToSiteId] = useState('');
  const start = useAction(async () => {
    const shipmentId = newId();
    await site.save({ name: 'shipment.create', payload: { shipmentId, toSiteId } });
    setOpen(false);
    setToSiteId('');
    openRecord('shipment', shipmentId);
  });
  return (
    <>
      <Button icon="add" label={t('new')} onPress={() => setOpen(true)} />
      <Sheet
        visible={isOpen}
        title={t('new')}
        onClose={() => setOpen(false)}
        footer={<Button label={t('start')} busy={start.busy} onPress={start.run} />}
      >
        <Choices
          label={t('destination')}
          hint={labs.length === 0 ? t('noDestination') : undefined}
          error={start.error ? explain(start.error) : undefined}
          options={labs.map(({ id, name }) => ({ value: id, label: name }))}
          value={toSiteId}
          onChange={(id) => {
            setToSiteId(id);
            start.reset();
          }}
        />
      </Sheet>
    </>
  );
}
