// The server's store, over maps.
import { DEMO_USERS, demoSiteName } from '@csc/backend/demo/data';
import type { Session } from '@csc/backend/services/batch/ports';
import { IN_USE } from '@csc/backend/services/store';
import type { Account, Lockout, Store, Transaction } from '@csc/backend/services/store';
import { Feeds } from './feeds';
import { pick, type Tables } from './tables';

const NO_CHAIN = { chainHead: null, witnessedHash: null };
const emailOf = (userId: string): string => DEMO_USERS.find(({ id }) => id === userId)?.email ?? '';

/** Every account starts with this password, which stands in for its own hash. It keeps no chains. */
export function memoryStore(tables: Tables, password: string, now: () => number): Store {
  const feeds = new Feeds();
  const lockouts = new Map<string, Lockout>();
  const sessionIds = new Map<string, string>();

  async function account(email: string): Promise<Account | undefined> {
    const user = DEMO_USERS.find((user) => user.email === email);
    const own = tables.passwords.get(email) ?? {
      passwordHash: password,
      mustChangePassword: false,
    };
    return user && { user, siteName: demoSiteName(user.siteId), active: true, ...own };
  }

  async function liveSession(tokenHash: string, now: number): Promise<Session | undefined> {
    const session = tables.sessionsById.get(sessionIds.get(tokenHash) ?? '');
    return session?.endedAt === null && now < session.expiresAt ? session : undefined;
  }

  const writing: Omit<Transaction, keyof Tables> = {
    account,
    lockout: async (email) => lockouts.get(email) ?? { failures: 0, lockedUntil: null },
    saveLockout: async (email, lockout) => void lockouts.set(email, lockout),
    async setOwnPassword(session, passwordHash) {
      tables.passwords.set(emailOf(session.actor.id), { passwordHash, mustChangePassword: false });
      for (const { id, actor } of tables.sessionsById.values())
        if (actor.id === session.actor.id) tables.endSession(id, now());
      tables.sessionsById.set(session.id, { ...session, mustChangePassword: false });
    },
    async startSession(session, tokenHash) {
      tables.sessionsById.set(session.id, session);
      sessionIds.set(tokenHash, session.id);
    },
    async write(writes) {
      tables.apply(writes);
      for (const [siteId, items] of writes.feeds) feeds.append(siteId, items);
    },
  };
  const transaction: Transaction = Object.assign(Object.create(tables) as Tables, writing);

  let lastWork: Promise<unknown> = Promise.resolve();
  return {
    account,
    liveSession,
    records: tables,
    inUse: async (siteId, entity, { beforeId, limit }) =>
      pick(tables.records[entity], feeds.idsOf(siteId).toSorted().reverse())
        .filter(({ id, status }) => id < beforeId && IN_USE[entity].includes(status))
        .slice(0, limit),
    chainAt: async () => NO_CHAIN,
    ping: async () => {},
    emailOf: async (userId) => emailOf(userId),
    endSession: async (id, at) => tables.endSession(id, at),
    feedPage: async (siteId, after, mostItems) => feeds.page(tables, siteId, after, mostItems),
    async feedHead(tokenHash, now) {
      const session = await liveSession(tokenHash, now);
      if (!session?.actor.siteId) return undefined;
      const {
        actor: { siteId },
        mustChangePassword,
      } = session;
      return {
        ...feeds.head(siteId),
        siteId,
        mustChangePassword,
        ...NO_CHAIN,
      };
    },
    // One at a time, so no race is ever lost and nothing needs undoing.
    transaction(_, work) {
      const result = lastWork.then(() => work(transaction));
      lastWork = result.catch(() => {});
      return result;
    },
  };
}
