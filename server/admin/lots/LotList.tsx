import DownloadIcon from '@mui/icons-material/FileDownloadOutlined';
import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { Button, Typography } from '@mui/material';
import { DataTable, SearchInput, SelectInput } from 'react-admin';
import { Link } from 'react-router-dom';

import type { Schemas } from '../api/client.ts';
import { ListPage } from '../components/ListPage.tsx';
import { TwoLineText } from '../components/TwoLineText.tsx';
import { formatClosureDates } from './closures/formatClosureDates.ts';
import { LotOverviewMap } from './LotOverviewMap.tsx';
import { LotStatusChip, STATUS_CHOICES } from './lotStatus.tsx';
import { LotValueText } from './LotValueText.tsx';

type Lot = Schemas['AdminLot'];

const FILTERS = [
  <SearchInput key="q" source="q" placeholder="Name or street" alwaysOn />,
  <SelectInput
    key="status"
    source="status"
    choices={[...STATUS_CHOICES]}
    emptyText="Any status"
    alwaysOn
  />,
];

const FILE_ACTIONS = (
  <>
    <Button href="/admin/api/lot-export" download variant="outlined" startIcon={<DownloadIcon />}>
      Export
    </Button>
    <Button component={Link} to="/lots/import" variant="outlined" startIcon={<UploadIcon />}>
      Import
    </Button>
  </>
);

function StatusCell({ status, closure }: Lot) {
  return (
    <>
      <LotStatusChip status={status} />
      {closure && status !== 'inactive' && (
        <Typography variant="body2" color="textSecondary" noWrap sx={{ mt: 0.5 }}>
          {status === 'open' && 'Closes '}
          {formatClosureDates(closure)}
        </Typography>
      )}
    </>
  );
}

export function LotList() {
  return (
    <ListPage
      title="Lots"
      description="The Park and Ride lots that riders find in the app."
      sort={{ field: 'name', order: 'ASC' }}
      filters={FILTERS}
      actions={FILE_ACTIONS}
      createLabel="Add lot"
      summary={<LotOverviewMap />}
      empty={{ title: 'No lots yet', hint: 'Add a lot, or import your inventory from a file.' }}
    >
      <DataTable bulkActionButtons={false}>
        <DataTable.Col<Lot>
          source="name"
          label="Lot"
          render={(lot) => <TwoLineText title={lot.name} detail={lot.intersection} />}
        />
        <DataTable.Col<Lot>
          source="spaces"
          align="right"
          render={(lot) => <LotValueText value={lot.spaces} />}
        />
        <DataTable.Col<Lot>
          label="Lighted"
          render={(lot) => <LotValueText value={lot.lighted} />}
        />
        <DataTable.Col<Lot>
          label="Bike racks"
          render={(lot) => <LotValueText value={lot.bikeRacks} />}
        />
        <DataTable.Col<Lot>
          label="Bike lockers"
          render={(lot) => <LotValueText value={lot.bikeLockers} />}
        />
        <DataTable.Col<Lot> label="Status" render={(lot) => <StatusCell {...lot} />} />
      </DataTable>
    </ListPage>
  );
}
