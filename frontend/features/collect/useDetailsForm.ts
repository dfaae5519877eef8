import { parseTemperature, parseText, parseVolume, Refusal } from '@csc/domain';
import type { Sample } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useEffect, useState, type ReactElement } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { object } from 'yup';
import { useAccess, useSite } from '@/shared/hooks';
import { checkedBy, checkedTime, showBesideField } from '@/shared/forms/rules';
import { useAction, type Action } from '@/shared/forms/useAction';
import { useOldTimeQuestion } from '@/shared/forms/useOldTimeQuestion';
import { typedCodes } from '@/shared/scanner/typedCodes';
import { useCollection } from './collection';
import type { Details } from './flow';

interface DetailsForm {
  readonly form: UseFormReturn<Details>;
  readonly save: Action<[]>;
  readonly timeQuestion: ReactElement | null;
}

/** The last step's fields, mirrored into the flow so that Back and a restart lose nothing. */
export function useDetailsForm(): DetailsForm {
  const { clock, newId } = useAccess();
  const site = useSite();
  const { collection, flow } = useCollection();
  const question = useOldTimeQuestion();
  const [resolver] = useState(() =>
    yupResolver(
      object({
        collectedAt: checkedTime(clock),
        volumeMl: checkedBy(parseVolume),
        storageTempC: checkedBy(parseTemperature),
        comments: checkedBy(parseText),
      }),
    ),
  );
  const form = useForm<Details>({ defaultValues: flow.details, resolver, mode: 'onTouched' });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (JSON.stringify(values) !== JSON.stringify(collection.state.getState().details))
            collection.act({ type: 'detailsEdited', details: { ...values } });
        },
      }),
    [form, collection],
  );

  async function store(details: Details): Promise<void> {
    if (collection.lapseIfIdle()) return;
    if (!(await question.confirm(details.collectedAt, flow.mustConfirmTime))) return;
    // The question may have stood for a long time.
    if (!collection.act({ type: 'detailsEdited', details })) return;
    const { step, subject, card, tube, typeId, draftId, replaces } = collection.state.getState();
    if (step !== 'details' || !subject || !card || !tube || !draftId) return;
    const sampleType = site.reference.sampleTypes.find(({ id }) => id === typeId);
    if (!sampleType) throw new Refusal('unknown_type', { category: 'collection' });

    const payload = {
      sampleId: newId(),
      subjectId: subject.id,
      sampleTypeId: sampleType.id,
      tubeQr: tube.code,
      collectedAt: details.collectedAt,
      volumeMl: parseVolume(details.volumeMl),
      storageTempC: parseTemperature(details.storageTempC),
      comments: details.comments,
      replacesSampleId: replaces?.id,
      manualEntry: typedCodes(card, tube),
    };
    const { records } = await site.save({ name: 'sample.collect', payload }, draftId);
    collection.note({ type: 'saved', sample: records[0]?.record as Sample, sampleType });
  }

  const save = useAction(() =>
    form
      .handleSubmit(store)()
      .catch((error) => showBesideField(form, error)),
  );
  return { form, save, timeQuestion: question.dialog };
}
