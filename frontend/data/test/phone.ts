// The app's real data layer in Node, on a device whose clock, network, disk and life a test controls.
import { randomUUID } from 'node:crypto';
import sqlite from 'node-sqlite3-wasm';
import { shownRecord } from '../database/read-records';
import { hashCost } from '../device/hash-cost';
import type { Device } from '../device/ports';
import { historyOf } from '../history';
import { attentionItems } from '../outbox/attention';
import { itemsWhere } from '../outbox/items';
import { Access } from '../session/access';
import { networks, type Network } from './networks';
import { PASSWORD, type TestServer } from './server';

export class Phone {
  access: Access;
  network: Network = networks.good;
  /** How far ahead of the true time its clock is set. */
  clockErrorMs = 0;
  /** Otherwise, for all that the app can tell, the phone may have slept at any time. */
  isInFront = false;
  /** Called before each use of the disk or network, and may throw or kill the phone. */
  beforeUse: (what: string) => void = () => {};
  readonly databases = new Map<string, sqlite.Database>();
  readonly secrets = new Map<string, string>();
  readonly settings = new Map<string, string>();
  private life = { isOver: true };
  private sleptMs = 0;

  constructor(
    readonly server: TestServer,
    readonly newId: () => string = randomUUID,
  ) {}

  /** What the killed app still tries to do fails, and so has no effect. */
  device(): Device {
    const { life, server } = this;
    const port =
      (work) =>
      async (...args) => {
        if (!life.isOver) this.beforeUse(args[0]);
        if (life.isOver) throw new Error('The app was killed.');
        return work(...args);
      };
    const store = (values: Map<string, string>) => ({
      getItem: port((key) => values.get(key) ?? null),
      setItem: port((key, value) => void values.set(key, value)),
      removeItem: port((key) => void values.delete(key)),
    });
    return {
      apiUrl: server.url,
      appVersion: 'test',
      fetch: port((url, init) => this.network(() => server.fetch(url, init), url, init)),
      openDatabase: port((name) => {
        const database = this.databases.get(name) ?? new sqlite.Database(':memory:');
        this.databases.set(name, database);
        return {
          execAsync: port((sql) => database.exec(sql)),
          getAllAsync: port((sql, params) => database.all(sql, params)),
          closeAsync: async () => {},
        };
      }),
      secrets: store(this.secrets),
      hashCost,
      settings: store(this.settings),
      randomUuid: this.newId,
      now: () => server.now() + this.clockErrorMs,
      uptime: () => server.now() - this.sleptMs,
      isInFront: () => this.isInFront,
      zone: () => 0,
    };
  }

  get isRunning() {
    return !this.life.isOver;
  }

  kill() {
    this.life.isOver = true;
    for (const database of this.databases.values())
      if (database.inTransaction) database.exec('rollback');
  }

  async restart() {
    this.kill();
    this.life = { isOver: false };
    this.access = new Access(this.device());
    await this.access.start();
    return this;
  }

  discard() {
    this.kill();
    for (const database of this.databases.values()) database.close();
    this.databases.clear();
  }

  /** Time passes for everyone, but not on this phone's uptime. */
  sleep(ms: number) {
    this.sleptMs += ms;
    this.server.wait(ms);
  }

  get state() {
    return this.access.state.getState();
  }

  get site() {
    if (!('site' in this.state)) throw new Error(`The phone is ${this.state.phase}.`);
    return this.state.site;
  }

  get status() {
    return this.site.sync.status.getState();
  }

  async signIn(user: { email: string }) {
    await this.access.signIn(user.email, PASSWORD);
    await this.sync();
  }

  sign(command) {
    return this.access.sign(command, PASSWORD, this.state.user?.email);
  }

  async signOut() {
    await this.access.signOut();
    await this.access.closed();
  }

  sync() {
    return this.site.sync.run();
  }

  reconnect() {
    this.network = networks.good;
    return this.sync();
  }

  /** Also while it is signed out. */
  onDisk(query: string) {
    return [...this.databases.values()].flatMap((database) => database.all(query));
  }

  outbox() {
    return this.site.read((sql) => itemsWhere(sql, `state <> 'confirmed'`));
  }

  attention() {
    return this.site.read(attentionItems);
  }

  shown(entity, id: string) {
    return this.site.read((sql) => shownRecord(sql, entity, id));
  }

  history(id: string) {
    return this.site.read((sql) => historyOf(sql, id, 1000));
  }
}
