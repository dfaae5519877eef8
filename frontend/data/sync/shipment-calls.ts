// Send and receive happen on the server or not at all.
import { Refusal, type OnlineCommand, type Sample } from '@csc/domain';
import { isUndecided, ServerRefusal, type Api } from '../api';
import { recordsFrom, type Sql } from '../database/database';
import { itemsWhere, storeChanges } from '../outbox/items';
import { rehearse, type SaveScope } from '../outbox/save';
import * as outbox from '../outbox/transitions';
import { wrongTimes } from '../unsure-times';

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

/** Tubes whose packing or removal the server refused, so that the box may differ from the list. */
export function disputedTubesOf(sql: Sql, shipmentId: string): Promise<{ code: string }[]> {
  return sql.all(
    `select distinct t.body ->> 'tubeQr' as code from outbox o cross join samples t on t.id = o.record_id
     where o.state = 'failed' and o.resolved_by is null
       and o.operation ->> '$.payload.shipmentId' = ?`,
    shipmentId,
  );
}

/** Tubes that an invalidation took off the list, and that nobody has yet taken out of the box. */
export function tubesLeftIn(sql: Sql, shipmentId: string): Promise<Sample[]> {
  return recordsFrom(
    sql,
    'sample',
    `select body from samples where status = 'Invalid' and body ->> 'leftInShipmentId' = ?`,
    shipmentId,
  );
}

/** Throws a refusal if it surely did not happen; otherwise says whether the answer came. */
export async function callShipment(
  api: Api,
  inScope: <T>(work: (scope: SaveScope) => Promise<T>) => Promise<T>,
  call: OnlineCommand,
): Promise<'done' | 'unanswered'> {
  const { shipmentId, ...fields } = call.payload;
  const { operation, changes } = await inScope(async (scope) => {
    const [disputed] = await disputedTubesOf(scope.sql, shipmentId);
    if (disputed) throw new Refusal('needs_attention', disputed);
    const [leftIn] = call.name === 'shipment.send' ? await tubesLeftIn(scope.sql, shipmentId) : [];
    if (leftIn) throw new Refusal('tube_still_packed', { code: leftIn.tubeQr });
    // Once it has left, its time cannot be corrected.
    const misdated = (await wrongTimes(scope.sql)).find(
      ({ tube }) => tube.shipmentId === shipmentId,
    );
    if (misdated) throw new Refusal('time_unconfirmed', { code: misdated.tube.tubeQr });
    const rehearsed = await rehearse(scope, call);
    await outbox.beginCall(scope.sql, rehearsed.operation, scope.author.actor, shipmentId);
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

  let isRepeat = false;
  try {
    await post().catch((error) => {
      isRepeat = isUndecided(error);
      return isRepeat ? post() : Promise.reject(error);
    });
  } catch (error) {
    // Only a conflict is the verdict on the first try too: a session may have ended in between.
    if (isRepeat && !isConflict(error)) return 'unanswered';
    await inScope(({ sql }) =>
      isConflict(error) ? outbox.refuseCall(sql, id, error) : outbox.forgetCall(sql, id),
    );
    throw error;
  }
  const stored = inScope(async ({ sql }) => {
    await storeChanges(sql, changes);
    await outbox.acceptCall(sql, id);
  });
  // It has happened even if this phone cannot store that, and the next pull will show it.
  return stored.then(
    () => 'done',
    () => 'unanswered',
  );
}

function isConflict(error: unknown): error is ServerRefusal {
  return error instanceof ServerRefusal && error.httpStatus === 409;
}
