import HistoryIcon from '@mui/icons-material/History';
import { DataTable, type ResourceProps } from 'react-admin';

import type { Schemas } from '../api/client.ts';
import { InstantText } from '../components/InstantText.tsx';
import { SEARCH_FILTER } from '../components/listFilters.tsx';
import { ListPage } from '../components/ListPage.tsx';

function AuditList() {
  return (
    <ListPage
      title="Audit log"
      description="Every change that staff have made, newest first."
      sort={{ field: 'occurredAt', order: 'DESC' }}
      filters={[SEARCH_FILTER]}
      empty={{ title: 'No changes yet', hint: 'Changes appear here as staff make them.' }}
    >
      <DataTable bulkActionButtons={false} rowClick={false}>
        <DataTable.Col<Schemas['AuditEntry']>
          source="occurredAt"
          label="When"
          render={({ occurredAt }) => <InstantText instant={occurredAt} />}
        />
        <DataTable.Col source="staffName" label="Who" />
        <DataTable.Col
          source="summary"
          label="What"
          sx={{ minWidth: 240, overflowWrap: 'anywhere' }}
          disableSort
        />
      </DataTable>
    </ListPage>
  );
}

export const auditResource: ResourceProps = {
  name: 'audit',
  options: { label: 'Audit log' },
  icon: HistoryIcon,
  list: AuditList,
};
