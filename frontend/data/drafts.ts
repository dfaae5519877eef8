// Tubes that were scanned and not yet saved. They exist, so anyone at the site sees and can finish them.
import { bodies, type Sql, type Writer } from './database/database';

export interface Draft<Form = unknown> {
  readonly id: string;
  readonly job: 'collect' | 'prepare';
  /** The subject of a collection, or the parent of a preparation. */
  readonly recordId: string;
  /** The labels that it holds, which no other record may take meanwhile. */
  readonly codes: readonly string[];
  readonly form: Form;
}

export interface KeptDraft<Form = unknown> extends Draft<Form> {
  readonly userName: string | null;
  readonly subjectNumber: string;
  readonly isWithdrawn: 0 | 1;
}

/** Oldest first. */
export function keptDrafts<Form>(sql: Sql): Promise<KeptDraft<Form>[]> {
  return bodies(
    sql,
    `select json_object('id', d.id, 'job', job, 'recordId', record_id, 'codes', json(codes),
       'form', json(d.body), 'userName', user_name,
       'isWithdrawn', s.status is 'Withdrawn',
       'subjectNumber', coalesce(s.subject_number, t.subject_number)) as body
     from drafts d left join subjects s on s.id = record_id left join samples t on t.id = record_id
     order by d.rowid`,
  );
}

export async function keepDraft(sql: Writer, draft: Draft, userName: string): Promise<void> {
  await sql.write(
    `insert into drafts values (?, ?, ?, ?, ?, ?)
     on conflict (id) do update set record_id = excluded.record_id, codes = excluded.codes, body = excluded.body`,
    draft.id,
    draft.job,
    draft.recordId,
    userName,
    JSON.stringify(draft.codes),
    JSON.stringify(draft.form),
  );
}

export async function discardDraft(sql: Writer, id: string): Promise<void> {
  await sql.write('delete from drafts where id = ?', id);
}

export async function moveDrafts(sql: Writer, fromId: string, toId: string): Promise<void> {
  await sql.write('update drafts set record_id = ? where record_id = ?', toId, fromId);
}
