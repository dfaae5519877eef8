// Sends the outbox in order, one batch at a time.
import { MOST_OPERATIONS, Refusal, type ChainHead, type PushAnswer } from '@csc/domain';
import { pack, type Api, type Packed } from '../api';
import { LIST, type Database } from '../database/database';
import { noteFailedUpload } from '../outbox/transitions';
import { heldSeqs } from './held';
import { Portion } from './portion';
import { movePosition, readPosition } from './position';
import { storeVerdicts } from './verdicts';

/** Well under the server's limit even if every character takes three bytes. */
const MOST_BATCH_CHARACTERS = 2_000_000;
const PROOF = '"proof":"';

/** A resolution brings the item that it resolves, in case the server has lost that. */
const WAITING = `select seq, iif(verdict is null, operation, json_set(operation, '$.verdict', verdict)) as operation,
  iif(name = 'operation.resolve', (
    select json_set(r.operation, '$.verdict', r.verdict, '$.wasRefused', json('true')) from outbox r
    where r.id = o.operation ->> '$.payload.refusedOperationId' and r.state in ('failed', 'waiting')
  ), null) as refused
  from outbox o where state = 'pending' and seq > ? and seq not in ${LIST} order by seq limit ?`;

interface Batch {
  /** Null for an item that only comes along. */
  readonly seqs: (number | null)[];
  readonly packed: Packed;
  /** More items may be waiting behind it. */
  readonly isFull: boolean;
}

export class Pusher {
  private readonly database: Database;
  private readonly api: Api;
  private readonly siteId: string;
  private readonly portion = new Portion(1, MOST_OPERATIONS);

  constructor(database: Database, api: Api, siteId: string) {
    this.database = database;
    this.api = api;
    this.siteId = siteId;
  }

  /**
   * While the server decides one batch, the phone stores the last verdicts and packs the next. Gives
   * the number of items that it held back.
   */
  async pushAll(onBatch: () => Promise<void>): Promise<number> {
    const position = await readPosition(this.database);
    if (position.recheckedUpTo !== null) return Infinity;
    let { witness } = position;
    let storeLast = async (): Promise<void> => {};
    let batch = await this.batchAfter(0);
    while (batch) {
      const { seqs, isFull } = batch;
      const answer = this.send(batch, witness);
      answer.catch(() => undefined);
      // The request has to leave before the thread gets busy.
      if (isFull) await new Promise((resolve) => setTimeout(resolve, 1));
      await storeLast();
      batch = isFull ? await this.batchAfter(seqs.at(-1) ?? 0) : null;

      const { results, chainHead } = await answer;
      witness = chainHead;
      storeLast = async () => {
        storeLast = async () => {};
        await this.database.transaction(async (sql) => {
          await storeVerdicts(sql, seqs, results);
          await movePosition(sql, { witness: chainHead });
        });
        await onBatch();
      };
      if (batch) continue;
      await storeLast();
      batch = await this.batchAfter(0);
    }
    return (await this.database.snapshot(heldSeqs)).length;
  }

  /** Throws `past_changed` if the server no longer has what this phone last saw. */
  async checkPast(): Promise<void> {
    const { witness } = await readPosition(this.database);
    await this.send({ seqs: [], packed: await pack('{"operations":[]}'), isFull: false }, witness);
  }

  private async batchAfter(afterSeq: number): Promise<Batch | null> {
    const read = await this.database.snapshot(async (sql) => {
      const held = JSON.stringify(await heldSeqs(sql));
      type Row = { seq: number; operation: string; refused: string | null };
      const waiting = await sql.all<Row>(WAITING, afterSeq, held, this.portion.size);
      const seqs: Batch['seqs'] = [];
      const operations: string[] = [];
      let characters = 0;
      for (const { seq, operation, refused } of waiting) {
        characters += operation.length + (refused?.length ?? 0);
        const isOver =
          characters > MOST_BATCH_CHARACTERS || seqs.length + (refused ? 2 : 1) > MOST_OPERATIONS;
        if (isOver && seqs.length > 0) break;
        seqs.push(...(refused ? [null, seq] : [seq]));
        operations.push(...(refused ? [refused, operation] : [operation]));
      }
      if (seqs.length === 0) return null;

      const sessionIds = new Set(
        operations.map((text) => text.substr(text.lastIndexOf(PROOF) + PROOF.length, 36)),
      );
      const [{ vouchers } = {}] = await sql.all<{ vouchers: string }>(
        `select json_group_array(voucher) as vouchers from vouchers where session_id in ${LIST}`,
        JSON.stringify([...sessionIds]),
      );
      const json = `{"vouchers":${vouchers},"operations":[${operations.join(',')}]}`;
      return { seqs, json, isFull: waiting.length === MOST_OPERATIONS };
    });
    return read && { seqs: read.seqs, packed: await pack(read.json), isFull: read.isFull };
  }

  private async send({ seqs, packed }: Batch, witness: ChainHead | null): Promise<PushAnswer> {
    const seen = witness ? `&witness=${witness.number}&hash=${witness.hash}` : '';
    try {
      const answer = await this.portion.measure(seqs.length, () =>
        this.api.postPacked<PushAnswer>(`/sync/outbox?site=${this.siteId}${seen}`, packed),
      );
      if (answer.results.length !== seqs.length) throw new Refusal('server_error');
      return answer;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      if (error.code === 'past_changed') throw new Refusal('past_changed', witness ?? {});
      await noteFailedUpload(this.database, seqs, error);
      throw error;
    }
  }
}
