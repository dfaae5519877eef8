// The real server, Fastify on PGlite, with a clock to move. Each story gets sites of its own.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import bcrypt from 'bcrypt';
import type { FastifyInstance, InjectOptions } from 'fastify';
import { sql } from 'kysely';
import { openDatabase } from '../../../backend/src/db/open';
import type { Database } from '../../../backend/src/db/tables';
import { seedDemo } from '../../../backend/src/demo/seed';
import { buildApp } from '../../../backend/src/http/app';
import { RELEASED_AT, restoreReleased } from '../../../backend/test/released';
import { signIn } from '../../../backend/test/support/client';
import { copyTables } from '../../../backend/test/support/tables';

export const PASSWORD = 'correct horse battery';
const QUICK_HASH = bcrypt.hashSync(PASSWORD, 4);

export class TestServer {
  readonly url = 'http://server.invalid';
  readonly password = PASSWORD;
  db: Database;
  private app: FastifyInstance;
  private readonly directory = mkdtempSync(join(tmpdir(), 'csc-phones-'));
  private readonly dataDir = join(this.directory, 'data');
  private clock = Date.UTC(2026, 11, 8, 8);

  readonly now = () => this.clock;

  readonly fetch = async (url: string, { method, headers, body }: RequestInit = {}) => {
    const answer = await this.app.inject({
      method,
      url: url.slice(this.url.length),
      headers,
      payload: body && Buffer.from(body as string),
    } as InjectOptions);
    return new Response(answer.body || null, {
      status: answer.statusCode,
      headers: answer.headers as Record<string, string>,
    });
  };

  wait(ms: number) {
    this.clock += ms;
  }

  async start(databaseUrl?: string) {
    await this.open(databaseUrl);
    await seedDemo(this.db, PASSWORD);
    return this;
  }

  /** Starts on what the first release stored, at the time when it was stored. */
  async startAsReleased() {
    this.clock = RELEASED_AT;
    await restoreReleased({ dataDir: this.dataDir });
    await this.open();
    await seedDemo(this.db, PASSWORD);
  }

  /** The same address, over another PostgreSQL database. */
  async moveTo(databaseUrl: string) {
    await this.close();
    await this.open(databaseUrl);
  }

  async stop() {
    await this.close();
    rmSync(this.directory, { recursive: true });
  }

  /** Gives the way to restore the backup. */
  backUp(name?: string) {
    return copyTables(this.db, name);
  }

  async addSite(id: string, kind = 'clinical') {
    await sql`insert into sites (id, name, kind) values (${id}, ${id}, ${kind})`.execute(this.db);
    const addUser = async (userId: string, role: string) => {
      const email = `${userId}@example.org`;
      await sql`insert into users (id, email, display_name, role, site_id, password_hash, must_change_password)
        values (${userId}, ${email}, ${userId}, ${role}, ${id}, ${QUICK_HASH}, false)`.execute(
        this.db,
      );
      return { id: userId, email };
    };
    const staff = await addUser(`${id}-staff`, 'site_staff');
    const tech = await addUser(`${id}-tech`, 'lab_tech');
    const monitor = await addUser(`${id}-monitor`, 'lab_tech');
    /** Another user of the site, who speaks HTTP. */
    const colleague = () => signIn(this, monitor.id);
    return { id, staff, tech, colleague, feed: async () => (await colleague()).pull() };
  }

  /** As deactivating the account or resetting its password does, but by this clock. */
  async endSignInsOf(user: { id: string }) {
    await sql`update sessions set ended_at = ${new Date(this.clock).toISOString()}
      where user_id = ${user.id} and ended_at is null`.execute(this.db);
  }

  private async open(databaseUrl?: string) {
    this.db = await openDatabase(databaseUrl ? { databaseUrl } : { dataDir: this.dataDir });
    this.app = await buildApp({ db: this.db, webRoot: join(this.directory, 'web'), now: this.now });
  }

  private async close() {
    await this.app.close();
    await this.db.destroy();
  }
}

export type TestSite = Awaited<ReturnType<TestServer['addSite']>>;
