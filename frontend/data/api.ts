// The only code that talks to the server.
import {
  APP_VERSION_HEADER,
  Refusal,
  REFUSAL_TEXTS,
  SERVER_TIME_HEADER,
  type ErrorBody,
} from '@csc/domain';
import { asyncLoop, concatBytes } from '@noble/hashes/utils.js';
import { gzipSync, strToU8 } from 'fflate';
import type { Clock } from './clock';
import { WORK_BETWEEN_PAUSES_MS, type Device } from './device/ports';

const TIMEOUT_MS = 15_000;
const WORTH_COMPRESSING = 4096;
const SLICE_BYTES = 16_384;

/** The server's own answer, other than success. */
export class ServerRefusal extends Refusal {
  readonly httpStatus: number;
  readonly retryAt: string | undefined;

  constructor(httpStatus: number, body: ErrorBody) {
    super(httpStatus < 500 && body.code in REFUSAL_TEXTS ? body.code : 'server_error', body.values);
    if (httpStatus < 500) this.message = body.message;
    this.httpStatus = httpStatus;
    this.retryAt = body.retryAt;
  }
}

/** No answer came from our server. The request may or may not have reached it. */
export class NoAnswer extends Refusal {
  readonly timedOut: boolean;

  constructor(timedOut: boolean) {
    super('connection_required');
    this.timedOut = timedOut;
  }
}

/** True when the server gave no verdict, so that asking again may work. */
export function isUndecided(error: unknown): boolean {
  return error instanceof NoAnswer || (error instanceof ServerRefusal && error.httpStatus >= 500);
}

export interface Packed {
  readonly headers: Record<string, string>;
  readonly body: BodyInit;
}

export async function pack(json: string): Promise<Packed> {
  const headers = { 'content-type': 'application/json' };
  if (json.length < WORTH_COMPRESSING) return { headers, body: json };
  const [bytes, parts] = [strToU8(json), [] as Uint8Array[]];
  // Gzip files in a row are one gzip file.
  await asyncLoop(Math.ceil(bytes.length / SLICE_BYTES), WORK_BETWEEN_PAUSES_MS, (index) =>
    parts.push(
      gzipSync(bytes.subarray(index * SLICE_BYTES, (index + 1) * SLICE_BYTES), { level: 1 }),
    ),
  );
  return { headers: { ...headers, 'content-encoding': 'gzip' }, body: concatBytes(...parts) };
}

export class Api {
  private readonly device: Device;
  private readonly clock: Clock;
  private readonly token: string | undefined;

  constructor(device: Device, clock: Clock, token?: string) {
    this.device = device;
    this.clock = clock;
    this.token = token;
  }

  get<Answer>(path: string, timeoutMs?: number): Promise<Answer> {
    return this.call(path, 'GET', {}, undefined, timeoutMs);
  }

  /** Corrects the clock, if the server can be reached. */
  async learnTime(): Promise<void> {
    await this.get('/health').catch(() => undefined);
  }

  async post<Answer>(path: string, body: object, timeoutMs?: number): Promise<Answer> {
    return this.postPacked(path, await pack(JSON.stringify(body)), timeoutMs);
  }

  postPacked<Answer>(path: string, { headers, body }: Packed, timeoutMs?: number): Promise<Answer> {
    return this.call(path, 'POST', headers, body, timeoutMs);
  }

  private async call<Answer>(
    path: string,
    method: string,
    ownHeaders: Record<string, string>,
    body?: BodyInit,
    timeoutMs = TIMEOUT_MS,
  ): Promise<Answer> {
    const headers = {
      ...ownHeaders,
      [APP_VERSION_HEADER]: this.device.appVersion,
      ...(this.token && { authorization: `Bearer ${this.token}` }),
    };
    const timeout = new AbortController();
    const timer = setTimeout(() => timeout.abort(), timeoutMs);
    const askedAt = this.device.now();
    try {
      const response = await this.device.fetch(this.device.apiUrl + path, {
        method,
        headers,
        body,
        signal: timeout.signal,
      });
      const serverNow = Number(response.headers.get(SERVER_TIME_HEADER));
      if (response.status === 413 && !serverNow)
        throw new Refusal('request_too_large', { problem: 'a proxy refused it.' });
      // A portal's or a proxy's page, whatever its status, is not the server speaking.
      if (!serverNow) throw new NoAnswer(false);
      // A phone that was put to sleep reads its answer on waking, when the time in it is long past.
      if (this.device.now() - askedAt <= TIMEOUT_MS) this.clock.learn(serverNow);
      const answer = response.status === 204 ? null : await response.json();
      if (!response.ok) throw new ServerRefusal(response.status, answer);
      return answer;
    } catch (error) {
      throw error instanceof Refusal ? error : new NoAnswer(timeout.signal.aborted);
    } finally {
      clearTimeout(timer);
    }
  }
}
