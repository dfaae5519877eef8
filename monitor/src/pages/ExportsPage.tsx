import {
  EXPORT_FORMATS,
  STUDY_EXPORTS,
  type ExportFormat,
  type StudyExport,
} from '@csc/domain/reports';
import { useMutation } from '@tanstack/react-query';
import { format as formatDate } from 'date-fns';
import type { ReactElement } from 'react';
import { usePlace } from '../data/place';
import { download } from '../data/reports';
import { Icon, type IconName } from '../parts/Icon';
import { Page } from '../parts/Page';
import { Problem } from '../parts/States';

const EXPORTS: Record<StudyExport, [title: string, contents: string, IconName]> = {
  samples: [
    'Samples',
    'Each tube with its subject, parent, status, times, signature and present site',
    'flask-outline',
  ],
  subjects: [
    'Subjects',
    'Each subject with their site, status, doses and missed draws',
    'people-outline',
  ],
  shipments: [
    'Shipments',
    'Each box with its courier, times, and how many tubes were missing or damaged',
    'cube-outline',
  ],
  turnaround: [
    'Turnaround',
    'Each tube’s minutes from the draw to preparation, sending, receipt and result',
    'timer-outline',
  ],
  audit: [
    'Audit trail',
    'Each entry with who, when, the old and new value, the reason and the signature',
    'document-text-outline',
  ],
};

function ExportRow({ what }: { what: StudyExport }): ReactElement {
  const { scope } = usePlace();
  const [title, contents, icon] = EXPORTS[what];
  const { mutate, isPending, variables, error } = useMutation({
    mutationFn: (format: ExportFormat) =>
      download(
        { ...scope, what, format },
        `${scope.study}-${what}-${formatDate(Date.now(), 'yyyy-MM-dd')}.${format}`,
      ),
  });
  return (
    <li className="card">
      <div className="tile">
        <span className="disc accent">
          <Icon name={icon} />
        </span>
        <span>
          <strong>{title}</strong> <small>{contents}</small>
        </span>
        {EXPORT_FORMATS.map((format) => (
          <button
            key={format}
            className={format === 'xlsx' ? 'button primary' : 'button'}
            aria-label={`${title} as ${format.toUpperCase()}`}
            disabled={isPending}
            onClick={() => mutate(format)}
          >
            <Icon name="download-outline" />{' '}
            {isPending && variables === format ? 'Preparing…' : format.toUpperCase()}
          </button>
        ))}
      </div>
      {error && <Problem error={error} />}
    </li>
  );
}

export function ExportsPage(): ReactElement {
  return (
    <Page
      title="Export Data"
      lead="For the study and site chosen above. Open XLSX in a spreadsheet, and give CSV to a program. Each download is audited."
    >
      <ul className="stack">
        {STUDY_EXPORTS.map((what) => (
          <ExportRow key={what} what={what} />
        ))}
      </ul>
    </Page>
  );
}
