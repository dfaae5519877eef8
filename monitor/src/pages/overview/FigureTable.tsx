import type { Figure } from '@csc/domain/reports';
import type { ReactElement } from 'react';
import { Link } from 'wouter';
import { Scroller } from '../../parts/Table';
import { counted, showMinutes } from '../../words';
import type { Plot } from './TurnaroundChart';

interface Props {
  label: string;
  heading: string;
  plot: Plot;
  hrefOf: (seriesIndex: number, labelIndex: number) => string;
  isLatestFirst?: boolean;
}

function Cell({ figure, href }: { figure: Figure | undefined; href: string }): ReactElement {
  if (!figure) return <span className="quiet">No tubes</span>;
  return (
    <Link className="figure" href={href}>
      <strong>{showMinutes(figure.median)}</strong>{' '}
      <small>
        90% in {showMinutes(figure.p90)} · {counted(figure.tubes, 'tube')}
      </small>
    </Link>
  );
}

/** A chart's figures: the median, and under it the 90th percentile. Each opens its tubes. */
export function FigureTable({ label, heading, plot, hrefOf, isLatestFirst }: Props): ReactElement {
  const rows = plot.labels.map((name, place) => (
    <tr key={place}>
      <th scope="row">{name}</th>
      {plot.series.map(({ figures }, index) => (
        <td key={index}>
          <Cell figure={figures[place]} href={hrefOf(index, place)} />
        </td>
      ))}
    </tr>
  ));
  return (
    <div className="figures">
      <Scroller label={label}>
        <thead>
          <tr>
            {[heading, ...plot.series.map(({ name }) => name)].map((name, index) => (
              <th key={index} scope="col">
                {name}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{isLatestFirst ? rows.reverse() : rows}</tbody>
      </Scroller>
    </div>
  );
}
