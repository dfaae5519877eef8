// A temporary PostgreSQL cluster on loopback, with its normal durability.
import { execFileSync } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Gives the URL of a new, empty database in the cluster at `url`. */
export async function createDatabase(url: string) {
  const name = `test_${randomBytes(6).toString('hex')}`;
  const client = new pg.Client(url);
  await client.connect();
  await client.query(`create database ${name}`).finally(() => client.end());
  return new URL(`/${name}`, url).href;
}

export async function startPostgres() {
  const programs = execFileSync('pg_config', ['--bindir'], { encoding: 'utf8' }).trim();
  const directory = mkdtempSync(join(tmpdir(), 'csc-postgres-'));
  const [data, password] = [join(directory, 'data'), randomBytes(12).toString('hex')];
  writeFileSync(join(directory, 'password'), password);

  // PostgreSQL refuses to run as root.
  const asOwner = process.getuid?.() === 0 ? ['runuser', '-u', 'postgres', '--'] : [];
  if (asOwner.length > 0) execFileSync('chown', ['-R', 'postgres', directory]);
  const run = (program: string, ...args: string[]) => {
    const [command, ...rest] = [...asOwner, join(programs, program), '-D', data, ...args];
    execFileSync(command, rest, { cwd: directory, stdio: 'pipe' });
  };

  const port = await freePort();
  run(
    'initdb',
    '-U',
    'postgres',
    '-A',
    'scram-sha-256',
    '--pwfile=password',
    '-E',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  const settings = `-p ${port} -h 127.0.0.1 -c unix_socket_directories=`;
  run('pg_ctl', 'start', '-w', '-l', join(directory, 'log'), '-o', settings);

  const url = `postgres://postgres:${password}@127.0.0.1:${port}/postgres`;
  return {
    url,
    createDatabase: () => createDatabase(url),
    stop() {
      run('pg_ctl', 'stop', '-w', '-m', 'immediate');
      rmSync(directory, { recursive: true, force: true });
    },
  };
}
