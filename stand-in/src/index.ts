// The server for tests: its endpoints and rules, in memory, with a network that can be made to fail.
import { randomUUID } from 'node:crypto';
import { FailureLimit } from '@csc/backend/services/failure-limit';
import { Seals } from '@csc/backend/services/seals';
import type { Services } from '@csc/backend/services/services';
import { codeKey, parseCode, SERVER_TIME_HEADER } from '@csc/domain';
import type { AuditEntry, Sample, Shipment, Subject } from '@csc/domain';
import { memoryStore } from './memory-store';
import { serve } from './serve';
import { Tables } from './tables';

export { DEMO_REFERENCE, DEMO_USERS } from '@csc/backend/demo/data';

export interface StandIn {
  readonly url: string;
  /** That of every demo account. */
  readonly password: string;
  readonly fetch: (url: string | URL, init?: RequestInit) => Promise<Response>;
  /** Holds back each answer. The request takes effect even if its caller stops waiting. */
  setDelay(ms: number): void;
  setOffline(isOffline: boolean): void;
  /** From now on, the code belongs to a record at another site. */
  conflictOn(code: string): void;
  /** As an administrator does, so that its user has to change it. */
  resetPassword(email: string, password: string): void;
  readonly tables: {
    readonly subjects: Subject[];
    readonly samples: Sample[];
    readonly shipments: Shipment[];
    readonly auditEntries: AuditEntry[];
  };
}

function wait(ms: number, signal: RequestInit['signal']): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, ms);
    signal?.addEventListener('abort', () => resolve(clearTimeout(timer)), { once: true });
  });
}

function checkNotAborted(signal: RequestInit['signal']): void {
  if (!signal?.aborted) return;
  throw signal.reason ?? Object.assign(new Error('Aborted'), { name: 'AbortError' });
}

export function createStandIn(options: { password?: string; now?: () => number } = {}): StandIn {
  const { password = 'stand-in-password', now = () => Date.now() } = options;
  const url = 'http://stand-in.invalid';
  const tables = new Tables();
  const services: Services = {
    store: memoryStore(tables, password, now),
    now,
    passwordMatches: async (typed, stored) => typed === stored,
    hashPassword: async (typed) => typed,
    seals: new Seals(randomUUID()),
    failureLimit: new FailureLimit(),
  };
  const network = { delayMs: 0, isOffline: false };

  return {
    url,
    password,
    async fetch(address, init = {}) {
      checkNotAborted(init.signal);
      if (network.isOffline) throw new TypeError('Network request failed');
      const { status, json } = await serve(services, new URL(address, url), init);
      checkNotAborted(init.signal);
      if (network.delayMs > 0) await wait(network.delayMs, init.signal);
      checkNotAborted(init.signal);
      const headers = { 'content-type': 'application/json', [SERVER_TIME_HEADER]: String(now()) };
      return new Response(json, { status, headers });
    },
    setDelay: (ms) => void (network.delayMs = ms),
    setOffline: (isOffline) => void (network.isOffline = isOffline),
    conflictOn(code) {
      const tubeQr = parseCode(code);
      const record = { id: randomUUID(), siteId: 'elsewhere', tubeQr } as unknown as Sample;
      tables.foreignOwners.set(codeKey(tubeQr), { entity: 'sample', record });
    },
    resetPassword: (email, passwordHash) =>
      void tables.passwords.set(email, { passwordHash, mustChangePassword: true }),
    tables: {
      get subjects() {
        return [...tables.records.subject.values()];
      },
      get samples() {
        return [...tables.records.sample.values()];
      },
      get shipments() {
        return [...tables.records.shipment.values()];
      },
      get auditEntries() {
        return [...tables.entries.values()];
      },
    },
  };
}
