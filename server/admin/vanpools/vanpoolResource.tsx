import AirportShuttleIcon from '@mui/icons-material/AirportShuttleOutlined';
import { useState } from 'react';
import { DataTable, SearchInput, SelectInput, type ResourceProps } from 'react-admin';

import { VANPOOL_STATUSES, type VanpoolStatus } from '../../src/vanpools/fields.ts';
import type { Schemas } from '../api/client.ts';
import { ListPage } from '../components/ListPage.tsx';
import { InstantText, useProgramTime } from '../components/programTime.tsx';
import { CreatePage, EditPage } from '../components/RecordForm.tsx';
import { StatusChip, type Tone } from '../components/StatusChip.tsx';
import { TwoLineText } from '../components/TwoLineText.tsx';
import { useNewRecordId } from '../components/useNewRecordId.ts';
import { getListingEnd, OpeningActions } from './OpeningActions.tsx';
import { OpeningForm } from './OpeningForm.tsx';

type Opening = Schemas['AdminVanpoolOpening'];

const PARENT = { label: 'Vanpools', path: '/vanpools' };

const STATUS_CHIPS: Record<VanpoolStatus, { label: string; tone: Tone }> = {
  open: { label: 'Open', tone: 'success' },
  filled: { label: 'Filled', tone: 'neutral' },
  expired: { label: 'Expired', tone: 'warning' },
};

const FILTERS = [
  <SearchInput key="q" source="q" alwaysOn />,
  <SelectInput
    key="status"
    source="status"
    choices={VANPOOL_STATUSES.map((id) => ({ id, name: STATUS_CHIPS[id].label }))}
    emptyText="All openings"
    alwaysOn
  />,
];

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
            <TwoLineText title={formatRoute(opening)} detail={opening.schedule} />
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
  const { getNow } = useProgramTime();
  const [defaultValues] = useState(() => ({ seatsOpen: 1, expiresAt: getListingEnd(getNow()) }));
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
