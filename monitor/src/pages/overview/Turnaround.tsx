import { showDay } from '@csc/domain';
import { STAGES, type Overview } from '@csc/domain/reports';
import { addWeeks, differenceInCalendarISOWeeks, formatISO, parseISO } from 'date-fns';
import { useMemo, type ReactElement } from 'react';
import { usePlace } from '../../data/place';
import { Segments } from '../../parts/Choice';
import { Card } from '../../parts/Page';
import { STAGE_NAMES } from '../../words';
import { FigureTable } from './FigureTable';
import { TurnaroundChart, type Plot } from './TurnaroundChart';

export function ByStage({ overview: { clinics, byStage } }: { overview: Overview }): ReactElement {
  const { to, go } = usePlace();
  const plot = useMemo(
    (): Plot => ({
      labels: STAGES.map((stage) => STAGE_NAMES[stage]),
      series: clinics.map(({ id, name }) => ({
        name,
        figures: STAGES.map((stage) =>
          byStage.find((one) => one.clinicId === id && one.stage === stage),
        ),
      })),
    }),
    [clinics, byStage],
  );
  const hrefOf = (series: number, label: number): string =>
    to('/tubes', { clinic: clinics[series]?.id, stage: STAGES[label] });
  return (
    <Card title="By stage">
      <TurnaroundChart
        type="bar"
        label="Time from the draw to each stage. The table below has its figures."
        plot={plot}
        onOpen={(...at) => go(hrefOf(...at))}
      />
      <FigureTable label="Turnaround by stage" heading="From draw to" plot={plot} hrefOf={hrefOf} />
    </Card>
  );
}

/** With those in which nothing was drawn, so that the chart keeps to scale. */
function everyWeekOf(byWeek: Overview['byWeek']): string[] {
  const [first, last] = [byWeek[0], byWeek.at(-1)].map((figure) => figure && parseISO(figure.week));
  if (!first || !last) return [];
  return Array.from({ length: differenceInCalendarISOWeeks(last, first) + 1 }, (_, index) =>
    formatISO(addWeeks(first, index), { representation: 'date' }),
  );
}

export function ByWeek({ overview: { clinics, byWeek } }: { overview: Overview }): ReactElement {
  const { to, go, here, param } = usePlace();
  const furthest = STAGES.findLast((one) => byWeek.some(({ stage }) => stage === one));
  const stage = STAGES.find((one) => one === param('stage')) ?? furthest ?? 'result';
  const weeks = useMemo(() => everyWeekOf(byWeek), [byWeek]);
  const plot = useMemo((): Plot => {
    const figures = new Map(byWeek.map((one) => [`${one.clinicId} ${one.week} ${one.stage}`, one]));
    return {
      labels: weeks.map(showDay),
      series: clinics.map(({ id, name }) => ({
        name,
        figures: weeks.map((week) => figures.get(`${id} ${week} ${stage}`)),
      })),
    };
  }, [clinics, byWeek, weeks, stage]);
  const hrefOf = (series: number, label: number): string =>
    to('/tubes', { clinic: clinics[series]?.id, stage, week: weeks[label] });
  const segments = STAGES.map((one) => ({
    name: STAGE_NAMES[one],
    href: here({ stage: one }),
    isCurrent: one === stage,
  }));
  return (
    <Card title="By week" aside={<Segments label="Stage" segments={segments} />}>
      <TurnaroundChart
        type="line"
        label={`Time from the draw to ${stage}, by week. The table below has its figures.`}
        plot={plot}
        onOpen={(...at) => go(hrefOf(...at))}
      />
      <FigureTable
        label="Turnaround by week"
        heading="Drawn in week of"
        plot={plot}
        hrefOf={hrefOf}
        isLatestFirst
      />
    </Card>
  );
}
