import { createInterface } from 'node:readline/promises';
import { Command } from 'commander';
import { locate, withConsole } from '../console/connect';
import { ACCOUNTS, MOST_MEGABYTES, SCHEDULE, type Layout } from '../import/layouts';
import { importAccounts, importSchedule, type Import } from '../import/run';
import type { FileOptions } from '../import/table';
import { withDatabaseOption } from './database-option';

interface Options extends FileOptions {
  readonly reason: string;
  readonly dryRun?: boolean;
  readonly yes?: boolean;
  readonly dataDir: string;
}

async function ask(): Promise<boolean> {
  const terminal = createInterface({ input: process.stdin, output: process.stderr });
  const answer = await new Promise<string>((resolve) => {
    terminal.once('close', () => resolve(''));
    terminal.question('Import this? [y/N] ').then(resolve, () => resolve(''));
  });
  terminal.close();
  return /^y(es)?$/i.test(answer.trim());
}

async function prepare(path: string, layout: Layout, options: Options): Promise<Import> {
  const { readTable } = await import('../import/table');
  return {
    path,
    table: await readTable(path, layout, options),
    reason: options.reason,
    dryRun: options.dryRun,
    say: console.log,
    confirm: async () => options.yes || !process.stdin.isTTY || ask(),
  };
}

function fileCommand(name: string, { columns, required, mostRows }: Layout): Command {
  const listed = columns.map((column) => (required.includes(column) ? column : `[${column}]`));
  return withDatabaseOption(new Command(name))
    .argument('<file>', `CSV or XLSX, of up to ${mostRows} rows and ${MOST_MEGABYTES} MB`)
    .requiredOption('--reason <text>', 'why, for the audit trail')
    .option('--dry-run', 'only show what would change')
    .option('-y, --yes', 'do not ask at a terminal')
    .option('--sheet <name>', 'which sheet, if several have the columns')
    .option('--encoding <name>', 'for a CSV file that is not Unicode, such as windows-1252')
    .addHelpText('after', `\nColumns:\n  ${listed.join(', ')}`);
}

const schedule = fileCommand('schedule', SCHEDULE)
  .description("replace a study's schedule of visits and tubes")
  .requiredOption('--study <code>', 'the study')
  .action(async (path: string, options: Options & { study: string }) => {
    const job = await prepare(path, SCHEDULE, options);
    await withConsole(locate(options.dataDir), (db) => importSchedule(db, job, options.study));
  });

const accounts = fileCommand('accounts', ACCOUNTS)
  .description('add the accounts of a list, each with a one-time password')
  .option(
    '-o, --output <file>',
    'the CSV file to create for the passwords (default: passwords-TIME.csv)',
  )
  .action(async (path: string, options: Options & { output?: string }) => {
    const { output = `passwords-${new Date().toISOString().replace(/[-:]|\.\d+/g, '')}.csv` } =
      options;
    const job = await prepare(path, ACCOUNTS, options);
    await withConsole(locate(options.dataDir), (db) => importAccounts(db, job, output));
  });

export const importCommand = new Command('import')
  .description('load a schedule or accounts from a spreadsheet, all or nothing')
  .addCommand(schedule)
  .addCommand(accounts);
