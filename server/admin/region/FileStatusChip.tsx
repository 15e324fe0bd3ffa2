import type { Schemas } from '../api/client.ts';
import { StatusChip, type StatusLabel } from '../components/StatusChip.tsx';
import { formatDate } from '../lib/formats.ts';
import { useProgramTime } from '../lib/useProgramTime.ts';
import type { RegionFile } from './fileKinds.ts';

type Coverage = Schemas['CoveragePeriod'][];

const STATUSES: Record<RegionFile['status'], StatusLabel> = {
  new: { label: 'Not activated', tone: 'warning' },
  active: { label: 'In use', tone: 'success' },
  replaced: { label: 'Replaced', tone: 'neutral' },
  rolledBack: { label: 'Rolled back', tone: 'neutral' },
};

function getStatus(file: RegionFile, coverage: Coverage, today: string): StatusLabel {
  if (file.status !== 'active' || !file.schedule) {
    return STATUSES[file.status];
  }
  if (file.schedule.lastServiceDate < today) {
    return { label: 'Ended', tone: 'neutral' };
  }
  const period = coverage.find((candidate) => candidate.file?.id === file.id);
  if (!period) {
    return STATUSES.replaced;
  }
  return period.firstDate > today
    ? { label: `Starts ${formatDate(period.firstDate)}`, tone: 'info' }
    : STATUSES.active;
}

export function FileStatusChip({ file, coverage }: { file: RegionFile; coverage: Coverage }) {
  const { today } = useProgramTime();
  return <StatusChip {...getStatus(file, coverage, today)} />;
}
