import { useEffect, useState, type ReactElement } from 'react';
import { BackHandler } from 'react-native';
import { useInFront } from '@/components';
import { useAccess } from '@/shared/hooks';
import { Collection, CollectionContext, useCollection } from './collection';
import { DetailsStep } from './DetailsStep';
import { LeaveSheet } from './LeaveSheet';
import { askBeforeLeaving } from './leaving';
import { RecordAgain } from './RecordAgain';
import { SavedStep } from './SavedStep';
import { SubjectStep } from './SubjectStep';
import { TubeStep } from './TubeStep';
import { useDraft } from './useDraft';
import { useLapses } from './useLapses';

export function CollectScreen(): ReactElement {
  const { clock } = useAccess();
  const [collection] = useState(() => new Collection(clock));
  const isDraftLost = useDraft(collection);
  useLapses(collection);
  return (
    <CollectionContext value={collection}>
      <CurrentStep isDraftLost={isDraftLost} />
    </CollectionContext>
  );
}

function CurrentStep({ isDraftLost }: { isDraftLost: boolean }): ReactElement {
  const { collection, flow } = useCollection();
  const inFront = useInFront();
  const [leavingFor, setLeavingFor] = useState<string | null>(null);
  const { step, subject, card, tube, lastSaved } = flow;
  const isAtWork = card !== null && flow.draftId !== null;

  useEffect(() => {
    if (inFront && isAtWork) return askBeforeLeaving(setLeavingFor);
  }, [inFront, isAtWork]);

  useEffect(() => {
    if (!inFront || (step === 'subject' && !isAtWork)) return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      if (step === 'subject') setLeavingFor('index');
      else collection.act({ type: 'wentBack' });
      return true;
    });
    return () => back.remove();
  }, [collection, inFront, step, isAtWork]);

  const onStop = (): void =>
    isAtWork ? setLeavingFor('collect') : collection.note({ type: 'ended' });

  function shown(): ReactElement {
    if (step === 'subject' || !subject || !card) return <SubjectStep />;
    const subjectProps = { subject, card, onStop };
    if (step === 'saved' && lastSaved) return <SavedStep {...subjectProps} sample={lastSaved} />;
    if (step === 'details' && tube)
      return <DetailsStep {...subjectProps} tube={tube} isDraftLost={isDraftLost} />;
    return <TubeStep key={subject.id} {...subjectProps} />;
  }

  return (
    <>
      {shown()}
      <LeaveSheet tab={leavingFor} onClose={() => setLeavingFor(null)} />
      <RecordAgain />
    </>
  );
}
