import { Alert, Card, Stack, Tab, Tabs, Typography } from '@mui/material';
import { useMemo, useState } from 'react';

import { formatQuantity } from '../../../src/lib/formatNumbers.ts';
import { LotDots } from '../map/LotDots.tsx';
import { MapView } from '../map/MapView.tsx';
import type { ImportPlan } from './importRequests.ts';
import { ADDED_COLUMNS, CHANGED_COLUMNS, REJECTED_COLUMNS } from './planColumns.tsx';
import { PlanTable } from './PlanTable.tsx';

const TAB_LABELS = { added: 'To add', changed: 'To change', rejected: 'Rejected' };
const TABS_BY_IMPORTANCE = ['rejected', 'changed', 'added'] as const;

type TabName = keyof typeof TAB_LABELS;

function PlanMap({ rows }: { rows: ImportPlan['added'] }) {
  const lots = useMemo(
    () => rows.map(({ lot }) => ({ ...lot, status: lot.active ? 'open' : 'inactive' }) as const),
    [rows],
  );
  return (
    <MapView label="Map of the new lots" height={260}>
      <LotDots lots={lots} />
    </MapView>
  );
}

export function ReviewStep({ plan }: { plan: ImportPlan }) {
  const { added, changed, rejected, unchangedCount, rowNoun, warnings } = plan;
  const [tab, setTab] = useState(TABS_BY_IMPORTANCE.find((name) => plan[name].length > 0));

  return (
    <Stack sx={{ gap: 2 }}>
      {rejected.length > 0 && (
        <Alert severity="error">
          Nothing can be imported until you fix {formatQuantity(rejected.length, rowNoun)}. Correct
          the file and choose it again, or go back if a column is matched wrongly.
        </Alert>
      )}
      {warnings.map((warning) => (
        <Alert key={warning} severity="warning">
          {warning}
        </Alert>
      ))}
      {tab === undefined ? (
        <Alert severity="success">
          There is nothing to import: every lot in this file is already up to date.
        </Alert>
      ) : (
        <Card>
          <Stack
            direction="row"
            sx={{ alignItems: 'center', gap: 2, pr: 2, borderBottom: 1, borderColor: 'divider' }}
          >
            <Tabs value={tab} onChange={(_event, name) => setTab(name)} sx={{ flex: 1 }}>
              {(Object.keys(TAB_LABELS) as TabName[]).map((name) => (
                <Tab
                  key={name}
                  value={name}
                  label={`${TAB_LABELS[name]} (${plan[name].length})`}
                  disabled={plan[name].length === 0}
                />
              ))}
            </Tabs>
            <Typography variant="body2" color="textSecondary">
              {unchangedCount} unchanged
            </Typography>
          </Stack>
          {tab === 'added' && <PlanMap rows={added} />}
          {tab === 'added' && <PlanTable rows={added} columns={ADDED_COLUMNS} rowNoun={rowNoun} />}
          {tab === 'changed' && (
            <PlanTable rows={changed} columns={CHANGED_COLUMNS} rowNoun={rowNoun} />
          )}
          {tab === 'rejected' && (
            <PlanTable rows={rejected} columns={REJECTED_COLUMNS} rowNoun={rowNoun} />
          )}
        </Card>
      )}
    </Stack>
  );
}
