// What a file format is given to write.
import type { Writable } from 'node:stream';

/** In the order of the columns. A time is text as it was entered, or epoch milliseconds. */
export type Row = (string | number | boolean | null)[];

export interface Column {
  readonly name: string;
  readonly isTime: boolean;
}

export interface Sheet {
  readonly name: string;
  readonly columns: readonly Column[];
  readonly batches: AsyncIterable<Row[]>;
  /** For a program that hashes the text, which must then be left exactly as it is. */
  readonly isVerbatim: boolean;
}

/** Ends `destination` and waits for it. It reads no faster than `destination` takes. */
export type SheetWriter = (sheet: Sheet, destination: Writable) => Promise<void>;
