import AirportShuttleIcon from '@mui/icons-material/AirportShuttleOutlined';
import { useState } from 'react';
import { DataTable, type ResourceProps } from 'react-admin';

import type { VanpoolStatus } from '../../src/vanpools/fields.ts';
import type { Schemas } from '../api/client.ts';
import { CreatePage } from '../components/CreatePage.tsx';
import { EditPage } from '../components/EditPage.tsx';
import { InstantText } from '../components/InstantText.tsx';
import { createSelectFilter, SEARCH_FILTER } from '../components/listFilters.tsx';
import { ListPage } from '../components/ListPage.tsx';
import { RecordLink } from '../components/RecordLink.tsx';
import { StatusChip, type StatusLabel } from '../components/StatusChip.tsx';
import { TwoLineText } from '../components/TwoLineText.tsx';
import { useNewRecordId } from '../lib/useNewRecordId.ts';
import { useProgramTime } from '../lib/useProgramTime.ts';
import { getListingEnd, OpeningActions } from './OpeningActions.tsx';
import { OpeningForm } from './OpeningForm.tsx';

type Opening = Schemas['AdminVanpoolOpening'];

const PARENT = { label: 'Vanpools', path: '/vanpools' };

const STATUS_CHIPS: Record<VanpoolStatus, StatusLabel> = {
  open: { label: 'Open', tone: 'success' },
  filled: { label: 'Filled', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'warning' },
};

const FILTERS = [SEARCH_FILTER, createSelectFilter('status', STATUS_CHIPS)];

function formatRoute({ originArea, destinationArea }: Opening): string {
  return `${originArea} to ${destinationArea}`;
}

function OpeningList() {
  return (
    <ListPage
      title="Vanpools"
      description="Riders see an opening until it is filled or expires. Select one to edit it."
      sort={{ field: 'postedAt', order: 'DESC' }}
      filters={FILTERS}
      createLabel="Add an opening"
      empty={{ title: 'No openings yet', hint: 'Add one when a van has a seat to fill.' }}
    >
      <DataTable bulkActionButtons={false}>
        <DataTable.Col<Opening>
          source="originArea"
          label="Route"
          render={(opening) => (
            <TwoLineText
              title={<RecordLink path={opening.id}>{formatRoute(opening)}</RecordLink>}
              detail={opening.schedule}
            />
          )}
        />
        <DataTable.Col source="seatsOpen" label="Seats" />
        <DataTable.Col<Opening>
          label="Status"
          render={({ status }) => <StatusChip {...STATUS_CHIPS[status]} />}
        />
        <DataTable.Col<Opening>
          source="expiresAt"
          label="Listed until"
          render={({ expiresAt }) => <InstantText instant={expiresAt} />}
        />
        <DataTable.Col<Opening>
          label="Actions"
          align="right"
          render={(opening) => <OpeningActions opening={opening} />}
        />
      </DataTable>
    </ListPage>
  );
}

function OpeningCreate() {
  const { now } = useProgramTime();
  const [defaultValues] = useState(() => ({ seatsOpen: 1, expiresAt: getListingEnd(now) }));
  return (
    <CreatePage title="Add an opening" parent={PARENT} transform={useNewRecordId()}>
      <OpeningForm defaultValues={defaultValues} />
    </CreatePage>
  );
}

function OpeningEdit() {
  return (
    <EditPage<Opening> getTitle={formatRoute} parent={PARENT}>
      <OpeningForm />
    </EditPage>
  );
}

export const vanpoolResource: ResourceProps = {
  name: 'vanpools',
  options: { label: 'Vanpools' },
  icon: AirportShuttleIcon,
  list: OpeningList,
  create: OpeningCreate,
  edit: OpeningEdit,
};
