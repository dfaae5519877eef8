import { showTimepoint } from '@csc/domain';
import type { Tube } from '@csc/domain/reports';
import type { Column } from './Table';
import { RecordLink, TubeState, When, whereIs } from './values';

export const TUBE_COLUMNS = {
  code: { title: 'Tube', cell: ({ id, code }) => <RecordLink id={id}>{code}</RecordLink> },
  subject: {
    title: 'Subject',
    cell: (tube) => <RecordLink id={tube.subjectId}>{tube.subjectNumber}</RecordLink>,
  },
  type: {
    title: 'Type',
    cell: (tube) => (
      <>
        {tube.sampleType}
        <small>{showTimepoint(tube)}</small>
      </>
    ),
  },
  drawn: { title: 'Drawn', cell: ({ drawnAt }) => <When time={drawnAt} /> },
  state: { title: 'Status', cell: (tube) => <TubeState tube={tube} /> },
  place: { title: 'Where it is now', cell: whereIs },
} satisfies Record<string, Column<Tube>>;
