import { once } from 'node:events';
import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import ExcelJS from 'exceljs';
import type { Column, Row, Sheet, SheetWriter } from './sheet';

/** Excel's limit, less the header. Further rows go on another sheet. */
const MOST_ROWS = 2 ** 20 - 1;
/** A cell's date has no zone, so it is in UTC and says so. */
const TIME_FORMAT = 'yyyy-mm-dd hh:mm:ss "UTC"';
// eslint-disable-next-line no-control-regex -- XML cannot hold these, so the format spells them out
const NEEDS_ESCAPE = /[\0-\x08\x0b-\x1f\x7f\ufffe\uffff]|_(?=x[0-9a-f]{4}_)/gi;

const spelledOut = (character: string): string =>
  `_x${character.charCodeAt(0).toString(16).padStart(4, '0').toUpperCase()}_`;

function cellOf(value: Row[number], column?: Column): unknown {
  if (typeof value === 'number' && column?.isTime) return new Date(value);
  if (typeof value !== 'string') return value;
  const text = value.replace(NEEDS_ESCAPE, spelledOut);
  // Only in this kind of cell does LibreOffice read the escapes.
  return text === value ? text : { richText: [{ text }] };
}

/** ExcelJS never waits for its archive, and would keep all that is not yet compressed in memory. */
async function untilArchived(page: ExcelJS.Worksheet, signal: AbortSignal): Promise<void> {
  const [archive] = (page as unknown as { stream: { pipes: [Writable] } }).stream.pipes;
  const { needDrain } = (archive as unknown as { _writableState: { needDrain: boolean } })
    ._writableState;
  if (needDrain) await once(archive, 'drain', { signal });
}

async function fill(
  stream: Writable,
  { name, columns, batches }: Sheet,
  signal: AbortSignal,
): Promise<void> {
  const book = new ExcelJS.stream.xlsx.WorkbookWriter({ stream, useStyles: true });
  let [pages, rowsOnPage] = [0, 0];
  function addPage(): ExcelJS.Worksheet {
    const added = book.addWorksheet(++pages === 1 ? name : `${name} ${pages}`, {
      views: [{ state: 'frozen', ySplit: 1 }],
    });
    added.columns = columns.map((column) => ({
      header: column.name,
      width: Math.max(column.isTime ? 24 : 18, column.name.length + 2),
      style: column.isTime ? { numFmt: TIME_FORMAT } : {},
    }));
    added.getRow(1).font = { bold: true };
    rowsOnPage = 0;
    return added;
  }

  let page = addPage();
  for await (const rows of batches) {
    for (const row of rows) {
      if (rowsOnPage === MOST_ROWS) {
        page.commit();
        page = addPage();
      }
      page.addRow(row.map((value, index) => cellOf(value, columns[index]))).commit();
      rowsOnPage++;
    }
    signal.throwIfAborted();
    await untilArchived(page, signal);
  }
  // Once the destination has failed, this would wait for ever.
  await Promise.race([book.commit(), once(signal, 'abort')]);
}

export const writeXlsx: SheetWriter = async (sheet, destination) => {
  const [archive, stop] = [new PassThrough(), new AbortController()];
  const written = pipeline(archive, destination);
  written.catch(() => stop.abort());
  await fill(archive, sheet, stop.signal).catch((error) => archive.destroy(error));
  await written;
};
