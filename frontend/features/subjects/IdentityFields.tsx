// What adding and editing a subject share.
import { parseSubjectNumber, parseYearOfBirth } from '@csc/domain';
import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { StringSchema } from 'yup';
import { FormTextField } from '@/components';
import type { Clock } from '@/data/clock';
import { checkedBy } from '@/shared/forms/rules';

export type Identity = { subjectNumber: string; yearOfBirth: string };

export function identityRules(clock: Clock): Record<keyof Identity, StringSchema<string>> {
  return {
    subjectNumber: checkedBy(parseSubjectNumber),
    yearOfBirth: checkedBy((typed) => parseYearOfBirth(typed, clock.time())),
  };
}

export function IdentityFields<Values extends Identity, Output>({
  control,
}: {
  control: Control<Values, unknown, Output>;
}): ReactElement {
  const { t } = useTranslation('subjects');
  return (
    <>
      <FormTextField
        control={control}
        name={'subjectNumber' as FieldPath<Values>}
        label={t('number')}
        autoCapitalize="characters"
        autoCorrect={false}
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name={'yearOfBirth' as FieldPath<Values>}
        label={t('year')}
        hint={t('optional')}
        inputMode="numeric"
        autoComplete="off"
      />
    </>
  );
}
