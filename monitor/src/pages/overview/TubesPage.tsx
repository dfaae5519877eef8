// The tubes behind a figure, or in a box.
import { isTime, showDay } from '@csc/domain';
import { STAGES, type TubeList } from '@csc/domain/reports';
import type { ReactElement } from 'react';
import { usePlace } from '../../data/place';
import { useReport } from '../../data/reports';
import { Page } from '../../parts/Page';
import { Empty, Loaded } from '../../parts/States';
import { Pager, Table } from '../../parts/Table';
import { TUBE_COLUMNS } from '../../parts/tube-columns';
import { showMinutes, STAGE_NAMES } from '../../words';

export function TubesPage(): ReactElement {
  const { param, to } = usePlace();
  const [clinic, week, shipment, offset] = ['clinic', 'week', 'shipment', 'offset'].map(param);
  const stage = STAGES.find((one) => one === param('stage'));
  const query = useReport('tubes', { clinic, stage, week, shipment, offset });
  const first = query.data?.rows[0];
  const facts = [
    clinic && first && `Drawn at ${first.clinic}`,
    week && isTime(`${week}T00:00Z`) && `Week of ${showDay(week)}`,
    stage && 'Slowest first',
    shipment && first && `From ${first.site} to ${first.destination}`,
    shipment && first?.courierRef && `Courier reference ${first.courierRef}`,
  ];
  const title = stage
    ? `Time to ${STAGE_NAMES[stage]}`
    : shipment
      ? `Box ${first?.shipmentCode ?? ''}`
      : 'All Tubes';
  return (
    <Page
      title={title}
      lead={facts.filter(Boolean).join(' · ')}
      back={{ href: to('/'), label: 'Overview' }}
    >
      <Loaded query={query}>
        {({ rows, total }) => (
          <div className="card">
            {rows.length === 0 ? (
              <Empty icon="flask-outline" title="No tubes">
                None of them belongs to the chosen study and site. Choose another above.
              </Empty>
            ) : (
              <>
                <Table<TubeList['rows'][number]>
                  label="Tubes"
                  rows={rows}
                  columns={[
                    ...Object.values(TUBE_COLUMNS),
                    stage && {
                      title: `To ${stage}`,
                      cell: ({ minutes }) => (
                        <strong className="unbroken">{showMinutes(minutes ?? 0)}</strong>
                      ),
                    },
                  ]}
                />
                <Pager total={total} />
              </>
            )}
          </div>
        )}
      </Loaded>
    </Page>
  );
}
