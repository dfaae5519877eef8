// The aliquots of a tube that was recorded again: one signature ends their old records, then each
// gets a new label.
import { asUnusedCode, Refusal, type Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Choices,
  goBack,
  Notice,
  SectionHeading,
  SubScreen,
  useInFront,
} from '@/components';
import { useAccess, useSite, useSiteQuery } from '@/shared/hooks';
import { RefusedWorkNotice } from '@/shared/sync/RefusedWorkNotice';
import { MissingRecord } from '@/shared/records/DetailScreen';
import { Scanner } from '@/shared/scanner/Scanner';
import type { Scan } from '@/shared/scanner/scanning';
import { isAmong } from '@/shared/scanner/sightings';
import { typedCodes } from '@/shared/scanner/typedCodes';
import { SignSheet } from '../invalidate/SignSheet';
import { useTubeRoute } from '@/shared/records/tubeRoute';
import { aliquotsOf, type Aliquots } from '@/shared/records/aliquots';

function Relabelling({ draw, waiting }: Aliquots): ReactElement {
  const { t } = useTranslation(['samples', 'common', 'records']);
  const { newId } = useAccess();
  const site = useSite();
  const inFront = useInFront();
  const [isSigning, setSigning] = useState(false);
  const [done, setDone] = useState<{ id: string; oldId: string; from: string; to: string }[]>([]);
  const left = waiting.filter(({ id }) => !done.some(({ oldId }) => oldId === id));
  const live = left.filter(({ status }) => status !== 'Invalid');
  // Which aliquot is in the user's hand is theirs to say, unless only one is left.
  const [chosenId, choose] = useState(useTubeRoute().id);
  const next = left.length === 1 ? left[0] : left.find(({ id }) => id === chosenId);
  const { record, replacedBy } = draw;

  async function replace(old: Sample | undefined, scan: Scan): Promise<void> {
    if (!old) throw new Refusal('aliquot_required');
    const sampleId = newId();
    const payload = {
      sampleId,
      replacesSampleId: old.id,
      tubeQr: scan.code,
      manualEntry: typedCodes(scan),
    };
    await site.save({ name: 'sample.replace_aliquot', payload });
    setDone([{ id: sampleId, oldId: old.id, from: old.tubeQr, to: scan.code }, ...done]);
  }

  function chooseByOldLabel(_: Refusal, { code }: Scan): boolean {
    const shown = left.find(({ id, tubeQr }) => id !== next?.id && isAmong(code, [tubeQr]));
    if (shown) choose(shown.id);
    return Boolean(shown);
  }

  const scanner = left.length > 0 && live.length === 0 && (
    <Scanner
      key={done.length}
      prompt={next ? t('aliquots.scan', { code: next.tubeQr }) : t('aliquots.choose')}
      onRefuse={chooseByOldLabel}
      rule={asUnusedCode('sample', replacedBy?.studyId)}
      carried={[...left.map(({ tubeQr }) => tubeQr), ...done.map(({ to }) => to)]}
      onAccept={(_, scan) => replace(next, scan)}
    />
  );
  const footer =
    live.length > 0 ? (
      <Button label={t('invalidate.next')} onPress={() => setSigning(true)} />
    ) : (
      <Button
        variant={left.length > 0 ? 'secondary' : 'primary'}
        label={t('common:done')}
        onPress={goBack}
      />
    );
  return (
    <SubScreen
      title={t('aliquots.title')}
      subtitle={t('aliquots.of', { from: record.tubeQr, number: replacedBy?.subjectNumber ?? '' })}
      pinned={scanner}
      footer={footer}
    >
      <RefusedWorkNotice recordIds={done.map(({ id }) => id)} />
      {live.length > 0 && <Notice message={t('aliquots.signFirst', { count: live.length })} />}
      {done[0] && (
        <Notice small message={t('aliquots.replaced', { from: done[0].from, to: done[0].to })} />
      )}
      <SectionHeading>
        {t(left.length > 0 ? 'aliquots.left' : 'aliquots.none', { count: left.length })}
      </SectionHeading>
      {left.length > 0 && (
        <Choices
          label={t('aliquots.inHand')}
          hint={t('aliquots.gone')}
          options={left.map(({ id, tubeQr, volumeMl: volume, invalidText }) => ({
            value: id,
            label: tubeQr,
            detail: [t('records:volume', { volume }), invalidText].filter(Boolean).join(' · '),
          }))}
          value={next?.id}
          onChange={choose}
        />
      )}
      {isSigning && inFront && live.length > 0 && (
        <SignSheet
          tube={draw}
          only={live}
          invalidation={{
            sampleId: record.id,
            invalidReason: 'other',
            text: t('aliquots.reason', { code: record.tubeQr }),
          }}
          onSigned={() => setSigning(false)}
          onClose={() => setSigning(false)}
        />
      )}
    </SubScreen>
  );
}

export function AliquotsScreen(): ReactElement {
  const { t } = useTranslation('samples');
  const { id } = useTubeRoute();
  const query = useSiteQuery(['aliquots', id], (sql) => aliquotsOf(sql, id));
  if (query.data) return <Relabelling {...query.data} />;
  return (
    <SubScreen title={t('aliquots.title')}>
      <MissingRecord query={query} />
    </SubScreen>
  );
}
