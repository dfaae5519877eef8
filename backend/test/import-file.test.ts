import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { stringify } from 'csv-stringify/sync';
import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, test } from 'vitest';
import { ACCOUNTS, SCHEDULE } from '../src/import/layouts';
import { readTable } from '../src/import/table';
import { temporaryDirectory } from './support/backend';
import { workbookOf } from './support/workbook';

const path = join(temporaryDirectory(), 'file');
const HEADER = ['visit', 'sample_type', 'count'];

async function read(content, options = {}, layout = SCHEDULE) {
  writeFileSync(path, await content);
  return readTable(path, layout, options);
}

describe('however a table was saved', () => {
  const text = fc
    .string({ unit: fc.constantFrom(...'aZ1 é±Ж,;|\t"\n='), maxLength: 6 })
    .map((rest) => `x${rest}x`);
  const tables = fc.record({
    columns: fc
      .shuffledSubarray(SCHEDULE.columns.filter((name) => !SCHEDULE.required.includes(name)))
      .chain((some) => {
        const all = [...some, ...SCHEDULE.required];
        return fc.shuffledSubarray(all, { minLength: all.length });
      }),
    spell: fc.constantFrom(
      (name) => name,
      (name) => ` ${name.toUpperCase().replaceAll('_', ' ')} `,
      (name) => `${name.replaceAll('_', '-')}*`,
    ),
    above: fc.subarray([['Lab manual, v2; visit list'], [], ['Visit', 'all'], ['', '']]),
    entries: fc.array(
      fc.record({
        cells: fc.array(fc.oneof(text, fc.constant('')), { minLength: 8, maxLength: 8 }),
        visit: text,
        gap: fc.subarray([[], ['', '', '']]),
      }),
      { minLength: 1, maxLength: 5 },
    ),
  });

  async function expectSameRows({ columns, spell, above, entries }, save) {
    const lines = [...above, columns.map(spell)];
    const expected = entries.map(({ cells, visit, gap }) => {
      const values = columns.map((name, i) => (name === 'visit' ? visit : cells[i]));
      const filled = columns.map((name, i) => [name, values[i]]).filter(([, value]) => value);
      return { row: lines.push(...gap, values), ...Object.fromEntries(filled) };
    });
    const { rows, problems } = await read(save(lines));
    const withoutEmpty = (row) => Object.fromEntries(Object.entries(row).filter(([, one]) => one));
    expect([rows.map(withoutEmpty), problems]).toEqual([expected, []]);
  }

  test('as text, it gives the same rows with the numbers that a spreadsheet shows', async () => {
    const format = fc.record({
      delimiter: fc.constantFrom(',', ';', '\t', '|'),
      record_delimiter: fc.constantFrom('\n', '\r\n', '\r'),
      quoted: fc.boolean(),
      quoted_match: fc.constant(/\n/),
      eof: fc.boolean(),
    });
    const encode = fc.constantFrom(
      (csv) => csv,
      (csv) => `\ufeff${csv}`,
      (csv) => Buffer.from(`\ufeff${csv}`, 'utf16le'),
      (csv) => Buffer.from(`\ufeff${csv}`, 'utf16le').swap16(),
    );
    const holds = (table, options, toBytes) =>
      expectSameRows(table, (lines) => toBytes(stringify(lines, options)));
    await fc.assert(fc.asyncProperty(tables, format, encode, holds), { seed: 7, numRuns: 300 });
  });

  test('as a workbook, it does too', async () => {
    const holds = (table) =>
      expectSameRows(table, (lines) => workbookOf({ Cover: [['Visit list']], Draws: lines }));
    await fc.assert(fc.asyncProperty(tables, holds), { seed: 7, numRuns: 15 });
  });
});

describe('a CSV file', () => {
  test('in Windows-1252 names the cells that need its encoding, and is read with it', async () => {
    const bytes = Buffer.from(
      'Plan \x96 v2\nvisit;sample_type\nJour 1 \x96 \xe9t\xe9;Urine',
      'latin1',
    );
    expect((await read(bytes)).problems).toMatchObject([
      { row: 3, column: 'visit', message: expect.stringContaining('--encoding windows-1252') },
    ]);
    expect(await read(bytes, { encoding: 'windows-1252' })).toMatchObject({
      rows: [{ visit: 'Jour 1 – été' }],
      problems: [],
    });
  });

  test('may have other columns, and its header again', async () => {
    const header = 'Visit,Notes,Sample type\n';
    expect(await read(`${header}Day 1,Fasting,Urine\n${header}Day 2,,Urine`)).toEqual({
      rows: [
        { row: 2, visit: 'Day 1', sample_type: 'Urine' },
        { row: 4, visit: 'Day 2', sample_type: 'Urine' },
      ],
      problems: [],
      ignoredHeadings: ['Notes'],
    });
  });

  test('with a bare decimal comma between commas is not read as a whole number', async () => {
    expect((await read('visit,sample_type,ship_within_hours\nA,Urine,1,5')).problems).toEqual([
      { row: 2, message: expect.stringContaining('"5" is under no heading') },
    ]);
  });

  test('of accounts may say "E-mail"', async () => {
    const { rows } = await read('Name, E-mail, Role, Site\n"Ng, A", "a@b.org",r,s', {}, ACCOUNTS);
    expect(rows).toMatchObject([{ name: 'Ng, A', email: 'a@b.org' }]);
  });
});

