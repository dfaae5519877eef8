// The optional fields with which a phone describes a direct call.
import { DEVICE_FIELDS, uuid } from '@csc/domain';
import * as v from 'valibot';

export const DEVICE = {
  deviceId: v.nullish(DEVICE_FIELDS.deviceId),
  deviceTime: v.nullish(DEVICE_FIELDS.deviceTime),
};

export const DIRECT_CALL = {
  ...DEVICE,
  operationId: v.pipe(
    v.nullish(uuid),
    v.description('A repeat with the same id changes nothing and gets the first verdict.'),
  ),
};
