// Decides each operation of a batch in order, in memory. The phone's own verdict counts for nothing.
import {
  attempt,
  canonicalJson,
  decide,
  decideResolution,
  instantOf,
  MINUTE_MS,
  Refusal,
  refused,
  type Command,
  type Context,
  type Decision,
  type OperationResult,
  type Payload,
} from '@csc/domain';
import { authorOf, correctedTimeOf, isWithinSignIn } from './authorship';
import { PendingWrites } from './pending-writes';
import type { Session, Verdict } from './ports';
import { originalOf, receiptIdOf, type Batch, type Item } from './read-batch';

const RECEIPT_LIFE_MS = 10 * MINUTE_MS;

function resultOf(id: string | null, refusal: Refusal): OperationResult {
  const { status, code, message, values } = refusal;
  return { id, status, code, reason: message, values };
}

/** An operation that waits for a record may go up again, until someone resolves it. */
function isFinal({ refusal }: Verdict): boolean {
  return refusal?.result.code !== 'unknown_record' || refusal.resolvedBy !== null;
}

export class BatchDecider {
  readonly pending: PendingWrites;
  readonly verdicts = new Map<string, Verdict>();
  readonly spentReceiptIds: string[] = [];
  readonly endedSessions: { id: string; at: number }[] = [];
  private readonly batch: Batch;
  private readonly caller: Session;
  private readonly now: number;
  private readonly serverTime: string;

  constructor(batch: Batch, caller: Session, now: number) {
    this.batch = batch;
    this.caller = caller;
    this.now = now;
    this.serverTime = new Date(now).toISOString();
    this.pending = new PendingWrites(batch.world, caller.actor.siteId);
  }

  decide(item: Item): OperationResult {
    const { id, fingerprint } = item;
    const { siteId } = this.caller.actor;
    const earlier = id === null ? undefined : this.verdictOf(id);
    if (earlier && (earlier.fingerprint !== fingerprint || earlier.siteId !== siteId)) {
      return resultOf(id, new Refusal('operation_id_reused'));
    }
    if (earlier && isFinal(earlier)) return earlier.refusal?.result ?? { id, status: 'ok' };

    const { decision, context } = this.decideItem(item);
    this.pending.add(decision);
    const result = decision.refusal
      ? resultOf(id, decision.refusal)
      : ({ id, status: 'ok' } as const);
    if (id !== null) {
      const refusal = decision.refusal && {
        result,
        operation: canonicalJson(item.raw),
        context,
        resolvedBy: null,
      };
      this.verdicts.set(id, { id, siteId, fingerprint, refusal });
    }
    return result;
  }

  private verdictOf(id: string): Verdict | undefined {
    return this.verdicts.get(id) ?? this.batch.verdicts.get(id);
  }

  private decideItem({ operation, command, content }: Item): {
    decision: Decision;
    context: Context | null;
  } {
    let context: Context | null = null;
    const outcome = attempt(() => {
      if (operation instanceof Refusal) throw operation;
      const author = authorOf(operation, content, this.caller, this.batch.sessions);
      const correctedTime = correctedTimeOf(operation, this.now);
      const savedAt = instantOf(correctedTime);
      context = {
        operationId: operation.id,
        actor: author.actor,
        deviceId: operation.deviceId,
        deviceTime: operation.deviceTime,
        correctedTime,
        serverTime: this.serverTime,
        passwordCheckedBy: this.passwordCheckOf(operation.id, command, author, savedAt),
        afterTheFact: true,
      };
      if (command instanceof Refusal) throw command;
      if (operation.proof && !isWithinSignIn(author, savedAt)) throw new Refusal('sign_in_ended');
      if (command.name === 'operation.resolve') return this.resolve(command.payload, context);
      if (command.name === 'session.sign_out') {
        this.endedSessions.push({ id: author.id, at: savedAt });
        this.batch.sessions.set(author.id, { ...author, endedAt: author.endedAt ?? savedAt });
      }
      return decide(this.batch.world, command, context);
    });
    return { decision: outcome instanceof Refusal ? refused(outcome) : outcome, context };
  }

  private passwordCheckOf(
    id: string,
    command: Command | Refusal,
    author: Session,
    savedAt: number,
  ): Context['passwordCheckedBy'] {
    // An operation that had to wait spent its receipt when it first came.
    if (this.verdictOf(id)?.refusal?.context?.passwordCheckedBy === 'server') return 'server';
    const receipt =
      command instanceof Refusal ? undefined : this.batch.receipts.get(receiptIdOf(command) ?? '');
    if (
      receipt?.userId !== author.actor.id ||
      Math.abs(savedAt - receipt.issuedAt) > RECEIPT_LIFE_MS
    ) {
      return 'phone';
    }
    this.batch.receipts.delete(receipt.id);
    this.spentReceiptIds.push(receipt.id);
    return 'server';
  }

  private resolve(resolution: Payload<'operation.resolve'>, context: Context): Decision {
    const verdict = this.verdictOf(resolution.refusedOperationId);
    if (!verdict?.refusal || verdict.siteId !== context.actor.siteId)
      throw new Refusal('unknown_operation');
    if (verdict.refusal.resolvedBy !== null) throw new Refusal('already_resolved');
    const decision = decideResolution(
      this.batch.world,
      resolution,
      context,
      originalOf(verdict.refusal),
    );
    if (!decision.refusal) {
      this.verdicts.set(verdict.id, {
        ...verdict,
        refusal: { ...verdict.refusal, resolvedBy: context.operationId },
      });
    }
    return decision;
  }
}
