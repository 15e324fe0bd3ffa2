import HistoryIcon from '@mui/icons-material/History';
import { DataTable, SearchInput, type ResourceProps } from 'react-admin';

import type { Schemas } from '../api/client.ts';
import { ListPage } from '../components/ListPage.tsx';
import { InstantText } from '../components/programTime.tsx';

function AuditList() {
  return (
    <ListPage
      title="Audit log"
      description="Every change that staff have made, newest first."
      sort={{ field: 'occurredAt', order: 'DESC' }}
      filters={[<SearchInput key="q" source="q" alwaysOn />]}
      empty={{ title: 'No changes yet', hint: 'Changes appear here as staff make them.' }}
    >
      <DataTable bulkActionButtons={false} rowClick={false}>
        <DataTable.Col<Schemas['AuditEntry']>
          source="occurredAt"
          label="When"
          render={({ occurredAt }) => <InstantText instant={occurredAt} />}
        />
        <DataTable.Col source="staffName" label="Who" />
        <DataTable.Col source="summary" label="What" disableSort />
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
