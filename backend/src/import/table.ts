// Turns a file as people save it into rows of text by column. The console judges what they say.
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { readCsv } from './csv';
import { checkHeader, columnsIn, countColumns, likeliestHeader, missingFrom } from './header';
import { MOST_MEGABYTES, type Layout } from './layouts';
import { isFilled, quoted, type Line, type Sheet } from './sheet';

export interface FileOptions {
  readonly sheet?: string;
  readonly encoding?: string;
}

export interface Problem {
  readonly row: number;
  readonly column?: string;
  readonly message: string;
}

export interface Table {
  readonly rows: readonly Record<string, string | number>[];
  readonly problems: readonly Problem[];
  readonly ignoredHeadings: readonly string[];
}

const ZIP = Buffer.from('PK\x03\x04');
const OLD_OR_ENCRYPTED_WORKBOOK = Buffer.from('d0cf11e0', 'hex');
const UNREADABLE: Record<string, string> = { ENOENT: 'no such file', EISDIR: 'it is a folder' };

async function bytesOf(path: string): Promise<Buffer> {
  const most = MOST_MEGABYTES * 2 ** 20;
  const bytes = await buffer(createReadStream(path, { end: most })).catch(({ code }) => {
    throw new Error(`${path} cannot be read: ${UNREADABLE[code] ?? code}.`);
  });
  if (bytes.length > most) throw new Error(`A file can have at most ${MOST_MEGABYTES} MB.`);
  return bytes;
}

function chooseSheet(sheets: readonly Sheet[], layout: Layout, named?: string): readonly Line[] {
  const namesOf = (some: readonly Sheet[]): string => quoted(some.map(({ name }) => name));
  if (named !== undefined) {
    const sheet = sheets.find(
      ({ name }) => name.trim().toLowerCase() === named.trim().toLowerCase(),
    );
    if (sheet) return sheet.lines;
    throw new Error(`There is no sheet ${quoted([named])}. The sheets are ${namesOf(sheets)}.`);
  }
  const headerOf = ({ lines }: Sheet): Line | undefined => likeliestHeader(lines, layout);
  const fitting = sheets.filter((sheet) => missingFrom(headerOf(sheet), layout).length === 0);
  if (fitting.length > 1)
    throw new Error(
      `The sheets ${namesOf(fitting)} each have the columns. Choose one with --sheet.`,
    );
  const fitOf = (sheet: Sheet): number => countColumns(headerOf(sheet), layout);
  const [best] =
    fitting.length > 0 ? fitting : sheets.toSorted((one, other) => fitOf(other) - fitOf(one));
  return best?.lines ?? [];
}

async function linesOf(
  bytes: Buffer,
  layout: Layout,
  options: FileOptions,
): Promise<readonly Line[]> {
  const start = bytes.subarray(0, 4);
  if (start.equals(OLD_OR_ENCRYPTED_WORKBOOK))
    throw new Error(
      'The file is an old XLS workbook, or has a password. Save it as XLSX without one.',
    );
  if (!start.equals(ZIP)) return readCsv(bytes, layout, options.encoding);
  const { readXlsx } = await import('./xlsx');
  return chooseSheet(await readXlsx(bytes), layout, options.sheet);
}

function tableOf(lines: readonly Line[], layout: Layout): Table {
  const header = likeliestHeader(lines, layout);
  if (!header) throw new Error('The file is empty.');
  if (countColumns(header, layout) === 0)
    throw new Error(
      `No header was found: a row must name the columns ${layout.required.join(', ')}.`,
    );
  const ignoredHeadings = checkHeader(header, layout);
  const columns = columnsIn(header, layout);
  const width = header.cells.findLastIndex(isFilled) + 1;

  const body = lines.filter(
    ({ row, cells }) => row > header.row && cells.some((cell, i) => columns[i] && isFilled(cell)),
  );
  if (body.length === 0)
    throw new Error(`There are no rows under the header in row ${header.row}.`);
  if (body.length > layout.mostRows)
    throw new Error(`A file can have at most ${layout.mostRows.toLocaleString('en')} rows.`);

  const problems: Problem[] = [];
  // A printed manual repeats its header on each page.
  const isHeaderAgain = (line: Line): boolean => columnsIn(line, layout).join() === columns.join();
  const rows = body
    .filter((line) => !isHeaderAgain(line))
    .map(({ row, cells }) => {
      const values: Record<string, string | number> = { row };
      for (const [i, { text, flaw }] of cells.entries()) {
        const column = columns[i];
        if (!column) continue;
        values[column] = text;
        if (flaw) problems.push({ row, column, message: `The ${column} ${flaw}.` });
      }
      const beyond = cells
        .slice(width)
        .filter(isFilled)
        .map(({ text }) => text);
      if (beyond.length > 0)
        problems.push({
          row,
          message: `${quoted(beyond)} is under no heading. Is there a comma in a value that has no quotation marks?`,
        });
      return values;
    });
  return { rows, problems, ignoredHeadings };
}

export async function readTable(
  path: string,
  layout: Layout,
  options: FileOptions = {},
): Promise<Table> {
  return tableOf(await linesOf(await bytesOf(path), layout, options), layout);
}
