// Parses a batch, and loads all that deciding it needs in a few queries.
import { hash } from 'node:crypto';
import {
  attempt,
  canonicalJson,
  commandNameOf,
  contentOf,
  correctedCommand,
  loadWorld,
  definitionOf,
  isOnlineOnly,
  OPERATION,
  parseCommand,
  parseShape,
  Refusal,
  uuid,
  type Command,
  type Operation,
  type Payload,
  type RefusedOperation,
  type World,
} from '@csc/domain';
import type { Seals } from '../seals';
import { authorOf, claimedSessionId } from './authorship';
import type { BatchSource, KeptRefusal, PasswordReceipt, Session, Upload, Verdict } from './ports';

type Channel = Upload['channel'];

interface Parsed {
  readonly raw: unknown;
  /** Null when the operation has no usable id to keep a verdict under. */
  readonly id: string | null;
  readonly operation: Operation | Refusal;
  readonly command: Command | Refusal;
}

export interface Item extends Parsed {
  readonly content: string;
  readonly fingerprint: string;
  /** The id of its author's session. */
  readonly sessionId: string | Refusal;
}

export interface Batch {
  readonly items: readonly Item[];
  readonly world: World;
  readonly verdicts: Map<string, Verdict>;
  readonly sessions: Map<string, Session>;
  /** Those not yet spent, by the text that an operation gives. */
  readonly receipts: Map<string, PasswordReceipt>;
  readonly spentReceiptIds: Set<string>;
}

function idIn(value: unknown): string | null {
  const id = attempt(() => parseShape(uuid, value));
  return id instanceof Refusal ? null : id;
}

function commandOf(operation: Operation, channel: Channel): Command {
  const command = parseCommand(commandNameOf(operation), operation.payload);
  // A phone queues one only to send it again, after a restore.
  if (channel === 'outbox' && isOnlineOnly(command.name) && !operation.proof) {
    throw new Refusal('operation_malformed', { problem: `${operation.op} has its own endpoint.` });
  }
  return command;
}

function parse(raw: unknown, channel: Channel): Parsed {
  const operation = attempt(() => parseShape(OPERATION, raw));
  const isMalformed = operation instanceof Refusal;
  return {
    raw,
    id: isMalformed ? idIn(Object(raw).id) : operation.id,
    operation,
    command: isMalformed ? operation : attempt(() => commandOf(operation, channel)),
  };
}

function checkProof(
  { raw, id, operation, command }: Parsed,
  upload: Upload,
  sessions: Batch['sessions'],
): Item {
  const isMalformed = operation instanceof Refusal;
  const content = isMalformed ? canonicalJson(raw ?? null) : contentOf(operation);
  const fingerprint = hash('sha256', content).slice(0, 32);
  const sessionId = isMalformed
    ? operation
    : attempt(() => authorOf(operation, content, upload, sessions).id);
  return { raw, id, operation, command, content, fingerprint, sessionId };
}

export function originalOf({
  operation,
  context,
  result,
}: Pick<KeptRefusal, 'operation' | 'context'> & Partial<KeptRefusal>): RefusedOperation {
  const { entity, op, payload } = Object(JSON.parse(operation));
  const isNamed = typeof entity === 'string' && typeof op === 'string';
  return {
    name: isNamed ? commandNameOf({ entity, op }) : '',
    payload,
    context,
    code: result?.code,
  };
}

async function loadById<T extends { id: string }>(
  ids: (string | null | undefined)[],
  query: (ids: string[]) => Promise<T[]>,
): Promise<Map<string, T>> {
  const wanted = [...new Set(ids)].filter((id) => typeof id === 'string');
  const rows = wanted.length > 0 ? await query(wanted) : [];
  return new Map(rows.map((row) => [row.id, row]));
}

export function receiptIn({ name, payload }: Command): string | null {
  return (definitionOf(name).signing && Object(payload).passwordReceipt) || null;
}

