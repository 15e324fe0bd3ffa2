import type { Schemas } from '../api/client.ts';
import type { StatusLabel } from '../components/StatusChip.tsx';

export const LOT_STATUSES: Record<Schemas['AdminLot']['status'], StatusLabel> = {
  open: { label: 'Open', tone: 'success' },
  closed: { label: 'Closed', tone: 'error' },
  inactive: { label: 'Inactive', tone: 'neutral' },
};