describe('a workbook', () => {
  test('gives merged cells to each of their rows, and formulas as their results', async () => {
    const rows = [
      ['Schedule'],
      HEADER,
      [],
      [
        { richText: [{ text: 'Day ' }, { text: '1', font: { bold: true } }] },
        'Urine',
        { formula: '1-1', result: 0 },
      ],
      [
        null,
        { text: 'Saliva', hyperlink: 'mailto:a@example.org' },
        { formula: '0.1*3*10', result: 0.1 * 3 * 10 },
      ],
      ['Day 2', 'Urine', { formula: 'IF(A1="",1,"")', result: '' }],
    ];
    const file = workbookOf({ Draws: rows }, (sheet) => {
      for (const range of ['A1:C1', 'A2:A3', 'B2:B3', 'A4:A5']) sheet.mergeCells(range);
    });
    expect(await read(file)).toMatchObject({
      rows: [
        { row: 4, visit: 'Day 1', sample_type: 'Urine', count: '0' },
        { row: 5, visit: 'Day 1', sample_type: 'Saliva', count: '3' },
        { row: 6, visit: 'Day 2', count: '' },
      ],
      problems: [],
    });
  });

  test('names each cell that cannot be taken at its word', async () => {
    const counts = [
      { error: '#REF!' },
      { formula: '1/0', result: { error: '#DIV/0!' } },
      { formula: '1+1' },
      new Date(0),
      2,
    ];
    const rows = [HEADER, ...counts.map((count) => ['Day 1', 'Urine', count])];
    const file = workbookOf(
      { Draws: rows },
      (sheet) => (sheet.getCell('C6').font = { strike: true }),
    );
    expect((await read(file)).problems.map(({ row, message }) => `${row} ${message}`)).toEqual(
      [/^2 .*#REF!/, /^3 .*#DIV/, /^4 .*no saved result/, /^5 .*date or a time/, /^6 .*struck/].map(
        (pattern) => expect.stringMatching(pattern),
      ),
    );
  });

  test('may have comments and tables, also where its program names them by their full path', async () => {
    const file = await workbookOf({ Draws: [] }, (sheet) => {
      const columns = HEADER.map((name) => ({ name }));
      sheet.addTable({ name: 'Draws', ref: 'A1', columns, rows: [['A', 'Urine', 1]] });
      sheet.getCell('A2').note = 'Fasting';
    });
    const [parts, links] = [unzipSync(file), 'xl/worksheets/_rels/sheet1.xml.rels'];
    parts[links] = strToU8(strFromU8(parts[links]).replaceAll('../', '/xl/'));
    expect((await read(zipSync(parts))).rows).toMatchObject([{ visit: 'A', count: '1' }]);
  });

  test('with two schedules needs one to be chosen, unless the other is hidden', async () => {
    const sheets = { Old: [HEADER, ['A', 'Urine']], New: [HEADER, ['B', 'Urine']] };
    await expect(read(workbookOf(sheets))).rejects.toThrow('"Old", "New" each have the columns');
    await expect(read(workbookOf(sheets), { sheet: 'X' })).rejects.toThrow('no sheet "X"');
    expect((await read(workbookOf(sheets), { sheet: 'new' })).rows).toMatchObject([{ visit: 'B' }]);
    const hidden = workbookOf(sheets, (old) => (old.state = 'hidden'));
    expect((await read(hidden)).rows).toMatchObject([{ visit: 'B' }]);
  });
});

test.each([
  ['is empty', () => '\n\n'],
  ['No header was found', () => 'Day 1,Urine'],
  ['no rows under the header', () => 'visit,sample_type\n,\n'],
  ['Row 2: The column sample_type is missing', () => 'Title\nvisit,tube\nA,B'],
  ['The column visit is there 2 times', () => 'visit,Visit,sample_type\nA,B,C'],
  ['"Window (min)" is not a column', () => 'visit,sample_type,Window (min)\nA,B,5'],
  ['"cont" is not a column', () => 'visit,sample_type,cont\nA,B,5'],
  ['Row 3: A quotation mark is not closed', () => 'visit,sample_type\nA,B\n"C,D\nE,F'],
  ['at most 5,000 rows', () => `visit,sample_type\n${'A,B\n'.repeat(5001)}`],
  ['past row 20,000', () => `visit,sample_type\n${'A,B\n'.repeat(30_000)}`],
  ['at most 5 MB', () => Buffer.alloc(5 * 2 ** 20 + 1, 'a')],
  [
    'unpacks to over 30 MB',
    () => zipSync({ 'xl/a.xml': new Uint8Array(31 * 2 ** 20) }, { level: 1 }),
  ],
  ['old XLS workbook', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['no XLSX workbook', () => zipSync({ 'content.xml': new Uint8Array(1) })],
  ['is damaged', async () => (await workbookOf({ Draws: [HEADER] })).subarray(0, 900)],
  ['neither text nor', () => Buffer.from('%PDF-1.7\n\0\0')],
])('a file is refused with "%s"', async (message, content) => {
  await expect(read(content())).rejects.toThrow(message);
});
