import { Option, type Command } from 'commander';

/** For the subcommands that work on a study's database or on a stopped demo. */
export function withDatabaseOption(command: Command): Command {
  const dataDir = new Option('--data-dir <path>', 'a stopped demo, used without DATABASE_URL');
  return command.addOption(dataDir.env('DATA_DIR').default('.data')).addHelpText(
    'after',
    `
Environment:
  DATABASE_URL  the study's database with your own role: postgres://role@host/database
  PGPASSWORD    that role's password, unless it is in the URL or in ~/.pgpass`,
  );
}
