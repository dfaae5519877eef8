// What a CSV file and a workbook's sheet are both read into.
export interface Cell {
  readonly text: string;
  /** Why the text cannot be taken at its word, as the end of a sentence about the cell. */
  readonly flaw?: string;
}

/** One that is not empty, with the number that a spreadsheet shows beside it. */
export interface Line {
  readonly row: number;
  readonly cells: readonly Cell[];
}

export interface Sheet {
  readonly name: string;
  readonly lines: readonly Line[];
}

export const isFilled = ({ text, flaw }: Cell): boolean =>
  flaw !== undefined || /[^\s\u200b]/.test(text);

/** Also keeps a file's control characters from the terminal. */
export const quoted = (texts: readonly string[]): string =>
  texts.map((text) => JSON.stringify(text.trim().slice(0, 60))).join(', ');
