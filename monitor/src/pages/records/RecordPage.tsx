// One subject or tube: its lineage across sites, and its history.
import type { Lineage, Tube } from '@csc/domain/reports';
import type { ReactElement } from 'react';
import { usePlace } from '../../data/place';
import { useEntries, useReport } from '../../data/reports';
import { Entries } from '../../parts/Entries';
import { Icon } from '../../parts/Icon';
import { Card, Page } from '../../parts/Page';
import { Empty, Loaded } from '../../parts/States';
import { Table } from '../../parts/Table';
import { TUBE_COLUMNS } from '../../parts/tube-columns';
import { TubeState } from '../../parts/values';
import { Journey } from './Journey';
import { SubjectState } from './SubjectState';

/** A lineage crosses sites, so the chosen one is left aside. */
const EVERY_SITE = { site: null };

type Branch = Tube & { depth: number };

/** Each draw with what was made of it. A tube whose parent is out of sight begins a family too. */
function familiesOf(tubes: readonly Tube[]): Branch[][] {
  const ids = new Set(tubes.map(({ id }) => id));
  const from = (tube: Tube, depth: number): Branch[] => [
    { ...tube, depth },
    ...tubes
      .filter(({ parentId }) => parentId === tube.id)
      .flatMap((child) => from(child, depth + 1)),
  ];
  return tubes.filter(({ parentId }) => !ids.has(parentId ?? '')).map((tube) => from(tube, 0));
}

function History({ id }: { id: string }): ReactElement {
  return (
    <Card title="History">
      <Entries of="record" query={useEntries('history', { id, ...EVERY_SITE })} />
    </Card>
  );
}

function Tree({ id, rows }: { id: string; rows: Branch[] }): ReactElement {
  const { code, type, drawn, state, place } = TUBE_COLUMNS;
  const indented = (tube: Branch): ReactElement => (
    <span className="branch" style={{ paddingLeft: `${Math.max(0, tube.depth - 1) * 1.5}rem` }}>
      {tube.depth > 0 && <Icon name="return-down-forward" />}
      {code.cell(tube)}
    </span>
  );
  return (
    <Card title="Lineage">
      {rows.length === 0 ? (
        <Empty icon="flask-outline" title="No tubes yet">
          They appear here once they are collected and synced.
        </Empty>
      ) : (
        <Table
          label="Tubes and what was made of them"
          rows={rows}
          isCurrent={(tube) => tube.id === id}
          columns={[
            { ...code, cell: indented },
            type,
            drawn,
            { title: 'Made at', cell: ({ site }) => site },
            state,
            place,
          ]}
        />
      )}
    </Card>
  );
}

function RecordView({
  id,
  lineage: { subject, tubes },
}: {
  id: string;
  lineage: Lineage;
}): ReactElement {
  const back = { href: usePlace().to('/find'), label: 'Find' };
  const tube = tubes.find((one) => one.id === id);
  const families = familiesOf(tubes);
  if (tube) {
    return (
      <Page
        title={`Tube ${tube.code}`}
        lead={tube.sampleType}
        back={back}
        aside={<TubeState tube={tube} />}
      >
        <Journey tube={tube} />
        <Tree id={id} rows={families.find((family) => family.some((one) => one.id === id)) ?? []} />
        <History id={id} />
      </Page>
    );
  }
  return (
    <Page
      title={`Subject ${subject?.subjectNumber ?? tubes[0]?.subjectNumber}`}
      lead={
        subject
          ? `${subject.site} · Card ${subject.code}`
          : 'Only the tubes that have been at your sites are shown.'
      }
      back={back}
      aside={subject && <SubjectState subject={subject} />}
    >
      <Tree id={id} rows={families.flat()} />
      {subject && <History id={id} />}
    </Page>
  );
}

export function RecordPage({ id }: { id: string }): ReactElement {
  return (
    <Loaded query={useReport('lineage', { id, ...EVERY_SITE })}>
      {(lineage) => <RecordView id={id} lineage={lineage} />}
    </Loaded>
  );
}
