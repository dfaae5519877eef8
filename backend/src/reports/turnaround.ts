// The overview's figures, and the tubes behind each.
import { ROWS_A_PAGE, STAGES } from '@csc/domain/reports';
import type { Figure, Overview, Stage, TubeList } from '@csc/domain/reports';
import { sql, type RawBuilder } from 'kysely';
import type { Read } from './reader';
import { tubesWithIds } from './records';
import { allOf, tubesIn, type Scope } from './scope';

interface Group {
  readonly clinicId: string;
  readonly name: string;
  readonly week: string;
  readonly tubes: number;
}
type Measured = Group & Record<`${Stage}_count`, number> & Record<Stage, [number, number] | null>;

const minutesTo = (stage: Stage): RawBuilder<number> =>
  sql`date_part('epoch', ${sql.id(`to_${stage}`)}) / 60`;

/** An Invalid tube was a mistake or is lost to the study, and its times would mislead. */
const IS_COUNTED = sql`status <> 'Invalid'`;

const MEASURES = STAGES.map(
  (stage) => sql`count(${sql.id(`to_${stage}`)})::int as ${sql.id(`${stage}_count`)},
    percentile_cont(array[0.5, 0.9]) within group (order by ${minutesTo(stage)}) as ${sql.id(stage)}`,
);

function figuresOf(row: Measured): Figure[] {
  return STAGES.flatMap((stage) => {
    const percentiles = row[stage];
    if (!percentiles) return [];
    const [median, p90] = percentiles;
    return { clinicId: row.clinicId, stage, tubes: row[`${stage}_count`], median, p90 };
  });
}

export async function turnaroundOf(
  read: Read,
  scope: Scope,
): Promise<Pick<Overview, 'clinics' | 'byStage' | 'byWeek'>> {
  const measuredBy = (groups: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select ${groups}, count(*)::int as tubes, ${sql.join(MEASURES)} from console.turnaround
    where ${allOf(tubesIn(scope), IS_COUNTED)} group by ${groups})`;
  const [clinics, weeks] = await Promise.all([
    read(sql<Measured>`select *, id as "clinicId" from ${measuredBy(sql`clinic_id`)} measured
      join sites on id = clinic_id order by name`),
    read(sql<Measured>`select *, week::text, clinic_id as "clinicId"
      from ${measuredBy(sql`week, clinic_id`)} measured order by measured.week`),
  ]);
  return {
    clinics: clinics.map(({ clinicId: id, name, tubes }) => ({ id, name, tubes })),
    byStage: clinics.flatMap(figuresOf),
    byWeek: weeks.flatMap((row) => figuresOf(row).map((figure) => ({ ...figure, week: row.week }))),
  };
}

export interface TubeFilter {
  readonly clinic?: string;
  readonly stage?: Stage;
  readonly week?: string;
  readonly shipment?: string;
  readonly offset: number;
}

/** With a stage, the tubes of its figure, slowest first. Otherwise the latest draw is first. */
export async function listTubes(read: Read, scope: Scope, filter: TubeFilter): Promise<TubeList> {
  const { clinic, stage, week, shipment, offset } = filter;
  const minutes = stage ? minutesTo(stage) : sql`null::float8`;
  const chosen = allOf(
    tubesIn(scope),
    clinic && sql`clinic_id = ${clinic}`,
    stage && sql`${IS_COUNTED} and ${minutes} is not null`,
    week && sql`week = ${week}::date`,
    shipment && sql`shipment_id = ${shipment}::uuid`,
  );
  const page = await read(sql<{ id: string; minutes: number | null; total: number }>`
    select id, ${minutes} as minutes, count(*) over ()::int as total from console.turnaround where ${chosen}
    order by minutes desc, drawn_at desc, id limit ${ROWS_A_PAGE} offset ${offset}`);
  const tubes = await tubesWithIds(
    read,
    scope,
    page.map(({ id }) => id),
  );
  return {
    total: page[0]?.total ?? 0,
    rows: page.flatMap(({ id, minutes }) =>
      tubes.filter((tube) => tube.id === id).map((tube) => ({ ...tube, minutes })),
    ),
  };
}
