// Codes for a supplier who prints the labels.
import { Readable, type Writable } from 'node:stream';
import { writeCsv } from '../export/csv';
import type { Label } from './layout';

export function writeLabelList(labels: readonly Label[], file: Writable): Promise<void> {
  const columns = ['code', 'caption', 'text'].map((name) => ({ name, isTime: false }));
  return writeCsv(
    { name: 'labels', columns, batches: Readable.from([labels]), isVerbatim: false },
    file,
  );
}
