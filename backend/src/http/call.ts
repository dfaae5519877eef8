import type { FastifyRequest } from 'fastify';
import type { Call } from '../routes/endpoint';
import type { Services } from '../services/services';
import { readBytes } from './body';

export type Params = Record<string, unknown>;

export function callOf(
  { query, params, headers, raw, ip }: FastifyRequest<{ Params: Params; Querystring: Params }>,
  services: Services,
): Call {
  return {
    services,
    params: { ...query, ...params },
    header: (name) => headers[name]?.toString(),
    readBytes: (mostBytes) => readBytes(raw, mostBytes),
    address: ip,
  };
}
