import {
  parseCourierRef,
  Refusal,
  transportFor,
  type Sample,
  type Shipment,
  type Transport,
} from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState, type ReactElement } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { object } from 'yup';
import { checkedBy } from '@/shared/forms/rules';
import { useAction, type Action } from '@/shared/forms/useAction';
import { useQuestion } from '@/shared/forms/useQuestion';
import { useSite } from '@/shared/hooks';
import { useReuseQuestion } from './CourierField';
import { manifestOf, type Manifest } from './queries';

const resolver = yupResolver(object({ courierRef: checkedBy(parseCourierRef) }));

export interface Sending {
  readonly control: Control<{ courierRef: string }>;
  readonly isTyped: boolean;
  /** The tubes as they were when the user closed the box; null while it is being packed. */
  readonly manifest: Manifest | null;
  /** Null until it is chosen: what the box needs says nothing of how it was packed. */
  readonly transport: Transport | null;
  readonly needed: Transport | null;
  readonly setTransport: (transport: Transport) => void;
  readonly question: ReactElement | null;
  readonly close: Action<[]>;
  readonly send: Action<[]>;
  readonly reopen: () => void;
}

const needOf = ({ storageTempC }: Sample): Transport | null =>
  storageTempC === null ? null : transportFor(storageTempC);

export function useSending(shipment: Shipment): Sending {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const question = useQuestion();
  const isMeantAgain = useReuseQuestion(question);
  const [manifest, setManifest] = useState<Manifest | null>(null);
  const [transport, setTransport] = useState<Transport | null>(null);
  const form = useForm({ defaultValues: { courierRef: '' }, resolver });
  const tubes = manifest?.tubes ?? [];
  const needed = tubes.map(needOf).find(Boolean) ?? null;

  async function isMeantToTravelSo(): Promise<boolean> {
    const misfits = tubes.filter((tube) => (needOf(tube) ?? transport) !== transport);
    const [first] = misfits;
    if (!first || !transport) return true;
    const values = {
      count: misfits.length,
      code: first.tubeQr,
      celsius: String(first.storageTempC),
      how: t(`transports.${transport}`).toLowerCase(),
    };
    return question.ask({
      title: t('misfit.title'),
      message: t('misfit.why', values),
      confirmLabel: t('misfit.yes', values),
      cancelLabel: t('misfit.no'),
    });
  }

  const send = useAction(
    form.handleSubmit(async ({ courierRef }) => {
      if (!manifest || !(await isMeantAgain(shipment, courierRef)) || !(await isMeantToTravelSo()))
        return;
      const payload = {
        shipmentId: shipment.id,
        courierRef,
        transport,
        sampleIds: tubes.map(({ id }) => id),
      };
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
    const packed = await site.read((sql) => manifestOf(sql, shipment.id));
    if (packed.tubes.length === 0) throw new Refusal('shipment_empty');
    setManifest(packed);
  });
  return {
    control: form.control,
    isTyped: form.formState.isDirty,
    question: question.dialog,
    ...{ manifest, transport, needed, setTransport, close, send },
    reopen() {
      if (!send.busy) setManifest(null);
    },
  };
}
