// What the labels are printed on. Lengths are in millimetres.
export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Stock {
  readonly page: Size;
  readonly label: Size;
  readonly columns: number;
  readonly rows: number;
  /** Between columns. Rows touch, and the grid is centred on the page. */
  readonly gap: number;
}

export const SHEETS = {
  // Avery L7651
  a4: {
    page: { width: 210, height: 297 },
    label: { width: 38.1, height: 21.2 },
    columns: 5,
    rows: 13,
    gap: 2.54,
  },
  // Avery 5160
  letter: {
    page: { width: 215.9, height: 279.4 },
    label: { width: 66.675, height: 25.4 },
    columns: 3,
    rows: 10,
    gap: 3.175,
  },
} satisfies Record<string, Stock>;

const LONGEST_SIDE = 300;
const SIZE = /^(\d+(?:[.,]\d+)?)(?:mm)?[x×](\d+(?:[.,]\d+)?)(?:mm)?$/i;

/** One label a page, from a size such as "38x19" or "25,4 x 12,7 mm". */
export function rollOf(typed: string): Stock {
  const sides = SIZE.exec(typed.replace(/\s/g, ''))?.slice(1) ?? [];
  const [width, height] = sides.map((side) => Number(side.replace(',', '.')));
  if (!width || !height || Math.max(width, height) > LONGEST_SIDE) {
    throw new Error(`A size is width x height in mm, such as 38x19, each up to ${LONGEST_SIDE}.`);
  }
  return { page: { width, height }, label: { width, height }, columns: 1, rows: 1, gap: 0 };
}

/** The top left corner of a page's nth label. */
export function cornerOf(stock: Stock, place: number): { x: number; y: number } {
  const { page, label, columns, rows, gap } = stock;
  const pitch = label.width + gap;
  return {
    x: (page.width - columns * pitch + gap) / 2 + (place % columns) * pitch,
    y: (page.height - rows * label.height) / 2 + Math.floor(place / columns) * label.height,
  };
}
