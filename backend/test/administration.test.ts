import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseCode } from '@csc/domain';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { splitPassword } from '../src/console/psql';
import { textCell } from '../src/export/cells';
import { randomCode } from '../src/labels/issue';
import { layOut } from '../src/labels/layout';
import { rollOf } from '../src/labels/stock';
import { temporaryDirectory } from './support/backend';
import { signIn } from './support/client';
import { readCsv, startProgram } from './support/program';
import { startServer } from './support/server';

const [dataDir, files] = [temporaryDirectory(), temporaryDirectory()];
const run = (args, input?) => startProgram(args, { DATA_DIR: dataDir }, input).ended;

describe('a cell of a CSV export', () => {
  test.each([
    ...['=1+1', '-2+3', '+A1', '@SUM(A1)', ' =1', '＝1', "'=1"].map((text) => [text, `'${text}`]),
    ['\t=1', "\t'=1"],
    ['ok;=1+1', "ok;'=1+1"],
    ['ok;"=1+1"', `ok;'"=1+1"`],
    ['ok\n=1+1;@A1', "ok\n'=1+1;'@A1"],
  ])('%j is kept from running', (text, guarded) => expect(textCell(text)).toBe(guarded));

  test.each([
    ...['007', '1-2', '1E5', '1.50', '-80', '+1', 'TRUE', "'quoted", 'a=b; c', 'TUB-000001O', ''],
    '2026-12-08T19:30:00-06:00',
  ])('%j is left alone', (text) => expect(textCell(text)).toBe(text));

  test('gives its original back when one apostrophe is removed before each formula', () => {
    const texts = fc.string({ unit: fc.constantFrom(..."'=-01e; a\n") });
    const isKept = (text) => textCell(text).replace(/(^|[;\n])'(?='* *[=-])/g, '$1') === text;
    fc.assert(fc.property(texts, isKept), { seed: 7 });
  });
});

describe('a label', () => {
  test.each(['A', 'TUB-', 'A-VERY-LONG-PREFIX-1'])('with prefix %s has a valid code', (prefix) => {
    const code = randomCode(prefix);
    expect(parseCode(code)).toBe(code);
  });

  test.each(['', '38', '0x10', '-5x10', '1e9x1', '301x20'])('of size %j is refused', (size) => {
    expect(() => rollOf(size)).toThrow('width x height');
  });

  test('keeps its symbol and text inside its edges, or is refused as too small', () => {
    const label = { code: 'TUB-7K3M-9XQ2-C', caption: 'DEMO-01 subject' };
    const side = fc.integer({ min: 1, max: 60 });
    const fits = (width, height) => {
      try {
        const { symbol, text } = layOut(label, { width, height });
        const longest = Math.max(...text.lines.map(({ length }) => length));
        return (
          Math.min(symbol.x, symbol.y, text.x, text.y) >= 0 &&
          (text.x >= symbol.side || text.y >= symbol.side) &&
          text.x + longest * text.fontSize * 0.6 <= width &&
          text.y + text.lines.length * text.fontSize <= height
        );
      } catch (error) {
        return error.message.includes('too small') && Math.min(width, height) < 20;
      }
    };
    fc.assert(fc.property(side, side, fits), { seed: 7, numRuns: 500 });
  });

  test("carries the study's line and a space for the subject number, where they fit", () => {
    const worded = {
      code: 'TUB-7K3M-9XQ2-C',
      caption: 'DEMO-01 tube',
      text: 'Serum, -80 °C',
      hasSubjectSpace: true,
    };
    const { lines } = layOut(worded, { width: 38.1, height: 21.2 }).text;
    expect(lines.join(' ')).toMatch(/tube Serum, -80 °C {2}Subj\._{6,}$/);
    expect(() => layOut(worded, { width: 25, height: 13 })).toThrow('too small');
  });
});

