// The fresh scans that a way out asks for.
import { asRecord, asUnusedCode, Refusal, type Subject } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components';
import { currentPayload } from '@/data/outbox/attention';
import { codesIn } from '@/data/outbox/ways-out';
import { AcceptedCode } from '@/features/scanner/AcceptedCode';
import { Scanner } from '@/features/scanner/Scanner';
import type { Scan } from '@/features/scanner/useScanner';
import type { RefusedWork } from './queries';
import { NowOnRecord } from './Summary';

export interface Card {
  readonly subject: Subject;
  readonly scan: Scan;
}

/** By the place of the code that each replaces. */
export type NewLabels = Readonly<Record<number, Scan>>;

interface Props<Value> {
  work: RefusedWork;
  value: Value;
  onChange: (value: Value) => void;
}

export function ExistingCard({ work, value, onChange }: Props<Card | null>): ReactElement {
  const { t } = useTranslation('attention');
  if (value) {
    return (
      <>
        <AcceptedCode scan={value.scan} onRescan={() => onChange(null)} />
        <NowOnRecord record={value.subject} fields={['subjectNumber', 'yearOfBirth', 'status']} />
      </>
    );
  }
  return (
    <Scanner<Subject>
      prompt={t('scanExisting')}
      judge={asRecord('subject')}
      onAccept={(subject, scan) => {
        if (subject.id === currentPayload(work.item).subjectId)
          throw new Refusal('subject_unconfirmed');
        onChange({ subject, scan });
      }}
    />
  );
}

export function Relabel({ work, value, onChange }: Props<NewLabels>): ReactElement {
  const { t } = useTranslation('attention');
  const { item, current } = work;
  const codes = codesIn(currentPayload(item));
  // A registration may only need another number, and a preparation has several labels.
  const isObvious = codes.length === 1 && item.name !== 'subject.create';
  const [scanning, setScanning] = useState(isObvious && !value[0] ? 0 : null);
  const entity = item.name.startsWith('subject.') ? 'subject' : 'sample';
  return (
    <>
      {codes.map((code, index) => {
        const replacement = value[index];
        const begin = (): void => setScanning(index);
        if (index === scanning) {
          return (
            <Scanner
              key={code}
              prompt={t('scanNew')}
              judge={asUnusedCode(entity, current?.studyId)}
              onAccept={(_, scan) => {
                onChange({ ...value, [index]: scan });
                setScanning(null);
              }}
            />
          );
        }
        if (replacement) return <AcceptedCode key={code} scan={replacement} onRescan={begin} />;
        const label = t('replace', { code });
        return (
          <Button
            key={code}
            variant="secondary"
            icon="scan-outline"
            label={label}
            onPress={begin}
          />
        );
      })}
    </>
  );
}
