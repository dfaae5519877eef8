import { MOST_MATCHES } from '@csc/domain/reports';
import type { FormEvent, ReactElement } from 'react';
import { useReport, useSearchText } from '../../data/reports';
import { Icon } from '../../parts/Icon';
import { Card, Page } from '../../parts/Page';
import { Empty, Loaded } from '../../parts/States';
import { Table } from '../../parts/Table';
import { TUBE_COLUMNS } from '../../parts/tube-columns';
import { RecordLink } from '../../parts/values';
import { SubjectState } from './SubjectState';

function More({ shown }: { shown: number }): ReactElement | false {
  return (
    shown === MOST_MATCHES && (
      <span className="quiet">The first {shown}. Type more to narrow them.</span>
    )
  );
}

function Matches({ text }: { text: string }): ReactElement {
  return (
    <Loaded query={useReport('search', { text })}>
      {({ subjects, tubes }) => (
        <>
          {subjects.length + tubes.length === 0 && (
            <div className="card" role="status">
              <Empty icon="search-outline" title={`Nothing matches “${text}”`}>
                Check the study and site above, or type only part of the number or code.
              </Empty>
            </div>
          )}
          {subjects.length > 0 && (
            <Card title="Subjects" aside={<More shown={subjects.length} />}>
              <Table
                label="Matching subjects"
                rows={subjects}
                columns={[
                  {
                    title: 'Subject',
                    cell: ({ id, subjectNumber }) => (
                      <RecordLink id={id}>{subjectNumber}</RecordLink>
                    ),
                  },
                  { title: 'Card', cell: ({ code }) => code },
                  { title: 'Site', cell: ({ site }) => site },
                  { title: 'Status', cell: (subject) => <SubjectState subject={subject} /> },
                ]}
              />
            </Card>
          )}
          {tubes.length > 0 && (
            <Card title="Tubes" aside={<More shown={tubes.length} />}>
              <Table label="Matching tubes" rows={tubes} columns={Object.values(TUBE_COLUMNS)} />
            </Card>
          )}
        </>
      )}
    </Loaded>
  );
}

export function FindPage(): ReactElement {
  const { text } = useSearchText();
  function submit(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    useSearchText.setState({ text: String(new FormData(event.currentTarget).get('text')).trim() });
  }
  return (
    <Page title="Find a Subject or Tube">
      <form className="search" role="search" onSubmit={submit}>
        <input
          name="text"
          defaultValue={text}
          onFocus={({ target }) => target.select()}
          aria-label="Subject number or code"
          placeholder="Subject number, card code or tube code"
          autoComplete="off"
          spellCheck={false}
          maxLength={200}
          autoFocus
        />
        <button aria-label="Search">
          <Icon name="search" />
        </button>
      </form>
      {text ? (
        <Matches text={text} />
      ) : (
        <Empty icon="git-network-outline" title="Follow a tube across sites">
          Type any part of a subject’s number or a tube’s code, or scan a label with a reader.
        </Empty>
      )}
    </Page>
  );
}
