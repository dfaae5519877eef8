// Reads a workbook's visible sheets as their reader sees them.
import ExcelJS from 'exceljs';
import { unzipSync, zipSync } from 'fflate';
import { isFilled, type Cell, type Line, type Sheet } from './sheet';

const MOST_UNPACKED_MEGABYTES = 30;
const PART_WITH_CELLS = /^\/?xl\/((worksheets\/)?[^/]+\.xml|_rels\/workbook\.xml\.rels)$/;
/** These refer to the other parts, or would be spelt out for each cell of a whole column. */
const NOT_CELLS = [
  'drawing',
  'picture',
  'tableParts',
  'hyperlinks',
  'dataValidations',
  'conditionalFormatting',
  'extLst',
];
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

/** Null if they are too large. ExcelJS fails on some programs' comments, tables and charts. */
function partsWithCells(bytes: Uint8Array): Uint8Array | null {
  let room = MOST_UNPACKED_MEGABYTES * 2 ** 20;
  const parts = unzipSync(bytes, {
    filter: ({ name, originalSize }) => PART_WITH_CELLS.test(name) && (room -= originalSize) >= 0,
  });
  return room < 0 ? null : zipSync(parts, { level: 0 });
}

async function workbookIn(bytes: Uint8Array): Promise<ExcelJS.Workbook | null> {
  const parts = partsWithCells(bytes);
  return (
    parts &&
    new ExcelJS.Workbook().xlsx.load(new Uint8Array(parts).buffer, { ignoreNodes: NOT_CELLS })
  );
}

export async function readXlsx(bytes: Uint8Array): Promise<Sheet[]> {
  const workbook = await workbookIn(bytes).catch((cause) => {
    throw new Error(NOT_A_WORKBOOK, { cause });
  });
  if (!workbook)
    throw new Error(
      `The workbook unpacks to over ${MOST_UNPACKED_MEGABYTES} MB. Copy the table into a new one.`,
    );
  const visible = workbook.worksheets.filter(({ state }) => !/hidden/i.test(state));
  if (visible.length === 0) throw new Error(NOT_A_WORKBOOK);
  return visible.map((sheet) => ({ name: sheet.name, lines: linesOf(sheet) }));
}
