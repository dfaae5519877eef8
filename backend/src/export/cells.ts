// CSV cannot mark a cell as text, so what a spreadsheet would run gets an apostrophe in front.

const PLAIN_NUMBER = /^[+-]\d+([.,]\d+)?$/;
/**
 * A spreadsheet that splits on semicolons or tabs begins a cell after each, and after a line break.
 * Apostrophes that are there already get one more, so that removing one always gives the original.
 */
const FORMULA_START = /(^|[;\t\r\n])(?='*[ \u00a0"]*[=+\-@＝＋－＠])/g;

export function textCell(text: string): string {
  return text.search(FORMULA_START) < 0 || PLAIN_NUMBER.test(text)
    ? text
    : text.replace(FORMULA_START, "$1'");
}
