import { text } from 'node:stream/consumers';
import { Command } from 'commander';
import { runPsql } from '../console/psql';
import { locate } from '../console/connect';
import { withDatabaseOption } from './database-option';

async function openConsole(options: { command?: string; dataDir: string }): Promise<void> {
  const location = locate(options.dataDir);
  const script = options.command ?? (process.stdin.isTTY ? undefined : await text(process.stdin));
  if (location.databaseUrl === undefined) {
    await (await import('../console/demo-console')).runOnDemo(location.dataDir, script);
  } else {
    process.exitCode = await runPsql(location.databaseUrl, script);
  }
}

export const consoleCommand = withDatabaseOption(
  new Command('console')
    .description('set up studies, sites, sample types and accounts, and read the trail, in SQL')
    .option('-c, --command <sql>', 'run this and leave; SQL can also come on standard input'),
)
  .addHelpText(
    'after',
    `
Examples:
  select create_study('ONC-12', 'Dose finding', 'ONS-', 'ONT-');
  select create_site('North Clinic', 'clinical');
  select create_sample_type('Blood draw', 'collection', 5);
  select create_account('nurse@example.org', 'North Nurse', 'site_staff', 'North Clinic');
  select * from audit_trail order by sequence desc limit 20;`,
  )
  .action(openConsole);
