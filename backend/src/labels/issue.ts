// New codes. They are random, so a database restored from a backup does not print old ones again.
import { randomBytes } from 'node:crypto';
import { HANDWRITING, inGroups, withCheckCharacter } from '@csc/domain';
import { sql } from 'kysely';
import type { Database } from '../db/tables';

export const LABEL_KINDS = ['subject', 'tube'] as const;
export type LabelKind = (typeof LABEL_KINDS)[number];

export const MOST_LABELS = 10_000;

export function randomCode(prefix: string): string {
  for (;;) {
    const letters = Array.from(randomBytes(8), (byte) => HANDWRITING[byte % 32]).join('');
    const code = withCheckCharacter(prefix + inGroups(letters));
    if (HANDWRITING.includes(code.slice(-1))) return code;
  }
}

/** Registers and audits `count` of the proposed codes, passing over any that is taken. */
export function issueCodes(
  db: Database,
  { study, kind, count }: { study: string; kind: LabelKind; count: number },
  propose: () => string,
): Promise<string[]> {
  return db.transaction().execute(async (tx) => {
    const issued: string[] = [];
    while (issued.length < count) {
      const candidates = Array.from({ length: count - issued.length }, propose).join(' ');
      const { rows } = await sql<{ code: string }>`select code from
        console.issue_labels(${study}, ${kind}, string_to_array(${candidates}, ' ')) code`.execute(
        tx,
      );
      issued.push(...rows.map(({ code }) => code));
    }
    return issued;
  });
}
