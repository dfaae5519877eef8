// A replay runs in its author's name, so a correction may touch only what stood against it.
import { definitionOf, type DirectCommand } from './commands';
import type { Fix } from './commands/define';
import { decide } from './decide';
import type { Context } from './ledger';
import { Refusal, type RefusalCode } from './refusals';
import type { World } from './world';

/** A field, whether it is entered for a new record or for a child, or is the aim of an edit. */
const entered = (field: string): RegExp =>
  new RegExp(String.raw`^((children\.\d+\.)?(${field})|changes\.(${field})\.to)$`);

const PATHS: Record<Fix, RegExp> = {
  code: entered('tubeQr|qrCode'),
  number: entered('subjectNumber'),
  time: entered('collectedAt|preparedAt'),
  subject: /^subjectId$/,
  overCurrent: /^changes\.\w+\.from$/,
};

const isObject = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null;

/** `before`, with each value of `after` that `takes` agrees to. */
function merged(
  before: unknown,
  after: unknown,
  takes: (path: string) => boolean,
  path = '',
): unknown {
  const mergedAt = (key: string | number): unknown =>
    merged(Object(before)[key], Object(after)[key], takes, path ? `${path}.${key}` : `${key}`);
  if (Array.isArray(before) && Array.isArray(after)) {
    if (before.length === after.length) return before.map((_, index) => mergedAt(index));
  } else if (isObject(before) && isObject(after)) {
    return Object.fromEntries(
      Object.keys({ ...before, ...after }).map((key) => [key, mergedAt(key)]),
    );
  }
  return (before ?? null) === (after ?? null) || takes(path) ? after : before;
}

/** Mending one refusal can bring the next to light, so the operation is tried step by step. */
export function checkCorrection(
  world: World,
  original: DirectCommand,
  corrected: DirectCommand,
  firstRefusal: RefusalCode | undefined,
  context: Context,
): void {
  const { name } = original;
  const pathsFor = (code: RefusalCode | undefined): RegExp[] =>
    ((code && definitionOf(name).fixes?.[code]) ?? []).map((fix) => PATHS[fix]);
  const allowed = [/^manualEntry\b/, ...pathsFor(firstRefusal)];

  for (let leftBefore = Infinity; ;) {
    const left: string[] = [];
    const payload = merged(
      original.payload,
      corrected.payload,
      (path) => allowed.some((pattern) => pattern.test(path)) || !left.push(path),
    );
    const [field] = left;
    if (field === undefined) return;
    if (left.length === leftBefore) throw new Refusal('correction_not_allowed', { field });
    leftBefore = left.length;

    const { refusal } = decide(world, { name, payload } as DirectCommand, context);
    allowed.push(...pathsFor(refusal?.code));
    // A value that could never be right has to be replaced.
    if (refusal?.status === 'rejected' && refusal.field) allowed.push(entered(refusal.field));
  }
}
