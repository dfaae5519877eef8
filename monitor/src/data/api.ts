// Calls to the server. Answers are kept in memory only.
import { REFUSAL_TEXTS, type ErrorBody } from '@csc/domain';

export type Query = Record<string, string | number | undefined | null>;

export class ApiError extends Error {
  constructor(
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

const unreachable = (): ApiError =>
  new ApiError(
    'connection_required',
    'The server cannot be reached. Check the connection, and try again.',
  );

export function withQuery(path: string, query: Query): string {
  const given = Object.entries(query).flatMap(([name, value]) =>
    value ? [[name, String(value)]] : [],
  );
  return given.length > 0 ? `${path}?${new URLSearchParams(given)}` : path;
}

/** A POST if there is a body. */
export async function call(url: string, token: string | null, body?: object): Promise<Response> {
  const response = await fetch(url, {
    method: body ? 'POST' : 'GET',
    body: body && JSON.stringify({ ...body, deviceId: 'monitor-pages' }),
    headers: token ? { authorization: `Bearer ${token}` } : {},
    cache: 'no-store',
  }).catch(() => {
    throw unreachable();
  });
  if (response.ok) return response;
  // A proxy's own error page is not JSON.
  const refusal: ErrorBody | null = await response.json().catch(() => null);
  throw refusal
    ? new ApiError(refusal.code, refusal.message)
    : new ApiError('server_error', REFUSAL_TEXTS.server_error);
}
