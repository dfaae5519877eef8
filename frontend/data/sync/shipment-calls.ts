// Send and receive happen on the server or not at all.
import type { Command } from '@csc/domain';
import { isUndecided, ServerRefusal, type Api } from '../api';
import type { Sql } from '../database/database';
import { addItem, itemsWhere, storeChanges } from '../outbox/items';
import { rehearse, type Desk } from '../outbox/save';

export type ShipmentCall = Extract<Command, { name: 'shipment.send' | 'shipment.receive' }>;

/** What came of a call whose answer was lost: not known yet, or the record now shows the truth. */
export async function lostCallOf(
  sql: Sql,
  shipmentId: string,
): Promise<'unanswered' | 'checked' | null> {
  const [item] = await itemsWhere(
    sql,
    `state in ('unanswered', 'checked') and record_id = ?`,
    shipmentId,
  );
  return item ? (item.state as 'unanswered' | 'checked') : null;
}

/** Throws a refusal if it surely did not happen; otherwise says whether the answer came. */
export async function callShipment(
  api: Api,
  atDesk: <T>(work: (desk: Desk) => Promise<T>) => Promise<T>,
  call: ShipmentCall,
): Promise<'done' | 'unanswered'> {
  const { shipmentId, ...fields } = call.payload;
  // Stored before the call, so that even a killed app knows that it has to ask.
  const { operation, changes } = await atDesk(async (desk) => {
    const rehearsed = await rehearse(desk, call);
    await desk.sql.all(`delete from outbox where state = 'checked' and record_id = ?`, shipmentId);
    await addItem(desk.sql, rehearsed.operation, desk.author.actor, 'unanswered');
    return rehearsed;
  });
  const { id, op, deviceId, deviceTime, clockOffsetMs } = operation;
  const post = (): Promise<unknown> =>
    api.post(`/shipments/${shipmentId}/${op}`, {
      ...fields,
      operationId: id,
      deviceId,
      deviceTime,
      clockOffsetMs,
    });

  try {
    await post().catch((error) => (isUndecided(error) ? post() : Promise.reject(error)));
  } catch (error) {
    if (isUndecided(error)) return 'unanswered';
    await atDesk(({ sql }) => storeRefusal(sql, id, error));
    throw error;
  }
  await atDesk(async ({ sql }) => {
    await storeChanges(sql, changes);
    await sql.all(`update outbox set state = 'accepted' where id = ?`, id);
    // An earlier refusal of the same call no longer needs anyone's attention.
    await sql.all(
      `update outbox set resolved_by = ? where state = 'failed' and resolved_by is null and name = ? and record_id = ?`,
      id,
      call.name,
      shipmentId,
    );
  });
  return 'done';
}

function storeRefusal(sql: Sql, operationId: string, error: unknown): Promise<unknown> {
  if (!(error instanceof ServerRefusal) || error.httpStatus !== 409) {
    return sql.all('delete from outbox where id = ?', operationId);
  }
  const lastError = JSON.stringify({
    code: error.code,
    reason: error.message,
    values: error.values,
  });
  return sql.all(
    `update outbox set state = 'failed', attempts = 1, last_error = ? where id = ?`,
    lastError,
    operationId,
  );
}
