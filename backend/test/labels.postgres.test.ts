// In this project because, like PostgreSQL, poppler is a program that `npm test` does not need.
import { execFileSync } from 'node:child_process';
import { buffer } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { randomCode } from '../src/labels/issue';
import { labelsPdf } from '../src/labels/pdf';
import { rollOf, SHEETS } from '../src/labels/stock';
import { scanPdf } from './support/program';

test.each([
  ['an A4 sheet', SHEETS.a4, 'TUB-'],
  ['a letter sheet', SHEETS.letter, 'A-VERY-LONG-PREFIX-1'],
  ['a 25.4 x 9.5 mm label', rollOf('25,4 × 9.5 mm'), 'TUB-'],
  ['an upright label', rollOf('13x25'), 'TUB-'],
  ['a square label', rollOf('25X25'), 'VL'],
])('every code on %s scans at 300 dpi, and is there in text', async (_, stock, prefix) => {
  const codes = Array.from({ length: stock.columns * stock.rows }, () => randomCode(prefix));
  const labels = codes.map((code) => ({ code, caption: 'DEMO-01 tube' }));
  const pdf = await buffer(labelsPdf(labels, stock));
  expect((await scanPdf(pdf, 300)).sort()).toEqual(codes.toSorted());
  const text = String(execFileSync('pdftotext', ['-raw', '-', '-'], { input: pdf }));
  for (const code of codes) expect(text.replace(/\s/g, '')).toContain(code);
});
