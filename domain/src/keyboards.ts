// What other keyboards type for the digits and signs that the rules read.

/** The zero of each script's run of ten digits. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0, 0x1810,
];
const FULL_WIDTH_SHIFT = 0xfee0;

const run = (from: number, length: number, shift: number): [string, string][] =>
  Array.from({ length }, (_, step) => [
    String.fromCharCode(from + step),
    String.fromCharCode(from + step - shift),
  ]);

const PLAIN = new Map<string, string>([
  ...ZEROS.flatMap((zero) => run(zero, 10, zero - 0x30)),
  ...run(0xff01, 94, FULL_WIDTH_SHIFT),
  ...[...'\u2010\u2011\u2012\u2013\u2014\u2015\u2212\u2e3a\u2e3b\ufe58\ufe63'].map(
    (dash): [string, string] => [dash, '-'],
  ),
  ['\u066b', '.'],
]);

/** Not NFKC, which would read "2²" as 22 and leaves Arabic digits as they are. */
export function plainText(typed: string): string {
  return typed.replace(/[\u0660-\uff5e]/g, (character) => PLAIN.get(character) ?? character);
}
