// Reads a workbook's visible sheets as their reader sees them.
import ExcelJS from 'exceljs';
import { unzipSync } from 'fflate';
import { isFilled, type Cell, type Line, type Sheet } from './sheet';

const MOST_UNPACKED_MEGABYTES = 30;
const NOT_A_WORKBOOK =
  'The file is damaged, or is no XLSX workbook. Save it again as XLSX or "CSV UTF-8".';

function cellOf(value: ExcelJS.CellValue): Cell {
  if (value === null || value === undefined) return { text: '' };
  // A spreadsheet shows 15 digits, which hides what a formula's arithmetic leaves beyond them.
  if (typeof value === 'number') return { text: String(Number(value.toPrecision(15))) };
  if (typeof value !== 'object') return { text: String(value) };
  if (value instanceof Date)
    return {
      text: String(value.toJSON()),
      flaw: 'is a date or a time. Format it as text or as a number, and type it again',
    };
  if ('error' in value) return { text: value.error, flaw: `shows the error ${value.error}` };
  if ('richText' in value) return { text: value.richText.map(({ text }) => text).join('') };
  return cellOf('hyperlink' in value ? value.text : value.result);
}

/** Cells that are merged downwards all have the value. */
function shownIn(cell: ExcelJS.Cell): Cell {
  const { master } = cell;
  if (master.col !== cell.col) return { text: '' };
  const isFormula = master.type === ExcelJS.ValueType.Formula;
  // ExcelJS reads the result "" as none.
  if (isFormula && master.result === undefined && !master.formula.includes('""'))
    return { text: '=', flaw: 'is a formula with no saved result. Replace it with its value' };
  const shown = cellOf(isFormula ? master.result : master.value);
  if (!master.font?.strike || !isFilled(shown)) return shown;
  return { ...shown, flaw: 'is struck through. Delete it, or take the line away' };
}

function linesOf(sheet: ExcelJS.Worksheet): Line[] {
  const lines: Line[] = [];
  sheet.eachRow((row) => {
    const cells: Cell[] = [];
    let hasOwnValue = false;
    row.eachCell((cell, column) => {
      const shown = (cells[column - 1] = shownIn(cell));
      hasOwnValue ||= cell.master === cell && isFilled(shown);
    });
    if (hasOwnValue)
      lines.push({ row: row.number, cells: Array.from(cells, (cell) => cell ?? { text: '' }) });
  });
  return lines;
}

function unpackedMegabytes(bytes: Uint8Array): number {
  let size = 0;
  unzipSync(bytes, { filter: ({ originalSize }) => ((size += originalSize), false) });
  return size / 2 ** 20;
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  const workbook = new ExcelJS.Workbook();
  let isTooLarge: boolean;
  try {
    isTooLarge = unpackedMegabytes(bytes) > MOST_UNPACKED_MEGABYTES;
    // A drop-down list for a whole column would be spelt out cell by cell.
    const ignoreNodes = ['dataValidations', 'conditionalFormatting', 'extLst'];
    if (!isTooLarge) await workbook.xlsx.load(new Uint8Array(bytes).buffer, { ignoreNodes });
  } catch (cause) {
    throw new Error(NOT_A_WORKBOOK, { cause });
  }
  if (isTooLarge)
    throw new Error(
      `The workbook unpacks to over ${MOST_UNPACKED_MEGABYTES} MB. Copy the table into a new one.`,
    );
  const visible = workbook.worksheets.filter(({ state }) => !/hidden/i.test(state));
  if (visible.length === 0) throw new Error(NOT_A_WORKBOOK);
  return visible.map((sheet) => ({ name: sheet.name, lines: linesOf(sheet) }));
}
