import { instantOf, MINUTE_MS, showTimepoint } from '@csc/domain';
import type { Tube } from '@csc/domain/reports';
import type { ReactElement, ReactNode } from 'react';
import { Card } from '../../parts/Page';
import { BoxLink, RecordLink, When, whereIs } from '../../parts/values';
import { sentence, showMinutes } from '../../words';

/** A tube's facts, and how far it has come since its draw. */
export function Journey({ tube }: { tube: Tube }): ReactElement {
  const facts: [string, ReactNode][] = [
    ['Where it is now', whereIs(tube)],
    ['Subject', <RecordLink id={tube.subjectId}>{tube.subjectNumber}</RecordLink>],
    ['Visit', showTimepoint(tube)],
    ['Volume', `${tube.volumeMl} mL`],
    ['Box', tube.shipmentId && <BoxLink id={tube.shipmentId}>{tube.shipmentCode}</BoxLink>],
    ['Invalid because', tube.invalidReason && sentence(tube.invalidReason)],
    ['Comments', tube.comments],
  ];
  const steps = [
    { name: 'Drawn', time: tube.drawnAt, site: tube.clinic },
    ...(tube.preparedAt ? [{ name: 'Prepared', time: tube.preparedAt, site: tube.site }] : []),
    { name: 'Sent', time: tube.sentAt, site: tube.site },
    { name: 'Received', time: tube.receivedAt, site: tube.destination },
    { name: 'Result', time: tube.reportedAt, site: tube.presentSite },
  ].filter(({ time }) => time || !['Processed', 'Invalid'].includes(tube.status));
  return (
    <Card title="Journey">
      <ol className="journey">
        {steps.map(({ name, time, site }, index) => (
          <li key={name} className={time ? 'done' : undefined}>
            <strong>{name}</strong>
            {time &&
              index > 0 &&
              ` after ${showMinutes((instantOf(time) - instantOf(tube.drawnAt)) / MINUTE_MS)}`}
            <small>{time ? <When time={time} /> : 'Not yet'}</small>
            <small>{time && site}</small>
          </li>
        ))}
      </ol>
      <dl className="facts">
        {facts
          .filter(([, value]) => value)
          .map(([name, value]) => (
            <div key={name}>
              <dt>{name}</dt>
              <dd>{value}</dd>
            </div>
          ))}
      </dl>
    </Card>
  );
}
