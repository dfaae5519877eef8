import type { FollowUp, FollowUpKind } from '@csc/domain/reports';
import { formatDistanceToNowStrict } from 'date-fns';
import type { ReactElement, ReactNode } from 'react';
import { usePlace } from '../../data/place';
import { useReport } from '../../data/reports';
import { Page } from '../../parts/Page';
import { Empty, Loaded } from '../../parts/States';
import { Pager, Table } from '../../parts/Table';
import { BoxLink, RecordLink, When } from '../../parts/values';
import { FOLLOW_UPS } from '../../words';

const CODE_TITLES: Partial<Record<FollowUpKind, string>> = {
  slow_box: 'Box',
  silent_phone: 'Phone',
};

function Code({ code, sampleId, shipmentId }: FollowUp): ReactNode {
  if (sampleId) return <RecordLink id={sampleId}>{code}</RecordLink>;
  return shipmentId ? <BoxLink id={shipmentId}>{code}</BoxLink> : code;
}

export function FollowUpsPage({ kind }: { kind: FollowUpKind }): ReactElement {
  const { param, to } = usePlace();
  const words = FOLLOW_UPS[kind];
  return (
    <Page
      title={words.title}
      lead={`${words.meaning}.`}
      back={{ href: to('/'), label: 'Overview' }}
    >
      <Loaded query={useReport('follow-ups', { kind, offset: param('offset') })}>
        {({ rows, total }) => (
          <div className="card">
            {rows.length === 0 ? (
              <Empty icon="checkmark-circle-outline" title="None right now">
                Work that a phone has not yet synced is not counted.
              </Empty>
            ) : (
              <>
                <Table
                  label={words.title}
                  rows={rows}
                  columns={[
                    rows.some(({ code }) => code) && {
                      title: CODE_TITLES[kind] ?? 'Tube',
                      cell: (row) => <Code {...row} />,
                    },
                    rows.some(({ subjectId }) => subjectId) && {
                      title: 'Subject',
                      cell: ({ subjectId, subjectNumber }) =>
                        subjectId && <RecordLink id={subjectId}>{subjectNumber}</RecordLink>,
                    },
                    { title: 'Site', cell: ({ site }) => site },
                    { title: 'Details', cell: ({ detail }) => detail },
                    rows.some(({ since }) => since) && {
                      title: words.since,
                      cell: ({ since }) => (
                        <>
                          <When time={since} />
                          <small>
                            {since && formatDistanceToNowStrict(since, { addSuffix: true })}
                          </small>
                        </>
                      ),
                    },
                  ]}
                />
                <Pager total={total} />
              </>
            )}
          </div>
        )}
      </Loaded>
    </Page>
  );
}
