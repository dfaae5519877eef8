import type { ReportedSubject } from '@csc/domain/reports';
import type { ReactElement } from 'react';
import { Badge } from '../../parts/values';

export function SubjectState({
  subject: { status, useRevokedAt },
}: {
  subject: ReportedSubject;
}): ReactElement {
  return (
    <span className="badges">
      <Badge tone={status === 'Active' ? 'success' : 'warning'}>{status}</Badge>
      {useRevokedAt && <Badge tone="error">Use of samples revoked</Badge>}
    </span>
  );
}