async function readReceipts(
  source: BatchSource,
  seals: Seals,
  texts: string[],
): Promise<Batch['receipts']> {
  const given = texts.map((text) => {
    const sealed = seals.open<PasswordReceipt>('receipt', text);
    return { text, sealed, id: sealed?.id ?? idIn(text) };
  });
  const stored = await loadById(
    given.map(({ id }) => id),
    (ids) => source.receipts(ids),
  );
  const receipts = new Map<string, PasswordReceipt>();
  for (const { text, sealed, id } of given) {
    const row = stored.get(id ?? '');
    const receipt = row ?? sealed;
    if (receipt && !row?.spent) receipts.set(text, receipt);
  }
  return receipts;
}

/** The commands that the batch's resolutions will run. */
async function readReplays(
  source: BatchSource,
  items: readonly Parsed[],
  resolutions: readonly Payload<'operation.resolve'>[],
): Promise<Command[]> {
  const verdicts = await loadById(
    resolutions.map(({ refusedOperationId }) => refusedOperationId),
    (ids) => source.verdicts(ids),
  );
  return resolutions.flatMap((resolution) => {
    const id = resolution.refusedOperationId;
    // The refused operation may be in this very batch.
    const kept = verdicts.get(id)?.refusal ?? {
      operation: canonicalJson(items.find((item) => item.id === id)?.raw ?? null),
      context: null,
    };
    const replay = attempt(() => correctedCommand(originalOf(kept), resolution));
    if (!replay || replay instanceof Refusal) return [];
    // A correction is checked against the operation as it first came.
    const first = attempt(() => parseCommand(replay.name, originalOf(kept).payload));
    return first instanceof Refusal ? replay : [replay, first];
  });
}

async function readSessions(
  source: BatchSource,
  seals: Seals,
  items: readonly Parsed[],
  { caller, vouchers }: Upload,
): Promise<Batch['sessions']> {
  const sessionIds = items.map(({ operation }) =>
    operation instanceof Refusal ? null : claimedSessionId(operation),
  );
  const sessions = await loadById(
    sessionIds.filter((id) => id !== caller.id),
    (ids) => source.sessions(ids),
  );
  sessions.set(caller.id, caller);
  for (const voucher of vouchers) {
    const lost = seals.open<Omit<Session, 'proofKey'>>('session', voucher);
    if (lost && !sessions.has(lost.id) && sessionIds.includes(lost.id))
      sessions.set(lost.id, { ...lost, proofKey: seals.keyFor('proofs', lost.id) });
  }
  return sessions;
}

export async function readBatch(source: BatchSource, seals: Seals, upload: Upload): Promise<Batch> {
  const meanwhile = <T>(work: () => T): Promise<T> => source.readsBegun().then(work);
  const [reference, parsed] = await Promise.all([
    source.reference(),
    meanwhile(() => upload.operations.map((raw) => parse(raw, upload.channel))),
  ]);
  const commands = parsed.flatMap(({ command }) => (command instanceof Refusal ? [] : command));
  const resolutions = commands.flatMap(({ name, payload }) =>
    name === 'operation.resolve' ? payload : [],
  );
  const replays = await readReplays(source, parsed, resolutions);
  const sessions = await readSessions(source, seals, parsed, upload);
  const receipts = await readReceipts(
    source,
    seals,
    commands.flatMap((one) => receiptIn(one) ?? []),
  );

  const operationIds = [
    ...parsed.map(({ id }) => id),
    ...resolutions.map(({ refusedOperationId }) => refusedOperationId),
  ];
  const [verdicts, world, items] = await Promise.all([
    loadById(operationIds, (ids) => source.verdicts(ids)),
    loadWorld(source, reference, [...commands, ...replays]),
    meanwhile(() => parsed.map((one) => checkProof(one, upload, sessions))),
  ]);
  return { items, world, verdicts, sessions, receipts, spentReceiptIds: new Set() };
}
