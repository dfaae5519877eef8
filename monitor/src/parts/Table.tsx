import { ROWS_A_PAGE } from '@csc/domain/reports';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'wouter';
import { usePlace } from '../data/place';
import { showCount } from '../words';

export interface Column<Row> {
  readonly title: string;
  readonly cell: (row: Row) => ReactNode;
}

/** A wide table scrolls on its own, also by the keyboard. */
export function Scroller({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <div className="scroller" role="group" aria-label={label} tabIndex={0}>
      <table aria-label={label}>{children}</table>
    </div>
  );
}

interface Props<Row> {
  label: string;
  columns: readonly (Column<Row> | false | undefined)[];
  rows: readonly Row[];
  isCurrent?: (row: Row) => boolean;
}

export function Table<Row>({ label, columns, rows, isCurrent }: Props<Row>): ReactElement {
  const shown = columns.filter((column) => !!column);
  return (
    <Scroller label={label}>
      <thead>
        <tr>
          {shown.map(({ title }) => (
            <th key={title} scope="col">
              {title}
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, index) => (
          <tr key={index} aria-current={isCurrent?.(row) || undefined}>
            {shown.map(({ title, cell }) => (
              <td key={title}>{cell(row)}</td>
            ))}
          </tr>
        ))}
      </tbody>
    </Scroller>
  );
}

export function Pager({ total }: { total: number }): ReactElement {
  const { param, here } = usePlace();
  const offset = Number(param('offset') ?? 0);
  const last = Math.min(offset + ROWS_A_PAGE, total);
  return (
    <nav className="pager" aria-label="Pages">
      <span className="quiet">
        {showCount(offset + 1)} to {showCount(last)} of {showCount(total)}
      </span>
      {offset > 0 && (
        <Link className="button" href={here({ offset: Math.max(0, offset - ROWS_A_PAGE) })}>
          Previous
        </Link>
      )}
      {last < total && (
        <Link className="button" href={here({ offset: last })}>
          Next
        </Link>
      )}
    </nav>
  );
}
