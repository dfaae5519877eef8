import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import { textCell } from './cells';
import type { SheetWriter } from './sheet';

export const writeCsv: SheetWriter = ({ columns, batches, isVerbatim }, destination) => {
  const format: Options = {
    record_delimiter: 'windows',
    quoted_string: true,
    cast: {
      string: isVerbatim ? String : textCell,
      boolean: String,
      date: (date) => date.toISOString(),
    },
  };
  const names = columns.map(({ name }) => name);
  async function* chunks(): AsyncGenerator<string> {
    yield stringify([names], { ...format, bom: true });
    for await (const rows of batches)
      yield stringify(
        rows.map((row) => names.map((name) => row[name])),
        format,
      );
  }
  return pipeline(chunks(), destination);
};
