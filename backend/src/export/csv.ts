import { pipeline } from 'node:stream/promises';
import { stringify, type Options } from 'csv-stringify/sync';
import { AS_ENTERED } from '../db/routines/real-times';
import { textCell } from './cells';
import type { SheetWriter } from './sheet';

/** A time is written once, as it was entered: that text holds both the instant and the offset. */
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
  const all = columns.map(({ name }) => name);
  const names = all.filter((name) => !name.endsWith(AS_ENTERED));
  const sources = names.map((name) => (all.includes(name + AS_ENTERED) ? name + AS_ENTERED : name));
  async function* chunks(): AsyncGenerator<string> {
    yield stringify([names], { ...format, bom: true });
    for await (const rows of batches)
      yield stringify(
        rows.map((row) => sources.map((name) => row[name])),
        format,
      );
  }
  return pipeline(chunks(), destination);
};
