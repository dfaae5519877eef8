import type { Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, UndoNotice } from '@/components';
import { explain } from '@/shared/forms/explain';
import { useAction } from '@/shared/forms/useAction';
import { useSite } from '@/shared/hooks';
import type { CodeFieldGuard } from '@/shared/scanner/useCodeField';
import { LostCallNotice } from '../notices';
import type { ShipmentView } from '../queries';
import { receiptOf, toHoldIn, uncheckedIn, withMarks, without, type Check } from './check';
import { HoldSheet } from './HoldSheet';
import { UncheckedButtons, type Presence } from './UncheckedButtons';

interface Props {
  view: ShipmentView;
  tubes: readonly Sample[];
  check: Check;
  codeField: CodeFieldGuard;
  onChange: (change: (check: Check) => Check) => void;
}

/** Holds are signed first, so that they stand even if the receipt has to wait for signal. */
export function ConfirmReceipt({ view, tubes, check, codeField, onChange }: Props): ReactElement {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const [toSign, setToSign] = useState<Sample[]>([]);
  const [givenToRest, setGivenToRest] = useState<{ condition: Presence } | null>(null);
  const confirm = useAction(() =>
    site.call({ name: 'shipment.receive', payload: receiptOf(check, view.record.id, tubes) }),
  );
  const unchecked = uncheckedIn(check, tubes).map(({ id }) => id);
  const marks = Object.values(check.marks);
  const missing = marks.filter(({ condition }) => condition === 'missing').length;
  const rest = marks.filter((mark) => mark === givenToRest).length;

  function markRest(condition: Presence): void {
    const mark = { condition };
    setGivenToRest(mark);
    onChange((last) => withMarks(last, unchecked, mark));
  }
  if (unchecked.length > 0) {
    return (
      <UncheckedButtons
        count={unchecked.length}
        onChoose={(presence) => codeField.before(() => markRest(presence))()}
      />
    );
  }

  function begin(): void {
    setGivenToRest(null);
    const toHold = toHoldIn(check.marks, tubes, site.actor.siteId);
    if (toHold.length > 0) setToSign(toHold);
    else confirm.run();
  }
  return (
    <>
      {!confirm.busy && <LostCallNotice view={view} />}
      {confirm.error ? <Notice small tone="error" message={explain(confirm.error)} /> : null}
      {givenToRest && rest > 0 && (
        <UndoNotice
          label={givenToRest.condition}
          message={t(`check.marked.${givenToRest.condition}`, { count: rest })}
          onUndo={() => onChange((last) => without(last, givenToRest))}
        />
      )}
      <Button
        label={t(missing > 0 ? 'confirmShort' : 'confirm', {
          count: tubes.length - missing,
          missing,
        })}
        busy={confirm.busy}
        disabled={view.lostCall === 'unanswered' && !confirm.busy}
        onPress={codeField.before(begin)}
      />
      <HoldSheet
        tubes={toSign}
        onClose={() => setToSign([])}
        onSigned={() => {
          setToSign([]);
          confirm.run();
        }}
      />
    </>
  );
}
