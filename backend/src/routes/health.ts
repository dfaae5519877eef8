import * as v from 'valibot';
import type { Call, Endpoint } from './endpoint';

export const HEALTH_ENDPOINT: Endpoint = {
  method: 'GET',
  path: '/health',
  summary: 'Answer once the database does',
  needsToken: false,
  answer: v.object({ status: v.literal('ok') }),
  refusals: ['server_error'],
  async handle({ services }: Call): Promise<object> {
    await services.store.ping();
    return { status: 'ok' };
  },
};
