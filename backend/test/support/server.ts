// The real program's demo, as a process of its own on a free loopback port.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const TEST_PASSWORD = 'correct horse battery';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** Node's arguments for the program: its source, or for the benchmark, what the package holds. */
export const PROGRAM = process.env.USE_BUNDLE
  ? ['backend/dist/cli/main.js']
  : ['--import', 'tsx', 'backend/src/cli/main.ts'];

interface Options {
  /** Without this or `dataDir`, the data is in a temporary directory that `stop` removes. */
  databaseUrl?: string;
  dataDir?: string;
  /** Empty for the generated one. */
  password?: string;
  port?: number;
  nodeOptions?: string[];
  args?: string[];
}

/** Rejects with what the program printed, if it ends instead of serving. */
export async function startServer(options: Options = {}) {
  const { databaseUrl = '', password = TEST_PASSWORD, port = 0 } = options;
  const dataDir = options.dataDir ?? mkdtempSync(join(tmpdir(), 'csc-data-'));
  const child = spawn(
    process.execPath,
    [...(options.nodeOptions ?? []), ...PROGRAM, 'demo', ...(options.args ?? [])],
    {
      cwd: ROOT,
      env: {
        ...process.env,
        HOST: '127.0.0.1',
        PORT: String(port),
        DATA_DIR: dataDir,
        DATABASE_URL: databaseUrl,
        DEMO_PASSWORD: password,
      },
    },
  );
  const ended = once(child, 'close').then(([status]) => {
    if (!options.dataDir) rmSync(dataDir, { recursive: true, force: true });
    return status as number | null;
  });

  let output = '';
  const [, url, printedPassword] = await new Promise<string[]>((resolve, reject) => {
    child.stderr.on('data', (text) => (output += text));
    child.stdout.on('data', (text) => {
      const welcome = /running at (\S+)[^]*Password: (.*)[^]*\/docs/.exec((output += text));
      if (welcome) resolve(welcome);
    });
    ended.then(() => reject(new Error(output)));
  });
  return {
    url,
    password: printedPassword,
    pid: child.pid,
    output: () => output,
    /** Gives the exit status. */
    stop(signal: NodeJS.Signals = 'SIGTERM') {
      child.kill(signal);
      return ended;
    },
  };
}
