import type { Theme } from '@mui/material';

import type { Schemas } from '../api/client.ts';
import { StatusChip } from '../components/StatusChip.tsx';

type LotStatus = Schemas['AdminLot']['status'];

export const STATUS_CHOICES = [
  { id: 'open', name: 'Open' },
  { id: 'closed', name: 'Closed' },
  { id: 'inactive', name: 'Inactive' },
] as const;

const STATUS_CHIPS = {
  open: { label: 'Open', tone: 'success' },
  closed: { label: 'Closed', tone: 'error' },
  inactive: { label: 'Inactive', tone: 'neutral' },
} as const;

export function getStatusColor(status: LotStatus, palette: Theme['palette']): string {
  const { tone } = STATUS_CHIPS[status];
  return tone === 'neutral' ? palette.text.secondary : palette[tone].main;
}

export function LotStatusChip({ status }: { status: LotStatus }) {
  return <StatusChip {...STATUS_CHIPS[status]} />;
}
