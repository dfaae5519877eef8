import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, Text } from '@/components';
import { currentPayload } from '@/data/outbox/attention';
import { codesIn } from '@/data/outbox/ways-out';
import type { NewLabels } from './answers';
import type { RefusedWork } from './queries';

interface Props {
  work: RefusedWork;
  newLabels: NewLabels;
  onReplace: (index: number) => void;
}

/** Each of the item's labels, and the new one that it has been given. */
export function Relabel({ work, newLabels, onReplace }: Props): ReactElement {
  const { t } = useTranslation(['attention', 'scanner']);
  return (
    <>
      {codesIn(currentPayload(work.item)).map((code, index) => {
        const isTaken = work.takenCodes.includes(code);
        const replacement = newLabels[index];
        return replacement ? (
          <Card key={code}>
            <Text variant="label">{t('newLabel', { from: code, to: replacement.code })}</Text>
            <Button
              compact
              variant="secondary"
              icon="refresh"
              label={t('scanner:rescan')}
              onPress={() => onReplace(index)}
            />
          </Card>
        ) : (
          <Button
            key={code}
            variant={isTaken ? 'primary' : 'secondary'}
            icon={isTaken ? 'alert-circle' : 'scan-outline'}
            label={t(isTaken ? 'replaceTaken' : 'replace', { code })}
            onPress={() => onReplace(index)}
          />
        );
      })}
    </>
  );
}
