// Forms declare no rules of their own: each field runs the domain's parser.
import { attempt, Refusal } from '@csc/domain';
import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';
import { string, type StringSchema } from 'yup';
import type { Clock } from '@/data/clock';
import { explain } from './explain';
import { problemWith } from './timeEntry';

/** A text field that is valid when `parse` accepts it. The form keeps the text as typed. */
export function checkedBy(parse: (typed: string) => unknown): StringSchema<string> {
  return string()
    .defined()
    .test((typed, context) => {
      const result = attempt(() => parse(typed));
      // A function, so that yup does not read "${...}" in users' text as a template.
      return result instanceof Refusal
        ? context.createError({ message: () => explain(result) })
        : true;
    });
}

/** The rule of a `TimeField`: one definite time, and not in the future. */
export function checkedTime(clock: Clock): StringSchema<string> {
  return string()
    .defined()
    .test((value, context) => {
      const problem = problemWith(value, clock.zone, clock.now());
      return problem ? context.createError({ message: () => problem }) : true;
    });
}

/** Shows a refused save beside the form's field of that name. Any other error is thrown on. */
export function showBesideField<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  error: unknown,
): void {
  if (!(error instanceof Refusal) || !error.field || !(error.field in form.getValues()))
    throw error;
  form.setError(
    error.field as FieldPath<Values>,
    { message: explain(error) },
    { shouldFocus: true },
  );
}
