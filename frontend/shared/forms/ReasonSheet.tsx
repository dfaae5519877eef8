import { parseReason } from '@csc/domain';
import { yupResolver } from '@hookform/resolvers/yup';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { object } from 'yup';
import { Button, Notice, Sheet, Text } from '@/components';
import { explain } from './explain';
import { ReasonField } from './ReasonField';
import { checkedBy } from './rules';
import { useAction } from './useAction';

const resolver = yupResolver(object({ reason: checkedBy(parseReason) }));

interface Props {
  title: string;
  message: string;
  usual: readonly string[];
  confirmLabel: string;
  destructive?: boolean;
  /** The sheet closes when this succeeds, and shows what it throws. */
  onConfirm: (reason: string) => Promise<unknown>;
  onClose: () => void;
}

/** For an action that asks for nothing but its reason. */
export function ReasonSheet({
  title,
  message,
  usual,
  confirmLabel,
  destructive,
  onConfirm,
  onClose,
}: Props): ReactElement {
  const { control, handleSubmit } = useForm({ defaultValues: { reason: '' }, resolver });
  const confirm = useAction(handleSubmit(({ reason }) => onConfirm(reason).then(onClose)));
  return (
    <Sheet
      visible
      title={title}
      onClose={onClose}
      footer={
        <>
          {confirm.error ? <Notice tone="error" message={explain(confirm.error)} /> : null}
          <Button
            variant={destructive ? 'destructive' : 'primary'}
            label={confirmLabel}
            busy={confirm.busy}
            onPress={confirm.run}
          />
        </>
      }
    >
      <Text>{message}</Text>
      <ReasonField control={control} name="reason" usual={usual} />
    </Sheet>
  );
}
