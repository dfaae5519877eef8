import { AUTH_ENDPOINTS } from './auth';
import type { Endpoint } from './endpoint';
import { HEALTH_ENDPOINT } from './health';
import { SHIPMENT_ENDPOINTS } from './shipments';
import { SYNC_ENDPOINTS } from './sync';

export const ENDPOINTS: readonly Endpoint[] = [
  ...AUTH_ENDPOINTS,
  ...SYNC_ENDPOINTS,
  ...SHIPMENT_ENDPOINTS,
  HEALTH_ENDPOINT,
];
