import { Argument, Command } from 'commander';
import { locate, withConsole } from '../console/connect';
import { findStudy } from '../console/studies';
import { writeWholeFile } from '../console/whole-file';
import { exportCsv, EXPORTS, type ExportKind } from '../export/csv';
import { withDatabaseOption } from './database-option';
import { withProgress } from './progress';

async function runExport(
  kind: ExportKind,
  options: { study?: string; output: string; dataDir: string },
): Promise<void> {
  let rows = 0;
  const counted = (): string => `${rows.toLocaleString('en')} ${rows === 1 ? 'row' : 'rows'}`;
  await withProgress(
    () => (rows ? `${counted()} so far` : 'Reading the database'),
    () =>
      writeWholeFile(options.output, (file) =>
        withConsole(locate(options.dataDir), async (db) => {
          const study =
            options.study === undefined ? undefined : await findStudy(db, options.study);
          await exportCsv(db, { kind, study: study?.code }, file, (count) => (rows = count));
        }),
      ),
  );
  console.error(`Wrote ${counted()} to ${options.output}.`);
}

export const exportCommand = withDatabaseOption(
  new Command('export')
    .description('write the samples, the shipments or the audit trail as CSV for a spreadsheet')
    .addArgument(new Argument('<what>', 'what to export').choices(EXPORTS))
    .requiredOption('-o, --output <file>', 'the CSV file to create')
    .option('--study <code>', 'leave out the records of other studies'),
).action(runExport);
