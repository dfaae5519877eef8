// An endpoint, free of any framework: Fastify and the stand-in mount the same ones.
import { parseShape, Refusal, type RefusalCode } from '@csc/domain';
import type * as v from 'valibot';
import type { Session } from '../services/batch/ports';
import type { Services } from '../services/services';
import { callerOf, checkHasSite } from '../services/sessions';
import { parseBody, type BodyLimit } from './read-body';

export interface Call {
  readonly services: Services;
  /** The path's parameters and the query's. */
  readonly params: Readonly<Record<string, unknown>>;
  readonly header: (name: string) => string | undefined;
  /** Nothing is read before this is called. It refuses a longer body. */
  readonly readBytes: (mostBytes: number) => Promise<Buffer>;
  readonly address: string;
}

export interface Description {
  readonly method: 'GET' | 'POST';
  /** With `:name` for a parameter. */
  readonly path: string;
  readonly summary: string;
  readonly description?: string;
  readonly query?: Readonly<Record<string, string>>;
  /** For the OpenAPI page. Without it, success is a 204. */
  readonly answer?: v.GenericSchema;
  readonly refusals: readonly RefusalCode[];
}

export interface Endpoint extends Description {
  readonly needsToken: boolean;
  readonly request?: v.GenericSchema;
  /** A string is taken to be JSON already. */
  handle(call: Call): Promise<object | string | void>;
}

export function tokenOf({ header }: Call): string {
  return /^Bearer +(\S+)$/i.exec(header('authorization') ?? '')?.[1] ?? '';
}

export async function bodyOf<S extends v.GenericSchema>(
  call: Call,
  shape: S,
  limit: BodyLimit,
): Promise<v.InferOutput<S>> {
  const bytes = await call.readBytes(limit.bytes);
  return parseShape(
    shape,
    parseBody(bytes, call.header('content-encoding'), limit),
    'request_malformed',
  );
}

interface Admits {
  readonly beforePasswordChange?: true;
  /** Monitors are refused without this. */
  readonly forMonitorsToo?: true;
}

export async function admitted(call: Call, admits: Admits = {}): Promise<Session> {
  const caller = await callerOf(call.services, tokenOf(call));
  if (!admits.forMonitorsToo) checkHasSite(caller);
  if (caller.mustChangePassword && !admits.beforePasswordChange)
    throw new Refusal('password_change_required');
  return caller;
}

/** A POST by a signed-in user, whose token is checked before the body is read. */
export function signedInPost<S extends v.GenericSchema>(
  description: Omit<Description, 'method'> & Admits & { request: S; limit: BodyLimit },
  handle: (call: Call, caller: Session, body: v.InferOutput<S>) => Promise<object | void>,
): Endpoint {
  return {
    ...description,
    method: 'POST',
    needsToken: true,
    async handle(call) {
      const caller = await admitted(call, description);
      return handle(call, caller, await bodyOf(call, description.request, description.limit));
    },
  };
}
