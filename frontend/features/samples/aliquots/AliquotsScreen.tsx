// The aliquots of a tube that was recorded again: one signature ends their old records, then each
// gets a new label.
import { asUnusedCode, type Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, goBack, Notice, SectionHeading, SubScreen, useInFront } from '@/components';
import { useSession, useSite, useSiteQuery } from '@/data/hooks';
import { RefusedWorkNotice } from '@/features/attention/RefusedWorkNotice';
import { MissingRecord } from '@/features/records/DetailScreen';
import { Scanner } from '@/features/scanner/Scanner';
import type { Scan } from '@/features/scanner/scanning';
import { typedCodes } from '@/features/scanner/typedCodes';
import { SignSheet } from '../invalidate/SignSheet';
import { useTubeRoute } from '../route';
import { TubeCard } from '../TubeFormScreen';
import { aliquotsOf, type Aliquots } from './queries';

function Relabelling({ draw, waiting }: Aliquots): ReactElement {
  const { t } = useTranslation(['samples', 'common']);
  const { newId } = useSession();
  const site = useSite();
  const inFront = useInFront();
  const [isSigning, setSigning] = useState(false);
  const [done, setDone] = useState<{ id: string; oldId: string; from: string; to: string }[]>([]);
  const left = waiting.filter(({ id }) => !done.some(({ oldId }) => oldId === id));
  const live = left.filter(({ status }) => status !== 'Invalid');
  const [next] = left;
  const { record, replacedBy } = draw;

  async function replace(old: Sample, scan: Scan): Promise<void> {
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

  const scanner = next && live.length === 0 && (
    <Scanner
      key={next.id}
      prompt={t('aliquots.scan', { code: next.tubeQr })}
      judge={asUnusedCode('sample', replacedBy?.studyId)}
      carried={[...left.map(({ tubeQr }) => tubeQr), ...done.map(({ to }) => to)]}
      onAccept={(_, scan) => replace(next, scan)}
    />
  );
  const footer =
    live.length > 0 ? (
      <Button label={t('invalidate.next')} onPress={() => setSigning(true)} />
    ) : (
      !next && <Button label={t('common:done')} onPress={goBack} />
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
        {t(next ? 'aliquots.left' : 'aliquots.none', { count: left.length })}
      </SectionHeading>
      {left.map((tube) => (
        <TubeCard key={tube.id} tube={tube} />
      ))}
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
