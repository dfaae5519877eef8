import { parseCourierRef, Refusal } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { object } from 'yup';
import { useSite } from '@/shared/hooks';
import { checkedBy } from '@/shared/forms/rules';
import { useAction, type Action } from '@/shared/forms/useAction';
import { manifestOf, type Manifest } from './queries';

const resolver = yupResolver(object({ courierRef: checkedBy(parseCourierRef) }));

export interface Sending {
  readonly control: Control<{ courierRef: string }>;
  readonly isTyped: boolean;
  /** The tubes as they were when the user closed the box; null while it is being packed. */
  readonly manifest: Manifest | null;
  readonly close: Action<[]>;
  readonly send: Action<[]>;
  readonly reopen: () => void;
}

export function useSending(shipmentId: string): Sending {
  const site = useSite();
  const [manifest, setManifest] = useState<Manifest | null>(null);
  const form = useForm({ defaultValues: { courierRef: '' }, resolver });
  const send = useAction(
    form.handleSubmit(async ({ courierRef }) => {
      if (!manifest) return;
      const payload = { shipmentId, courierRef, sampleIds: manifest.sampleIds };
      try {
        await site.call({ name: 'shipment.send', payload });
        setManifest(null);
      } catch (error) {
        // A conflict is about the list, so the user has to see the list again.
        if (error instanceof Refusal && error.status === 'conflict') setManifest(null);
        throw error;
      }
    }),
  );
  const close = useAction(async () => {
    send.reset();
    const packed = await site.read((sql) => manifestOf(sql, shipmentId));
    if (packed.sampleIds.length === 0) throw new Refusal('shipment_empty');
    setManifest(packed);
  });
  return {
    control: form.control,
    isTyped: form.formState.isDirty,
    manifest,
    close,
    send,
    reopen() {
      if (!send.busy) setManifest(null);
    },
  };
}
