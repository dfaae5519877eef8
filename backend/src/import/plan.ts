// What an import would do, as the console's functions answer, and how that reads.
import type { Problem } from './table';

export interface Step {
  /** Null for what is removed. */
  readonly file_row: number | null;
  readonly outcome: 'add' | 'change' | 'move' | 'remove' | 'keep' | 'skip' | 'error';
  /** For an error, its column. */
  readonly item: string;
  readonly detail: string;
  readonly password?: string | null;
}

const CHANGES = { add: 'added', change: 'changed', move: 'moved', remove: 'removed' };

export const isChange = ({ outcome }: Step): boolean => outcome in CHANGES;

/** Of a cell that could not be read, the console's opinion adds nothing. */
export function errorsOf(steps: readonly Step[], unread: readonly Problem[]): string[] {
  const cells = new Set(unread.map(({ row, column }) => `${row} ${column}`));
  const judged = steps
    .filter(
      ({ outcome, file_row, item }) => outcome === 'error' && !cells.has(`${file_row} ${item}`),
    )
    .map(({ file_row, detail }) => ({ row: Number(file_row), message: detail }));
  return [...unread, ...judged]
    .sort((one, other) => one.row - other.row)
    .map(({ row, message }) => `Row ${row}: ${message}`);
}

export function describeSteps(steps: readonly Step[]): string {
  return steps
    .filter(({ outcome }) => outcome !== 'keep')
    .map(({ outcome, item, detail }) => `${outcome.padEnd(6)}  ${item}: ${detail}`)
    .join('\n');
}

/** "2 added, 1 removed, 5 unchanged". */
export function countSteps(steps: readonly Step[]): string {
  return Object.entries({ ...CHANGES, keep: 'unchanged', skip: 'skipped' })
    .map(([outcome, word]) => [steps.filter((step) => step.outcome === outcome).length, word])
    .filter(([count]) => count !== 0)
    .map((parts) => parts.join(' '))
    .join(', ');
}
