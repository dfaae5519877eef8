// One server for a test file, of the kind that its Vitest project names, with a clock to move.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createStandIn } from '@csc/stand-in';
import { afterAll, beforeAll, inject } from 'vitest';
import type { Database } from '../../src/db/tables';
import { signIn, type Client, type Server } from './client';
import { createDatabase } from './postgres';
import { TEST_PASSWORD as password } from './server';

export function temporaryDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'csc-test-'));
  afterAll(() => rmSync(directory, { recursive: true, force: true }));
  return directory;
}

/** A new, empty place for a database. */
export async function emptyLocation(directory: string) {
  const { kind, url } = inject('backend');
  return kind === 'postgres'
    ? { databaseUrl: await createDatabase(url) }
    : { dataDir: mkdtempSync(join(directory, 'data-')) };
}

async function startReal(directory: string, webRoot: string, now: () => number) {
  const { openDatabase } = await import('../../src/db/open');
  const { seedDemo } = await import('../../src/demo/seed');
  const { buildApp } = await import('../../src/http/app');
  const db = await openDatabase(await emptyLocation(directory));
  await seedDemo(db, password);
  const app = await buildApp({ db, webRoot, now });
  app.addHook('onClose', () => db.destroy());
  return { db, url: await app.listen({ host: '127.0.0.1', port: 0 }), stop: () => app.close() };
}

export function useBackend() {
  const directory = temporaryDirectory();
  let clock = Date.UTC(2026, 11, 8, 12);
  const backend = {
    password,
    webRoot: join(directory, 'web'),
    now: () => clock,
    wait: (ms: number) => void (clock += ms),
  } as Server & { db: Database; webRoot: string; wait(ms: number): void; stop?(): Promise<void> };

  beforeAll(async () => {
    const { now, webRoot } = backend;
    const isStandIn = inject('backend').kind === 'stand-in';
    Object.assign(
      backend,
      isStandIn ? createStandIn({ password, now }) : await startReal(directory, webRoot, now),
    );
  });
  afterAll(() => backend.stop?.());
  return backend;
}

const MAILBOXES = ['staff', 'tech', 'hillview', 'prep', 'lab', 'admin'] as const;

/** Every demo user, signed in. */
export function useUsers(backend: Server) {
  const users = {} as Record<(typeof MAILBOXES)[number], Client>;
  beforeAll(async () => {
    for (const mailbox of MAILBOXES) users[mailbox] = await signIn(backend, mailbox);
  });
  return users;
}
