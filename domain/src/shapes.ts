// The parts that commands' shapes are made of. What the values may be is for the rules to say.
import * as v from 'valibot';
import { Refusal } from './refusals';

export const MOST_CHILDREN = 200;
export const MOST_TUBES_IN_LIST = 5000;

export const uuid = v.pipe(v.string(), v.uuid(), v.toLowerCase());
export const text = v.string();
export const number = v.number();
export const ids = v.pipe(v.array(uuid), v.maxLength(MOST_TUBES_IN_LIST));

export const change = <S extends v.GenericSchema>(
  value: S,
): v.NullishSchema<v.ObjectSchema<{ from: S; to: S }, undefined>, undefined> =>
  v.nullish(v.object({ from: value, to: value }));

/** Those of a command's codes that were typed. */
export const manualEntry = v.nullish(v.pipe(v.array(text), v.maxLength(MOST_TUBES_IN_LIST + 1)));

/** Parses a value, or refuses it naming the first field that is wrong. */
export function parseShape<S extends v.GenericSchema>(
  shape: S,
  value: unknown,
  code: 'operation_malformed' | 'request_malformed' = 'operation_malformed',
): v.InferOutput<S> {
  const result = v.safeParse(shape, value, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  // Neither the value nor an odd key is echoed: it may be a password or unstorable.
  const field = (v.getDotPath(issue) ?? 'the body').slice(0, 80).replace(/[^\w. ]/g, '?');
  const expected = issue.kind === 'schema' ? issue.expected : issue.message.split(':')[0];
  const problem =
    issue.expected === 'never'
      ? `${field} cannot be changed.`
      : issue.input === undefined
        ? `${field} is missing.`
        : `${field} is wrong (${expected}).`;
  throw new Refusal(code, { problem });
}
