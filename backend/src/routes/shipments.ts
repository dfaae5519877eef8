import {
  MOST_TUBES_IN_LIST,
  RECEIPT_DETAILS,
  Refusal,
  SHIPMENT,
  TRANSPORTS,
  uuid,
} from '@csc/domain';
import * as v from 'valibot';
import { sendOrReceive } from '../services/shipments';
import { DIRECT_CALL } from './call-fields';
import { signedInPost, type Call, type Endpoint } from './endpoint';
import { BODY_LIMITS } from './read-body';

const EITHER = {
  ...DIRECT_CALL,
  sampleIds: v.pipe(
    v.nullish(v.pipe(v.array(uuid), v.maxLength(MOST_TUBES_IN_LIST))),
    v.description('The tubes that the user saw. Any difference is a conflict.'),
  ),
  note: v.nullish(v.string()),
  manualEntry: v.nullish(v.union([v.boolean(), v.array(v.string())])),
};
const EITHER_REFUSAL = [
  'unknown_record',
  'console_only',
  'monitor_only',
  'shipment_changed',
] as const;

function shipmentIdOf({ params }: Call): string {
  const id = v.safeParse(uuid, params.id);
  if (!id.success) throw new Refusal('unknown_record', { entity: 'shipment' });
  return id.output;
}

export const SHIPMENT_ENDPOINTS: Endpoint[] = [
  signedInPost(
    {
      path: '/shipments/:id/send',
      summary: 'Close and send an Open shipment',
      request: v.object({
        courierRef: v.string(),
        transport: v.nullish(v.picklist(TRANSPORTS)),
        ...EITHER,
      }),
      limit: BODY_LIMITS.shipment,
      answer: SHIPMENT,
      refusals: [
        ...EITHER_REFUSAL,
        'courier_required',
        'shipment_not_open',
        'shipment_empty',
        'do_not_test',
      ],
    },
    (call, caller, body) => sendOrReceive(call.services, caller, 'send', shipmentIdOf(call), body),
  ),
  signedInPost(
    {
      path: '/shipments/:id/receive',
      summary: 'Receive a Sent shipment at its destination',
      description:
        '`{}` receives every tube as sound. A missing one stays Shipped until `sample.receive_late`.',
      request: v.object({ ...RECEIPT_DETAILS, ...EITHER }),
      limit: BODY_LIMITS.shipment,
      answer: SHIPMENT,
      refusals: [
        ...EITHER_REFUSAL,
        'destination_only',
        'shipment_not_sent',
        'before_sending',
        'tube_unchecked',
        'tube_contradicted',
        'tube_not_in_shipment',
      ],
    },
    (call, caller, body) =>
      sendOrReceive(call.services, caller, 'receive', shipmentIdOf(call), body),
  ),
];
