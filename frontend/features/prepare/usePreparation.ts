import { parseTemperature, parseVolume, Refusal, type Sample, type SampleType } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useCallback, useEffect, useState } from 'react';
import { useFieldArray, useForm, useWatch, type Control } from 'react-hook-form';
import { array, boolean, object, string, type InferType } from 'yup';
import type { Draft } from '@/data/drafts';
import { useReference, useAccess, useSite } from '@/shared/hooks';
import { checkedBy } from '@/shared/forms/rules';
import { useAction, type Action } from '@/shared/forms/useAction';
import type { Scan } from '@/shared/scanner/scanning';
import { typedCodes } from '@/shared/scanner/typedCodes';

const child = object({
  code: string().defined(),
  typed: boolean().defined(),
  volume: checkedBy(parseVolume),
  temperature: checkedBy(parseTemperature),
});
const rules = object({
  typeId: string().defined(),
  /** When its last tube was scanned. That is its time, since Save may come much later. */
  scannedAt: string().defined(),
  /** In place of that, if the user has set one. */
  preparedAt: string(),
  comments: string(),
  /** For its first tube, from the preparation before. */
  temperature: string(),
  parentScan: object({ code: string().defined(), typed: boolean().defined() }),
  children: array(child).defined(),
});

export type Preparation = InferType<typeof rules>;
/** What the next parent starts with. */
export type Carried = Pick<Preparation, 'typeId' | 'temperature'>;
type Child = InferType<typeof child>;

/** A preparation that is starting, or one that was kept. */
export interface Started extends Pick<Draft<Preparation>, 'id' | 'form'> {
  readonly parent: Sample;
}

interface PreparationForm {
  readonly control: Control<Preparation>;
  readonly type: SampleType | undefined;
  /** Newest first, so that the tube in hand stands under the camera. */
  readonly rows: readonly { id: string; code: string }[];
  /** The tubes taken off the list, the last first. */
  readonly removed: readonly Child[];
  readonly chooseType: (type: SampleType) => void;
  readonly add: (scan: Scan) => void;
  readonly remove: (index: number) => void;
  readonly undoRemoval: () => void;
  readonly setDetails: (details: Pick<Preparation, 'preparedAt' | 'comments'>) => void;
  readonly discard: () => void;
  readonly save: Action<[]>;
}

export function usePreparation(
  { id, parent, form: first }: Started,
  onSaved: (children: { sampleId: string; tubeQr: string }[], carried: Carried) => void,
): PreparationForm {
  const { clock, newId } = useAccess();
  const site = useSite();
  const { control, getValues, setValue, handleSubmit, subscribe } = useForm<Preparation>({
    defaultValues: first,
    resolver: yupResolver(rules),
  });
  const { fields, prepend, remove } = useFieldArray({ control, name: 'children' });
  const [removed, setRemoved] = useState<Child[]>([]);
  const typeId = useWatch({ control, name: 'typeId' });
  const type = useReference().sampleTypes.find((one) => one.id === typeId && !one.retired);

  const save = useAction(
    handleSubmit(async (values) => {
      const children = [...values.children].reverse().map(({ code, volume, temperature }) => ({
        sampleId: newId(),
        tubeQr: code,
        volumeMl: parseVolume(volume),
        storageTempC: parseTemperature(temperature),
      }));
      const manualEntry = typedCodes(values.parentScan, ...values.children);
      const preparedAt = values.preparedAt || values.scannedAt || undefined;
      const payload = {
        parentSampleId: parent.id,
        sampleTypeId: typeId,
        children,
        preparedAt,
        comments: values.comments,
        manualEntry,
      };
      await site.save({ name: 'sample.prepare', payload }, id);
      onSaved(children, { typeId, temperature: values.children[0]?.temperature });
    }),
  );

  // A change made while it is being saved would bring the draft back.
  useEffect(() => {
    if (save.busy) return;
    return subscribe({
      formState: { values: true },
      callback({ values: form }) {
        const codes = form.children.map(({ code }) => code);
        const draft = { id, job: 'prepare', recordId: parent.id, codes, form } as const;
        // If the storage has failed, Save says so.
        (codes.length > 0 ? site.keepDraft(draft) : site.discardDraft(id)).catch(() => undefined);
      },
    });
  }, [subscribe, site, id, parent.id, save.busy]);

  const { reset } = save;
  const takeOff = useCallback(
    (index: number) => {
      const tube = { ...getValues(`children.${index}`) };
      setRemoved((earlier) => [tube, ...earlier]);
      remove(index);
      reset();
    },
    [getValues, remove, reset],
  );

  function put(tube: Child): void {
    prepend(tube, { shouldFocus: false });
    setRemoved(removed.filter(({ code }) => code !== tube.code));
    save.reset();
  }

  return {
    control,
    type,
    rows: fields,
    removed,
    save,
    chooseType(next) {
      getValues('children').forEach(({ volume }, index) => {
        if (volume === String(type?.defaultVolumeMl))
          setValue(`children.${index}.volume`, String(next.defaultVolumeMl));
      });
      setValue('typeId', next.id);
    },
    add(scan) {
      if (save.busy) throw new Refusal('tube_processed', { code: parent.tubeQr });
      setValue('scannedAt', clock.time());
      const [before] = getValues('children');
      const volume = before?.volume ?? String(type?.defaultVolumeMl);
      put({ ...scan, volume, temperature: before?.temperature ?? getValues('temperature') ?? '' });
    },
    remove: takeOff,
    setDetails({ preparedAt, comments }) {
      setValue('preparedAt', preparedAt);
      setValue('comments', comments);
      save.reset();
    },
    undoRemoval: () => removed[0] && put(removed[0]),
    discard: () => void site.discardDraft(id).catch(() => undefined),
  };
}
