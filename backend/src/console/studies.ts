import { sql } from 'kysely';
import type { Database } from '../db/tables';

export interface StudyRow {
  readonly id: string;
  readonly code: string;
  readonly subject_prefix: string;
  readonly tube_prefix: string;
}

export async function findStudy(db: Database, typed: string): Promise<StudyRow> {
  const { rows } = await sql<StudyRow>`select * from console.studies`.execute(db);
  const study = rows.find(({ code }) => code === typed.trim().toUpperCase());
  if (study) return study;
  const known = rows.map(({ code }) => code).join(', ') || 'none yet';
  throw new Error(`There is no study "${typed}". The studies are: ${known}.`);
}