test.each([
  ['postgres://me:p%40ss@db/study', 'postgres://me@db/study', 'p@ss'],
  ['postgres://me:p@ss@db:5433/study', 'postgres://me@db:5433/study', 'p@ss'],
  ['postgres://db/study?password=x&sslmode=require', 'postgres://db/study?sslmode=require', 'x'],
  ['postgres://me:x@/study?host=/run', 'postgres://me@/study?host=/run', 'x'],
  ['postgres://me@db:5433/study', 'postgres://me@db:5433/study', undefined],
])("psql's command line has no password for %s", (url, address, password) => {
  expect(splitPassword(url)).toEqual({ address, password });
});

test('the commands refuse a running demo, and work on it once it has stopped', async () => {
  expect((await run(['console', '-c', 'select 1'])).output).toContain('there is no demo');
  const demo = await startServer({ dataDir });
  try {
    const staff = await signIn(demo, 'staff');
    await staff.collect({ tubeQr: 'TUB-000001O' });
    const page = await (await fetch(`${demo.url}/labels`)).text();
    expect(page.split('DEMO-01 tubes, in use')[1]).toContain('TUB-000001O');
    expect(await run(['console', '-c', 'select 1'])).toEqual({
      status: 1,
      output: expect.stringContaining('is running'),
    });
  } finally {
    await demo.stop();
  }

  const labels = ['labels', 'tube', '--study', 'demo-01', '-o', join(files, 'tubes.pdf')];
  expect((await run([...labels, '--count', '10001'])).output).toContain('from 1 to 10000');
  expect((await run([...labels, '--size', '8x8'])).output).toContain('too small');
  expect(readdirSync(files)).toEqual([]);
  expect((await run([...labels, '--count', '3'])).status).toBe(0);
  expect((await run(labels)).output).toContain('already exists');

  const list = join(files, 'supplier.csv');
  await run([...labels.slice(0, -1), list, '--count', '2', '--text', 'Serum, -80 °C']);
  const listed = {
    code: expect.stringMatching(/^TUB-/),
    caption: 'DEMO-01 tube',
    text: 'Serum, -80 °C',
  };
  expect(readCsv(readFileSync(list, 'utf8'))).toEqual([listed, listed]);
  expect((await run([...labels.slice(0, -1), `${list}.csv`, '--text', '-80 °C'])).output).toContain(
    'formula',
  );
  expect((await run([...labels, '--text', '血清'])).output).toContain('Western European');
  expect((await run(['export', 'samples', '-o', join(files, 'a.xls')])).output).toContain(
    '.csv or .xlsx',
  );
  expect(
    (await run(['export', 'subjects', '--site', 'Nowhere', '-o', join(files, 'a.csv')])).output,
  ).toContain('The sites are: Central Lab');

  const script = `select create_site('North', 'clinical'); select count(*) from issued_labels;`;
  expect((await run(['console'], script)).output).toMatch(/\nNorth\n[^]*\n5\n/);
  await run(['export', 'audit', '-o', join(files, 'audit.csv')]);
  expect(readCsv(readFileSync(join(files, 'audit.csv'), 'utf8')).slice(-2)).toMatchObject([
    { record: 'North' },
    { action: 'export', field: 'audit' },
  ]);

  const manual = join(files, 'manual.csv');
  writeFileSync(manual, 'Visit;Sample type\nDay 1;Urine\n');
  expect(await run(['import', 'schedule', manual, '--study', 'demo-01', '--reason', 'v1'])).toEqual(
    {
      status: 0,
      output: expect.stringContaining('Imported: 1 added.'),
    },
  );

  const digest = join(files, 'digest.json');
  expect(await run(['verify', '--output', digest])).toMatchObject({
    status: 0,
    output: expect.stringContaining('is whole'),
  });
  expect((await run(['verify', '--against', digest])).status).toBe(0);
  expect(await run(['verify', '--against', join(files, 'audit.csv')])).toMatchObject({
    status: 1,
    output: expect.stringContaining('is not a digest'),
  });
}, 300_000);
