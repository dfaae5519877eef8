// Turns what an endpoint returns or throws into a status and JSON.
import { Refusal, type ErrorBody, type RefusalCode } from '@csc/domain';
import type { Call, Endpoint } from './endpoint';

export interface Answer {
  readonly status: number;
  readonly json?: string;
}

const STATUSES: Partial<Record<RefusalCode, number>> = {
  wrong_credentials: 401,
  wrong_password: 401,
  session_ended: 401,
  technicians_only: 403,
  destination_only: 403,
  console_only: 403,
  monitor_only: 403,
  not_a_monitor: 403,
  not_monitored: 403,
  app_outdated: 403,
  password_change_required: 403,
  not_found: 404,
  unknown_record: 404,
  request_too_large: 413,
  past_changed: 409,
  locked: 423,
  too_many_failures: 429,
  server_error: 500,
  server_busy: 503,
};

export function statusOf(refusal: Refusal): number {
  return STATUSES[refusal.code] ?? (refusal.status === 'conflict' ? 409 : 400);
}

export function refusalAnswer(refusal: Refusal): Answer {
  const { code, message, values } = refusal;
  const retryAt = code === 'locked' ? String(values.retryAt) : undefined;
  const body: ErrorBody = { code, message, values, retryAt };
  return { status: statusOf(refusal), json: JSON.stringify(body) };
}

export async function answerTo(endpoint: Endpoint, call: Call): Promise<Answer> {
  try {
    const result = await endpoint.handle(call);
    if (result === undefined) return { status: 204 };
    return { status: 200, json: typeof result === 'string' ? result : JSON.stringify(result) };
  } catch (error) {
    if (error instanceof Refusal) return refusalAnswer(error);
    throw error;
  }
}
