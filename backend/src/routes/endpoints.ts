import * as v from 'valibot';
import { AUTH_ENDPOINTS } from './auth';
import type { Endpoint } from './endpoint';
import { SHIPMENT_ENDPOINTS } from './shipments';
import { SYNC_ENDPOINTS } from './sync';

export const ENDPOINTS: readonly Endpoint[] = [
  ...AUTH_ENDPOINTS,
  ...SYNC_ENDPOINTS,
  ...SHIPMENT_ENDPOINTS,
  {
    method: 'GET',
    path: '/health',
    summary: 'Answer once the database does',
    needsToken: false,
    answer: v.object({ status: v.literal('ok') }),
    refusals: ['server_error'],
    async handle({ services }) {
      await services.store.ping();
      return { status: 'ok' };
    },
  },
];
