// Decides each operation of a batch in order, in memory. The phone's own verdict counts for nothing.
import {
  attempt,
  canonicalJson,
  checkCorrection,
  correctedCommand,
  decide,
  definitionOf,
  parseCommand,
  type DirectCommand,
  type Operation,
  decideResolution,
  instantOf,
  MINUTE_MS,
  Refusal,
  refused,
  targetOf,
  type Command,
  type Context,
  type Decision,
  type OperationResult,
  type Payload,
} from '@csc/domain';
import type { Seals } from '../seals';
import {
  claimedInstantOf,
  correctedTimeOf,
  hasFirstReleaseRules,
  isProvedBy,
  isWithinSignIn,
} from './authorship';
import { PendingWrites } from './pending-writes';
import type { KeptRefusal, PasswordReceipt, Session, Upload, Verdict } from './ports';
import { originalOf, receiptIn, type Batch, type Item } from './read-batch';

const RECEIPT_LIFE_MS = 10 * MINUTE_MS;

type SealedVerdict = Pick<Verdict, 'id' | 'fingerprint' | 'datedAt'> &
  Pick<OperationResult, 'code' | 'values'>;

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
  readonly spentReceipts: PasswordReceipt[] = [];
  readonly endedSessions: { id: string; at: number }[] = [];
  private readonly batch: Batch;
  private readonly seals: Seals;
  private readonly upload: Upload;
  private readonly now: number;
  private readonly serverTime: string;

  constructor(batch: Batch, seals: Seals, upload: Upload, now: number) {
    this.seals = seals;
    this.batch = batch;
    this.upload = upload;
    this.now = now;
    this.serverTime = new Date(now).toISOString();
    this.pending = new PendingWrites(batch.world, upload.siteId);
  }

  decide(item: Item): OperationResult {
    const { id, fingerprint, operation } = item;
    const { siteId, caller } = this.upload;
    const earlier = id === null ? undefined : this.verdictOf(id);
    if (earlier && (earlier.fingerprint !== fingerprint || earlier.siteId !== siteId)) {
      return resultOf(id, new Refusal('operation_id_reused'));
    }
    if (earlier && isFinal(earlier)) return this.answerFor(earlier, item);

    const { decision, context } = this.decideItem(item);
    this.pending.add(decision);
    const result = decision.refusal
      ? resultOf(id, decision.refusal)
      : ({ id, status: 'ok' } as const);
    // Nobody may leave unproved work in another site's name.
    if (id !== null && (context || siteId === caller.actor.siteId)) {
      const refusal = decision.refusal && {
        result,
        operation: canonicalJson(item.raw),
        context,
        resolvedBy: null,
      };
      const isRedated =
        context &&
        !(operation instanceof Refusal) &&
        operation.proof &&
        instantOf(context.correctedTime) < claimedInstantOf(operation);
      const verdict = {
        id,
        siteId,
        fingerprint,
        datedAt: isRedated ? context.correctedTime : null,
        refusal,
      };
      this.verdicts.set(id, verdict);
      return this.answerFor(verdict, item);
    }
    return result;
  }

  /** A phone keeps under seal whatever a restored server might decide otherwise. */
  private answerFor(
    { id, fingerprint, datedAt, refusal }: Verdict,
    { command }: Item,
  ): OperationResult {
    const result = refusal?.result ?? { id, status: 'ok' };
    const isResolution = command.name === 'operation.resolve';
    if (!this.upload.caller.proofRequired || !(refusal || datedAt || isResolution)) return result;
    const sealed: SealedVerdict = {
      id,
      fingerprint,
      datedAt,
      code: result.code,
      values: result.values,
    };
    return { ...result, verdict: this.seals.seal('verdict', sealed) };
  }

  private verdictOf(id: string): Verdict | undefined {
    return this.verdicts.get(id) ?? this.batch.verdicts.get(id);
  }

  private decideItem({ operation, command, content, fingerprint, sessionId }: Item): {
    decision: Decision;
    context: Context | null;
  } {
    let context: Context | null = null;
    const outcome = attempt(() => {
      if (operation instanceof Refusal) throw operation;
      if (sessionId instanceof Refusal) throw sessionId;
      const author = this.batch.sessions.get(sessionId) as Session;
      const sealed = this.seals.open<SealedVerdict>('verdict', operation.verdict);
      const once =
        sealed?.id === operation.id && sealed.fingerprint === fingerprint ? sealed : undefined;
      const correctedTime = correctedTimeOf(
        operation,
        once?.datedAt ? instantOf(once.datedAt) : this.now,
      );
      const savedAt = instantOf(correctedTime);
      context = {
        operationId: operation.id,
        actor: author.actor,
        deviceId: operation.deviceId,
        deviceTime: operation.deviceTime,
        correctedTime,
        serverTime: this.serverTime,
        passwordCheckedBy: this.passwordCheckOf(operation, content, command, author, savedAt),
        afterTheFact: Boolean(operation.proof),
      };
      if (command instanceof Refusal) throw command;
      if (operation.wasRefused) throw new Refusal(once?.code ?? 'refused_before', once?.values);
      if (operation.proof && !isWithinSignIn(author, savedAt)) throw new Refusal('sign_in_ended');
      if (!operation.proof && definitionOf(command.name).channel === 'phone')
        throw new Refusal('proof_required');
      if (command.name === 'operation.resolve')
        return this.resolve(command.payload, context, author, once !== undefined && !once.code);
      if (command.name === 'session.sign_out') {
        this.endedSessions.push({ id: author.id, at: savedAt });
        this.batch.sessions.set(author.id, { ...author, endedAt: author.endedAt ?? savedAt });
      }
      return decide(this.batch.world, command, context);
    });
    return { decision: outcome instanceof Refusal ? refused(outcome) : outcome, context };
  }

  private passwordCheckOf(
    operation: Operation,
    content: string,
    command: Command | Refusal,
    author: Session,
    savedAt: number,
  ): Context['passwordCheckedBy'] {
    if (command instanceof Refusal || !definitionOf(command.name).signing) return null;
    // An operation that had to wait spent its receipt when it first came.
    if (this.verdictOf(operation.id)?.refusal?.context?.passwordCheckedBy === 'server')
      return 'server';
    if (this.spendReceipt(command, author, savedAt)) return 'server';
    if (!operation.proof) return null;
    const key = this.seals.keyFor('signing', author.id);
    if (isProvedBy(key, operation.passwordProof ?? '', operation, content)) return 'phone';
    const tube = this.batch.world.find(targetOf(command) ?? '');
    return hasFirstReleaseRules(author, tube?.record.createdAt) ? 'phone' : null;
  }

  private spendReceipt(command: Command, author: Session, savedAt: number): boolean {
    const { receipts, spentReceiptIds } = this.batch;
    const receipt = receipts.get(receiptIn(command) ?? '');
    if (receipt?.userId !== author.actor.id || spentReceiptIds.has(receipt.id)) return false;
    if (Math.abs(savedAt - receipt.issuedAt) > RECEIPT_LIFE_MS) return false;
    spentReceiptIds.add(receipt.id);
    this.spentReceipts.push(receipt);
    return true;
  }

  private checkCorrection(resolution: Payload<'operation.resolve'>, kept: KeptRefusal): void {
    const original = originalOf(kept);
    const corrected = correctedCommand(original, resolution);
    // With no confirmed author, whoever resolves it takes it over, and it is theirs to change.
    if (!corrected || !kept.context) return;
    const first = parseCommand(original.name, original.payload) as DirectCommand;
    const context = { ...kept.context, afterTheFact: true };
    checkCorrection(this.batch.world, first, corrected, kept.result.code, context);
  }

  private resolve(
    resolution: Payload<'operation.resolve'>,
    context: Context,
    author: Session,
    wasAccepted: boolean,
  ): Decision {
    const verdict = this.verdictOf(resolution.refusedOperationId);
    if (!verdict?.refusal || verdict.siteId !== context.actor.siteId)
      throw new Refusal('unknown_operation');
    if (verdict.refusal.resolvedBy !== null) throw new Refusal('already_resolved');
    const saved = verdict.refusal.context;
    const isAsFirstRelease =
      saved?.deviceId === author.deviceId && hasFirstReleaseRules(author, saved.correctedTime);
    // After a restore, what stood against the item may not be back yet.
    if (!isAsFirstRelease && !wasAccepted) this.checkCorrection(resolution, verdict.refusal);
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
