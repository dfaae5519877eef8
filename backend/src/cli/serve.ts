import { Command, Option } from 'commander';
import { postgresUrl } from '../console/connect';
import { openDatabase } from '../db/open';
import type { Database } from '../db/tables';
import { buildApp } from '../http/app';
import { BUILDS, listen, withListenOptions, type ListenOptions } from './listening';

async function claimForStudy(db: Database): Promise<void> {
  const claimed = await db
    .updateTable('installation')
    .set({ is_real: true })
    .where('is_demo', '=', false)
    .returning('is_real')
    .executeTakeFirst();
  if (!claimed) throw new Error('This database holds a demo. Give the study one of its own.');
}

async function serve(options: ListenOptions & { trustProxy?: string }): Promise<void> {
  const databaseUrl = postgresUrl();
  if (!databaseUrl) throw new Error('Set DATABASE_URL to the PostgreSQL database of the study.');
  const db = await openDatabase({ databaseUrl });
  try {
    await claimForStudy(db);
    const app = await buildApp({ db, ...BUILDS, trustProxy: options.trustProxy });
    app.addHook('onClose', () => db.destroy());
    console.log(`The study is served at ${await listen(app, options)}`);
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

export const serveCommand = withListenOptions(new Command('serve'))
  .description('serve the app and its API for a real study, behind a TLS proxy')
  .addOption(
    new Option(
      '--trust-proxy <addresses>',
      'the proxies whose X-Forwarded-For is believed, such as 127.0.0.1,10.0.0.0/8',
    ).env('TRUST_PROXY'),
  )
  .addHelpText(
    'after',
    `
Environment:
  DATABASE_URL  the study's database with the role that owns it: postgres://role@host/database
  PGPASSWORD    that role's password, unless it is in the URL or in ~/.pgpass`,
  )
  .action(serve);
