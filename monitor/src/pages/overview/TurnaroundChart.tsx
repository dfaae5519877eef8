// Medians and 90th percentiles for each clinic, as bars or as lines. A table beside it has the figures.
import type { Figure } from '@csc/domain/reports';
import {
  BarController,
  BarElement,
  CategoryScale,
  Chart,
  LinearScale,
  LineController,
  LineElement,
  PointElement,
  Tooltip,
} from 'chart.js';
import type { ChartDataset } from 'chart.js';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { useTheme } from '../../theme';
import { counted, showMinutes } from '../../words';

Chart.register(
  BarController,
  BarElement,
  CategoryScale,
  LinearScale,
  LineController,
  LineElement,
  PointElement,
  Tooltip,
);
Chart.defaults.font.family = 'Inter, sans-serif';

export interface Plot {
  readonly labels: readonly string[];
  /** A figure, or a gap, for each label. */
  readonly series: readonly { name: string; figures: readonly (Figure | undefined)[] }[];
}

interface Props {
  type: 'bar' | 'line';
  label: string;
  plot: Plot;
  onOpen: (seriesIndex: number, labelIndex: number) => void;
}

const MEASURES = ['median', 'p90'] as const;
const NAMES = { median: 'median', p90: '90th percentile' };
/** Round lengths of time, in minutes, between the lines of the grid. */
const STEPS = [1, 5, 10, 15, 30, 60, 120, 180, 360, 720, 1440, 2880, 10_080, 43_200];
const MOST_STEPS = 6;

export function TurnaroundChart({ type, label, plot, onOpen }: Props): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const { palette, seriesColor } = useTheme();
  const open = useEffectEvent(onOpen);

  useEffect(() => {
    if (!canvas.current) return;
    const seriesOf = (datasetIndex: number): number => Math.floor(datasetIndex / MEASURES.length);
    const datasets = plot.series.flatMap(({ name, figures }, index) =>
      MEASURES.map((measure): ChartDataset<'bar' | 'line', (number | null)[]> => {
        const [color, isMedian] = [seriesColor(index), measure === 'median'];
        const data = figures.map((figure) => figure?.[measure] ?? null);
        const common = { label: `${name}, ${NAMES[measure]}`, data, borderColor: color };
        // A clinic's two bars share a place, and the paler one shows beyond the median.
        return type === 'bar'
          ? {
              ...common,
              stack: name,
              backgroundColor: isMedian ? color : `${color}4D`,
              borderRadius: 4,
              maxBarThickness: 44,
              minBarLength: 2,
            }
          : {
              ...common,
              backgroundColor: isMedian ? color : palette.card,
              borderWidth: isMedian ? 3 : 1.5,
              borderDash: isMedian ? [] : [5, 4],
              pointRadius: isMedian ? 4 : 3,
              pointHitRadius: 10,
            };
      }),
    );
    const longest = Math.max(
      ...plot.series.flatMap(({ figures }) => figures.map((one) => one?.p90 ?? 0)),
    );
    const stepSize = STEPS.find((step) => longest / step <= MOST_STEPS);
    const chart = new Chart(canvas.current, {
      type,
      data: { labels: [...plot.labels], datasets },
      options: {
        animation: false,
        maintainAspectRatio: false,
        scales: {
          x: {
            stacked: type === 'bar',
            offset: true,
            grid: { display: false },
            border: { color: palette.outline },
            ticks: { color: palette.quiet, maxRotation: 0 },
          },
          y: {
            stacked: false,
            beginAtZero: true,
            grid: { color: palette.line },
            border: { display: false },
            ticks: {
              color: palette.quiet,
              stepSize,
              callback: (minutes) => (minutes ? showMinutes(Number(minutes)) : '0'),
            },
          },
        },
        plugins: {
          tooltip: {
            callbacks: {
              label: ({ dataset, raw }) => `${dataset.label}: ${showMinutes(Number(raw))}`,
              footer: ([item]) =>
                item &&
                counted(
                  plot.series[seriesOf(item.datasetIndex)]?.figures[item.dataIndex]?.tubes ?? 0,
                  'tube',
                ),
            },
          },
        },
        onHover: (_, hit, { canvas: { style } }) =>
          void (style.cursor = hit.length > 0 ? 'pointer' : ''),
        onClick: (_, [hit]) => hit && open(seriesOf(hit.datasetIndex), hit.index),
      },
    });
    // Drawn before Inter has loaded, its text would stay in another typeface.
    void document.fonts.ready.then(() => chart.canvas && chart.update());
    return () => chart.destroy();
  }, [type, plot, palette, seriesColor]);

  return (
    <>
      <div className="chart">
        <canvas ref={canvas} role="img" aria-label={label} />
      </div>
      <p className="legend">
        {plot.series.map(({ name }, index) => (
          <span key={name}>
            <i style={{ background: seriesColor(index) }} /> {name}
          </span>
        ))}
        <span className="quiet">
          Solid: median. {type === 'bar' ? 'Pale' : 'Dashed'}: 90th percentile.
        </span>
      </p>
    </>
  );
}
