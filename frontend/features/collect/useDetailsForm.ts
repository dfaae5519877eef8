import { parseTemperature, parseText, parseVolume, Refusal, scheduleOf } from '@csc/domain';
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
  /** While the tube waits for the reason why it departs from the schedule. */
  readonly deviation: {
    refusal: Refusal;
    save(reason: string): Promise<void>;
    close(): void;
  } | null;
}

/** The last step's fields, mirrored into the flow so that Back and a restart lose nothing. */
export function useDetailsForm(): DetailsForm {
  const { clock, newId } = useAccess();
  const site = useSite();
  const { collection, flow } = useCollection();
  const question = useOldTimeQuestion();
  const [deviating, setDeviating] = useState<Refusal | null>(null);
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

  async function store(details: Details, deviationReason?: string): Promise<void> {
    // A question may have stood for a long time.
    if (!collection.act({ type: 'detailsEdited', details })) return;
    const { step, subject, card, tube, typeId, expectedTubeId, draftId, replaces } =
      collection.state.getState();
    if (step !== 'details' || !subject || !card || !tube || !draftId) return;
    const sampleType = site.reference.sampleTypes.find(({ id }) => id === typeId);
    if (!sampleType) throw new Refusal('unknown_type', { category: 'collection' });

    const hasSchedule =
      Boolean(expectedTubeId) || scheduleOf(site.reference, subject.studyId).length > 0;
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
      ...(hasSchedule && { expectedTubeId, deviationReason }),
    };
    const { records } = await site.save({ name: 'sample.collect', payload }, draftId);
    collection.note({
      type: 'saved',
      sample: records[0]?.record as Sample,
      repeatedType: hasSchedule ? null : sampleType,
    });
  }

  async function submit(details: Details): Promise<void> {
    if (collection.lapseIfIdle()) return;
    if (!(await question.confirm(details.collectedAt, flow.mustConfirmTime))) return;
    await store(details).catch((error) => {
      if (!(error instanceof Refusal) || error.field !== 'deviationReason') throw error;
      setDeviating(error);
    });
  }

  const save = useAction(() =>
    form
      .handleSubmit(submit)()
      .catch((error) => showBesideField(form, error)),
  );
  const deviation = deviating && {
    refusal: deviating,
    save: (reason: string) => store(form.getValues(), reason),
    close: () => setDeviating(null),
  };
  return { form, save, timeQuestion: question.dialog, deviation };
}
