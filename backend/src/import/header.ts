// Finds the header among a sheet's first lines, and which column is where.
import { distance } from 'fastest-levenshtein';
import type { Layout } from './layouts';
import { isFilled, quoted, type Line } from './sheet';

export const HEADER_WITHIN_LINES = 50;

const wordsOf = (heading: string): string[] =>
  heading
    .normalize('NFKC')
    .toLowerCase()
    .match(/[\p{L}\d]+/gu) ?? [];
const keyOf = (heading: string): string => wordsOf(heading).join('');

/** For each cell, the column that it names. */
export function columnsIn({ cells }: Line, layout: Layout): (string | undefined)[] {
  const byKey = new Map(layout.columns.map((column) => [keyOf(column), column]));
  return cells.map(({ text }) => byKey.get(keyOf(text)));
}

export function countColumns(line: Line | undefined, layout: Layout): number {
  return line ? new Set(columnsIn(line, layout).filter(Boolean)).size : 0;
}

/** The first of the lines that name the most columns. */
export function likeliestHeader(lines: readonly Line[], layout: Layout): Line | undefined {
  const ranked = lines
    .slice(0, HEADER_WITHIN_LINES)
    .sort((one, other) => countColumns(other, layout) - countColumns(one, layout));
  return ranked[0];
}

export function missingFrom(header: Line | undefined, layout: Layout): string[] {
  const present = header ? columnsIn(header, layout) : [];
  return layout.required.filter((column) => !present.includes(column));
}

function resembles(heading: string, column: string): boolean {
  const key = keyOf(column);
  return (
    wordsOf(heading)[0] === wordsOf(column)[0] || distance(keyOf(heading), key) <= key.length / 4
  );
}

/** Gives the headings that are no column. A misspelt one is refused, or its values would be lost. */
export function checkHeader(header: Line, layout: Layout): string[] {
  const columns = columnsIn(header, layout);
  const others = header.cells
    .filter((cell, i) => !columns[i] && isFilled(cell))
    .map(({ text }) => text);
  const missing = missingFrom(header, layout);
  const problems = layout.columns.flatMap((column) => {
    const times = columns.filter((one) => one === column).length;
    if (times > 0) return times > 1 ? `The column ${column} is there ${times} times.` : [];
    const near = others.find((heading) => resembles(heading, column));
    if (near)
      return `${quoted([near])} is not a column. Rename it: to ${column}, if that is what it holds.`;
    return missing.includes(column) ? `The column ${column} is missing.` : [];
  });
  if (problems.length === 0) return others;
  throw new Error(problems.map((problem) => `Row ${header.row}: ${problem}`).join('\n'));
}
