import type { Payload, Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, Sheet, ValueRow } from '@/components';
import { SignatureFields } from '@/shared/account/SignatureFields';
import type { TubeFacts } from '@/shared/records/tube';
import { Consequences, descendantsOf } from './Consequences';

export type Invalidation = Payload<'sample.invalidate'>;

interface Props {
  tube: TubeFacts;
  invalidation: Invalidation;
  /** For a tube that is Invalid already: those prepared from it that are to follow. */
  only?: readonly Sample[];
  onSigned: () => void;
  onClose: () => void;
}

/** The password comes after all that it signs. */
export function SignSheet({ tube, invalidation, only, onSigned, onClose }: Props): ReactElement {
  const { t } = useTranslation(['samples', 'records']);
  const { record } = tube;
  const [isBusy, setBusy] = useState(false);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const { unshipped, shipped } = descendantsOf(tube);
  // A tube that a sync adds after the tick was never agreed to, so the tick is asked again.
  const includesUnshipped =
    unshipped.length > 0 && unshipped.every(({ id }) => chosenIds.includes(id));

  const descendantIds = (only ?? (includesUnshipped ? unshipped : [])).map(({ id }) => id);
  const reason = t(`records:invalidReason.${invalidation.invalidReason}`);
  return (
    <Sheet
      visible
      title={t('invalidate.confirmTitle')}
      // Closing would look like cancelling, and the signature is already on its way.
      onClose={() => !isBusy && onClose()}
    >
      <Notice
        small
        tone="warning"
        title={t('invalidate.final')}
        message={t('invalidate.finalWhy', {
          count: only?.length ?? 1,
          code: (only ?? [record]).map(({ tubeQr }) => tubeQr).join(', '),
          subject: record.subjectNumber,
        })}
      />
      <ValueRow label={t('invalidate.because')}>
        {invalidation.text ? `${reason}: ${invalidation.text}` : reason}
      </ValueRow>
      {!only && (
        <Consequences
          tube={record}
          reason={invalidation.invalidReason}
          unshipped={unshipped}
          shipped={shipped}
          includesUnshipped={includesUnshipped}
          onInclude={(includes) =>
            !isBusy && setChosenIds(includes ? unshipped.map(({ id }) => id) : [])
          }
        />
      )}
      <SignatureFields
        icon="ban"
        label={t('invalidate.sign')}
        command={{ name: 'sample.invalidate', payload: { ...invalidation, descendantIds } }}
        onBusy={setBusy}
        onSigned={onSigned}
      />
    </Sheet>
  );
}
