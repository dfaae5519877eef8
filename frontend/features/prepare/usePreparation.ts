import { parseTemperature, parseVolume, type Sample, type SampleType } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useFieldArray, useForm, type Control } from 'react-hook-form';
import { array, boolean, object, string, type InferType } from 'yup';
import { useSession, useSite } from '@/data/hooks';
import { checkedBy } from '@/features/forms/rules';
import { useAction, type Action } from '@/features/forms/useAction';
import { typedCodes } from '@/features/scanner/typedCodes';
import type { Scan } from '@/features/scanner/useScanner';

const child = object({
  code: string().defined(),
  typed: boolean().defined(),
  volume: checkedBy(parseVolume),
  temperature: checkedBy(parseTemperature),
});
const rules = object({ children: array(child).defined() });

export type Preparation = InferType<typeof rules>;

interface PreparationForm {
  readonly control: Control<Preparation>;
  /** Newest first, so that the tube in hand stands under the camera. */
  readonly rows: readonly { id: string; code: string }[];
  readonly add: (scan: Scan, type: SampleType) => void;
  readonly remove: (index: number) => void;
  readonly save: Action<[SampleType]>;
}

export function usePreparation(
  parent: Sample,
  parentScan: Scan,
  onSaved: (childCodes: string[]) => void,
): PreparationForm {
  const { newId } = useSession();
  const site = useSite();
  const { control, getValues, handleSubmit } = useForm<Preparation>({
    defaultValues: { children: [] },
    resolver: yupResolver(rules),
  });
  const { fields, prepend, remove } = useFieldArray({ control, name: 'children' });

  const save = useAction((type: SampleType) =>
    handleSubmit(async ({ children }) => {
      const payload = {
        parentSampleId: parent.id,
        sampleTypeId: type.id,
        children: [...children].reverse().map(({ code, volume, temperature }) => ({
          sampleId: newId(),
          tubeQr: code,
          volumeMl: parseVolume(volume),
          storageTempC: parseTemperature(temperature),
        })),
        manualEntry: typedCodes(parentScan, ...children),
      };
      await site.save({ name: 'sample.prepare', payload });
      onSaved(children.map(({ code }) => code));
    })(),
  );

  return {
    control,
    rows: fields,
    save,
    add(scan, type) {
      const [before] = getValues('children');
      const volume = before?.volume ?? String(type.defaultVolumeMl);
      prepend({ ...scan, volume, temperature: before?.temperature ?? '' }, { shouldFocus: false });
      save.reset();
    },
    remove(index) {
      remove(index);
      save.reset();
    },
  };
}
