// Single values, shown the same way on every page.
import { instantOf, showTime, timeAt } from '@csc/domain';
import type { Tube } from '@csc/domain/reports';
import type { ReactElement, ReactNode } from 'react';
import { Link } from 'wouter';
import { usePlace } from '../data/place';
import { sentence } from '../words';

export type Tone = 'accent' | 'success' | 'warning' | 'error' | 'plain';

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }): ReactElement {
  return <span className={`badge ${tone}`}>{children}</span>;
}

/** A site's time is shown as it was entered, and the server's in the reader's zone. */
export function When({ time }: { time: string | null }): ReactNode {
  if (time === null) return <span className="quiet">–</span>;
  const instant = instantOf(time);
  const local = time.endsWith('Z') ? timeAt(instant, -new Date(instant).getTimezoneOffset()) : time;
  return <time dateTime={time}>{showTime(local)}</time>;
}

/** A subject's or a tube's page. It shows every site that the monitor may see. */
export function RecordLink({ id, children }: { id: string; children: ReactNode }): ReactElement {
  return (
    <Link className="code" href={usePlace().to(`/records/${id}`)}>
      {children}
    </Link>
  );
}

export function BoxLink({ id, children }: { id: string; children: ReactNode }): ReactElement {
  return (
    <Link className="code" href={usePlace().to('/tubes', { shipment: id })}>
      {children}
    </Link>
  );
}

const STATUS_TONES: Record<string, Tone> = {
  Received: 'success',
  Invalid: 'error',
  Processed: 'plain',
};

export function TubeState({ tube }: { tube: Tube }): ReactElement {
  const { status, receiptCondition, doNotTest, outOfWindow, parentId, reportedAt } = tube;
  return (
    <span className="badges">
      <Badge tone={STATUS_TONES[status] ?? 'accent'}>
        {status === 'InShipment' ? 'In shipment' : status}
      </Badge>
      {reportedAt && <Badge tone="success">Reported</Badge>}
      {receiptCondition && receiptCondition !== 'ok' && (
        <Badge tone="error">{sentence(receiptCondition)}</Badge>
      )}
      {doNotTest && <Badge tone="error">Do not test</Badge>}
      {outOfWindow && parentId === null && <Badge tone="warning">Out of window</Badge>}
    </span>
  );
}

export function whereIs(tube: Tube): string {
  const { presentSite, destination, receiptCondition, disposedAt, foundAt, receivedAt } = tube;
  if (disposedAt) return presentSite && !foundAt ? `Disposed of at ${presentSite}` : 'Disposed of';
  if (foundAt && !receivedAt) return `Found at ${foundAt}, in a box that did not list it`;
  if (presentSite) return presentSite;
  return receiptCondition === 'missing'
    ? `Unknown: not in its box at ${destination}`
    : `On its way to ${destination}`;
}
