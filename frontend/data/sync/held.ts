// After a restore, work goes up in the order in which it first happened, whichever phones did it.
import { instantOf, type AuditEntry } from '@csc/domain';
import { bodies, type Sql } from '../database/database';
import { contextOf } from '../outbox/author';
import { idsIn, itemsWhere } from '../outbox/items';

/** What an action changed, and what it relied on. Two that only rely on one thing have no order. */
interface Footprint {
  readonly changes: Set<string>;
  readonly needs: Set<string>;
}

/** These stand for what an action relies on without naming it. */
const [NUMBERS, UNPACKINGS] = ['subject numbers', 'unpackings'];

/** The actions that are still to go up, by what they concern. */
class Line {
  private readonly places = new Map<Footprint, number>();
  private readonly byKey = {
    changes: new Map<string, Set<Footprint>>(),
    needs: new Map<string, Set<Footprint>>(),
  };

  join(footprint: Footprint): void {
    this.places.set(footprint, this.places.size);
    for (const how of ['changes', 'needs'] as const)
      for (const key of footprint[how])
        this.byKey[how].set(key, (this.byKey[how].get(key) ?? new Set<Footprint>()).add(footprint));
  }

  leave(footprint: Footprint): void {
    for (const how of ['changes', 'needs'] as const)
      for (const key of footprint[how]) this.byKey[how].get(key)?.delete(footprint);
  }

  /** One that is not in the line comes after all that are. */
  hasAnyAheadOf(footprint: Footprint): boolean {
    const place = this.places.get(footprint) ?? Infinity;
    const isAhead = (those: Set<Footprint> = new Set()): boolean => {
      const [first] = those;
      return first !== undefined && (this.places.get(first) ?? 0) < place;
    };
    const { changes, needs } = this.byKey;
    return (
      [...footprint.changes].some((key) => isAhead(changes.get(key)) || isAhead(needs.get(key))) ||
      [...footprint.needs].some((key) => isAhead(changes.get(key)))
    );
  }
}

/** In the order of the entries. */
function footprintsOf(entries: readonly AuditEntry[]): Map<string, Footprint> {
  const footprints = new Map<string, Footprint>();
  for (const { operationId, recordId, entity, field, action, newValue, alsoSet } of entries) {
    const footprint = footprints.get(operationId) ?? {
      changes: new Set([operationId]),
      needs: new Set(),
    };
    footprints.set(operationId, footprint);
    footprint.changes.add(recordId);
    for (const id of idsIn([newValue, alsoSet])) footprint.needs.add(id);
    if (entity === 'subject' && field === 'subjectNumber') footprint.changes.add(NUMBERS);
    if (entity === 'subject' && action === 'create') footprint.needs.add(NUMBERS);
    if (action === 'remove_from_shipment') footprint.needs.add(UNPACKINGS);
    if (entity === 'shipment' && (action === 'send' || action === 'cancel'))
      footprint.changes.add(UNPACKINGS);
  }
  return footprints;
}

/** The pending items that have to wait for something that another phone has yet to send again. */
export async function heldSeqs(sql: Sql): Promise<number[]> {
  const lostEntries = await bodies<AuditEntry>(
    sql,
    `select body from lost_entries l where is_awaited
       -- A lab sees an extra tube only once it is sent there, which may in turn wait for the receipt.
       and not (body ->> 'field' is 'foundAtSiteId' and operation_id in (select id from outbox))
       and not exists (select 1 from outbox where id = l.operation_id and state <> 'pending') order by position`,
  );
  if (lostEntries.length === 0) return [];
  const lost = footprintsOf(lostEntries);
  const own = footprintsOf(
    await bodies(
      sql,
      `select e.body from outbox o cross join local_entries e on e.operation_id = o.id where o.state = 'pending'`,
    ),
  );

  const line = new Line();
  for (const footprint of lost.values()) line.join(footprint);
  const held: number[] = [];
  let lastHeldAt = -Infinity;
  for (const { id, seq, name, author, operation } of await itemsWhere(
    sql,
    `state = 'pending' and (name not glob 'session.*' or name = 'session.sign_out')`,
  )) {
    const savedAt = instantOf(contextOf(operation, author).correctedTime);
    if (name === 'session.sign_out') {
      // A clock was set back, and the server would refuse that work as done after the sign-out.
      if (savedAt < lastHeldAt) held.push(seq);
      continue;
    }
    const footprint = lost.get(id) ?? own.get(id) ?? { changes: new Set(), needs: new Set() };
    for (const named of idsIn(operation.payload)) footprint.needs.add(named);
    if (line.hasAnyAheadOf(footprint)) {
      held.push(seq);
      lastHeldAt = Math.max(lastHeldAt, savedAt);
      if (!lost.has(id)) line.join(footprint);
    } else line.leave(footprint);
  }
  return held;
}
