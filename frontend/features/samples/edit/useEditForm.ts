import { parseReason, parseTemperature, parseText, parseVolume, type Sample } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import { useState } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';
import { object, string } from 'yup';
import { useAccess } from '@/shared/hooks';
import { checkedBy, checkedTime } from '@/shared/forms/rules';
import { EDITABLE, editsOf, fieldsChanged, typedFrom, type Edits, type Typed } from './changes';

export type EditValues = Typed & { reason: string };

interface EditForm {
  readonly form: UseFormReturn<EditValues>;
  /** The tube as the user has seen it. Every old value comes from here. */
  readonly seen: Sample;
  readonly hasChanges: boolean;
  readonly hasTyping: boolean;
  /** What a sync has changed since. */
  readonly news: Edits;
  /** Takes the news into every field that the user has left alone. */
  readonly acceptNews: () => void;
}

export function useEditForm(current: Sample): EditForm {
  const { clock } = useAccess();
  const [seen, setSeen] = useState(current);
  const form = useForm<EditValues>({
    mode: 'onTouched',
    defaultValues: { ...typedFrom(seen), reason: '' },
    resolver: yupResolver(
      object({
        volumeMl: checkedBy(parseVolume),
        // An untouched time is not judged again, or a slow clock would block every other edit.
        collectedAt: string()
          .defined()
          .when([], (_, untouched, { value }) =>
            value === seen.collectedAt ? untouched : checkedTime(clock),
          ),
        storageTempC: checkedBy(parseTemperature),
        comments: checkedBy(parseText),
        expectedTubeId: string().defined(),
        reason: checkedBy(parseReason),
      }),
    ),
  });
  const values = useWatch({ control: form.control }) as EditValues;
  const changed = fieldsChanged(seen, values);
  return {
    form,
    seen,
    hasChanges: changed.length > 0,
    hasTyping: changed.length > 0 || values.reason.trim() !== '',
    news: editsOf(seen, typedFrom(current)),
    acceptNews() {
      const fresh = typedFrom(current);
      for (const field of EDITABLE)
        if (!changed.includes(field)) form.setValue(field, fresh[field]);
      form.clearErrors();
      setSeen(current);
    },
  };
}
