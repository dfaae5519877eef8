// One site's data on this phone, as the signed-in user works with it.
import { attempt, codeKey, parseCode, Refusal, World } from '@csc/domain';
import type { Actor, Changes, DirectCommand, Reference, ScanJudge } from '@csc/domain';
import type { Api } from './api';
import type { Database, Sql } from './database/database';
import { readMeta, writeMeta } from './database/meta';
import { recordSource } from './database/read-records';
import type { Author } from './outbox/author';
import { countItems } from './outbox/items';
import { correct, mergeIntoSubject, setAside } from './outbox/resolve';
import { rehearse, save, type Desk } from './outbox/save';
import { callShipment, type ShipmentCall } from './sync/shipment-calls';
import type { Sync } from './sync/sync';

export type LocalCommand = Exclude<DirectCommand, ShipmentCall>;

/** Every method that changes something throws a `Refusal` if a rule says no, and stores nothing. */
export class SiteData {
  readonly sync: Sync;
  readonly actor: Actor;
  private readonly database: Database;
  private readonly api: Api;
  private readonly author: Author;

  constructor(database: Database, api: Api, sync: Sync, author: Author) {
    this.database = database;
    this.api = api;
    this.sync = sync;
    this.author = author;
    this.actor = author.actor;
  }

  get reference(): Reference {
    return this.sync.status.getState().reference;
  }

  /** For a feature's queries. */
  read<T>(query: (sql: Sql) => Promise<T>): Promise<T> {
    return this.database.snapshot(query);
  }

  async scan<T>(raw: string, judge: ScanJudge<T>): Promise<T | Refusal> {
    const code = attempt(() => parseCode(raw));
    if (code instanceof Refusal) return code;
    const world = new World(this.reference);
    for (const owner of await this.read((sql) => recordSource(sql).byCodeKey([codeKey(code)])))
      world.put(owner);
    return attempt(() => judge({ world, siteId: this.actor.siteId }, code));
  }

  /** What a command would change, without saving it. */
  async preview(command: DirectCommand): Promise<Changes> {
    return (await this.read((sql) => rehearse(this.deskAt(sql), command))).changes;
  }

  /** `clearDraft` names a draft that goes in the same transaction, so that it is never offered again. */
  save(command: LocalCommand, clearDraft?: string): Promise<Changes> {
    return this.atDesk(async (desk) => {
      if (clearDraft) await writeMeta(desk.sql, this.draftKey(clearDraft), null);
      return save(desk, command);
    });
  }

  /** Online only. It first uploads what is pending and pulls what is new. */
  call(call: ShipmentCall): Promise<'done' | 'unanswered'> {
    return this.sync.afterSync(() => callShipment(this.api, (work) => this.atDesk(work), call));
  }

  correct(operationId: string, reason: string, correction: Record<string, unknown>): Promise<void> {
    return this.atDesk((desk) => correct(desk, operationId, reason, correction));
  }

  setAside(operationId: string, reason: string): Promise<void> {
    return this.atDesk((desk) => setAside(desk, operationId, reason));
  }

  /** `typedCode` is the subject's, if it was typed rather than scanned. */
  mergeIntoSubject(
    operationId: string,
    reason: string,
    subjectId: string,
    typedCode?: string,
  ): Promise<void> {
    return this.atDesk((desk) => mergeIntoSubject(desk, operationId, reason, subjectId, typedCode));
  }

  /** A half-finished form, kept for this user alone. */
  readDraft<T>(name: string): Promise<T | null> {
    return readMeta(this.database, this.draftKey(name));
  }

  writeDraft(name: string, draft: object | null): Promise<void> {
    return writeMeta(this.database, this.draftKey(name), draft);
  }

  private draftKey(name: string): string {
    return `draft ${name} ${this.actor.id}`;
  }

  private deskAt(sql: Sql): Desk {
    return { sql, author: this.author, reference: this.reference };
  }

  private async atDesk<T>(work: (desk: Desk) => Promise<T>): Promise<T> {
    const { result, counts } = await this.database.transaction(async (sql) => ({
      result: await work(this.deskAt(sql)),
      counts: await countItems(sql),
    }));
    this.sync.announceChange(counts);
    return result;
  }
}
