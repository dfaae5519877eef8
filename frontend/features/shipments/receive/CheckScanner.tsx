import { asRecord, asTubeInBox, codeKey, isSameCourierRef, Refusal } from '@csc/domain';
import { whyNotReceiveLate, type Sample, type ScanRule, type Shipment } from '@csc/domain';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSite } from '@/shared/hooks';
import { vibrateRefused } from '@/shared/scanner/feedback';
import { Scanner } from '@/shared/scanner/Scanner';
import type { Scan } from '@/shared/scanner/scanning';
import { isAmong } from '@/shared/scanner/sightings';
import { SwitchQuestion } from '@/shared/scanner/SwitchQuestion';
import type { CodeFieldGuard } from '@/shared/scanner/useCodeField';
import { withScan, type Check, type Mark } from './check';

interface Props {
  shipment: Shipment;
  tubes: readonly Sample[];
  check: Check;
  codeField: CodeFieldGuard;
  onChange: (change: (check: Check) => Check) => void;
  /** Hears of each listed tube that is shown, also of one that was checked before. */
  onInHand: (sampleId: string) => void;
}

/** Ticks tubes off. A code that is not on the list may only be lying nearby, so it is asked about. */
export function CheckScanner({
  shipment,
  tubes,
  check,
  codeField,
  onChange,
  onInHand,
}: Props): ReactElement {
  const { t } = useTranslation('shipments');
  const site = useSite();
  const [asked, setAsked] = useState<{ scan: Scan; kind: 'unlisted' | 'turnedUp' } | null>(null);
  const idByKey = useMemo(
    () => new Map(tubes.map(({ id, tubeQr }) => [codeKey(tubeQr), id])),
    [tubes],
  );
  const idOf = (code: string): string | undefined => idByKey.get(codeKey(code));
  const markOf = (code: string): Mark | undefined => check.marks[idOf(code) ?? ''];
  const scanned = Object.values(check.marks).filter(({ scan }) => scan).length;
  const unlisted = check.unlisted.map(({ code }) => code);
  // Someone who goes by the buzz alone must not take it for a tick.
  useEffect(() => void (asked && vibrateRefused()), [asked]);

  const rule: ScanRule<string> = (view, raw) => {
    if (!idOf(raw) && isSameCourierRef(shipment.courierRef ?? '', raw))
      throw new Refusal('code_is_shipment', { expected: 'tube' });
    return asTubeInBox((code) => Boolean(markOf(code)?.scan) || isAmong(code, unlisted))(view, raw);
  };

  async function take(code: string, scan: Scan): Promise<void> {
    const id = idOf(code);
    if (id) {
      onChange((last) => withScan(last, id, scan));
      return onInHand(id);
    }
    const tube = await site.scan(code, asRecord('sample'));
    const wasMissing = !(tube instanceof Refusal) && !whyNotReceiveLate(tube, site.actor);
    setAsked({ scan, kind: wasMissing ? 'turnedUp' : 'unlisted' });
  }

  return (
    <Scanner
      prompt={t('check.progress', { scanned, count: tubes.length })}
      rule={rule}
      job={`receive ${shipment.id}`}
      carried={[check.scan.code]}
      needsTap={(code) => markOf(code)?.condition === 'missing'}
      isTakenWithOthers={(code) => idOf(code) !== undefined}
      offer={t('check.offer')}
      codeField={codeField}
      onAccept={take}
      onRefuse={(refusal, { code }) => {
        const id = refusal.code === 'code_checked' && idOf(code);
        if (id) onInHand(id);
        return false;
      }}
      question={
        asked && (
          <SwitchQuestion
            icon="add"
            title={t(`check.${asked.kind}`, { code: asked.scan.code })}
            message={t(`check.${asked.kind}Why`)}
            switchLabel={t('check.wasInBox')}
            stayLabel={t('check.wasNotInBox')}
            onSwitch={() => {
              onChange((last) => ({ ...last, unlisted: [...last.unlisted, asked.scan] }));
              setAsked(null);
            }}
            onStay={() => setAsked(null)}
          />
        )
      }
    />
  );
}
