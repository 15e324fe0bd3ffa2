import UploadIcon from '@mui/icons-material/FileUploadOutlined';
import { Button, Typography } from '@mui/material';
import { DataTable } from 'react-admin';
import { Link } from 'react-router-dom';

import type { Schemas } from '../api/client.ts';
import { ExportButton } from '../components/ExportButton.tsx';
import { createSelectFilter, SEARCH_FILTER } from '../components/listFilters.tsx';
import { ListPage } from '../components/ListPage.tsx';
import { RecordLink } from '../components/RecordLink.tsx';
import { StatusChip } from '../components/StatusChip.tsx';
import { TwoLineText } from '../components/TwoLineText.tsx';
import { formatDateRange } from '../lib/formats.ts';
import { LotOverviewMap } from './LotOverviewMap.tsx';
import { LOT_STATUSES } from './lotStatuses.ts';
import { LotValueText } from './LotValueText.tsx';

type Lot = Schemas['AdminLot'];

const FILTERS = [SEARCH_FILTER, createSelectFilter('status', LOT_STATUSES)];

const FILE_ACTIONS = (
  <>
    <ExportButton url="/admin/api/lot-export" />
    <Button component={Link} to="/lots/import" variant="outlined" startIcon={<UploadIcon />}>
      Import
    </Button>
  </>
);

function StatusCell({ status, closure }: Lot) {
  return (
    <>
      <StatusChip {...LOT_STATUSES[status]} />
      {closure && status !== 'inactive' && (
        <Typography variant="body2" color="textSecondary" noWrap sx={{ mt: 0.5 }}>
          {status === 'open' && 'Closes '}
          {formatDateRange(closure.startDate, closure.endDate)}
        </Typography>
      )}
    </>
  );
}

export function LotList() {
  return (
    <ListPage
      title="Lots"
      description="The Park and Ride lots that riders find in the app. Select one to edit or close it."
      sort={{ field: 'name', order: 'ASC' }}
      filters={FILTERS}
      actions={FILE_ACTIONS}
      createLabel="Add a lot"
      summary={<LotOverviewMap />}
      empty={{ title: 'No lots yet', hint: 'Add a lot, or import your inventory from a file.' }}
    >
      <DataTable bulkActionButtons={false}>
        <DataTable.Col<Lot>
          source="name"
          label="Lot"
          render={(lot) => (
            <TwoLineText
              title={<RecordLink path={encodeURIComponent(lot.id)}>{lot.name}</RecordLink>}
              detail={lot.intersection}
            />
          )}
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
