import { pipeline } from 'node:stream/promises';
import { textCell } from './cells';
import type { Row, SheetWriter } from './sheet';

const BYTE_ORDER_MARK = '\ufeff';

/** Every text is quoted, which leaves a CSV library nothing to decide. */
export const writeCsv: SheetWriter = ({ columns, batches, isVerbatim }, destination) => {
  function cellOf(value: Row[number], index: number): Row[number] {
    if (typeof value === 'number' && columns[index]?.isTime) return new Date(value).toISOString();
    if (typeof value !== 'string') return value;
    const text = isVerbatim ? value : textCell(value);
    return `"${text.includes('"') ? text.replaceAll('"', '""') : text}"`;
  }
  const lineOf = (row: Row): string => `${row.map(cellOf).join()}\r\n`;
  async function* chunks(): AsyncGenerator<string> {
    yield BYTE_ORDER_MARK + lineOf(columns.map(({ name }) => name));
    for await (const rows of batches) yield rows.map(lineOf).join('');
  }
  return pipeline(chunks(), destination);
};
