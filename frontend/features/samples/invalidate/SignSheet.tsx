import type { Payload, Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, Sheet, ValueRow } from '@/components';
import { useAccess, useSite } from '@/shared/hooks';
import { useAction } from '@/shared/forms/useAction';
import { PasswordField } from '@/shared/account/PasswordField';
import { usePasswordError } from '@/shared/account/usePasswordError';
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

/** The password comes after all that it signs. It lives only here, and only until it is checked. */
export function SignSheet({ tube, invalidation, only, onSigned, onClose }: Props): ReactElement {
  const { t } = useTranslation(['samples', 'records']);
  const access = useAccess();
  const site = useSite();
  const { record } = tube;
  const [password, setPassword] = useState('');
  const [isMissing, setMissing] = useState(false);
  const [chosenIds, setChosenIds] = useState<string[]>([]);
  const { unshipped, shipped } = descendantsOf(tube);
  // A tube that a sync adds after the tick was never agreed to, so the tick is asked again.
  const includesUnshipped =
    unshipped.length > 0 && unshipped.every(({ id }) => chosenIds.includes(id));

  const sign = useAction(async () => {
    setMissing(password === '');
    if (password === '') return;
    setPassword('');
    const descendantIds = (only ?? (includesUnshipped ? unshipped : [])).map(({ id }) => id);
    await access.sign(
      { name: 'sample.invalidate', payload: { ...invalidation, descendantIds } },
      password,
    );
    onSigned();
  });
  const error = usePasswordError(sign.error);
  const reason = t(`records:invalidReason.${invalidation.invalidReason}`);
  return (
    <Sheet
      visible
      title={t('invalidate.confirmTitle')}
      // Closing would look like cancelling, and the signature is already on its way.
      onClose={() => !sign.busy && onClose()}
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
          unshipped={unshipped}
          shipped={shipped}
          includesUnshipped={includesUnshipped}
          onInclude={(includes) =>
            !sign.busy && setChosenIds(includes ? unshipped.map(({ id }) => id) : [])
          }
        />
      )}
      <PasswordField
        value={password}
        hint={t('invalidate.signing', { name: site.actor.displayName })}
        error={isMissing ? t('invalidate.passwordRequired') : error}
        onChangeText={(typed) => {
          setPassword(typed);
          setMissing(false);
        }}
        onSubmitEditing={() => sign.run()}
      />
      <Button
        variant="destructive"
        icon="ban"
        label={t('invalidate.sign')}
        busy={sign.busy}
        onPress={sign.run}
      />
    </Sheet>
  );
}
