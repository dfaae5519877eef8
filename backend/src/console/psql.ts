// Opens psql. Anyone on a machine can read a command line, so neither password nor SQL goes there.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { devNull } from 'node:os';

export const SEARCH_PATH = 'console,public';

// Not `URL`, which refuses a socket's empty host and a list of hosts.
const IN_AUTHORITY = /^([^/]*\/\/[^:/?]*):([^/?]*)@/;
const IN_QUERY = /(?<=[?&])password=([^&]*)&?/;

export function splitPassword(url: string): { address: string; password?: string } {
  const encoded = IN_QUERY.exec(url)?.[1] ?? IN_AUTHORITY.exec(url)?.[2];
  const address = url.replace(IN_AUTHORITY, '$1@').replace(IN_QUERY, '').replace(/[?&]$/, '');
  if (/@/.test(address.replace(/^[^/]*\/\/[^/?]*/, '')) || /%(?![0-9a-f]{2})/i.test(url)) {
    throw new Error('In DATABASE_URL, write / as %2F, ? as %3F, @ as %40 and % as %25.');
  }
  return { address, password: encoded && decodeURIComponent(encoded) };
}

/** Runs the script as one transaction, or without one lets the user type. Gives the exit status. */
export async function runPsql(url: string, script?: string): Promise<number> {
  const { address, password = process.env.PGPASSWORD } = splitPassword(url);
  const scripted = ['--no-psqlrc', '--single-transaction', '--set=ON_ERROR_STOP=1', '--file=-'];
  const settings = [`--set=HISTFILE=${devNull}`, '--set=SHOW_CONTEXT=never', `--dbname=${address}`];
  const psql = spawn('psql', script === undefined ? settings : [...settings, ...scripted], {
    stdio: [script === undefined ? 'inherit' : 'pipe', 'inherit', 'inherit'],
    env: {
      ...process.env,
      PGPASSWORD: password,
      PGOPTIONS: `${process.env.PGOPTIONS ?? ''} -c search_path=${SEARCH_PATH}`,
    },
  });
  // psql says why it stopped reading.
  psql.stdin?.on('error', () => {}).end(script);
  // Ctrl+C cancels a query in psql, which gets the signal too.
  process.on('SIGINT', () => {});
  process.on('SIGTERM', () => psql.kill());
  const [status] = await once(psql, 'exit').catch((error) => {
    if (error.code !== 'ENOENT') throw error;
    throw new Error("psql was not found. Install PostgreSQL's client programs.");
  });
  return status ?? 1;
}
