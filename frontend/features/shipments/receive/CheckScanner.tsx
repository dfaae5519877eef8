import { asTubeInBox, codeKey, type Sample } from '@csc/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Scanner } from '@/shared/scanner/Scanner';
import type { Scan } from '@/shared/scanner/scanning';
import { isAmong } from '@/shared/scanner/sightings';
import { SwitchQuestion } from '@/shared/scanner/SwitchQuestion';
import type { CodeFieldGuard } from '@/shared/scanner/useCodeField';
import { withScan, type Check } from './check';

interface Props {
  shipmentId: string;
  tubes: readonly Sample[];
  check: Check;
  codeField: CodeFieldGuard;
  onChange: (change: (check: Check) => Check) => void;
}

/** Ticks tubes off. A code that is not on the list may only be lying nearby, so it is asked about. */
export function CheckScanner({
  shipmentId,
  tubes,
  check,
  codeField,
  onChange,
}: Props): ReactElement {
  const { t } = useTranslation('shipments');
  const [asked, setAsked] = useState<Scan | null>(null);
  const idByKey = useMemo(
    () => new Map(tubes.map(({ id, tubeQr }) => [codeKey(tubeQr), id])),
    [tubes],
  );
  const markOf = (code: string): Check['marks'][string] | undefined =>
    check.marks[idByKey.get(codeKey(code)) ?? ''];
  const scanned = Object.values(check.marks).filter(({ scan }) => scan).length;
  return (
    <Scanner
      prompt={t('check.progress', { scanned, count: tubes.length })}
      rule={asTubeInBox(
        (code) =>
          Boolean(markOf(code)?.scan) ||
          isAmong(
            code,
            check.unlisted.map((one) => one.code),
          ),
      )}
      job={`receive ${shipmentId}`}
      carried={[check.scan.code]}
      needsTap={(code) => markOf(code)?.condition === 'missing'}
      offer={t('check.offer')}
      codeField={codeField}
      onAccept={(code, scan) => {
        const id = idByKey.get(codeKey(code));
        if (id) onChange((last) => withScan(last, id, scan));
        else setAsked(scan);
      }}
      question={
        asked && (
          <SwitchQuestion
            icon="add"
            title={t('check.unlisted', { code: asked.code })}
            message={t('check.unlistedWhy')}
            switchLabel={t('check.wasInBox')}
            stayLabel={t('check.wasNotInBox')}
            onSwitch={() => {
              onChange((last) => ({ ...last, unlisted: [...last.unlisted, asked] }));
              setAsked(null);
            }}
            onStay={() => setAsked(null)}
          />
        )
      }
    />
  );
}
