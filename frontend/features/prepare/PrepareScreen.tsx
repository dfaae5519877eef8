import { asParent, type Sample } from '@csc/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, SubScreen } from '@/components';
import { useSite } from '@/data/hooks';
import { checkSettled } from '@/data/outbox/save';
import { explainRefusal } from '@/features/forms/explain';
import { Scanner } from '@/features/scanner/Scanner';
import type { Scan } from '@/features/scanner/useScanner';
import { PreparationForm } from './PreparationForm';
import { Prepared } from './Prepared';
import { PrepareSteps } from './PrepareSteps';

type Stage =
  | { name: 'parent'; carried: string[] }
  | { name: 'form'; parent: Sample; scan: Scan }
  | { name: 'saved'; parent: Sample; childCodes: string[] };

export function PrepareScreen(): ReactElement {
  const { t } = useTranslation('prepare');
  const site = useSite();
  const [stage, setStage] = useState<Stage>({ name: 'parent', carried: [] });
  // The tubes just handled may still lie under the camera.
  const restart = (...carried: string[]): void => setStage({ name: 'parent', carried });

  if (stage.name === 'saved') {
    const { parent, childCodes } = stage;
    return (
      <Prepared
        parent={parent}
        count={childCodes.length}
        onAnother={() => restart(parent.tubeQr, ...childCodes)}
      />
    );
  }
  if (stage.name === 'form') {
    const { parent } = stage;
    return (
      <PreparationForm
        parent={parent}
        parentScan={stage.scan}
        onRescan={() => restart(parent.tubeQr)}
        onSaved={(childCodes) => setStage({ name: 'saved', parent, childCodes })}
      />
    );
  }
  return (
    <SubScreen title={t('title')}>
      {site.actor.role === 'lab_tech' ? (
        <>
          <PrepareSteps current="parent" />
          <Scanner
            prompt={t('scanParent')}
            carried={stage.carried}
            carriedQuestion={t('stillInView')}
            judge={asParent(site.actor)}
            onAccept={async (parent, scan) => {
              await site.read((sql) => checkSettled(sql, [parent]));
              setStage({ name: 'form', parent, scan });
            }}
          />
        </>
      ) : (
        <Notice message={explainRefusal({ code: 'technicians_only' })} />
      )}
    </SubScreen>
  );
}
