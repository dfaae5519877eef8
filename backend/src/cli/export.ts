import { EXPORT_FORMATS } from '@csc/domain/reports';
import { Argument, Command } from 'commander';
import { sql } from 'kysely';
import { locate, postgresUrl, withConsole } from '../console/connect';
import { findSite } from '../console/sites';
import { findStudy } from '../console/studies';
import { writeWholeFile } from '../console/whole-file';
import type { Database } from '../db/tables';
import { EXPORTS, writeExport, type ExportKind } from '../export/export';
import type { Scope } from '../reports/scope';
import { withDatabaseOption } from './database-option';
import { formatOf } from './file-format';
import { withProgress } from './progress';

const CONNECTIONS = 3;

interface Options {
  readonly study?: string;
  readonly site?: string;
  readonly output: string;
  readonly dataDir: string;
}

async function auditedScope(db: Database, kind: ExportKind, options: Options): Promise<Scope> {
  const study = options.study === undefined ? undefined : await findStudy(db, options.study);
  const site = options.site === undefined ? undefined : await findSite(db, options.site);
  await sql`select console.audit_export(${kind}, ${study?.code ?? null}, ${site?.name ?? null})`.execute(
    db,
  );
  return { studyId: study?.id ?? null, siteIds: site ? [site.id] : null };
}

async function runExport(kind: ExportKind, options: Options): Promise<void> {
  const format = formatOf(options.output, kind === 'chains' ? (['csv'] as const) : EXPORT_FORMATS);
  if (kind === 'chains' && (options.study ?? options.site) !== undefined)
    throw new Error('A chain can only be checked whole. Leave out --study and --site.');
  let rows = 0;
  const counted = (): string => `${rows.toLocaleString('en')} ${rows === 1 ? 'row' : 'rows'}`;
  await withProgress(
    () => (rows ? `${counted()} so far` : 'Reading the database'),
    () =>
      writeWholeFile(options.output, (file) =>
        withConsole(locate(options.dataDir), async (db) => {
          const scope = await auditedScope(db, kind, options);
          // The demo's database has only one.
          const connections = postgresUrl() ? CONNECTIONS : 1;
          await writeExport(
            db,
            { kind, format, scope, connections },
            file,
            (count) => (rows = count),
          );
        }),
      ),
  );
  console.error(`Wrote ${counted()} to ${options.output}.`);
}

export const exportCommand = withDatabaseOption(
  new Command('export')
    .description("write a study's records, their turnaround or the audit trail as CSV or XLSX")
    .addArgument(new Argument('<what>', 'what to export').choices(EXPORTS))
    .requiredOption('-o, --output <file>', 'the file to create, ending in .csv or .xlsx')
    .option('--study <code>', 'leave out the records of other studies')
    .option('--site <name>', 'leave out the records of other sites'),
).action(runExport);
