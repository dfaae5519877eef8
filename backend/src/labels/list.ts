// Codes for a supplier who prints the labels.
import type { Writable } from 'node:stream';
import { writeCsv } from '../export/csv';
import type { Row } from '../export/sheet';
import type { Label } from './layout';

export function writeLabelList(labels: readonly Label[], file: Writable): Promise<void> {
  const names = ['code', 'caption', 'text'] as const;
  const columns = names.map((name) => ({ name, isTime: false }));
  async function* batches(): AsyncGenerator<Row[]> {
    yield labels.map((label) => names.map((name) => label[name] ?? null));
  }
  return writeCsv({ name: 'labels', columns, batches: batches(), isVerbatim: false }, file);
}
