import { shipmentCodeOf, type Shipment } from '@csc/domain';
import type { Session } from './batch/ports';
import { runDirectly, type DirectCall } from './operations';
import type { Services } from './services';

interface ShipmentCall extends DirectCall {
  readonly sampleIds?: string[] | null;
  readonly manualEntry?: boolean | string[] | null;
}

/** Sends or receives a shipment, and gives it as it then stands. */
export async function sendOrReceive(
  services: Services,
  caller: Session,
  op: 'send' | 'receive',
  shipmentId: string,
  call: ShipmentCall,
): Promise<Shipment | undefined> {
  const { operationId, deviceId, deviceTime, ...given } = call;
  const payload = {
    ...given,
    shipmentId,
    sampleIds: call.sampleIds?.toSorted(),
    manualEntry: call.manualEntry === true ? [shipmentCodeOf(shipmentId)] : call.manualEntry || [],
  };
  const refusal = await runDirectly(services, caller, { entity: 'shipment', op, payload }, call);
  if (refusal) throw refusal;
  const [shipment] = await services.store.transaction([caller.actor.siteId], (tx) =>
    tx.byId('shipment', [shipmentId]),
  );
  return shipment;
}
