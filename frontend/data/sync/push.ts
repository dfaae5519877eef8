// Sends the outbox in order, one batch at a time.
import { MOST_OPERATIONS, Refusal, type OperationResult } from '@csc/domain';
import { NoAnswer, pack, type Api, type Packed } from '../api';
import type { Database } from '../database/database';
import { noteFailedUpload } from '../outbox/transitions';
import { storeVerdicts } from './verdicts';

/** Well under the server's limit even if every character takes three bytes. */
const MOST_BATCH_CHARACTERS = 2_000_000;

interface Batch {
  readonly seqs: number[];
  readonly packed: Packed;
  /** More items may be waiting behind it. */
  readonly isFull: boolean;
}

export class Pusher {
  private readonly database: Database;
  private readonly api: Api;
  private batchSize = MOST_OPERATIONS;

  constructor(database: Database, api: Api) {
    this.database = database;
    this.api = api;
  }

  /** While the server decides one batch, the phone stores the last verdicts and packs the next. */
  async pushAll(onBatch: () => Promise<void>): Promise<void> {
    let storeLast = async (): Promise<void> => {};
    let batch = await this.batchAfter(0);
    while (batch) {
      const { seqs, isFull } = batch;
      const answer = this.send(batch);
      answer.catch(() => undefined);
      // The request has to leave before the thread gets busy.
      if (isFull) await new Promise((resolve) => setTimeout(resolve, 1));
      await storeLast();
      batch = isFull ? await this.batchAfter(Math.max(...seqs)) : null;

      const results = await answer;
      storeLast = async () => {
        storeLast = async () => {};
        await this.database.transaction((sql) => storeVerdicts(sql, seqs, results));
        await onBatch();
      };
      if (batch) continue;
      await storeLast();
      batch = await this.batchAfter(0);
    }
  }

  private async batchAfter(seq: number): Promise<Batch | null> {
    const size = this.batchSize;
    const waiting = await this.database.all<{ seq: number; operation: string }>(
      `select seq, operation from outbox where state = 'pending' and seq > ? order by seq limit ?`,
      seq,
      size,
    );
    let characters = 0;
    const rows = waiting.filter(
      (row, index) => (characters += row.operation.length) <= MOST_BATCH_CHARACTERS || index === 0,
    );
    if (rows.length === 0) return null;
    return {
      seqs: rows.map((row) => row.seq),
      packed: pack(`{"operations":[${rows.map(({ operation }) => operation).join(',')}]}`),
      isFull: waiting.length === MOST_OPERATIONS,
    };
  }

  private async send({ seqs, packed }: Batch): Promise<OperationResult[]> {
    try {
      const { results } = await this.api.postPacked<{ results: OperationResult[] }>(
        '/sync/outbox',
        packed,
      );
      if (results.length !== seqs.length) throw new Refusal('server_error');
      this.batchSize = Math.min(MOST_OPERATIONS, this.batchSize * 2);
      return results;
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      // A smaller batch may get through a slow link or a strict proxy.
      if (!(error instanceof NoAnswer) || error.timedOut)
        this.batchSize = Math.ceil(seqs.length / 2);
      await noteFailedUpload(this.database, seqs, error);
      throw error;
    }
  }
}
