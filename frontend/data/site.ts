// One site's data on this phone, as the signed-in user works with it.
import { attempt, checkSingleCode, labelOf, Refusal, tidyCode } from '@csc/domain';
import type {
  Actor,
  Changes,
  DirectCommand,
  OnlineCommand,
  Reference,
  ScanRule,
} from '@csc/domain';
import type { Api } from './api';
import type { Database, Sql } from './database/database';
import { readMeta, writeMeta } from './database/meta';
import { discardDraft, keepDraft, type Draft } from './drafts';
import type { Author } from './outbox/author';
import { countItems } from './outbox/attention';
import { correct, mergeIntoSubject, setAside, type Merge } from './outbox/resolve';
import { rehearse, save, type SaveScope } from './outbox/save';
import { spellingOf, viewOfCode } from './scans';
import { missingEntriesOf, settle } from './sync/lost';
import { callShipment } from './sync/shipment-calls';
import type { Sync } from './sync/sync';

export type LocalCommand = Exclude<DirectCommand, OnlineCommand>;

/** Whether a sync might change the verdict, as the phone may only lack the record. */
export function isUnknown(verdict: unknown, { studies }: Reference): boolean {
  if (!(verdict instanceof Refusal)) return false;
  if (verdict.code === 'code_unknown_prefix') return studies.length === 0;
  return /^((subject|tube|shipment)_unknown|site_incomplete)$/.test(verdict.code);
}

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

  /** `exceptId` is the draft or refused item that the code is scanned for. */
  async scan<T>(raw: string, rule: ScanRule<T>, exceptId?: string): Promise<T | Refusal> {
    const code = attempt(() => tidyCode(raw));
    if (code instanceof Refusal) return code;
    const { sync } = this;
    if (!sync.hasAllRecords && sync.status.getState().online) await sync.headStart.lookUp(code);
    return this.read(async (sql) => {
      const view = await viewOfCode(sql, this.reference, code, exceptId);
      const verdict = attempt(() => rule({ ...view, siteId: this.actor.siteId }, code));
      return !sync.hasAllRecords && isUnknown(verdict, this.reference)
        ? new Refusal('site_incomplete')
        : verdict;
    });
  }

  /** The clean form of a code, if it has one. A scanned label keeps its own hyphens. */
  async spell(raw: string, wasTyped: boolean): Promise<string> {
    const code = attempt(() => tidyCode(raw));
    if (code instanceof Refusal) return raw;
    if (wasTyped) checkSingleCode(code, this.reference.studies);
    const label = labelOf(code, this.reference.studies);
    if (!wasTyped && code.startsWith(label?.prefix ?? '')) return code;
    return this.read((sql) => spellingOf(sql, this.reference, code));
  }

  /** What a command would change, without saving it. */
  async preview(command: DirectCommand): Promise<Changes> {
    return (await this.read((sql) => rehearse(this.scopeOf(sql), command))).changes;
  }

  /** The draft goes in the same transaction, so that it is never offered again. */
  save(command: LocalCommand, draftId?: string): Promise<Changes> {
    return this.inScope(async (scope) => {
      if (draftId) await discardDraft(scope.sql, draftId);
      return save(scope, command);
    });
  }

  saveSigned(command: LocalCommand, signingKey: string | undefined): Promise<Changes> {
    return this.inScope((scope) => save(scope, command, signingKey));
  }

  /** Online only. It first uploads what is pending and pulls what is new. */
  call(call: OnlineCommand): Promise<'done' | 'unanswered'> {
    return this.sync.afterSync(() => callShipment(this.api, (work) => this.inScope(work), call));
  }

  correct(operationId: string, reason: string, correction: Record<string, unknown>): Promise<void> {
    return this.inScope((scope) => correct(scope, operationId, reason, correction));
  }

  setAside(operationId: string, reason: string): Promise<void> {
    return this.inScope((scope) => setAside(scope, operationId, reason));
  }

  mergeIntoSubject(operationId: string, reason: string, merge: Merge): Promise<void> {
    return this.inScope((scope) => mergeIntoSubject(scope, operationId, reason, merge));
  }

  /** Goes on without what a restored server lost of these records. */
  giveUpLost(recordIds: readonly string[], reason: string): Promise<void> {
    return this.inScope(async (scope) => {
      for (const recordId of recordIds) {
        const entries = await missingEntriesOf(scope.sql, recordId);
        if (entries.length > 0)
          await save(scope, {
            name: 'session.give_up_lost',
            payload: { recordId, entries, reason },
          });
      }
      await settle(scope.sql);
    });
  }

  /** Called at every key, so it tells no screen and starts no sync. */
  keepDraft(draft: Draft): Promise<void> {
    return keepDraft(this.database, draft, this.actor.displayName);
  }

  discardDraft(id: string): Promise<void> {
    return this.inScope(({ sql }) => discardDraft(sql, id));
  }

  /** What a job remembers on this phone, whoever uses it next. */
  recall<T>(key: string): Promise<T | null> {
    return readMeta<T>(this.database, key);
  }

  remember(key: string, value: unknown): Promise<void> {
    return writeMeta(this.database, key, value);
  }

  private scopeOf<Handle extends Sql>(sql: Handle): SaveScope<Handle> {
    return { sql, author: this.author, reference: this.reference };
  }

  private async inScope<T>(work: (scope: SaveScope) => Promise<T>): Promise<T> {
    const { result, counts } = await this.database.transaction(async (sql) => ({
      result: await work(this.scopeOf(sql)),
      counts: await countItems(sql),
    }));
    this.sync.announceChange(counts);
    return result;
  }
}
