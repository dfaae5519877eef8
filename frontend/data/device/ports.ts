// All that the data layer asks of the device. Tests and the benchmark supply their own.
import { timeOrderedId, type SignInAnswer, type Zone } from '@csc/domain';

/** For long work on the thread that draws. On a phone, each pause waits for a frame. */
export const WORK_BETWEEN_PAUSES_MS = 20;

export type SqlValue = string | number | null;

export interface SqlConnection {
  execAsync(sql: string): Promise<void>;
  getAllAsync<Row>(sql: string, params: SqlValue[]): Promise<Row[]>;
  closeAsync(): Promise<void>;
}

export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface Device {
  readonly apiUrl: string;
  readonly appVersion: string;
  readonly fetch: (url: string, init: RequestInit) => Promise<Response>;
  readonly openDatabase: (name: string) => Promise<SqlConnection>;
  readonly secrets: KeyValueStore;
  /** scrypt's N for the cached password. */
  readonly hashCost: number;
  readonly settings: KeyValueStore;
  readonly randomUuid: () => string;
  /** The clock that the user can set, in epoch milliseconds. */
  readonly now: () => number;
  /** Milliseconds that only go forward, though not while the phone sleeps. */
  readonly uptime: () => number;
  /** Whether the app is on the screen, which shows that the phone is not asleep. */
  readonly isInFront: () => boolean;
  readonly zone: Zone;
  /** Only a browser can leave the app for the monitor's pages. */
  readonly openMonitorPages?: (signIn: SignInAnswer) => void;
}

export function newIdOn(device: Device): string {
  return timeOrderedId(device.now(), device.randomUuid());
}

export async function readJson<T>(store: KeyValueStore, key: string): Promise<T | null> {
  return JSON.parse((await store.getItem(key)) ?? 'null');
}
