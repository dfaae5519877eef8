import type { Subject } from '@csc/domain';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton, Notice, SubScreen } from '@/components';
import { useLiveText } from '@/components/announce';
import { useNames } from '@/shared/records/names';
import type { Scan } from '@/shared/scanner/scanning';
import { useCollection } from './collection';

/** What each step after the first is given. */
export interface SubjectProps {
  subject: Subject;
  card: Scan;
  onStop: () => void;
}

interface Props extends Omit<SubjectProps, 'card'> {
  children: ReactNode;
  pinned?: ReactNode;
  footer?: ReactNode;
}

/** Keeps who the subject is in a bar that never scrolls away. */
export function SubjectFrame({ subject, onStop, children, ...body }: Props): ReactElement {
  const { t } = useTranslation('collect');
  const { collection, flow } = useCollection();
  const { subjectNumber: number, yearOfBirth: year } = subject;
  const title = t('subject', { number });
  const study = useNames().study(subject.studyId);
  const facts = `${study} · ${year === null ? t('noYear') : t('born', { year })}`;
  useLiveText(`${title}. ${facts}`);
  return (
    <SubScreen
      title={title}
      subtitle={facts}
      onBack={() => collection.act({ type: 'wentBack' })}
      action={<IconButton icon="close" color="inverse" label={t('stop')} onPress={onStop} />}
      {...body}
    >
      {flow.formerNumber !== null && (
        <Notice tone="warning" message={t('renumbered', { from: flow.formerNumber, to: number })} />
      )}
      {children}
    </SubScreen>
  );
}
