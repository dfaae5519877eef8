// Audit entries, for the trail and for one record's history.
import { instantOf, isTime, MINUTE_MS } from '@csc/domain';
import type { Entry } from '@csc/domain/reports';
import type { UseInfiniteQueryResult } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { sentence, showAction } from '../words';
import { Icon } from './Icon';
import { Empty, Loaded } from './States';
import { Table } from './Table';
import { BoxLink, RecordLink, When } from './values';

const A_TIME = /(\d{4}-\d\d-\d\dT[\d:.]+(?:Z|[+-]\d\d:\d\d))/;

/** With each time in it written as the rest of the page writes them. */
function Value({ value }: { value: string | null }): ReactNode {
  if (value === null) return 'none';
  return value
    .split(A_TIME)
    .map((part, index) => (isTime(part) ? <When key={index} time={part} /> : part));
}

function Change({ entry }: { entry: Entry }): ReactElement {
  const { field, oldValue, newValue, alsoSet, reason, note, signedBy } = entry;
  return (
    <div className="change">
      {field === null && newValue && (
        <small>
          <Value value={newValue} />
        </small>
      )}
      {field !== null && (
        <div>
          {sentence(field)}
          {(oldValue ?? newValue) !== null && (
            <>
              : <Value value={oldValue} /> →{' '}
              <strong>
                <Value value={newValue} />
              </strong>
            </>
          )}
        </div>
      )}
      {alsoSet && (
        <small>
          <Value value={alsoSet} />
        </small>
      )}
      {reason && <div>Reason: {reason}</div>}
      {note && <div>Note: {note}</div>}
      {signedBy && (
        <div className="signature">
          <Icon name="create-outline" />
          <span>
            <strong>Signed by {signedBy}</strong>, <When time={entry.signedAt} />
            <br />
            Meaning: {entry.signatureMeaning}. Password checked by the {entry.passwordCheckedBy}.
          </span>
        </div>
      )}
    </div>
  );
}

function RecordOf({ entity, record, recordId }: Entry): ReactNode {
  if (entity === 'shipment') return <BoxLink id={recordId}>{record}</BoxLink>;
  if (entity !== 'sample' && entity !== 'subject') return record;
  return (
    <RecordLink id={recordId}>{entity === 'subject' ? `Subject ${record}` : record}</RecordLink>
  );
}

interface Props {
  query: UseInfiniteQueryResult<Entry[]>;
  /** One record's history does not name it on every row. */
  of: 'trail' | 'record';
}

export function Entries({ query, of }: Props): ReactElement {
  return (
    <Loaded query={query}>
      {(entries) =>
        entries.length === 0 ? (
          <Empty icon="document-text-outline" title="No entries">
            Nothing in the trail fits. Widen the dates, or clear a filter.
          </Empty>
        ) : (
          <>
            <Table
              label="Audit entries"
              rows={entries}
              columns={[
                {
                  title: 'When',
                  cell: ({ time, serverTime }) => (
                    <>
                      <When time={time} />
                      {Math.abs(instantOf(serverTime) - instantOf(time)) >= MINUTE_MS && (
                        <small className="unbroken">
                          Synced <When time={serverTime} />
                        </small>
                      )}
                    </>
                  ),
                },
                {
                  title: 'Who',
                  cell: ({ userName, site }) => (
                    <div className="who">
                      {userName}
                      <small>{site}</small>
                    </div>
                  ),
                },
                {
                  title: 'Action',
                  cell: ({ action }) => <strong className="unbroken">{showAction(action)}</strong>,
                },
                of === 'trail' && { title: 'Record', cell: (entry) => <RecordOf {...entry} /> },
                { title: 'Details', cell: (entry) => <Change entry={entry} /> },
              ]}
            />
            {query.hasNextPage && (
              <div className="pager">
                <button
                  className="button"
                  disabled={query.isFetching}
                  onClick={() => query.fetchNextPage()}
                >
                  Show older entries
                </button>
              </div>
            )}
          </>
        )
      }
    </Loaded>
  );
}
