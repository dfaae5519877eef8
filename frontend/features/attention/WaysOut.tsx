import type { Refusal } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice, SectionHeading, SubScreen } from '@/components';
import { fixesFor, waysOut, type WayOut } from '@/data/outbox/ways-out';
import { explain } from '@/shared/forms/explain';
import { labelOfWay } from './describe';
import type { RefusedWork } from './queries';
import { ResolveForm } from './ResolveForm';
import { Summary } from './Summary';

export function WaysOut({ work }: { work: RefusedWork }): ReactElement {
  const { t } = useTranslation('attention');
  const { item } = work;
  const [chosen, choose] = useState<WayOut | null>(null);
  // Mending one refusal can bring another to light, with ways out of its own.
  const [met, setMet] = useState<Refusal[]>([]);
  const refusals = [item.lastError, ...met].flatMap((refusal) => refusal?.code ?? []);
  const ways = waysOut(item.name, refusals);
  const fixes = fixesFor(item.name, refusals);

  if (chosen && ways.includes(chosen)) {
    return (
      <ResolveForm
        work={work}
        way={chosen}
        possibleFixes={fixes}
        onRefused={(refusal) => setMet([...met, refusal])}
        onBack={() => choose(null)}
      />
    );
  }
  return (
    <SubScreen
      title={t('resolveTitle')}
      footer={chosen && <Notice tone="error" message={explain(met.at(-1))} />}
    >
      <Summary work={work} />
      <SectionHeading>{t('choose')}</SectionHeading>
      {ways.map((way) => (
        <Button
          key={way}
          compact
          variant={way === 'setAside' ? 'secondary' : 'primary'}
          label={labelOfWay(way, item, fixes)}
          onPress={() => choose(way)}
        />
      ))}
    </SubScreen>
  );
}
