// The scans that a way out asks for: the card of an existing subject, or new labels.
import { asRecord, asUnusedCode, Refusal, type Subject, type Fix } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { currentPayload } from '@/data/outbox/attention';
import { codesIn } from '@/data/outbox/ways-out';
import { Scanner } from '@/shared/scanner/Scanner';
import { useCodeField, type CodeFieldGuard } from '@/shared/scanner/useCodeField';
import type { Answers, CardAnswer, NewLabels } from './answers';
import type { RefusedWork } from './queries';
import { Relabel } from './Relabel';
import { differences, SamePerson } from './SamePerson';

interface FreshScans extends Pick<Answers, 'card' | 'newLabels'> {
  readonly scanner: ReactElement | null;
  readonly fields: ReactElement;
  readonly codeField: CodeFieldGuard;
  readonly missing: 'scanFirst' | 'compare.confirmFirst' | null;
}

export function useFreshScans(
  work: RefusedWork,
  fixes: readonly Fix[],
  needsCard: boolean,
): FreshScans {
  const { t } = useTranslation('attention');
  const { item, current } = work;
  const payload = currentPayload(item);
  const codes = codesIn(payload);
  // A registration may only need another number, and a preparation has several labels.
  const needsLabel = fixes.includes('code') && !fixes.includes('number');
  const [replacing, setReplacing] = useState(needsLabel && codes.length === 1 ? 0 : null);
  const [card, setCard] = useState<CardAnswer | null>(null);
  const [newLabels, setNewLabels] = useState<NewLabels>({});
  const [handled, setHandled] = useState<string[]>([]);
  const codeField = useCodeField();
  const shared = { workId: item.id, codeField, carried: handled };

  function scanner(): ReactElement | null {
    if (needsCard && !card) {
      return (
        <Scanner<Subject>
          {...shared}
          prompt={t('scanExisting')}
          rule={asRecord('subject')}
          onAccept={(subject, scan) => {
            if (subject.id === payload.subjectId) throw new Refusal('subject_unconfirmed');
            setHandled([scan.code]);
            setCard({
              subject,
              scan,
              isConfirmed: differences(work.subject, subject).length === 0,
            });
          }}
        />
      );
    }
    if (replacing === null) return null;
    return (
      <Scanner
        {...shared}
        key={replacing}
        prompt={t('scanNew', { code: codes[replacing] ?? '' })}
        rule={asUnusedCode(
          item.name.startsWith('subject.') ? 'subject' : 'sample',
          current && 'studyId' in current ? current.studyId : undefined,
        )}
        onAccept={({ code }, scan) => {
          const others = Object.entries(newLabels).filter(([index]) => Number(index) !== replacing);
          if (codes.includes(code) || others.some(([, label]) => label.code === code))
            throw new Refusal('code_repeated', { code });
          setHandled([...handled, code]);
          setNewLabels({ ...newLabels, [replacing]: scan });
          setReplacing(null);
        }}
      />
    );
  }

  const isUnscanned = (needsCard && !card) || (needsLabel && Object.keys(newLabels).length === 0);
  return {
    card,
    newLabels,
    codeField,
    scanner: scanner(),
    missing: isUnscanned ? 'scanFirst' : card && !card.isConfirmed ? 'compare.confirmFirst' : null,
    fields: (
      <>
        {card && <SamePerson work={work} value={card} onChange={setCard} />}
        {fixes.includes('code') && replacing === null && (
          <Relabel work={work} newLabels={newLabels} onReplace={setReplacing} />
        )}
      </>
    ),
  };
}
