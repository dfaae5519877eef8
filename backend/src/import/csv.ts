// Reads delimited text. Its delimiter is the one under which the header's columns appear.
import { legacyHookDecode } from '@exodus/bytes/encoding.js';
import { CsvError, parse, type Options } from 'csv-parse/sync';
import { countColumns, HEADER_WITHIN_LINES, likeliestHeader } from './header';
import type { Layout } from './layouts';
import { isFilled, type Cell, type Line } from './sheet';

const DELIMITERS = [',', ';', '\t', '|'];
/** Empty ones included. */
const MOST_RECORDS = 20_000;

function cellOf(text: string): Cell {
  if (!text.includes('\ufffd')) return { text };
  const flaw = `has a character that cannot be read. Save the file as "CSV UTF-8", or name its encoding, such as --encoding windows-1252`;
  return { text, flaw };
}

function linesOf(text: string, options: Options): Line[] {
  const records = parse(text, {
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    ...options,
  });
  if (records.length > MOST_RECORDS)
    throw new Error(
      `The file goes on past row ${MOST_RECORDS.toLocaleString('en')}, which is too long.`,
    );
  return records
    .map((cells, i) => ({ row: i + 1, cells: cells.map(cellOf) }))
    .filter(({ cells }) => cells.some(isFilled));
}

export function readCsv(bytes: Uint8Array, layout: Layout, encoding: string = 'utf-8'): Line[] {
  const text = legacyHookDecode(bytes, encoding);
  if (text.includes('\0'))
    throw new Error(
      'The file is neither text nor an XLSX workbook. Save it as XLSX or "CSV UTF-8".',
    );

  const fitOf = (delimiter: string): number => {
    const start = linesOf(text, {
      delimiter,
      to: HEADER_WITHIN_LINES,
      skip_records_with_error: true,
    });
    return countColumns(likeliestHeader(start, layout), layout);
  };
  const fits = DELIMITERS.map(fitOf);
  try {
    const delimiter = DELIMITERS[fits.indexOf(Math.max(...fits))];
    return linesOf(text, { delimiter, to: MOST_RECORDS + 1 });
  } catch (error) {
    if (!(error instanceof CsvError) || error.code !== 'CSV_QUOTE_NOT_CLOSED') throw error;
    throw new Error(`Row ${Number(error.records) + 1}: A quotation mark is not closed.`);
  }
}
