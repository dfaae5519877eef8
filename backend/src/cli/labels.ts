import { pipeline } from 'node:stream/promises';
import { Argument, Command, InvalidArgumentError, Option } from 'commander';
import { locate, withConsole } from '../console/connect';
import { findStudy } from '../console/studies';
import { writeWholeFile } from '../console/whole-file';
import { issueCodes, LABEL_KINDS, MOST_LABELS, randomCode, type LabelKind } from '../labels/issue';
import { layOut } from '../labels/layout';
import { textCell } from '../export/cells';
import { writeLabelList } from '../labels/list';
import { rollOf, SHEETS } from '../labels/stock';
import { withDatabaseOption } from './database-option';
import { formatOf } from './file-format';

interface Options {
  readonly study: string;
  readonly count?: number;
  readonly sheet: keyof typeof SHEETS;
  readonly size?: string;
  readonly text?: string;
  readonly subjectSpace?: true;
  readonly output: string;
  readonly dataDir: string;
}

function parseCount(text: string): number {
  const count = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  if (count >= 1 && count <= MOST_LABELS) return count;
  throw new InvalidArgumentError(`A count is a whole number from 1 to ${MOST_LABELS}.`);
}

function parseSheet(text: string): string {
  const name = text.trim().toLowerCase();
  if (Object.hasOwn(SHEETS, name)) return name;
  throw new InvalidArgumentError(`The sheets are ${Object.keys(SHEETS).join(' and ')}.`);
}

/** The PDF's built-in typeface has these letters and no others. */
function parseText(typed: string): string {
  const text = typed.normalize().trim().replace(/\s+/g, ' ');
  if (/^[ -~\u00a1-\u00ff]{1,60}$/.test(text)) return text;
  throw new InvalidArgumentError(
    'A line has 1 to 60 characters, all from Western European alphabets.',
  );
}

async function printLabels(kind: LabelKind, options: Options): Promise<void> {
  const stock = options.size === undefined ? SHEETS[options.sheet] : rollOf(options.size);
  const { count = stock.columns * stock.rows, output, text, subjectSpace } = options;
  const isPdf = formatOf(output, ['pdf', 'csv']) === 'pdf';
  if (!isPdf && text && textCell(text) !== text)
    throw new Error(
      'A spreadsheet would take that text for a formula. Begin it with a word, as in "Keep at -80 C".',
    );
  const { labelsPdf } = await import('../labels/pdf');
  await writeWholeFile(output, async (file) => {
    const labels = await withConsole(locate(options.dataDir), async (db) => {
      const study = await findStudy(db, options.study);
      const wording = { caption: `${study.code} ${kind}`, text, hasSubjectSpace: subjectSpace };
      const propose = (): string => randomCode(study[`${kind}_prefix`]);
      // A label that is too small is refused before any code is spent on it.
      if (isPdf) layOut({ code: propose(), ...wording }, stock.label);
      const codes = await issueCodes(db, { study: study.code, kind, count }, propose);
      return codes.map((code) => ({ code, ...wording }));
    });
    await (isPdf ? pipeline(labelsPdf(labels, stock), file) : writeLabelList(labels, file));
  });
  const advice = isPdf ? 'Print it once, at actual size.' : 'Have each code printed once.';
  console.log(`Wrote ${output} (${kind} labels: ${count}). ${advice}`);
}

export const labelsCommand = withDatabaseOption(
  new Command('labels')
    .description('issue new subject or tube codes, as a PDF of QR labels or as CSV for a supplier')
    .addArgument(new Argument('<kind>', 'what the labels are for').choices(LABEL_KINDS))
    .requiredOption('--study <code>', 'the study whose prefix the codes get')
    .requiredOption('-o, --output <file>', 'the file to create, ending in .pdf or .csv')
    .option('--text <line>', 'a line for every label, such as "Serum, -80 C"', parseText)
    .option('--subject-space', 'leave a line on which to write the subject number')
    .option('--count <number>', `up to ${MOST_LABELS} (default: one page)`, parseCount)
    .option('--sheet <name>', 'a4 (Avery L7651) or letter (Avery 5160)', parseSheet, 'a4')
    .addOption(new Option('--size <mm>', 'one label a page, such as 38x19').conflicts('sheet')),
).action(printLabels);
